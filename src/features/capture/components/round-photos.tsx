import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { Dialog } from "../../../components/overlay/dialog";
import { Text } from "../../../components/text";
import { Touchable } from "../../../components/touchable";
import type { Image, Lesion } from "../../../core/library/records";
import { siteName } from "../../../core/library/site-name";
import { dotted } from "../../../core/text/dotted";
import { formatDay } from "../../../core/time/display";
import { photoColors } from "../../../theme/colors";
import { corner, space } from "../../../theme/metrics";
import {
  heightWithin,
  LocatorThumbnail,
} from "../../lesions/components/locator-thumbnail";
import { locatorOf } from "../../lesions/domain/timeline";

interface Props {
  readonly lesion: Lesion;
  readonly history: readonly Image[];
  readonly copiedImageId: string | undefined;
  /** The camera couldn't take all that was copied. */
  readonly clamped: boolean;
}

/** The last photo and the locator, which a tap enlarges. */
export function RoundPhotos({
  lesion,
  history,
  copiedImageId,
  clamped,
}: Props) {
  const [enlarged, setEnlarged] = useState(false);
  const close = () => setEnlarged(false);
  const [last] = history;
  if (!last) {
    return (
      <View style={styles.card}>
        <Text variant="caption" color="second" style={styles.status}>
          No earlier photo
        </Text>
      </View>
    );
  }

  const locator = locatorOf(history);
  const day = formatDay(last.capturedAt);
  const applied =
    copiedImageId === last.id &&
    (clamped ? "Settings differ" : "Settings applied");
  const shown = locator && locator !== last ? [locator, last] : [last];
  const photos = (width: number) =>
    shown.map((image) => (
      <View key={image.id} style={styles.photo}>
        <LocatorThumbnail image={image} height={heightWithin(width, image)} />
        <Text variant="caption" color="second">
          {image === last ? day : "Locator"}
        </Text>
      </View>
    ));

  return (
    <>
      <Touchable
        aria-label={dotted(`Last photo, ${day}`, locator && "Locator", applied)}
        onPress={() => setEnlarged(true)}
        style={styles.card}
      >
        <View style={styles.photos}>{photos(76)}</View>
        {applied && (
          <Text
            variant="label"
            color={clamped ? "warning" : "success"}
            style={styles.status}
          >
            {applied}
          </Text>
        )}
      </Touchable>
      {enlarged && (
        <Dialog
          title={dotted(lesion.label, siteName(lesion))}
          layout="form"
          onDismiss={close}
        >
          <View style={[styles.photos, styles.enlarged]}>{photos(280)}</View>
          {lesion.note ? <Text>{lesion.note}</Text> : null}
        </Dialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: {
    padding: space.tight,
    borderRadius: corner.field,
    backgroundColor: photoColors.scrim,
  },
  photos: { flexDirection: "row", justifyContent: "center", gap: space.tight },
  enlarged: { flexWrap: "wrap", gap: space.medium },
  photo: { alignItems: "center" },
  status: { textAlign: "center", paddingHorizontal: space.tight },
});
