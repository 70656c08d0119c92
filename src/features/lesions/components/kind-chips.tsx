import { StyleSheet, View } from "react-native";
import { Chip } from "../../../components/chip";
import type { ImageKind } from "../../../core/library/records";
import { space } from "../../../theme/metrics";

interface Props {
  readonly kind: ImageKind;
  readonly onChange: (changes: Partial<ImageKind>) => void;
}

/** Polarization belongs to the dermatoscope, so each follows from the other. */
export function KindChips({ kind, onChange }: Props) {
  const light = (polarized: boolean) => ({
    on: kind.polarized === polarized,
    onPress: () =>
      onChange({
        dermatoscope: true,
        polarized: kind.polarized === polarized ? null : polarized,
      }),
  });
  return (
    <View role="group" aria-label="Kind of image" style={styles.chips}>
      <Chip
        label="Dermatoscope"
        on={kind.dermatoscope === true}
        onPress={() =>
          onChange({ dermatoscope: !kind.dermatoscope, polarized: null })
        }
      />
      <Chip
        label="UV"
        on={kind.isUV}
        onPress={() => onChange({ isUV: !kind.isUV })}
      />
      <Chip label="Polarized" {...light(true)} />
      <Chip label="Non-polarized" {...light(false)} />
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: "row", flexWrap: "wrap", gap: space.small },
});
