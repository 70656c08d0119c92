import { useNavigation } from "@react-navigation/native";
import { useMemo, type ReactElement } from "react";
import { FlatList, StyleSheet, View } from "react-native";
import { Text } from "../../../components/text";
import { Touchable } from "../../../components/touchable";
import { useTextScale } from "../../../components/use-text-scale";
import { opticsName } from "../../../core/library/image-kind";
import type { Image } from "../../../core/library/records";
import { dotted } from "../../../core/text/dotted";
import { formatDay, formatTime } from "../../../core/time/display";
import { space } from "../../../theme/metrics";
import { groupByDay } from "../domain/timeline";
import { LocatorThumbnail } from "./locator-thumbnail";

function Tile({ image }: { readonly image: Image }) {
  const { navigate } = useNavigation();
  const textScale = useTextScale();
  const caption = dotted(formatTime(image.capturedAt), opticsName(image));
  return (
    <Touchable
      aria-label={dotted(
        `Image of ${formatDay(image.capturedAt)}`,
        caption,
        image.isUV && "UV",
      )}
      onPress={() => navigate("Viewer", { imageId: image.id })}
    >
      <LocatorThumbnail image={image} height={90 * textScale} />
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
  const days = useMemo(() => groupByDay(images), [images]);
  return (
    <FlatList
      data={days}
      keyExtractor={([day]) => day}
      initialNumToRender={3}
      windowSize={5}
      ListHeaderComponent={header}
      renderItem={({ item: [day, ofDay] }) => (
        <View style={styles.day}>
          <Text role="heading" variant="strong">
            {formatDay(day)}
          </Text>
          <View style={styles.tiles}>
            {ofDay.map((image) => (
              <Tile key={image.id} image={image} />
            ))}
          </View>
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  day: { gap: space.tight, paddingBottom: space.medium },
  tiles: { flexDirection: "row", flexWrap: "wrap", gap: space.small },
});
