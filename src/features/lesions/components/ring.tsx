import { StyleSheet, View } from "react-native";
import { palettes, photoColors } from "../../../theme/colors";
import { corner } from "../../../theme/metrics";

interface Props {
  /** From 0 to 1 across and down the parent, which has the photo's shape. */
  readonly x: number;
  readonly y: number;
  readonly diameter: number;
}

/** Points at the lesion. It has one size on screen, and says nothing of the lesion's. */
export function Ring({ x, y, diameter }: Props) {
  return (
    <View
      role="img"
      aria-label="Ring on the lesion"
      style={[
        styles.outline,
        {
          left: `${x * 100}%`,
          top: `${y * 100}%`,
          width: diameter,
          height: diameter,
          margin: -diameter / 2,
        },
      ]}
    >
      <View style={styles.ring} />
    </View>
  );
}

const styles = StyleSheet.create({
  outline: {
    position: "absolute",
    borderRadius: corner.round,
    borderWidth: 1,
    borderColor: photoColors.scrim,
    pointerEvents: "none",
  },
  ring: {
    flex: 1,
    borderRadius: corner.round,
    borderWidth: 2,
    borderColor: palettes.dark.mark,
    pointerEvents: "none",
  },
});
