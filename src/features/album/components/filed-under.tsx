import { StyleSheet, View, type ViewProps } from "react-native";
import { Text } from "../../../components/text";
import type { FiledImage } from "../../../core/library/library-store";
import { space } from "../../../theme/metrics";
import type { TypeVariant } from "../../../theme/type";

interface Props extends ViewProps {
  readonly image: FiledImage;
  readonly namesPatient: boolean;
  readonly variant: TypeVariant;
}

/** "P-01 · Back 1". Each label is cut by itself, so a long one can't hide the other. */
export function FiledUnder({ image, namesPatient, variant, ...props }: Props) {
  return (
    <View style={styles.labels} {...props}>
      {namesPatient && (
        <>
          <Text variant={variant} numberOfLines={1} style={styles.label}>
            {image.patientLabel}
          </Text>
          <Text variant={variant}>·</Text>
        </>
      )}
      <Text variant={variant} numberOfLines={1} style={styles.label}>
        {image.lesionLabel}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  labels: { flexShrink: 1, flexDirection: "row", gap: space.tight },
  label: { flexShrink: 1, maxWidth: 200 },
});
