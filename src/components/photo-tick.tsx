import { StyleSheet, View } from "react-native";
import { palettes, photoColors } from "../theme/colors";
import { corner, space } from "../theme/metrics";

const TICK = 24;

/** The round checkbox in a photo's corner. */
export function PhotoTick({ on }: { readonly on: boolean }) {
  return (
    <View style={[styles.tick, on && styles.ticked]}>
      {on && <View style={styles.check} />}
    </View>
  );
}

const styles = StyleSheet.create({
  tick: {
    width: TICK,
    height: TICK,
    margin: space.tight + space.hair,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: corner.round,
    borderWidth: 1.5,
    borderColor: photoColors.onPhoto,
    backgroundColor: photoColors.scrim,
  },
  ticked: { backgroundColor: palettes.light.action },
  // Two borders, since Select all would mount an SVG icon in every cell.
  check: {
    width: 6,
    height: 11,
    marginBottom: space.hair,
    borderRightWidth: 2,
    borderBottomWidth: 2,
    borderColor: photoColors.onPhoto,
    transform: [{ rotate: "45deg" }],
  },
});
