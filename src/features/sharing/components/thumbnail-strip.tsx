import { StyleSheet, View } from "react-native";
import { Thumbnail } from "../../../components/photo";
import { Text } from "../../../components/text";
import type { Image } from "../../../core/library/records";
import { formatCount } from "../../../core/text/quantities";
import { photoColors } from "../../../theme/colors";
import { space } from "../../../theme/metrics";

const SHOWN = 4;

interface Props {
  readonly images: readonly Image[];
  readonly maxSide: number;
}

/** The first few images. Where there are more, the last tile counts the rest. */
export function ThumbnailStrip({ images, maxSide }: Props) {
  const rest = images.length > SHOWN ? images.length - SHOWN + 1 : 0;
  return (
    <View aria-hidden style={styles.strip}>
      {images.slice(0, SHOWN).map((image, index) => {
        const counts = rest > 0 && index === SHOWN - 1;
        return (
          <Thumbnail
            key={image.id}
            photo={image}
            isUV={image.isUV && !counts}
            style={[styles.tile, { maxWidth: maxSide }]}
          >
            {counts && (
              <View style={styles.scrim}>
                <Text variant="section" style={styles.count}>
                  +{formatCount(rest)}
                </Text>
              </View>
            )}
          </Thumbnail>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: "row", alignItems: "flex-start", gap: space.small },
  tile: { flex: 1, aspectRatio: 1 },
  scrim: {
    position: "absolute",
    inset: 0,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: photoColors.scrim,
  },
  count: { color: photoColors.onPhoto },
});
