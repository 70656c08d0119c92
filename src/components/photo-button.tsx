import type { LucideIcon } from "lucide-react-native";
import { StyleSheet, View } from "react-native";
import { palettes, photoColors } from "../theme/colors";
import { corner, size, space } from "../theme/metrics";
import { ToneContext } from "../theme/tone";
import { Glyph } from "./glyph";
import { Touchable, type TouchableProps } from "./touchable";

interface Props extends Omit<TouchableProps, "children"> {
  readonly label: string;
  readonly icon: LucideIcon;
  /** Pins it to the middle of this edge of its parent. */
  readonly edge?: keyof typeof edges;
}

/** A button over a photo. It is drawn smaller than its target, to hide less skin. */
export function PhotoButton({ label, icon, edge, style, ...props }: Props) {
  return (
    <Touchable
      aria-label={label}
      style={[styles.target, edge && edges[edge], style]}
      {...props}
    >
      <View style={styles.disc}>
        <ToneContext value="dark">
          <Glyph icon={icon} />
        </ToneContext>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { alignItems: "center", justifyContent: "center" },
  disc: {
    padding: space.tight + space.hair,
    borderRadius: corner.round,
    borderWidth: 1,
    borderColor: palettes.dark.controlBorder,
    backgroundColor: photoColors.scrim,
  },
});

const MIDWAY_DOWN = {
  position: "absolute",
  top: "50%",
  marginTop: -size.touch / 2,
} as const;
const MIDWAY_ACROSS = {
  position: "absolute",
  left: "50%",
  marginLeft: -size.touch / 2,
} as const;
const edges = StyleSheet.create({
  left: { ...MIDWAY_DOWN, left: 0 },
  right: { ...MIDWAY_DOWN, right: 0 },
  top: { ...MIDWAY_ACROSS, top: 0 },
  bottom: { ...MIDWAY_ACROSS, bottom: 0 },
});
