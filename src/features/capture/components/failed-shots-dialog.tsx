import { useIsFocused } from "@react-navigation/native";
import { useStore } from "zustand";
import { Banner } from "../../../components/banner";
import { Dialog } from "../../../components/overlay/dialog";
import { Text } from "../../../components/text";
import { countOf } from "../../../core/text/quantities";
import { useBatchStore } from "../store/use-batch";

const distinct = (texts: readonly string[]) => [...new Set(texts)];

/** Stops everything until it is answered, while the patient is still there. */
export function FailedShotsDialog() {
  const { state, acknowledgeFailures } = useBatchStore();
  const failed = useStore(state, (now) => now.failed);
  if (!useIsFocused() || failed.length === 0) return null;
  const reasons = distinct(failed.map(({ reason }) => reason));
  const subjects = distinct(failed.map(({ subject }) => subject));
  return (
    <Dialog
      title={`${countOf(failed.length, "shot was", "shots were")} not taken`}
      onDismiss={acknowledgeFailures}
      dismiss={null}
      action={{ label: "OK", onPress: acknowledgeFailures }}
    >
      <Banner look="danger" message={reasons.join(" ")} />
      <Text color="second">
        {`Photograph again: ${subjects.join(", ")}. Any other shots are kept.`}
      </Text>
    </Dialog>
  );
}
