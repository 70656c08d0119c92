import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { Slider } from "../../../components/slider";
import { Text } from "../../../components/text";
import { space } from "../../../theme/metrics";
import { shortNames } from "../domain/short-names";
import type { Comparison } from "./use-comparison";
import { useHeldOpacity } from "./use-held-opacity";

export function FadeControl({ sides, opacity }: Comparison) {
  const [percent, setPercent] = useState(50);
  const [lower, upper] = shortNames(sides[0].image, sides[1].image);
  useHeldOpacity(opacity, percent / 100);
  return (
    <View>
      <Slider
        label="Fade"
        value={percent}
        valueText={`${percent}% ${upper}`}
        min={0}
        max={100}
        step={2}
        onChange={setPercent}
      />
      <View style={styles.ends}>
        {[lower, upper].map((name, end) => (
          <Text
            key={end}
            variant="caption"
            color="muted"
            numberOfLines={1}
            style={styles.end}
          >
            {name}
          </Text>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  ends: {
    flexDirection: "row",
    justifyContent: "space-between",
    marginTop: -space.small,
    pointerEvents: "none",
  },
  end: { maxWidth: "48%" },
});
