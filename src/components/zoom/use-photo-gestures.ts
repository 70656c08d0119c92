import {
  useCompetingGestures,
  useExclusiveGestures,
  usePanGesture,
  usePinchGesture,
  useRotationGesture,
  useSimultaneousGestures,
  useTapGesture,
} from "react-native-gesture-handler";
import { useSharedValue, type SharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import {
  centredOn,
  panned,
  WHOLE,
  zoomed,
  type Fit,
  type Framing,
} from "./framing";
import { shifted, turned, type Pose } from "./pose";

const DOUBLE_TAP_SCALE = 3;
const SWIPE_POINTS = 60;

interface Options {
  readonly fit: Fit;
  readonly framing: SharedValue<Framing>;
  /** A worklet. */
  readonly glideTo: (framing: Framing) => void;
  /** When given, a drag shifts it and a twist turns it. */
  readonly heldPose?: SharedValue<Pose>;
  readonly onSwipe?: (step: 1 | -1) => void;
}

export function usePhotoGestures(options: Options) {
  const { fit, framing, glideTo, heldPose, onSwipe } = options;
  const swiping = useSharedValue(false);

  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      const focus = { x: focalX, y: focalY };
      swiping.set(false);
      framing.set(zoomed(framing.get(), fit, scaleChange, focus));
    },
  });

  const drag = usePanGesture({
    averageTouches: true,
    onBegin: () => {
      swiping.set(framing.get().scale === 1);
    },
    onUpdate: ({ changeX: x, changeY: y }) => {
      if (heldPose) {
        const width = fit.photo.width * framing.get().scale;
        heldPose.set(shifted(heldPose.get(), { x: x / width, y: y / width }));
      } else {
        framing.set(panned(framing.get(), fit, { x, y }));
      }
    },
    onDeactivate: ({ translationX, translationY, canceled }) => {
      const sideways =
        Math.abs(translationX) > Math.max(SWIPE_POINTS, Math.abs(translationY));
      if (onSwipe && sideways && swiping.get() && !canceled)
        scheduleOnRN(onSwipe, translationX < 0 ? 1 : -1);
    },
  });

  const twist = useRotationGesture({
    enabled: heldPose !== undefined,
    onUpdate: ({ rotationChange }) => {
      heldPose?.set(turned(heldPose.get(), (rotationChange * 180) / Math.PI));
    },
  });

  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDelay: 300,
    onActivate: (point) => {
      const whole = framing.get().scale === 1;
      glideTo(whole ? zoomed(WHOLE, fit, DOUBLE_TAP_SCALE, point) : WHOLE);
    },
  });

  // The way to pan without dragging.
  const tap = useTapGesture({
    onActivate: (point) => {
      glideTo(centredOn(framing.get(), fit, point));
    },
  });

  return useCompetingGestures(
    useSimultaneousGestures(pinch, drag, twist),
    useExclusiveGestures(doubleTap, tap),
  );
}
