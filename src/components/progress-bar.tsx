import { StyleSheet, View } from "react-native";
import { corner } from "../theme/metrics";
import { usePalette } from "../theme/tone";
import { clamp } from "./clamp";

interface Props {
  readonly label: string;
  /** From 0 to 1. */
  readonly fraction: number;
}

export function ProgressBar({ label, fraction }: Props) {
  const palette = usePalette();
  const percent = Math.floor(clamp(fraction, 0, 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[
        styles.track,
        { backgroundColor: palette.input, borderColor: palette.fieldBorder },
      ]}
    >
      <View
        style={[
          styles.fill,
          { width: `${percent}%`, backgroundColor: palette.action },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    height: 10,
    borderRadius: corner.round,
    borderWidth: 1,
    overflow: "hidden",
  },
  fill: { height: "100%" },
});
