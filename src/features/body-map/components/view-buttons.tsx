import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { Text } from "../../../components/text";
import { Touchable } from "../../../components/touchable";
import { corner, size, space } from "../../../theme/metrics";
import { useMotion } from "../../../theme/motion";
import { usePalette } from "../../../theme/tone";
import { nearestView, VIEW_NAMES } from "../domain/pose";
import { wholeBodyFrom } from "../domain/pose-moves";
import type { PoseStore } from "../store/pose-store";

interface Props {
  readonly poses: PoseStore;
  readonly place: "beside" | "below";
}

/** Each shows the whole body from one side. "Back view" is so named because the bar has a "Back". */
export function ViewButtons({ poses, place }: Props) {
  const palette = usePalette();
  const { moveMs } = useMotion();
  const current = useStore(poses, nearestView);
  return (
    <View style={[styles[place], { borderColor: palette.cardBorder }]}>
      {VIEW_NAMES.map((name) => (
        <Touchable
          key={name}
          aria-label={`${name} view`}
          aria-current={name === current}
          accessibilityState={{ selected: name === current }}
          onPress={() => poses.moveTo(wholeBodyFrom(name), moveMs)}
          style={[
            styles.button,
            name === current && { backgroundColor: palette.selected },
          ]}
        >
          <Text
            variant="label"
            color={name === current ? "main" : "muted"}
            numberOfLines={1}
          >
            {name}
          </Text>
          <View
            style={[
              styles.underline,
              name === current && { backgroundColor: palette.action },
            ]}
          />
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  beside: { width: size.bar, borderLeftWidth: 1 },
  below: { flexDirection: "row", borderTopWidth: 1 },
  underline: {
    width: space.gutter,
    height: space.hair,
    borderRadius: corner.round,
  },
  button: { flex: 1, alignItems: "center", justifyContent: "center" },
});
