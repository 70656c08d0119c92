import type { TextStyle } from "react-native";

// Each file is named after its PostScript name, so that one family name finds
// it on both platforms.
export const typeStyles = {
  title: { fontFamily: "Lexend-Bold", fontSize: 24, lineHeight: 30 },
  section: { fontFamily: "Lexend-SemiBold", fontSize: 16, lineHeight: 21 },
  body: { fontFamily: "SourceSans3-Regular", fontSize: 15, lineHeight: 20 },
  strong: { fontFamily: "SourceSans3-Bold", fontSize: 15, lineHeight: 20 },
  input: { fontFamily: "SourceSans3-Regular", fontSize: 16 },
  caption: { fontFamily: "SourceSans3-Regular", fontSize: 13, lineHeight: 17 },
  label: { fontFamily: "SourceSans3-Bold", fontSize: 13, lineHeight: 17 },
} satisfies Record<string, TextStyle>;

export type TypeVariant = keyof typeof typeStyles;

/** A screen 360 points high can't hold its controls at a larger text size. */
export const MAX_TEXT_SCALE = 1.3;
