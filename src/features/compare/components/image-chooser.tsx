import { FlashList } from "@shopify/flash-list";
import { StyleSheet, View } from "react-native";
import { RowCard } from "../../../components/card";
import { Dialog } from "../../../components/overlay/dialog";
import { Thumbnail } from "../../../components/photo";
import { Text } from "../../../components/text";
import { isSameKind, opticsName } from "../../../core/library/image-kind";
import type { FiledImage } from "../../../core/library/library-store";
import { dotted } from "../../../core/text/dotted";
import { space } from "../../../theme/metrics";
import { whenTaken } from "../../album/domain/image-wording";
import type { Series } from "../../album/domain/series";
import { choicesFor } from "../domain/stepping";

interface Props {
  readonly series: Series;
  readonly other: FiledImage;
  readonly onChoose: (imageId: string) => void;
  readonly onClose: () => void;
}

export function ImageChooser({ series, other, onChoose, onClose }: Props) {
  function renderChoice({ item }: { readonly item: FiledImage }) {
    const likeness = isSameKind(item, other) ? "Same kind" : "Other kind";
    const kind = dotted(likeness, opticsName(item));
    return (
      <RowCard
        aria-label={dotted(whenTaken(item), kind, item.isUV && "UV")}
        aria-current={item === series.image}
        highlighted={item === series.image}
        onPress={() => onChoose(item.id)}
        style={styles.choice}
      >
        <Thumbnail photo={item} isUV={item.isUV} style={styles.photo} />
        <View style={styles.fill}>
          <Text variant="strong">{whenTaken(item)}</Text>
          <Text variant="caption" color="second">
            {kind}
          </Text>
        </View>
      </RowCard>
    );
  }

  return (
    <Dialog
      title={`Images of ${series.image.lesionLabel}`}
      layout="list"
      onDismiss={onClose}
      dismiss="Cancel"
    >
      <View style={styles.list}>
        <FlashList
          data={choicesFor(series, other)}
          numColumns={2}
          keyExtractor={({ id }) => id}
          renderItem={renderChoice}
        />
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, marginHorizontal: -space.tight },
  choice: { margin: space.tight },
  photo: { width: 76, height: 57 },
  fill: { flex: 1 },
});
