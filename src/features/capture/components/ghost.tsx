import X from "lucide-react-native/icons/x";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "../../../components/button";
import { FullPhoto } from "../../../components/photo";
import { Slider } from "../../../components/slider";
import { Text } from "../../../components/text";
import type { Zoom } from "../../../core/device/camera";
import type { Image } from "../../../core/library/records";
import { formatDay } from "../../../core/time/display";
import { photoColors } from "../../../theme/colors";
import { corner, space } from "../../../theme/metrics";

const MAGNIFICATION = { "1x": 1, "2x": 2 };

export type Ghost = ReturnType<typeof useGhost>;

/** It stays on from lesion to lesion, and only ever shows the active one. */
export function useGhost(history: readonly Image[]) {
  const [chosenId, choose] = useState<string | null>(null);
  const [percent, setPercent] = useState(40);
  const image =
    chosenId === null
      ? undefined
      : (history.find(({ id }) => id === chosenId) ?? history[0]);
  return { image, choose, percent, setPercent };
}

interface Props {
  readonly ghost: Ghost;
}

/** An earlier image over the preview, scaled to cover the same skin. */
export function GhostImage({ ghost, zoom }: Props & { readonly zoom: Zoom }) {
  const { image, percent } = ghost;
  if (!image) return null;
  const scale = MAGNIFICATION[zoom] / MAGNIFICATION[image.zoom];
  return (
    <FullPhoto
      photo={image}
      label={`Ghost of ${formatDay(image.capturedAt)}`}
      style={[
        StyleSheet.absoluteFill,
        { opacity: percent / 100, transform: [{ scale }] },
      ]}
    />
  );
}

export function GhostBar({ ghost }: Props) {
  return (
    <View style={styles.bar}>
      <Text variant="label">Ghost</Text>
      <Slider
        label="Ghost opacity"
        value={ghost.percent}
        valueText={`${ghost.percent}%`}
        min={10}
        // An opaque ghost could be taken for the live picture.
        max={90}
        step={5}
        onChange={ghost.setPercent}
        style={styles.slider}
      />
      <Button
        label="Hide ghost"
        look="plain"
        icon={X}
        iconOnly
        onPress={() => ghost.choose(null)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexGrow: 1,
    flexBasis: 190,
    maxWidth: 260,
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: space.medium,
    borderRadius: corner.round,
    backgroundColor: photoColors.scrim,
  },
  slider: { flex: 1, marginLeft: space.small },
});
