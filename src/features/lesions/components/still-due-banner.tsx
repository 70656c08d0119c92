import { useState } from "react";
import type { StyleProp, ViewStyle } from "react-native";
import { Banner } from "../../../components/banner";
import { Button } from "../../../components/button";
import { Dialog } from "../../../components/overlay/dialog";
import { useToast } from "../../../components/overlay/use-toast";
import { RadioGroup } from "../../../components/radio-group";
import { useAction } from "../../../components/use-action";
import { useLibrary } from "../../../core/library/hooks/use-library";
import type { Lesion } from "../../../core/library/records";
import { countOf } from "../../../core/text/quantities";
import { formatDay } from "../../../core/time/display";
import type { Day } from "../../../core/time/timestamps";
import { useToday } from "../../../core/time/use-today";
import { setNextCheck } from "../data/set-next-check";
import { isDue, recallChoices } from "../domain/recall";

interface Props {
  readonly photographed: readonly Lesion[];
  readonly style?: StyleProp<ViewStyle>;
}

/** A new photo doesn't end a recall: the clinician does, by choosing the next one. */
export function StillDueBanner({ photographed, style }: Props) {
  const library = useLibrary();
  const today = useToday();
  const toast = useToast();
  const { run } = useAction();
  const [step, setStep] = useState<"offered" | "choosing" | "set">("offered");
  const due = photographed.filter((lesion) => isDue(lesion, today));
  if (due.length === 0 || step === "set") return null;

  const choose = (day: Day | null) =>
    run("Couldn't set the next check", async () => {
      const ids = due.map(({ id }) => id);
      await setNextCheck(library, ids, day);
      setStep("set");
      toast(day ? `Next check ${formatDay(day)}` : "No next check");
    });

  return (
    <>
      <Banner
        look="info"
        message={`${countOf(due.length, "photographed lesion is", "photographed lesions are")} still marked Due.`}
        action={
          <Button
            label="Set next check"
            look="plain"
            onPress={() => setStep("choosing")}
          />
        }
        style={style}
      />
      {step === "choosing" && (
        <Dialog
          title="When is the next check?"
          dismiss="Cancel"
          onDismiss={() => setStep("offered")}
        >
          <RadioGroup<Day | null | undefined>
            label={`For ${due.map(({ label }) => label).join(", ")}`}
            options={recallChoices(today)}
            value={undefined}
            onChange={(day) => choose(day ?? null)}
          />
        </Dialog>
      )}
    </>
  );
}
