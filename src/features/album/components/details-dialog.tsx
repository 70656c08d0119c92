import { StyleSheet, View } from "react-native";
import { Dialog } from "../../../components/overlay/dialog";
import { Text } from "../../../components/text";
import type { FiledImage } from "../../../core/library/library-store";
import { space } from "../../../theme/metrics";
import { imageFacts } from "../domain/image-facts";

interface Props {
  readonly image: FiledImage;
  readonly onClose: () => void;
}

export function DetailsDialog({ image, onClose }: Props) {
  return (
    <Dialog title="Image details" layout="form" onDismiss={onClose}>
      <View style={styles.facts}>
        {Object.entries(imageFacts(image)).map(([name, value]) => (
          <View key={name} accessible style={styles.fact}>
            <Text variant="label" color="muted">
              {name}
            </Text>
            <Text>{value}</Text>
          </View>
        ))}
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  facts: { flexDirection: "row", flexWrap: "wrap", rowGap: space.medium },
  fact: { minWidth: "33%", maxWidth: "100%", paddingRight: space.medium },
});
