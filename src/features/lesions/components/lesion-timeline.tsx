import { useNavigation } from "@react-navigation/native";
import { useMemo, type ReactElement } from "react";
import { FlatList, StyleSheet, View } from "react-native";
import { Text } from "../../../components/text";
import { Touchable } from "../../../components/touchable";
import { NO_ROOM, useSize } from "../../../components/use-size";
import { useTextScale } from "../../../components/use-text-scale";
import { opticsName } from "../../../core/library/image-kind";
import type { Image } from "../../../core/library/records";
import { dotted } from "../../../core/text/dotted";
import { formatDay, formatTime } from "../../../core/time/display";
import { space } from "../../../theme/metrics";
import { usePalette } from "../../../theme/tone";
import { dayRows } from "../domain/timeline";
import { heightWithin, LocatorThumbnail } from "./locator-thumbnail";

const NARROWEST_COLUMN = 132;
const GAP = space.small;

interface TileProps {
  readonly image: Image;
  readonly width: number;
}

function Tile({ image, width }: TileProps) {
  const { navigate } = useNavigation();
  const caption = dotted(formatTime(image.capturedAt), opticsName(image));
  return (
    <Touchable
      aria-label={dotted(
        `Image of ${formatDay(image.capturedAt)}`,
        caption,
        image.isUV && "UV",
      )}
      onPress={() => navigate("Viewer", { imageId: image.id })}
      style={{ width }}
    >
      <LocatorThumbnail image={image} height={heightWithin(width, image)} />
      <Text variant="caption" color="muted">
        {caption}
      </Text>
    </Touchable>
  );
}

interface Props {
  readonly images: readonly Image[];
  readonly header: ReactElement;
}

export function LesionTimeline({ images, header }: Props) {
  const palette = usePalette();
  const [{ width } = NO_ROOM, onLayout] = useSize();
  const columns = Math.max(
    1,
    Math.floor(width / (NARROWEST_COLUMN * useTextScale())),
  );
  const widthOf = (tiles: number) =>
    Math.min(tiles, columns) * Math.floor((width + GAP) / columns) - GAP;
  const rows = useMemo(() => dayRows(images, columns), [images, columns]);
  return (
    <View onLayout={onLayout} style={styles.fill}>
      {width > 0 && (
        <FlatList
          data={rows}
          initialNumToRender={2}
          windowSize={5}
          ListHeaderComponent={header}
          renderItem={({ item: days }) => (
            <View style={styles.row}>
              {days.map(([day, ofDay]) => (
                <View
                  key={day}
                  style={[styles.day, { width: widthOf(ofDay.length) }]}
                >
                  <View style={styles.date}>
                    <Text role="heading" variant="strong">
                      {formatDay(day)}
                    </Text>
                    <View
                      style={[
                        styles.rule,
                        { backgroundColor: palette.cardBorder },
                      ]}
                    />
                  </View>
                  <View style={styles.tiles}>
                    {ofDay.map((image) => (
                      <Tile key={image.id} image={image} width={widthOf(1)} />
                    ))}
                  </View>
                </View>
              ))}
            </View>
          )}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: "row", gap: GAP, paddingBottom: space.medium },
  day: { gap: space.tight },
  date: { flexDirection: "row", alignItems: "center", gap: space.small },
  rule: { flex: 1, height: 1 },
  tiles: { flexDirection: "row", flexWrap: "wrap", gap: GAP },
});
