import Check from "lucide-react-native/icons/check";
import { StyleSheet, View } from "react-native";
import { corner, space } from "../theme/metrics";
import { usePalette } from "../theme/tone";
import { Glyph } from "./glyph";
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
          on
            ? { backgroundColor: palette.action, borderColor: palette.action }
            : {
                backgroundColor: palette.input,
                borderColor: palette.fieldBorder,
              },
        ]}
      >
        {on ? (
          <View style={[styles.thumb, { backgroundColor: palette.onAction }]}>
            <Glyph icon={Check} size={16} color="action" />
          </View>
        ) : (
          <View
            style={[styles.dot, { backgroundColor: palette.fieldBorder }]}
          />
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: space.medium },
  words: { flex: 1 },
  track: {
    width: 52,
    height: 32,
    justifyContent: "center",
    padding: space.hair,
    borderWidth: 2,
    borderRadius: corner.round,
  },
  on: { alignItems: "flex-end" },
  thumb: { padding: space.tight, borderRadius: corner.round },
  dot: {
    width: 16,
    height: 16,
    margin: space.tight,
    borderRadius: corner.round,
  },
});
