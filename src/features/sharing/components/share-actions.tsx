import ShareIcon from "lucide-react-native/icons/share";
import { Banner } from "../../../components/banner";
import { Button } from "../../../components/button";
import { ProgressRow } from "../../../components/progress-row";
import { formatCount } from "../../../core/text/quantities";
import type { SharePhase } from "../data/use-share";

const STEP = "Preparing files";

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
    return <ProgressRow label={STEP} words="Ready to share" fraction={1} />;
  }
  if (phase.status === "preparing") {
    const { imagesDone } = phase;
    return (
      <ProgressRow
        label={STEP}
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
