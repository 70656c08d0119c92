import { useRef } from "react";
import type { GestureResponderEvent } from "react-native";

const DOUBLE_TAP = { ms: 300, reach: 16 };

let last = { control: {} as unknown, at: -Infinity, x: 0, y: 0 };

/**
 * Tells the second half of a double tap that began on another control, whose
 * screen or dialog has since given way. Controls of one name count as one.
 */
export function useStrayTap(name: string | undefined) {
  const stray = useRef(false);

  function noteTouch({ nativeEvent, timeStamp }: GestureResponderEvent) {
    const { pageX: x, pageY: y } = nativeEvent.changedTouches[0] ?? nativeEvent;
    // The touch's own time isn't delayed by the drawing of a new screen.
    const at = nativeEvent.timestamp || timeStamp;
    const control = name ?? stray;
    stray.current =
      control !== last.control &&
      at - last.at < DOUBLE_TAP.ms &&
      Math.hypot(x - last.x, y - last.y) < DOUBLE_TAP.reach;
    last = { control, at, x, y };
  }

  function wasStray() {
    const answer = stray.current;
    stray.current = false;
    return answer;
  }

  return { noteTouch, wasStray };
}
