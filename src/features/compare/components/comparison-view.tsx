import { ScrollView, StyleSheet, View } from "react-native";
import { PhotoStage } from "../../../components/zoom/photo-stage";
import { space } from "../../../theme/metrics";
import { imageName } from "../../album/domain/image-wording";
import { BlinkControl } from "./blink-control";
import { FadeControl } from "./fade-control";
import { ShiftButtons } from "./shift-buttons";
import { SideCaption } from "./side-caption";
import { TurnControl } from "./turn-control";
import type { Comparison } from "./use-comparison";

// Every mode and Swap only lay the same two stages out anew, so no photo is
// decrypted again or held twice.
function Stages(comparison: Comparison) {
  const { sides, framings, overlaid, swapped, liningUp } = comparison;
  const stage = (side: 0 | 1) => ({
    photo: sides[side].image,
    label: imageName(sides[side].image),
    framing: framings[side],
    style: overlaid && StyleSheet.absoluteFill,
  });
  return (
    <View style={[styles.fill, styles.across, swapped && styles.swapped]}>
      <PhotoStage {...stage(0)} handles={overlaid ? "none" : "framing"} />
      <PhotoStage
        {...stage(1)}
        pose={comparison.pose}
        opacity={comparison.opacity}
        handles={liningUp ? "pose" : "framing"}
      />
      {liningUp && <ShiftButtons {...comparison} />}
    </View>
  );
}

function Captions({ sides, overlaid, swapped, pick }: Comparison) {
  const caption = (side: 0 | 1, label: string) => (
    <SideCaption
      label={label}
      series={sides[side]}
      other={sides[side === 0 ? 1 : 0].image}
      onPick={(imageId) => pick(side, imageId)}
      style={!overlaid && styles.fill}
    />
  );
  const reversed = swapped && !overlaid;
  return (
    <>
      {caption(reversed ? 1 : 0, overlaid ? "First image" : "Left image")}
      {caption(reversed ? 0 : 1, overlaid ? "Second image" : "Right image")}
    </>
  );
}

export function ComparisonView(comparison: Comparison) {
  const { mode, overlaid, liningUp } = comparison;
  return (
    <View style={[styles.view, overlaid && styles.across]}>
      <Stages {...comparison} />
      {overlaid ? (
        <ScrollView
          alwaysBounceVertical={false}
          style={styles.panel}
          contentContainerStyle={styles.controls}
        >
          <Captions {...comparison} />
          {mode === "fade" && <FadeControl {...comparison} />}
          {mode === "blink" && <BlinkControl {...comparison} />}
          {liningUp && <TurnControl {...comparison} />}
        </ScrollView>
      ) : (
        <View style={styles.across}>
          <Captions {...comparison} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  view: { flex: 1, gap: space.tight, marginBottom: space.small },
  fill: { flex: 1 },
  across: { flexDirection: "row", gap: space.small },
  swapped: { flexDirection: "row-reverse" },
  panel: { flexGrow: 0, width: "43%", maxWidth: 300 },
  controls: { gap: space.small },
});
