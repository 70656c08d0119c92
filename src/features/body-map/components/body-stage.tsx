import { useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { useSize } from "../../../components/use-size";
import type { SceneHost } from "../../../core/device/scene-host";
import { lensFor, type Lens, type Spot } from "../domain/lens";
import { nearestView } from "../domain/pose";
import { stretched, turned } from "../domain/pose-moves";
import { BodyScene } from "./body-scene";
import { MarkerLayer, type MarkerLayerProps } from "./marker-layer";
import { SideMarks } from "./side-marks";
import { useBodyTouch } from "./use-body-touch";

// A phone set to a right-to-left language would otherwise swap the L and the R.
const UNMIRRORED = { direction: "ltr" } as const;

interface Props extends Omit<MarkerLayerProps, "frame"> {
  readonly Host: SceneHost;
  readonly onTap: (lens: Lens, spot: Spot) => void;
}

/** The canvas and what lies over it. Until the body is drawn, nothing shows and nothing can be tapped. */
export function BodyStage({ Host, onTap, ...markers }: Props) {
  const { skin, poses } = markers;
  const [measured, onLayout] = useSize();
  const [drawn, setDrawn] = useState(false);
  const frame = drawn ? measured : undefined;
  const view = useStore(poses, nearestView);

  const touch = useBodyTouch(
    (move) => {
      if (!frame) return;
      const pose = poses.getState();
      poses.moveTo(
        move.kind === "turn"
          ? turned(pose, move.from, move.to)
          : stretched(skin, lensFor(pose, frame), move),
      );
    },
    (spot) => frame && onTap(lensFor(poses.getState(), frame), spot),
  );
  const canvas = useMemo(
    () => (
      <Host>
        <BodyScene skin={skin} poses={poses} onDrawn={() => setDrawn(true)} />
      </Host>
    ),
    [Host, skin, poses],
  );

  return (
    <View style={[styles.stage, UNMIRRORED]}>
      <View
        accessible
        role="img"
        aria-label={`Body map, ${view.toLowerCase()} view`}
        aria-busy={!frame}
        onLayout={onLayout}
        style={StyleSheet.absoluteFill}
        {...touch}
      >
        {canvas}
      </View>
      {frame && <MarkerLayer frame={frame} {...markers} />}
      {frame && <SideMarks poses={poses} />}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, overflow: "hidden", userSelect: "none" },
});
