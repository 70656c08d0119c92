import { StyleSheet, View } from "react-native";
import { NO_ROOM, useSize } from "../../../components/use-size";
import { fitInside } from "../../../components/zoom/framing";
import { useDevice } from "../../../core/device-context";
import { FocusSurface } from "./focus-surface";
import { GhostImage, type Ghost } from "./ghost";
import type { Capture } from "./use-capture";

interface Props {
  readonly capture: Capture;
  readonly ghost: Ghost;
  /** Leaves any spare height above the picture, rather than around it. */
  readonly low: boolean;
}

/** The largest 4:3 picture that fits its parent. */
export function LivePreview({ capture, ghost, low }: Props) {
  const { Preview } = useDevice().camera;
  const { camera, settings } = capture;
  const [room = NO_ROOM, onLayout] = useSize();
  const frame = fitInside(room, { width: 4, height: 3 }).photo;

  function focusAutomatically() {
    if (settings.focusPosition !== null)
      capture.adjust({ focusPosition: null });
  }

  return (
    <View onLayout={onLayout} style={[styles.room, low && styles.low]}>
      <View style={[styles.frame, frame]}>
        <Preview
          active={camera.active}
          settings={settings}
          onReady={camera.onReady}
          onError={camera.onError}
        />
        <GhostImage ghost={ghost} zoom={settings.zoom} />
        <FocusSurface
          camera={camera.running}
          onAutoFocus={focusAutomatically}
          {...frame}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  room: {
    position: "absolute",
    inset: 0,
    alignItems: "center",
    justifyContent: "center",
  },
  low: { justifyContent: "flex-end" },
  frame: { overflow: "hidden" },
});
