import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import { StyleSheet, View } from "react-native";
import { Button } from "../../../components/button";
import { Slider } from "../../../components/slider";
import { Text } from "../../../components/text";
import type { Range } from "../../../core/device/camera";
import { size, space } from "../../../theme/metrics";

const UNSUPPORTED = "Auto only on this camera";

interface Props {
  readonly label: string;
  /** Null leaves it to the camera. */
  readonly value: number | null;
  readonly format: (value: number | null) => string;
  /** Null when the camera lacks the control, and undefined until it has started. */
  readonly range: Range | null | undefined;
  readonly step: number;
  readonly onChange: (value: number | null) => void;
}

export function SettingSlider({
  label,
  value,
  format,
  range,
  step,
  onChange,
}: Props) {
  const { min, max } = range ?? { min: 0, max: 1 };
  const byHand = value !== null;
  return (
    <View>
      <View style={styles.heading}>
        <View style={styles.words}>
          <Text variant="caption" color="muted" numberOfLines={1}>
            {label}
          </Text>
          {range === null ? (
            <Text variant="caption" color="second">
              {UNSUPPORTED}
            </Text>
          ) : (
            <Text variant="strong" color={byHand ? "action" : "main"}>
              {format(value)}
            </Text>
          )}
        </View>
        {byHand && (
          <Button
            label={`Auto ${label.toLowerCase()}`}
            look="plain"
            icon={RotateCcw}
            iconOnly
            onPress={() => onChange(null)}
          />
        )}
      </View>
      <Slider
        label={label}
        value={value ?? (min + max) / 2}
        valueText={range === null ? UNSUPPORTED : format(value)}
        min={min}
        max={max}
        step={step}
        resting={!byHand}
        disabled={!range}
        onChange={onChange}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    minHeight: size.touch,
    flexDirection: "row",
    alignItems: "flex-end",
  },
  // They reach into the blank top of the slider's target, so large text needs no more room.
  words: { flex: 1, marginBottom: -space.small },
});
