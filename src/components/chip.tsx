import type { LucideIcon } from "lucide-react-native";
import Check from "lucide-react-native/icons/check";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import { StyleSheet } from "react-native";
import { corner, space } from "../theme/metrics";
import { usePalette } from "../theme/tone";
import { Glyph } from "./glyph";
import { Text } from "./text";
import { Touchable, type TouchableProps } from "./touchable";

interface Props extends Omit<TouchableProps, "children"> {
  readonly label: string;
  /** A "button" chip opens a chooser; the others are ticked while on. */
  readonly role?: "checkbox" | "radio" | "switch" | "button";
  readonly on?: boolean;
  readonly icon?: LucideIcon;
}

export function Chip({
  label,
  role = "checkbox",
  on = false,
  icon,
  style,
  ...props
}: Props) {
  const palette = usePalette();
  const opens = role === "button";
  const leading = on && !opens ? Check : icon;
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={opens ? undefined : on}
      style={[
        styles.chip,
        {
          backgroundColor: on ? palette.selected : palette.control,
          borderColor: on ? palette.action : palette.controlBorder,
        },
        style,
      ]}
      {...props}
    >
      {leading && (
        <Glyph icon={leading} size={16} color={on ? "action" : "main"} />
      )}
      <Text variant="strong" numberOfLines={1} style={styles.label}>
        {label}
      </Text>
      {opens && <Glyph icon={ChevronDown} size={16} color="muted" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.tight,
    paddingHorizontal: space.medium,
    borderRadius: corner.round,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
});
