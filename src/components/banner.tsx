import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Info from "lucide-react-native/icons/info";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { corner, space } from "../theme/metrics";
import { usePalette } from "../theme/tone";
import { Glyph } from "./glyph";
import { Text } from "./text";
import { useAnnouncement } from "./use-announcement";

const LOOKS = {
  info: { icon: Info, ink: "main", ground: "selected", role: "status" },
  success: {
    icon: CircleCheck,
    ink: "success",
    ground: "successGround",
    role: "status",
  },
  warning: {
    icon: TriangleAlert,
    ink: "warning",
    ground: "warningGround",
    role: "alert",
  },
  danger: {
    icon: CircleAlert,
    ink: "danger",
    ground: "dangerGround",
    role: "alert",
  },
} as const;

interface Props {
  readonly look: keyof typeof LOOKS;
  readonly message: string;
  readonly action?: ReactNode;
  readonly style?: StyleProp<ViewStyle>;
}

export function Banner({ look, message, action, style }: Props) {
  const palette = usePalette();
  const { icon, ink, ground, role } = LOOKS[look];
  useAnnouncement(message);
  return (
    <View style={[styles.banner, { backgroundColor: palette[ground] }, style]}>
      <Glyph icon={icon} color={ink} />
      <Text role={role} color={ink} style={styles.message}>
        {message}
      </Text>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.small,
    paddingHorizontal: space.medium,
    borderRadius: corner.field,
  },
  message: { flex: 1, paddingVertical: space.small },
});
