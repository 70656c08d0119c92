import {
  Pressable,
  StyleSheet,
  type KeyDownEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from "react-native";
import { size } from "../theme/metrics";

export interface TouchableProps extends Omit<
  PressableProps,
  "style" | "onPress"
> {
  readonly onPress: () => void;
  readonly style?: StyleProp<ViewStyle>;
}

/** Under every control: a role, a target a thumb can hit, and a pressed state. */
export function Touchable({
  role = "button",
  onPress,
  disabled,
  style,
  ...props
}: TouchableProps) {
  // Pressable gives the space bar to buttons only.
  function pressOnSpace(event: KeyDownEvent) {
    if (role === "button" || disabled || event.nativeEvent.key !== " ") return;
    event.preventDefault();
    onPress();
  }

  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={() => onPress()}
      onKeyDown={pressOnSpace}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: size.touch, minHeight: size.touch },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.45 },
});
