import { Fragment, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useDevice } from "../../../core/device-context";
import { palettes } from "../../../theme/colors";

/** Lies over the app, and over a share sheet left open, which could still send photos. */
export function TopLayer({ children }: { readonly children: ReactNode }) {
  const { AboveSheets = Fragment } = useDevice().display;
  return (
    <View accessibilityViewIsModal style={styles.layer}>
      <AboveSheets>{children}</AboveSheets>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: {
    position: "absolute",
    inset: 0,
    backgroundColor: palettes.light.page,
  },
});
