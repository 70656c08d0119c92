import { useRef } from "react";
import {
  StyleSheet,
  View,
  type GestureResponderEvent,
  type KeyDownEvent,
  type StyleProp,
  type ViewStyle,
} from "react-native";
import { corner, size } from "../theme/metrics";
import { usePalette } from "../theme/tone";
import { clamp } from "./clamp";

const THUMB = 24;
const ACTIONS = [{ name: "increment" }, { name: "decrement" }];
const STEPS_BY_KEY: Record<string, number> = {
  ArrowRight: 1,
  ArrowUp: 1,
  ArrowLeft: -1,
  ArrowDown: -1,
  PageUp: 10,
  PageDown: -10,
  End: Infinity,
  Home: -Infinity,
};

interface Props {
  readonly label: string;
  readonly value: number;
  /** The value as it is read out: "+0.7", "Auto". */
  readonly valueText: string;
  readonly min: number;
  readonly max: number;
  readonly step: number;
  readonly onChange: (value: number) => void;
  readonly disabled?: boolean;
  /** A hollow thumb, for a value that the user hasn't set. */
  readonly resting?: boolean;
  readonly style?: StyleProp<ViewStyle>;
}

export function Slider({
  label,
  value,
  valueText,
  min,
  max,
  step,
  onChange,
  disabled = false,
  resting = false,
  style,
}: Props) {
  const palette = usePalette();
  const rail = useRef({ left: 0, width: 0 });
  // Phones take only whole numbers as a range's values.
  const whole = (number: number) => Math.round(number / Math.min(step, 1));
  const filled = clamp((value - min) / (max - min || 1), 0, 1);

  function moveTo(target: number) {
    const snapped = Number((Math.round(target / step) * step).toFixed(6));
    const next = clamp(snapped, min, max);
    if (!disabled && (resting || next !== value)) onChange(next);
  }

  function drag({ nativeEvent }: GestureResponderEvent) {
    const { left, width } = rail.current;
    moveTo(
      min +
        ((nativeEvent.pageX - left - THUMB / 2) / (width - THUMB)) *
          (max - min),
    );
  }

  function grab(event: GestureResponderEvent) {
    rail.current.left = event.nativeEvent.pageX - event.nativeEvent.locationX;
    drag(event);
    // On Android this keeps a scroll view around the slider from taking over.
    return true;
  }

  function stepByKey(event: KeyDownEvent) {
    const steps = STEPS_BY_KEY[event.nativeEvent.key];
    if (steps === undefined) return;
    event.preventDefault();
    moveTo(value + steps * step);
  }

  return (
    <View
      accessible
      role="slider"
      // iOS takes its adjustable trait from this prop.
      accessibilityRole="adjustable"
      aria-label={label}
      aria-disabled={disabled}
      aria-valuemin={whole(min)}
      aria-valuemax={whole(max)}
      aria-valuenow={whole(value)}
      aria-valuetext={valueText}
      tabIndex={disabled ? -1 : 0}
      accessibilityActions={ACTIONS}
      onAccessibilityAction={({ nativeEvent }) =>
        moveTo(value + (nativeEvent.actionName === "increment" ? step : -step))
      }
      onKeyDown={stepByKey}
      onLayout={({ nativeEvent }) => {
        rail.current.width = nativeEvent.layout.width;
      }}
      onStartShouldSetResponder={() => !disabled}
      onResponderTerminationRequest={() => false}
      onResponderGrant={grab}
      onResponderMove={drag}
      style={[styles.slider, disabled && styles.disabled, style]}
    >
      <View
        style={[
          styles.track,
          {
            flexGrow: filled * 100,
            backgroundColor: resting ? palette.fieldBorder : palette.action,
          },
        ]}
      />
      <View
        style={[
          styles.thumb,
          resting
            ? { borderColor: palette.second }
            : { borderColor: palette.action, backgroundColor: palette.action },
        ]}
      />
      <View
        style={[
          styles.track,
          {
            flexGrow: (1 - filled) * 100,
            backgroundColor: palette.fieldBorder,
          },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  slider: {
    height: size.touch,
    flexDirection: "row",
    alignItems: "center",
    pointerEvents: "box-only",
  },
  disabled: { opacity: 0.45 },
  track: { height: 4, borderRadius: corner.round },
  thumb: {
    width: THUMB,
    height: THUMB,
    borderRadius: corner.round,
    borderWidth: 2,
  },
});
