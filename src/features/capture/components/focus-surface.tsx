import { useEffect, useEffectEvent, useState } from "react";
import { StyleSheet, View, type GestureResponderEvent } from "react-native";
import { Appear } from "../../../components/appear";
import type { RunningCamera } from "../../../core/device/camera";
import { photoColors } from "../../../theme/colors";
import { corner } from "../../../theme/metrics";

const MARK = 64;
const MARK_SHOWN_MS = 1200;

interface Props {
  readonly camera: RunningCamera | null;
  readonly width: number;
  readonly height: number;
  /** A tap hands focus back to the camera. */
  readonly onAutoFocus: () => void;
}

/** Lies over the live preview, and focuses where it is tapped. */
export function FocusSurface({ camera, width, height, onAutoFocus }: Props) {
  const [spot, setSpot] = useState<{ x: number; y: number } | null>(null);

  const focus = useEffectEvent((x: number, y: number) => {
    // A later tap cancels this one, and the preview shows any other failure.
    camera?.focusAt({ x: x / width, y: y / height }).catch(() => {});
  });
  // In an effect, so that the camera has first been told to unlock its focus.
  useEffect(() => {
    if (!spot) return;
    focus(spot.x, spot.y);
    const timer = setTimeout(() => setSpot(null), MARK_SHOWN_MS);
    return () => clearTimeout(timer);
  }, [spot]);

  function tap({ nativeEvent }: GestureResponderEvent) {
    onAutoFocus();
    setSpot({ x: nativeEvent.locationX, y: nativeEvent.locationY });
  }

  return (
    <View
      accessible
      role="img"
      aria-label="Live preview"
      onStartShouldSetResponder={() => camera !== null}
      onResponderGrant={tap}
      style={styles.surface}
    >
      {spot && (
        <Appear
          key={`${spot.x} ${spot.y}`}
          from={{ scale: 1.4 }}
          style={[styles.mark, { left: spot.x, top: spot.y }]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  surface: { position: "absolute", inset: 0, pointerEvents: "box-only" },
  mark: {
    position: "absolute",
    width: MARK,
    height: MARK,
    margin: -MARK / 2,
    borderRadius: corner.photo,
    borderWidth: 1.5,
    borderColor: photoColors.onPhoto,
  },
});
