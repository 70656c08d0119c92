import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import {
  GestureDetector,
  GestureHandlerRootView,
} from "react-native-gesture-handler";
import Animated, {
  useAnimatedStyle,
  withTiming,
  type SharedValue,
} from "react-native-reanimated";
import type { SizedPhoto } from "../../core/library/drawable-photo";
import { photoColors } from "../../theme/colors";
import { corner } from "../../theme/metrics";
import { useMotion } from "../../theme/motion";
import { FullPhoto } from "../photo";
import { useSize } from "../use-size";
import { bounded, fitInside, MAX_SCALE, type Framing } from "./framing";
import { AS_TAKEN, type Pose } from "./pose";
import { usePhotoGestures } from "./use-photo-gestures";
import { ZoomButtons } from "./zoom-buttons";

export interface PhotoStageProps {
  readonly photo: SizedPhoto;
  readonly label: string;
  /** Stages that share one zoom and pan together. */
  readonly framing: SharedValue<Framing>;
  readonly pose?: SharedValue<Pose>;
  readonly opacity?: SharedValue<number>;
  /** What touch changes: "none" is for a stage that lies under another. */
  readonly handles?: "framing" | "pose" | "none";
  /** A sideways swipe on the whole photo: 1 asks for the next. */
  readonly onSwipe?: (step: 1 | -1) => void;
  readonly style?: StyleProp<ViewStyle>;
}

/** A photo in a frame, whose zoom and position belong to the caller. */
export function PhotoStage({
  photo,
  label,
  framing,
  pose,
  opacity,
  handles = "framing",
  onSwipe,
  style,
}: PhotoStageProps) {
  const { moveMs } = useMotion();
  const [frame = { width: 1, height: 1 }, onLayout] = useSize();
  const fit = fitInside(frame, photo);

  const glideTo = (next: Framing) => {
    "worklet";
    framing.set(withTiming(next, { duration: moveMs }));
  };
  const zoom = { fit, framing, glideTo };
  const heldPose = handles === "pose" ? pose : undefined;
  const gesture = usePhotoGestures({ ...zoom, heldPose, onSwipe });

  const faded = useAnimatedStyle(() => ({ opacity: opacity?.get() ?? 1 }));
  const placed = useAnimatedStyle(() => {
    const { scale, x, y } = bounded(framing.get(), fit);
    const moved = pose?.get() ?? AS_TAKEN;
    const { width, height } = fit.photo;
    return {
      transform: [
        { translateX: (x * width + moved.x * width) * scale },
        { translateY: (y * height + moved.y * width) * scale },
        { rotate: `${moved.degrees.toFixed(2)}deg` },
        { scale: scale / MAX_SCALE },
      ],
    };
  });

  return (
    <View onLayout={onLayout} style={[styles.stage, style]}>
      <GestureHandlerRootView>
        <GestureDetector gesture={gesture}>
          <View collapsable={false} style={styles.surface}>
            <Animated.View
              // Android would otherwise fade the ground and the photo one by one.
              needsOffscreenAlphaCompositing
              style={[styles.ground, faded]}
            >
              <FullPhoto
                photo={photo}
                label={label}
                place={(picture) => (
                  <Animated.View style={[styles.enlarged, placed]}>
                    {picture}
                  </Animated.View>
                )}
              />
            </Animated.View>
          </View>
        </GestureDetector>
      </GestureHandlerRootView>
      {handles !== "none" && <ZoomButtons {...zoom} />}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, borderRadius: corner.photo, overflow: "hidden" },
  surface: { flex: 1 },
  ground: { flex: 1, backgroundColor: photoColors.ground, overflow: "hidden" },
  // iOS decodes a photo at the size of its view, so the view is laid out at the
  // closest zoom and scaled down.
  enlarged: {
    position: "absolute",
    left: `${50 - MAX_SCALE * 50}%`,
    top: `${50 - MAX_SCALE * 50}%`,
    width: `${MAX_SCALE * 100}%`,
    height: `${MAX_SCALE * 100}%`,
  },
});
