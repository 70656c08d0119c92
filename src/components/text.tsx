import { Text as NativeText, type TextProps } from "react-native";
import type { ColorName } from "../theme/colors";
import { usePalette } from "../theme/tone";
import { MAX_TEXT_SCALE, typeStyles, type TypeVariant } from "../theme/type";

interface Props extends TextProps {
  readonly variant?: TypeVariant;
  readonly color?: ColorName;
}

export function Text({
  variant = "body",
  color = "main",
  style,
  ...props
}: Props) {
  const palette = usePalette();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_TEXT_SCALE}
      // A label in a right-to-left script still lines up with its row.
      style={[
        typeStyles[variant],
        { color: palette[color], textAlign: "left" },
        style,
      ]}
      {...props}
    />
  );
}
