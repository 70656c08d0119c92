import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import RotateCw from "lucide-react-native/icons/rotate-cw";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useAnimatedReaction } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { Button } from "../../../components/button";
import { Slider } from "../../../components/slider";
import { Text } from "../../../components/text";
import { AS_TAKEN, turned } from "../../../components/zoom/pose";
import { space } from "../../../theme/metrics";
import { shortNames } from "../domain/short-names";
import type { Comparison } from "./use-comparison";

export function TurnControl({ sides, pose }: Comparison) {
  const [degrees, setDegrees] = useState(0);
  const [, upper] = shortNames(sides[0].image, sides[1].image);
  useAnimatedReaction(
    () => Math.round(pose.get().degrees),
    (now, before) => {
      if (now !== before) scheduleOnRN(setDegrees, now);
    },
  );

  const turner = (by: 1 | -1) => (
    <Button
      label={by === 1 ? "Turn right" : "Turn left"}
      icon={by === 1 ? RotateCw : RotateCcw}
      look="plain"
      iconOnly
      onPress={() => pose.set(turned(pose.get(), by))}
    />
  );

  return (
    <View>
      <View style={styles.row}>
        {turner(-1)}
        <Slider
          label="Turn"
          value={degrees}
          valueText={degrees === 0 ? "As taken" : `${degrees}°`}
          min={-180}
          max={180}
          step={1}
          onChange={(next) => pose.set({ ...pose.get(), degrees: next })}
          style={styles.fill}
        />
        {turner(1)}
      </View>
      <View style={[styles.row, styles.advice]}>
        <Text
          variant="caption"
          color="muted"
          numberOfLines={3}
          style={styles.fill}
        >
          {`Drag or twist the image of ${upper}.`}
        </Text>
        <Button label="Reset" onPress={() => pose.set(AS_TAKEN)} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  advice: { gap: space.small },
  fill: { flex: 1 },
});
