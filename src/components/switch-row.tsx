import { StyleSheet, View } from "react-native";
import { corner, space } from "../theme/metrics";
import { usePalette } from "../theme/tone";
import { Text } from "./text";
import { Touchable } from "./touchable";

interface Props {
  readonly label: string;
  readonly hint?: string;
  readonly on: boolean;
  readonly onChange: (on: boolean) => void;
  readonly disabled?: boolean;
}

/**
 * The whole row is one switch. Unlike the system's, it doesn't flip ahead of
 * `on`, which would show a lock as off while its prompt is still up.
 */
export function SwitchRow({ label, hint, on, onChange, disabled }: Props) {
  const palette = usePalette();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={on}
      accessibilityHint={hint}
      disabled={disabled}
      onPress={() => onChange(!on)}
      style={styles.row}
    >
      <View style={styles.words}>
        <Text variant="strong">{label}</Text>
        {hint !== undefined && (
          <Text variant="caption" color="muted">
            {hint}
          </Text>
        )}
      </View>
      <View
        style={[
          styles.track,
          on && styles.on,
          { backgroundColor: on ? palette.action : palette.fieldBorder },
        ]}
      >
        <View style={[styles.thumb, { backgroundColor: palette.onAction }]} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: space.medium },
  words: { flex: 1 },
  track: { width: 50, padding: 3, borderRadius: corner.round },
  on: { alignItems: "flex-end" },
  thumb: { width: 24, height: 24, borderRadius: corner.round },
});
