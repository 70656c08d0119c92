import { useNavigation } from "@react-navigation/native";
import CircleDot from "lucide-react-native/icons/circle-dot";
import FolderInput from "lucide-react-native/icons/folder-input";
import Info from "lucide-react-native/icons/info";
import Share from "lucide-react-native/icons/share";
import Tags from "lucide-react-native/icons/tags";
import Trash from "lucide-react-native/icons/trash";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { ToolButton } from "../../../components/tool-button";
import type { FiledImage } from "../../../core/library/library-store";
import { space } from "../../../theme/metrics";
import { MoveImagesDialog } from "../../lesions/components/move-images-dialog";
import { sourcesOf } from "../../lesions/domain/move-wording";
import { DetailsDialog } from "./details-dialog";
import { KindDialog } from "./kind-dialog";
import { useImageErasing } from "./use-image-erasing";

interface Props {
  readonly image: FiledImage;
  readonly onErased: () => void;
}

export function ViewerTools({ image, onErased }: Props) {
  const { navigate } = useNavigation();
  const erase = useImageErasing();
  const [dialog, setDialog] = useState<"details" | "kind" | "move">();
  const close = () => setDialog(undefined);
  const imageIds = [image.id];

  return (
    <View style={styles.rail}>
      <ToolButton
        label="Share"
        icon={Share}
        onPress={() => navigate("Share", { imageIds })}
      />
      <ToolButton
        label="Details"
        icon={Info}
        onPress={() => setDialog("details")}
      />
      <ToolButton label="Kind" icon={Tags} onPress={() => setDialog("kind")} />
      <ToolButton
        label="Move"
        icon={FolderInput}
        onPress={() => setDialog("move")}
      />
      {image.dermatoscope === false && (
        <ToolButton
          label="Ring the lesion"
          caption="Ring"
          icon={CircleDot}
          onPress={() => navigate("Locator", { imageId: image.id })}
        />
      )}
      <ToolButton
        label="Delete"
        icon={Trash}
        danger
        onPress={async () => {
          if (await erase(imageIds, sourcesOf([image]))) onErased();
        }}
        style={styles.apart}
      />
      {dialog === "details" && <DetailsDialog image={image} onClose={close} />}
      {dialog === "kind" && <KindDialog image={image} onClose={close} />}
      {dialog === "move" && (
        <MoveImagesDialog
          imageIds={imageIds}
          patient={{ id: image.patientId, label: image.patientLabel }}
          onMoved={close}
          onClose={close}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  rail: { gap: space.tight },
  apart: { marginTop: "auto" },
});
