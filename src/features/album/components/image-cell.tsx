import { memo, useMemo } from "react";
import { StyleSheet, View } from "react-native";
import { Thumbnail } from "../../../components/photo";
import { PhotoTick } from "../../../components/photo-tick";
import { Text } from "../../../components/text";
import { Touchable } from "../../../components/touchable";
import type { FiledImage } from "../../../core/library/library-store";
import { palettes, photoColors } from "../../../theme/colors";
import { corner, space } from "../../../theme/metrics";
import { imageName } from "../domain/image-wording";

export interface CellActions {
  readonly onOpen: (image: FiledImage) => void;
  readonly onToggle: (image: FiledImage) => void;
}

interface PhotoProps {
  readonly image: FiledImage;
  readonly namesPatient: boolean;
}

// Apart from the controls, so that Select all draws no photo again.
const Photo = memo(function Photo({ image, namesPatient }: PhotoProps) {
  return (
    <Thumbnail photo={image} isUV={image.isUV} style={styles.fill}>
      <View style={styles.owner}>
        {namesPatient && (
          <Text variant="label" numberOfLines={1} style={styles.patient}>
            {image.patientLabel}
          </Text>
        )}
        <Text variant="caption" numberOfLines={1} style={styles.lesion}>
          {image.lesionLabel}
        </Text>
      </View>
    </Thumbnail>
  );
});

interface Props extends PhotoProps, CellActions {
  readonly selected: boolean;
  /** A tap opens and holding selects, until anything is selected: then they swap. */
  readonly selecting: boolean;
}

export const ImageCell = memo(function ImageCell({
  image,
  namesPatient,
  selected,
  selecting,
  onOpen,
  onToggle,
}: Props) {
  const name = useMemo(() => imageName(image), [image]);
  const open = () => onOpen(image);
  const toggle = () => onToggle(image);
  const verb = selected ? "Deselect" : selecting ? "Select" : "Open";
  return (
    <>
      <Touchable
        aria-label={`${verb} ${name}`}
        onPress={selecting ? toggle : open}
        onLongPress={selecting ? open : toggle}
        style={styles.fill}
      >
        <Photo image={image} namesPatient={namesPatient} />
        {selected && <View style={styles.outline} />}
      </Touchable>
      <Touchable
        role="checkbox"
        aria-label={name}
        aria-checked={selected}
        onPress={toggle}
        style={styles.box}
      >
        <PhotoTick on={selected} />
      </Touchable>
    </>
  );
});

const styles = StyleSheet.create({
  fill: { flex: 1 },
  owner: {
    marginTop: "auto",
    flexDirection: "row",
    gap: space.tight,
    paddingHorizontal: space.tight + space.hair,
    paddingBottom: space.hair,
    backgroundColor: photoColors.scrim,
  },
  patient: { maxWidth: "62%", color: photoColors.onPhoto },
  lesion: { flex: 1, color: photoColors.onPhoto },
  box: { position: "absolute", top: 0, right: 0, alignItems: "flex-end" },
  outline: {
    position: "absolute",
    inset: 0,
    borderRadius: corner.photo,
    borderWidth: 3,
    borderColor: palettes.light.mark,
  },
});
