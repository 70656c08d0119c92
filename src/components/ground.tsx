import type { ReactNode } from "react";
import {
  KeyboardAvoidingView,
  StyleSheet,
  View,
  type ViewProps,
  type ViewStyle,
} from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { palettes, type Tone } from "../theme/colors";
import { space } from "../theme/metrics";
import { ToneContext } from "../theme/tone";

/** Keeps content clear of the notch and the home bar, and a gutter from each side. */
export function useSafePadding(): ViewStyle {
  const { top, right, bottom, left } = useSafeAreaInsets();
  return {
    paddingTop: top,
    paddingBottom: bottom,
    paddingLeft: Math.max(left, space.gutter),
    paddingRight: Math.max(right, space.gutter),
  };
}

/** Gives up the keyboard's room, less the home bar's, which the keyboard covers. */
export function AboveKeyboard({ style, children }: ViewProps) {
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottom}
      style={[styles.fill, style]}
    >
      {children}
    </KeyboardAvoidingView>
  );
}

interface Props {
  readonly tone?: Tone;
  readonly children: ReactNode;
}

/** A whole screen with no bar. */
export function Ground({ tone = "light", children }: Props) {
  const padding = useSafePadding();
  return (
    <ToneContext value={tone}>
      <AboveKeyboard style={{ backgroundColor: palettes[tone].page }}>
        <View style={[styles.fill, padding]}>{children}</View>
      </AboveKeyboard>
    </ToneContext>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
