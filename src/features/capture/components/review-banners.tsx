import { StyleSheet } from "react-native";
import { Banner } from "../../../components/banner";
import { Button } from "../../../components/button";
import type { Lesion } from "../../../core/library/records";
import { countOf } from "../../../core/text/quantities";
import { space } from "../../../theme/metrics";

interface UnassignedProps {
  readonly count: number;
  /** Whether it has just stopped a save. */
  readonly blocking: boolean;
  readonly onAssign: () => void;
}

export function UnassignedBanner({
  count,
  blocking,
  onAssign,
}: UnassignedProps) {
  if (count === 0) return null;
  return (
    <Banner
      look={blocking ? "danger" : "warning"}
      message={`${countOf(count, "image needs", "images need")} a lesion`}
      action={<Button label="Assign" look="plain" onPress={onAssign} />}
      style={styles.banner}
    />
  );
}

export function MissedBanner({
  lesions,
}: {
  readonly lesions: readonly Lesion[];
}) {
  if (lesions.length === 0) return null;
  const names = lesions.map(({ label }) => label).join(", ");
  return (
    <Banner
      look="warning"
      message={`Not photographed in this round: ${names}`}
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({ banner: { marginBottom: space.small } });
