import { use, useRef } from "react";
import {
  Pressable,
  StyleSheet,
  type KeyDownEvent,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from "react-native";
import { size } from "../theme/metrics";
import { useCover } from "./cover";
import { PressReport } from "./focus";
import { useStrayTap } from "./use-stray-tap";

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
  const control = useRef<View>(null);
  const report = use(PressReport);
  const { noteTouch, wasStray } = useStrayTap(props["aria-label"]);
  // On Android, keys reach a view that touches can't.
  const covered = useCover() !== "none";

  function press() {
    if (wasStray() || covered) return;
    report(control);
    onPress();
  }

  // Pressable gives the space bar to buttons only.
  function pressOnSpace(event: KeyDownEvent) {
    if (role === "button" || disabled || event.nativeEvent.key !== " ") return;
    event.preventDefault();
    press();
  }

  return (
    <Pressable
      ref={control}
      role={role}
      disabled={disabled}
      focusable={!covered}
      onTouchStart={noteTouch}
      onPress={press}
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
