import { useLayoutEffect } from "react";
import type { SharedValue } from "react-native-reanimated";

/** Holds the upper image at this opacity, and leaves it solid afterwards. */
export function useHeldOpacity(opacity: SharedValue<number>, value: number) {
  useLayoutEffect(() => opacity.set(value), [opacity, value]);
  useLayoutEffect(() => () => opacity.set(1), [opacity]);
}
