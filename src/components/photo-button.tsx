import type { LucideIcon } from "lucide-react-native";
import { StyleSheet, View } from "react-native";
import { palettes, photoColors } from "../theme/colors";
import { corner, space } from "../theme/metrics";
import { ToneContext } from "../theme/tone";
import { Glyph } from "./glyph";
import { Touchable, type TouchableProps } from "./touchable";

interface Props extends Omit<TouchableProps, "children"> {
  readonly label: string;
  readonly icon: LucideIcon;
}

/** A button over a photo. It is drawn smaller than its target, to hide less skin. */
export function PhotoButton({ label, icon, style, ...props }: Props) {
  return (
    <Touchable aria-label={label} style={[styles.target, style]} {...props}>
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
