import Contrast from "lucide-react-native/icons/contrast";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import Stethoscope from "lucide-react-native/icons/stethoscope";
import { StyleSheet, View } from "react-native";
import { Glyph } from "../../../components/glyph";
import { Text } from "../../../components/text";
import { corner, space } from "../../../theme/metrics";
import { usePalette } from "../../../theme/tone";
import { DISCLAIMER } from "../domain/disclaimer";

const POINTS = [
  { icon: Stethoscope, words: DISCLAIMER.purpose },
  { icon: Contrast, words: DISCLAIMER.calibration },
  { icon: ShieldCheck, words: DISCLAIMER.storage },
];

export function DisclaimerPoints() {
  const palette = usePalette();
  return POINTS.map(({ icon, words }) => (
    <View key={words} style={styles.point}>
      <View style={[styles.disc, { backgroundColor: palette.selected }]}>
        <Glyph icon={icon} color="action" />
      </View>
      <Text color="second" style={styles.words}>
        {words}
      </Text>
    </View>
  ));
}

const styles = StyleSheet.create({
  point: { flexDirection: "row", alignItems: "center", gap: space.medium },
  disc: { padding: space.small, borderRadius: corner.round },
  words: { flex: 1 },
});
