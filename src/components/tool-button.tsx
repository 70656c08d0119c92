import type { LucideIcon } from "lucide-react-native";
import { StyleSheet } from "react-native";
import { corner, size, space } from "../theme/metrics";
import { usePalette } from "../theme/tone";
import { Glyph } from "./glyph";
import { Text } from "./text";
import { Touchable, type TouchableProps } from "./touchable";

interface Props extends Omit<TouchableProps, "children"> {
  readonly label: string;
  /** The part of the label that shows, where all of it wouldn't fit. */
  readonly caption?: string;
  readonly icon: LucideIcon;
  readonly role?: "button" | "radio" | "switch";
  readonly on?: boolean;
  readonly danger?: boolean;
}

/** An icon over a word, for a screen that keeps its room for photos. */
export function ToolButton({
  label,
  caption = label,
  icon,
  on,
  danger = false,
  style,
  ...props
}: Props) {
  const palette = usePalette();
  const ink = danger ? "danger" : on ? "action" : "main";
  return (
    <Touchable
      aria-label={label}
      aria-checked={on}
      style={[
        styles.tool,
        on && {
          backgroundColor: palette.selected,
          borderColor: palette.action,
        },
        style,
      ]}
      {...props}
    >
      <Glyph icon={icon} color={ink} />
      <Text variant="label" color={ink} numberOfLines={1}>
        {caption}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tool: {
    minWidth: size.field,
    minHeight: size.field,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: space.tight + space.hair,
    paddingTop: space.hair,
    borderRadius: corner.field,
    borderWidth: 1,
    borderColor: "transparent",
  },
});
