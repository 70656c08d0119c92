import type { ReactNode } from "react";
import {
  KeyboardAvoidingView,
  StyleSheet,
  View,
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

interface Props {
  readonly tone?: Tone;
  readonly children: ReactNode;
}

/** A whole screen with no bar. */
export function Ground({ tone = "light", children }: Props) {
  const padding = useSafePadding();
  return (
    <ToneContext value={tone}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.fill, { backgroundColor: palettes[tone].page }]}
      >
        <View style={[styles.fill, padding]}>{children}</View>
      </KeyboardAvoidingView>
    </ToneContext>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
