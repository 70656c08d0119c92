import { createContext, type RefObject } from "react";
import { AccessibilityInfo, type View } from "react-native";

export type ViewRef = RefObject<View | null>;

/** A control reports its press here, to get the focus back after a dialog. */
export const PressReport = createContext<(control: ViewRef) => void>(() => {});

/** Moves the keyboard's focus, and the screen reader's where it has its own. */
export function moveFocusTo(view: View | null | undefined): void {
  if (!view) return;
  view.focus();
  AccessibilityInfo.sendAccessibilityEvent?.(view, "focus");
}
