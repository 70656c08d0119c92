import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { Text } from "../../../components/text";
import { corner, size, space } from "../../../theme/metrics";
import { usePalette } from "../../../theme/tone";
import { lensFor, type Frame } from "../domain/lens";
import { markersInSight, type Mark, type Marker } from "../domain/markers";
import type { Skin } from "../domain/skin";
import type { PoseStore } from "../store/pose-store";

const DISC = 22;
const DOT = 9;
const HALO = 36;

const LOOKS = {
  plain: { ink: "onAction", ground: "action", edge: "card" },
  chosen: { ink: "onAction", ground: "main", edge: "card" },
  faint: { ink: "muted", ground: "card", edge: "fieldBorder" },
} as const;

interface DiscProps {
  readonly number: number;
  readonly shape: Marker["shape"];
  readonly look: keyof typeof LOOKS;
}

const Disc = memo(function Disc({ number, shape, look }: DiscProps) {
  const palette = usePalette();
  const { ink, ground, edge } = LOOKS[look];
  const colors = {
    backgroundColor: palette[ground],
    borderColor: palette[edge],
  };
  return (
    <>
      {look === "chosen" && (
        <View style={[styles.halo, { borderColor: palette.mark }]}>
          <View style={[styles.glow, { backgroundColor: palette.mark }]} />
        </View>
      )}
      {shape === "stack" && (
        <View style={[styles.disc, styles.beneath, colors]} />
      )}
      <View style={[shape === "dot" ? styles.dot : styles.disc, colors]}>
        {shape !== "dot" && (
          <Text
            variant="label"
            color={ink}
            allowFontScaling={false}
            numberOfLines={1}
          >
            {number}
          </Text>
        )}
      </View>
    </>
  );
});

export interface MarkerLayerProps {
  readonly skin: Skin;
  readonly poses: PoseStore;
  readonly frame: Frame;
  readonly marks: readonly Mark[];
  readonly chosenId: string | null;
  /** The markers that aren't chosen are only there for reference. */
  readonly faint: boolean;
}

/** Views over the canvas, so that they keep their size and the app's type. */
export function MarkerLayer({
  skin,
  poses,
  frame,
  marks,
  chosenId,
  faint,
}: MarkerLayerProps) {
  const markers = markersInSight(
    skin,
    lensFor(useStore(poses), frame),
    marks,
    chosenId,
  );
  const unchosen = faint ? "faint" : "plain";
  return (
    <View aria-hidden style={styles.layer}>
      {markers.map(({ id, number, shape, x, y }) => (
        <View
          key={id}
          testID={`marker-${number}`}
          style={[
            styles.marker,
            {
              zIndex: Number(shape !== "dot") + Number(id === chosenId),
              transform: [{ translateX: x }, { translateY: y }],
            },
          ]}
        >
          <Disc
            number={number}
            shape={shape}
            look={id === chosenId ? "chosen" : unchosen}
          />
        </View>
      ))}
    </View>
  );
}

const centred = { alignItems: "center", justifyContent: "center" } as const;

const styles = StyleSheet.create({
  layer: { position: "absolute", inset: 0, pointerEvents: "none" },
  marker: {
    ...centred,
    position: "absolute",
    top: -size.touch / 2,
    left: -size.touch / 2,
    width: size.touch,
    height: size.touch,
  },
  disc: {
    ...centred,
    minWidth: DISC,
    height: DISC,
    paddingHorizontal: space.hair,
    borderRadius: corner.round,
    borderWidth: 1.5,
  },
  beneath: { position: "absolute", top: (size.touch - DISC) / 2 + space.tight },
  dot: { width: DOT, height: DOT, borderRadius: corner.round, borderWidth: 1 },
  halo: {
    position: "absolute",
    inset: (size.touch - HALO) / 2,
    borderRadius: corner.round,
    borderWidth: 2,
  },
  glow: { flex: 1, borderRadius: corner.round, opacity: 0.25 },
});
