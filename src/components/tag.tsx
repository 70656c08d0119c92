import type { LucideIcon } from "lucide-react-native";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import type { ColorName } from "../theme/colors";
import { corner, space } from "../theme/metrics";
import { usePalette } from "../theme/tone";
import { Glyph } from "./glyph";
import { Text } from "./text";

const LOOKS = {
  quiet: ["second", "input"],
  filled: ["onAction", "action"],
  warning: ["warning", "warningGround"],
  danger: ["danger", "dangerGround"],
} as const satisfies Record<string, [ink: ColorName, ground: ColorName]>;

interface Props {
  readonly label: string;
  readonly look?: keyof typeof LOOKS;
  readonly icon?: LucideIcon;
  readonly style?: StyleProp<ViewStyle>;
}

/** A badge: "UV", "Due", a lesion's number. */
export function Tag({ label, look = "quiet", icon, style }: Props) {
  const palette = usePalette();
  const [ink, ground] = LOOKS[look];
  return (
    <View style={[styles.tag, { backgroundColor: palette[ground] }, style]}>
      {icon && <Glyph icon={icon} size={14} color={ink} />}
      <Text variant="label" color={ink} numberOfLines={1}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.tight,
    minWidth: 22,
    minHeight: 22,
    paddingHorizontal: 7,
    borderRadius: corner.round,
  },
});
