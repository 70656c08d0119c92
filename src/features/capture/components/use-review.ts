import {
  CommonActions,
  useNavigation,
  usePreventRemove,
  useRoute,
} from "@react-navigation/native";
import { useEffect, useState } from "react";
import { useConfirm } from "../../../components/overlay/use-confirm";
import { useToast } from "../../../components/overlay/use-toast";
import { useAction } from "../../../components/use-action";
import type { Lesion, Patient } from "../../../core/library/records";
import { countOf } from "../../../core/text/quantities";
import type { PatientFile } from "../data/use-patient-file";
import { keptShots, photographedLesions, type Batch } from "../domain/batch";
import { discardQuestion } from "../domain/batch-wording";
import { missedLesions, roundPairs, type RoundPair } from "../domain/round";
import { useBatchStore } from "../store/use-batch";

export interface SavedRound {
  readonly patient: Patient;
  readonly news: string;
  readonly pairs: readonly RoundPair[];
  readonly photographed: readonly Lesion[];
  readonly left: readonly Lesion[];
}

type Phase =
  | { readonly name: "reviewing" | "closed" }
  | { readonly name: "round-saved"; readonly round: SavedRound };

/**
 * Takes Capture out from under a batch that has ended, and Review too once it
 * is closed. As an effect, it runs after Capture has dropped its leave guard.
 */
function useLeaving(phase: Phase["name"]) {
  const navigation = useNavigation();
  const { key } = useRoute();
  useEffect(() => {
    if (phase === "reviewing") return;
    navigation.dispatch((state) => {
      const routes = state.routes.filter((route) =>
        route.key === key ? phase !== "closed" : route.name !== "Capture",
      );
      return CommonActions.reset({
        ...state,
        routes,
        index: routes.length - 1,
      });
    });
  }, [navigation, key, phase]);
}

/** The ways in which a batch ends. */
export function useReview() {
  const store = useBatchStore();
  const confirm = useConfirm();
  const toast = useToast();
  const { busy, run } = useAction();
  const [phase, setPhase] = useState<Phase>({ name: "reviewing" });
  usePreventRemove(busy, () => {});
  useLeaving(busy ? "reviewing" : phase.name);

  const save = (batch: Batch, { patient, lesions, images }: PatientFile) =>
    run("Couldn't save. Your shots are still here.", async () => {
      await store.save();
      const news = `${countOf(keptShots(batch).length, "image")} saved`;
      const pairs = roundPairs(batch, lesions, images);
      const left = missedLesions(batch, lesions);
      if (pairs.length + left.length > 0) {
        const ids = photographedLesions(batch);
        const photographed = lesions.filter(({ id }) => ids.has(id));
        setPhase({
          name: "round-saved",
          round: { patient, news, pairs, photographed, left },
        });
      } else {
        toast(`${news} for ${patient.label}.`);
        setPhase({ name: "closed" });
      }
    });

  const discard = () =>
    run("Couldn't discard the shots", async () => {
      await store.discard();
      setPhase({ name: "closed" });
    });

  async function cancel(batch: Batch) {
    if (await confirm(discardQuestion(batch))) await discard();
  }

  return { phase, busy, save, discard, cancel };
}

export type Review = ReturnType<typeof useReview>;
