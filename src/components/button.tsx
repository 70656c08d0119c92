import type { LucideIcon } from "lucide-react-native";
import { StyleSheet } from "react-native";
import type { ColorName } from "../theme/colors";
import { corner, space } from "../theme/metrics";
import { usePalette } from "../theme/tone";
import { Glyph } from "./glyph";
import { Text } from "./text";
import { Touchable, type TouchableProps } from "./touchable";

interface Look {
  readonly ink: ColorName;
  readonly ground?: ColorName;
  readonly border?: ColorName;
}

const LOOKS = {
  filled: { ink: "onAction", ground: "action", border: "action" },
  outlined: { ink: "main", ground: "control", border: "controlBorder" },
  plain: { ink: "action" },
  danger: { ink: "danger", ground: "control", border: "danger" },
  destructive: { ink: "onAction", ground: "danger", border: "danger" },
} satisfies Record<string, Look>;

interface Props extends Omit<TouchableProps, "children"> {
  readonly label: string;
  readonly look?: keyof typeof LOOKS;
  readonly icon?: LucideIcon;
  /** Shows the icon alone. The label stays as the accessible name. */
  readonly iconOnly?: boolean;
}

export function Button({
  label,
  look = "outlined",
  icon,
  iconOnly = false,
  style,
  ...props
}: Props) {
  const palette = usePalette();
  const { ink, ground, border }: Look = LOOKS[look];
  return (
    <Touchable
      aria-label={label}
      style={[
        styles.button,
        !iconOnly && styles.padded,
        ground && { backgroundColor: palette[ground] },
        border && { borderColor: palette[border], borderWidth: 1 },
        style,
      ]}
      {...props}
    >
      {icon && <Glyph icon={icon} color={ink} />}
      {!iconOnly && (
        <Text
          variant="section"
          color={ink}
          numberOfLines={2}
          style={styles.label}
        >
          {label}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.small,
    borderRadius: corner.row,
  },
  padded: { paddingHorizontal: space.medium + space.hair },
  label: { flexShrink: 1, textAlign: "center" },
});
