import { AccessibilityInfo } from "react-native";
import { create } from "zustand";

/** Every animation in the app takes its timing from here. */
interface Motion {
  /** False under reduce-motion: things may then fade, but never travel or scale. */
  readonly moves: boolean;
  readonly moveMs: number;
  readonly fadeMs: number;
}

const FULL: Motion = { moves: true, moveMs: 240, fadeMs: 140 };
const REDUCED: Motion = { moves: false, moveMs: 0, fadeMs: 140 };

// Nothing moves until the system has said that it may.
export const useMotion = create<Motion>(() => REDUCED);

/** Returns the function that stops following. */
export function followMotionSetting(): () => void {
  const apply = (reduce: boolean) =>
    useMotion.setState(reduce ? REDUCED : FULL);
  void AccessibilityInfo.isReduceMotionEnabled().then(apply);
  const subscription = AccessibilityInfo.addEventListener(
    "reduceMotionChanged",
    apply,
  );
  return () => subscription.remove();
}
