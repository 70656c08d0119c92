import { StyleSheet, View } from "react-native";
import { space } from "../theme/metrics";
import { Chip } from "./chip";
import { Text } from "./text";

interface RadioOption<T> {
  readonly value: T;
  readonly label: string;
  readonly disabled?: boolean;
}

interface Props<T> {
  readonly label: string;
  readonly labelHidden?: boolean;
  readonly options: readonly RadioOption<T>[];
  readonly value: T;
  readonly onChange: (value: T) => void;
  readonly disabled?: boolean;
}

export function RadioGroup<T>({
  label,
  labelHidden,
  options,
  value,
  onChange,
  disabled,
}: Props<T>) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {!labelHidden && (
        <Text variant="label" color="second">
          {label}
        </Text>
      )}
      <View style={styles.options}>
        {options.map((option) => (
          <Chip
            key={option.label}
            role="radio"
            label={option.label}
            on={option.value === value}
            disabled={disabled || option.disabled}
            onPress={() => onChange(option.value)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: space.tight },
  options: { flexDirection: "row", flexWrap: "wrap", gap: space.small },
});
