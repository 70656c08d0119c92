import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { useState } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { Button } from "../../../components/button";
import { Glyph } from "../../../components/glyph";
import { Tag } from "../../../components/tag";
import { Text } from "../../../components/text";
import { Touchable } from "../../../components/touchable";
import { useAnnouncement } from "../../../components/use-announcement";
import { opticsName } from "../../../core/library/image-kind";
import type { FiledImage } from "../../../core/library/library-store";
import { dotted } from "../../../core/text/dotted";
import { palettes } from "../../../theme/colors";
import { corner, space } from "../../../theme/metrics";
import { FiledUnder } from "../../album/components/filed-under";
import { imageName, whenTaken } from "../../album/domain/image-wording";
import type { Series } from "../../album/domain/series";
import { zoomText } from "../../capture/domain/settings-wording";
import { stepFrom } from "../domain/stepping";
import { ImageChooser } from "./image-chooser";

interface Props {
  readonly label: string;
  readonly series: Series;
  readonly other: FiledImage;
  readonly onPick: (imageId: string) => void;
  readonly style?: StyleProp<ViewStyle>;
}

/** Says what one side shows, and leads to its lesion's other images. */
export function SideCaption({ label, series, other, onPick, style }: Props) {
  const { image } = series;
  const [choosing, setChoosing] = useState(false);
  // Left unsaid, a change of zoom would pass for a change in the lesion.
  const optics = dotted(
    image.zoom !== other.zoom && zoomText(image.zoom),
    opticsName(image),
  );
  useAnnouncement(imageName(image));

  function stepper(step: 1 | -1) {
    const next = stepFrom(series, other, step);
    return (
      <Button
        label={step === 1 ? "Later image" : "Earlier image"}
        icon={step === 1 ? ChevronRight : ChevronLeft}
        look="plain"
        iconOnly
        disabled={!next}
        onPress={() => next && onPick(next.id)}
      />
    );
  }

  return (
    <View role="group" aria-label={label} style={[styles.caption, style]}>
      {stepper(-1)}
      <Touchable
        aria-label={`Change ${imageName(image)}`}
        onPress={() => setChoosing(true)}
        style={styles.words}
      >
        <View style={styles.line}>
          <Text variant="strong" numberOfLines={1} style={styles.shrinks}>
            {whenTaken(image)}
          </Text>
          {image.isUV && <Tag label="UV" look="filled" />}
          <Glyph icon={ChevronDown} size={14} color="muted" />
        </View>
        <View style={styles.line}>
          <FiledUnder
            image={image}
            namesPatient={image.patientId !== other.patientId}
            variant="caption"
          />
          {optics !== "" && (
            <Text
              variant="caption"
              color="muted"
              numberOfLines={1}
              style={styles.optics}
            >{`· ${optics}`}</Text>
          )}
        </View>
      </Touchable>
      {stepper(1)}
      {choosing && (
        <ImageChooser
          series={series}
          other={other}
          onChoose={(imageId) => {
            setChoosing(false);
            if (imageId !== image.id) onPick(imageId);
          }}
          onClose={() => setChoosing(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  caption: {
    flexDirection: "row",
    borderRadius: corner.row,
    backgroundColor: palettes.dark.card,
  },
  words: { flex: 1, justifyContent: "center" },
  line: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.tight,
  },
  optics: { flexShrink: 0, maxWidth: "58%" },
  shrinks: { flexShrink: 1 },
});
