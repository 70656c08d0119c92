import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Mark } from "../../../components/mark";
import { palettes } from "../../../theme/colors";
import { space } from "../../../theme/metrics";

interface Props {
  readonly above?: ReactNode;
  readonly below?: ReactNode;
}

/** An opaque page with the mark at its very centre, where the privacy cover has it. */
export function Curtain({ above, below }: Props) {
  return (
    <View style={styles.curtain}>
      <View style={[styles.half, styles.above]}>{above}</View>
      <Mark size={88} />
      <View style={styles.half}>{below}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  curtain: {
    flex: 1,
    alignItems: "center",
    gap: space.medium,
    backgroundColor: palettes.light.page,
  },
  half: {
    flex: 1,
    width: "100%",
    maxWidth: 460,
    alignItems: "center",
    gap: space.medium,
  },
  above: { justifyContent: "center" },
});
