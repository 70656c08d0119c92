import { useRef } from "react";
import type { GestureResponderEvent } from "react-native";
import type { Spot } from "../domain/lens";
import {
  followFingers,
  tappedSpot,
  UNTOUCHED,
  type Move,
} from "../domain/touches";

/** How far a wheel scrolls to double the zoom. */
const WHEEL_PER_DOUBLING = 250;

interface WheelEvent {
  readonly nativeEvent: {
    readonly offsetX: number;
    readonly offsetY: number;
    readonly deltaY: number;
  };
}

/** Props for the view around the canvas. The scene is drawn on this thread, so touches are read here too. */
export function useBodyTouch(
  onMove: (move: Move) => void,
  onTap: (spot: Spot) => void,
) {
  const corner = useRef({ x: 0, y: 0 });
  const touching = useRef(UNTOUCHED);

  function follow({ nativeEvent }: GestureResponderEvent) {
    const { x, y } = corner.current;
    const fingers = nativeEvent.touches.map(({ pageX, pageY }) => ({
      x: pageX - x,
      y: pageY - y,
    }));
    const next = followFingers(touching.current, fingers);
    touching.current = next.touching;
    if (next.move) onMove(next.move);
  }

  return {
    onStartShouldSetResponder: () => true,
    onResponderTerminationRequest: () => false,
    onResponderGrant(event: GestureResponderEvent) {
      const { pageX, pageY, locationX, locationY } = event.nativeEvent;
      corner.current = { x: pageX - locationX, y: pageY - locationY };
      touching.current = UNTOUCHED;
      follow(event);
    },
    onResponderStart: follow,
    onResponderMove: follow,
    onResponderEnd: follow,
    onResponderRelease() {
      const spot = tappedSpot(touching.current);
      if (spot) onTap(spot);
    },
    onWheel({ nativeEvent: { offsetX, offsetY, deltaY } }: WheelEvent) {
      const spot = { x: offsetX, y: offsetY };
      onMove({
        kind: "stretch",
        from: spot,
        to: spot,
        factor: 2 ** (-deltaY / WHEEL_PER_DOUBLING),
      });
    },
  };
}
