import ShareIcon from "lucide-react-native/icons/share";
import { StyleSheet, View } from "react-native";
import { Banner } from "../../../components/banner";
import { Button } from "../../../components/button";
import { ProgressBar } from "../../../components/progress-bar";
import { Text } from "../../../components/text";
import { useAnnouncement } from "../../../components/use-announcement";
import { formatCount } from "../../../core/text/quantities";
import { space } from "../../../theme/metrics";
import type { SharePhase } from "../data/use-share";

interface ProgressProps {
  readonly words: string;
  readonly fraction: number;
  /** Absent once the system's sheet has the files. */
  readonly onCancel?: () => void;
}

function Progress({ words, fraction, onCancel }: ProgressProps) {
  useAnnouncement("Preparing files");
  return (
    <View style={styles.progress}>
      <View style={styles.bar}>
        <Text variant="caption" color="second" numberOfLines={1}>
          {words}
        </Text>
        <ProgressBar label="Preparing files" fraction={fraction} />
      </View>
      <Button
        label="Cancel"
        disabled={!onCancel}
        onPress={() => onCancel?.()}
      />
    </View>
  );
}

interface Props {
  readonly phase: SharePhase;
  readonly imageCount: number;
  readonly asZip: boolean;
  /** Why these choices can't be shared. */
  readonly problem: string | null;
  readonly onShare: () => void;
  readonly onCancel: () => void;
}

export function ShareActions({
  phase,
  imageCount,
  asZip,
  problem,
  onShare,
  onCancel,
}: Props) {
  if (phase.status === "offering") {
    return <Progress words="Ready to share" fraction={1} />;
  }
  if (phase.status === "preparing") {
    const { imagesDone } = phase;
    return (
      <Progress
        words={
          asZip && imagesDone === imageCount
            ? "Packing the ZIP"
            : `${formatCount(imagesDone)} of ${formatCount(imageCount)} prepared`
        }
        fraction={imagesDone / (imageCount + Number(asZip))}
        onCancel={onCancel}
      />
    );
  }
  return (
    <>
      {problem !== null && <Banner look="danger" message={problem} />}
      {phase.status === "failed" && (
        <Banner look="danger" message={`Nothing was shared. ${phase.reason}`} />
      )}
      <Button
        label="Share files"
        look="filled"
        icon={ShareIcon}
        disabled={problem !== null}
        onPress={onShare}
      />
    </>
  );
}

const styles = StyleSheet.create({
  progress: { flexDirection: "row", alignItems: "center", gap: space.medium },
  bar: { flex: 1, gap: space.tight },
});
