import { useState } from "react";
import type { LayoutChangeEvent } from "react-native";

export interface Size {
  readonly width: number;
  readonly height: number;
}

export const NO_ROOM: Size = { width: 0, height: 0 };

/** A view's size, and its `onLayout`. A screen hidden under another keeps its last. */
export function useSize() {
  const [size, setSize] = useState<Size>();
  function onLayout({ nativeEvent }: LayoutChangeEvent) {
    const { width, height } = nativeEvent.layout;
    if (width > 0 && height > 0) setSize({ width, height });
  }
  return [size, onLayout] as const;
}
