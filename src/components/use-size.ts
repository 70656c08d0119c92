import { useState } from "react";
import type { LayoutChangeEvent } from "react-native";

/** A view's size, and its `onLayout`. A screen hidden under another keeps its last. */
export function useSize() {
  const [size, setSize] = useState<{ width: number; height: number }>();
  function onLayout({ nativeEvent }: LayoutChangeEvent) {
    const { width, height } = nativeEvent.layout;
    if (width > 0 && height > 0) setSize({ width, height });
  }
  return [size, onLayout] as const;
}
