import type { StaticScreenProps } from "@react-navigation/native";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { Ground } from "../../../components/ground";
import { BackButton } from "../../../components/page";
import { PhotoButton } from "../../../components/photo-button";
import { RecordPage } from "../../../components/record-page";
import { Tag } from "../../../components/tag";
import { Text } from "../../../components/text";
import { useAnnouncement } from "../../../components/use-announcement";
import { useCloseScreen } from "../../../components/use-close-screen";
import { ZoomablePhoto } from "../../../components/zoomable-photo";
import { useLibraryQuery } from "../../../core/library/hooks/use-library-query";
import { opticsName } from "../../../core/library/image-kind";
import { dotted } from "../../../core/text/dotted";
import { space } from "../../../theme/metrics";
import { FiledUnder } from "../components/filed-under";
import { ViewerTools } from "../components/viewer-tools";
import { readSeries } from "../data/read-series";
import { imageName, whenTaken } from "../domain/image-wording";
import type { Series } from "../domain/series";

function Caption({ image, images }: Series) {
  return (
    <View style={styles.caption}>
      <FiledUnder
        accessible
        role="heading"
        aria-label={dotted(image.patientLabel, image.lesionLabel)}
        image={image}
        namesPatient
        variant="strong"
      />
      <Text variant="caption" color="second" style={styles.whole}>
        {dotted(whenTaken(image), opticsName(image))}
      </Text>
      {image.isUV && <Tag label="UV" look="filled" />}
      <Text variant="caption" color="muted" style={styles.place}>
        {`${images.indexOf(image) + 1} of ${images.length}`}
      </Text>
    </View>
  );
}

interface Props extends Series {
  readonly onShow: (imageId: string) => void;
}

function Viewer({ image, images, onShow }: Props) {
  const close = useCloseScreen();
  const name = imageName(image);
  useAnnouncement(name);

  const beside = (step: number) => images[images.indexOf(image) + step];
  function stepBy(step: number) {
    const next = beside(step);
    if (next) onShow(next.id);
  }

  return (
    <Ground tone="dark">
      <View style={styles.columns}>
        <View>
          <BackButton />
        </View>
        <View style={styles.fill}>
          <View style={styles.fill}>
            <ZoomablePhoto photo={image} label={name} onSwipe={stepBy} />
            {images.length > 1 && (
              <>
                <PhotoButton
                  label="Earlier image"
                  icon={ChevronLeft}
                  disabled={!beside(-1)}
                  onPress={() => stepBy(-1)}
                  edge="left"
                />
                <PhotoButton
                  label="Later image"
                  icon={ChevronRight}
                  disabled={!beside(1)}
                  onPress={() => stepBy(1)}
                  edge="right"
                />
              </>
            )}
          </View>
          <Caption image={image} images={images} />
        </View>
        <ViewerTools
          image={image}
          onErased={() =>
            images.length > 1 ? stepBy(beside(1) ? 1 : -1) : close()
          }
        />
      </View>
    </Ground>
  );
}

export function ViewerScreen({
  route,
}: StaticScreenProps<{ imageId: string }>) {
  const [imageId, show] = useState(route.params.imageId);
  const series = useLibraryQuery(
    (records) => readSeries(records, imageId),
    [imageId],
    { keepPrevious: true },
  );
  return (
    <RecordPage title="Image" tone="dark" query={series}>
      {(props) => <Viewer {...props} onShow={show} />}
    </RecordPage>
  );
}

const styles = StyleSheet.create({
  columns: {
    flex: 1,
    flexDirection: "row",
    gap: space.small,
    marginTop: space.small,
    marginBottom: space.hair,
  },
  fill: { flex: 1 },
  caption: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.small,
    minHeight: 30,
    paddingHorizontal: space.tight,
  },
  whole: { flexShrink: 0 },
  place: { flexShrink: 0, marginLeft: "auto" },
});
