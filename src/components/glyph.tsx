import type { LucideIcon } from "lucide-react-native";
import { View } from "react-native";
import type { ColorName } from "../theme/colors";
import { size as sizes } from "../theme/metrics";
import { usePalette } from "../theme/tone";

interface Props {
  readonly icon: LucideIcon;
  readonly color?: ColorName;
  readonly size?: number;
}

/** An icon. It is decoration: the control around it carries the name. */
export function Glyph({
  icon: Shape,
  color = "main",
  size = sizes.icon,
}: Props) {
  const palette = usePalette();
  return (
    <View aria-hidden>
      <Shape
        color={palette[color]}
        size={size}
        strokeWidth={1.5}
        absoluteStrokeWidth
      />
    </View>
  );
}
