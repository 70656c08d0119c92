import { StyleSheet, View } from "react-native";
import { Banner } from "../../../components/banner";
import { Button } from "../../../components/button";
import { ProgressRow } from "../../../components/progress-row";
import { Text } from "../../../components/text";
import { reasonFor } from "../../../core/errors";
import { formatBytes, formatCount } from "../../../core/text/quantities";
import { space } from "../../../theme/metrics";
import { fractionOf, type Progress } from "../data/job";
import { adviceFor } from "../domain/refusals";
import type { JobState } from "./use-job";

const STEPS: Record<
  Progress["step"],
  readonly [name: string, amount?: (count: number) => string]
> = {
  preparing: ["Preparing"],
  writing: ["Writing", formatBytes],
  verifying: ["Reading back", formatBytes],
  opening: ["Opening the file"],
  reading: ["Reading images", formatCount],
  saving: ["Saving"],
  stopping: ["Stopping"],
};

interface ProgressProps {
  readonly progress: Progress;
  readonly onCancel: () => void;
}

function JobProgress({ progress, onCancel }: ProgressProps) {
  const { step, done, total } = progress;
  const [name, amount] = STEPS[step];
  const stoppable = step !== "saving" && step !== "stopping";
  return (
    <ProgressRow
      label={name}
      words={
        amount ? `${name}: ${amount(done)} of ${amount(total)}` : `${name}…`
      }
      fraction={fractionOf(progress)}
      onCancel={stoppable ? onCancel : undefined}
    />
  );
}

export type Action = Parameters<typeof Button>[0];

interface Props {
  readonly job: JobState;
  readonly actions: readonly Action[];
}

/** The screen's buttons, or in their place the progress of what they started. */
export function JobFooter({
  job: { progress, failure, cancel },
  actions,
}: Props) {
  if (progress) return <JobProgress progress={progress} onCancel={cancel} />;
  return (
    <>
      {failure && (
        <View style={styles.failure}>
          <Banner look="danger" message={reasonFor(failure.error)} />
          <Text variant="caption" color="second" style={styles.advice}>
            Nothing was changed. {adviceFor(failure.error)}
          </Text>
        </View>
      )}
      <View style={styles.actions}>
        {actions.map((action) => (
          <Button key={action.label} style={styles.action} {...action} />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  failure: { gap: space.tight },
  advice: { paddingHorizontal: space.medium },
  actions: { flexDirection: "row", flexWrap: "wrap", gap: space.small },
  action: { flexGrow: 1, paddingHorizontal: space.small },
});
