import { StyleSheet, View } from "react-native";
import { SwitchRow } from "../../../components/switch-row";
import { Text } from "../../../components/text";
import { useSetting } from "../../../core/library/hooks/use-library";
import { palettes } from "../../../theme/colors";
import { corner, space } from "../../../theme/metrics";
import { SettingsCard } from "./settings-card";
import { useSettingsChange } from "./use-settings-change";

/** Capture in miniature: its tools, its preview and its shutter. */
function CaptureSketch({ mirrored }: { readonly mirrored: boolean }) {
  return (
    <View aria-hidden style={[styles.phone, mirrored && styles.mirrored]}>
      <View style={styles.tools}>
        <View style={styles.tool} />
        <View style={styles.tool} />
        <View style={styles.tool} />
      </View>
      <View style={styles.preview}>
        <View style={styles.lens} />
      </View>
      <View style={styles.shutterRing}>
        <View style={styles.shutterDisc} />
      </View>
    </View>
  );
}

export function ShutterCard() {
  const onLeft = useSetting("shutterOnLeft");
  const change = useSettingsChange();
  return (
    <SettingsCard>
      <SwitchRow
        label="Shutter on the left"
        hint="Puts the shutter under your left thumb."
        on={onLeft}
        onChange={(shutterOnLeft) => change({ shutterOnLeft })}
      />
      <CaptureSketch mirrored={onLeft} />
      <Text variant="caption" color="muted">
        The volume keys and Bluetooth camera remotes also take a photo, on
        phones that allow it.
      </Text>
    </SettingsCard>
  );
}

const { dark } = palettes;

const styles = StyleSheet.create({
  phone: {
    alignSelf: "center",
    flexDirection: "row",
    alignItems: "center",
    gap: space.medium,
    marginVertical: space.small,
    paddingHorizontal: space.gutter,
    paddingVertical: space.small,
    borderRadius: corner.card,
    backgroundColor: dark.page,
  },
  mirrored: { flexDirection: "row-reverse" },
  tools: { gap: space.small },
  tool: {
    width: 20,
    height: 20,
    borderRadius: corner.round,
    borderWidth: 1,
    borderColor: dark.controlBorder,
  },
  preview: {
    paddingHorizontal: 28,
    paddingVertical: space.small,
    borderRadius: corner.photo,
    backgroundColor: dark.input,
  },
  lens: {
    width: 100,
    height: 100,
    borderRadius: corner.round,
    borderWidth: 1,
    borderColor: dark.controlBorder,
  },
  shutterRing: {
    padding: space.hair,
    borderRadius: corner.round,
    borderWidth: 2,
    borderColor: dark.action,
  },
  shutterDisc: {
    width: 28,
    height: 28,
    borderRadius: corner.round,
    backgroundColor: dark.main,
  },
});
