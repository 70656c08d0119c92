import { FlashList } from "@shopify/flash-list";
import History from "lucide-react-native/icons/history";
import Layers2 from "lucide-react-native/icons/layers-2";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "../../../components/button";
import { Chip } from "../../../components/chip";
import { Notice } from "../../../components/notice";
import { Thumbnail } from "../../../components/photo";
import { Text } from "../../../components/text";
import { Touchable } from "../../../components/touchable";
import { opticsName } from "../../../core/library/image-kind";
import type { Image } from "../../../core/library/records";
import { dotted } from "../../../core/text/dotted";
import { formatDay } from "../../../core/time/display";
import { corner, space } from "../../../theme/metrics";
import { usePalette } from "../../../theme/tone";
import { settingsText } from "../domain/settings-wording";
import type { Ghost } from "./ghost";
import { SidePanel } from "./side-panel";
import type { Capture } from "./use-capture";

const STRIP = 52;

const kindText = (image: Image) =>
  dotted(opticsName(image), image.isUV && "UV");

interface StripProps {
  readonly images: readonly Image[];
  readonly chosen: Image;
  readonly onChoose: (imageId: string) => void;
}

function ImageStrip({ images, chosen, onChoose }: StripProps) {
  const palette = usePalette();
  return (
    <View role="radiogroup" aria-label="Earlier images" style={styles.strip}>
      <FlashList
        horizontal
        data={images}
        keyExtractor={({ id }) => id}
        showsHorizontalScrollIndicator={false}
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={({ item }) => (
          <Touchable
            role="radio"
            aria-label={dotted(formatDay(item.capturedAt), kindText(item))}
            aria-checked={item === chosen}
            onPress={() => onChoose(item.id)}
            style={[
              styles.choice,
              { borderColor: item === chosen ? palette.action : palette.page },
            ]}
          >
            <Thumbnail photo={item} isUV={item.isUV} style={styles.fill} />
          </Touchable>
        )}
      />
    </View>
  );
}

interface Props {
  readonly capture: Capture;
  readonly ghost: Ghost;
  readonly onChooseLesion: () => void;
  readonly onClose: () => void;
}

export function HistoryPanel({
  capture,
  ghost,
  onChooseLesion,
  onClose,
}: Props) {
  const { history, lesion } = capture;
  const [chosenId, setChosenId] = useState(ghost.image?.id);
  const image = history.find(({ id }) => id === chosenId) ?? history[0];

  function choose(imageId: string) {
    setChosenId(imageId);
    if (ghost.image) ghost.choose(imageId);
  }

  if (!image) {
    return (
      <SidePanel title="History" onClose={onClose}>
        <Notice
          icon={History}
          title="No earlier images"
          message={
            lesion
              ? "This lesion's saved images will show here."
              : "Choose a lesion to see its images."
          }
        >
          {!lesion && <Button label="Choose lesion" onPress={onChooseLesion} />}
        </Notice>
      </SidePanel>
    );
  }

  return (
    <SidePanel title="History" onClose={onClose}>
      <Thumbnail photo={image} isUV={image.isUV} style={styles.fill} />
      <View style={styles.facts}>
        <View style={styles.fill}>
          <Text variant="label" numberOfLines={1}>
            {formatDay(image.capturedAt)}
          </Text>
          <Text variant="caption" color="muted" numberOfLines={1}>
            {opticsName(image)}
          </Text>
          <Text variant="caption" color="second" numberOfLines={2}>
            {settingsText(image)}
          </Text>
        </View>
        <Chip
          label="Ghost"
          icon={Layers2}
          on={ghost.image !== undefined}
          onPress={() => ghost.choose(ghost.image ? null : image.id)}
        />
      </View>
      {history.length > 1 && (
        <ImageStrip images={history} chosen={image} onChoose={choose} />
      )}
      <Button
        label="Apply settings"
        look="filled"
        onPress={() => {
          capture.applySettings(image);
          onClose();
        }}
      />
    </SidePanel>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  facts: { flexDirection: "row", alignItems: "center", gap: space.tight },
  strip: { height: STRIP },
  choice: {
    width: 60,
    height: STRIP,
    padding: space.hair,
    borderRadius: corner.row,
    borderWidth: 2,
  },
});
