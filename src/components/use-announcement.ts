import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";
import { useCover } from "./cover";

/** Has the phone's screen reader say this, when it appears or changes. */
export function useAnnouncement(message: string | null | undefined): void {
  const locked = useCover() === "lock";
  useEffect(() => {
    if (message && !locked) AccessibilityInfo.announceForAccessibility(message);
  }, [message, locked]);
}
