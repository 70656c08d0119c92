import FileImage from "lucide-react-native/icons/file-image";
import { StyleSheet, View } from "react-native";
import { Banner } from "../../../components/banner";
import { Glyph } from "../../../components/glyph";
import { Text } from "../../../components/text";
import type { FiledImage } from "../../../core/library/library-store";
import { dotted } from "../../../core/text/dotted";
import { countOf, formatBytes } from "../../../core/text/quantities";
import { space } from "../../../theme/metrics";
import { createNamer } from "../domain/file-names";
import { FORMATS, type ShareChoices } from "../domain/share-choices";
import { estimateBytes } from "../domain/share-limits";
import { lesionsName, patientLabels } from "../domain/share-wording";
import { ThumbnailStrip } from "./thumbnail-strip";

interface Props {
  readonly images: readonly FiledImage[];
  readonly choices: ShareChoices;
}

export function ShareSummary({ images, choices: { format, asZip } }: Props) {
  const patients = patientLabels(images);
  const mixed = patients.length > 1;
  const example =
    images[0] && createNamer(FORMATS[format].extension)(images[0]);
  return (
    <>
      {mixed && (
        <Banner
          look="warning"
          message={`These images are of ${countOf(patients.length, "patient")}.`}
        />
      )}
      <View>
        <Text variant="section">
          {dotted(
            countOf(images.length, "image") + (asZip ? " in a ZIP" : ""),
            // The other formats' sizes aren't known until they are made.
            format === "jpeg" && formatBytes(estimateBytes(images, format)),
          )}
        </Text>
        <Text color="second" numberOfLines={2}>
          {dotted(patients.join(", "), !mixed && lesionsName(images))}
        </Text>
      </View>
      <ThumbnailStrip images={images} maxSide={mixed ? 84 : 128} />
      <View style={styles.example}>
        <Glyph icon={FileImage} size={16} color="muted" />
        <Text
          variant="caption"
          color="muted"
          numberOfLines={1}
          ellipsizeMode="middle"
          style={styles.name}
        >
          {example}
        </Text>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  example: { flexDirection: "row", alignItems: "center", gap: space.tight },
  name: { flex: 1 },
});
