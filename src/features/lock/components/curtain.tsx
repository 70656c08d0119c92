import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Mark } from "../../../components/mark";
import { palettes } from "../../../theme/colors";
import { space } from "../../../theme/metrics";

/** An opaque page with the mark, like the system's privacy cover. */
export function Curtain({ children }: { readonly children?: ReactNode }) {
  return (
    <View style={styles.curtain}>
      <Mark size={88} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  curtain: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: space.gutter,
    backgroundColor: palettes.light.page,
  },
});
