import { StyleSheet, View } from "react-native";
import type { TypedDate } from "../../core/time/typed-date";
import { space } from "../../theme/metrics";
import { Text } from "../text";
import { FieldFrame, type FieldFrameProps } from "./field-frame";
import { Input } from "./input";

const PARTS = [
  { part: "day", label: "Day", flex: 2 },
  { part: "month", label: "Month", flex: 2 },
  { part: "year", label: "Year", flex: 3 },
] as const;

interface Props extends FieldFrameProps {
  readonly value: TypedDate;
  readonly onChange: (value: TypedDate) => void;
}

/** Three labelled fields, so that day and month can't be taken for each other. */
export function DateFields({ value, onChange, ...frame }: Props) {
  return (
    <FieldFrame {...frame}>
      {(focus) => (
        <View role="group" aria-label={frame.label} style={styles.parts}>
          {PARTS.map(({ part, label, flex }) => (
            <View key={part} style={[styles.part, { flex }]}>
              <Text aria-hidden variant="caption" color="muted">
                {label}
              </Text>
              <Input
                label={label}
                accessibilityHint={frame.label}
                inputMode="numeric"
                invalid={Boolean(frame.error)}
                value={value[part]}
                onChangeText={(text) => onChange({ ...value, [part]: text })}
                {...focus}
              />
            </View>
          ))}
        </View>
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  parts: { flexDirection: "row", gap: space.small },
  part: { gap: space.hair },
});
