import { useNavigation } from "@react-navigation/native";
import Columns2 from "lucide-react-native/icons/columns-2";
import FolderInput from "lucide-react-native/icons/folder-input";
import Share from "lucide-react-native/icons/share";
import Trash from "lucide-react-native/icons/trash";
import { useState } from "react";
import { Button } from "../../../components/button";
import { useConfirm } from "../../../components/overlay/use-confirm";
import { useAction } from "../../../components/use-action";
import { useCompact } from "../../../components/use-compact";
import { existing } from "../../../core/library/edit";
import { useLibrary } from "../../../core/library/hooks/use-library";
import { MoveImagesDialog } from "../../lesions/components/move-images-dialog";
import {
  readSelectedIds,
  readSoleOwner,
  type Chosen,
  type Owner,
} from "../data/read-selection";
import { ownerName } from "../domain/image-wording";
import { countSelected } from "../domain/selection";
import { useImageErasing } from "./use-image-erasing";

interface Selected {
  readonly imageIds: readonly string[];
  /** Null where they belong to more than one. */
  readonly patient: Owner | null;
}

export function SelectionActions(chosen: Chosen) {
  const { records } = useLibrary();
  const { navigate } = useNavigation();
  const confirm = useConfirm();
  const compact = useCompact();
  const erase = useImageErasing();
  const { run } = useAction();
  const [moving, setMoving] = useState<Selected>();
  const stopMoving = () => setMoving(undefined);

  const onSelected = (act: (selected: Selected) => unknown) => () =>
    run("Couldn't read the selection", async () =>
      act({
        imageIds: await readSelectedIds(records, chosen),
        patient: await readSoleOwner(records, chosen),
      }),
    );

  async function compare({ imageIds, patient }: Selected) {
    const images = await records.listImages({ ids: imageIds });
    const later = existing(images[0], "image");
    const earlier = existing(images[1], "image");
    const meant =
      patient !== null ||
      (await confirm({
        title: "Compare images of two patients?",
        message: `One is of ${earlier.patientLabel}, and the other of ${later.patientLabel}.`,
        action: "Compare anyway",
      }));
    if (meant) navigate("Compare", { pairs: [[earlier.id, later.id]] });
  }

  return (
    <>
      <Button
        label="Delete"
        look="danger"
        icon={Trash}
        iconOnly
        onPress={onSelected(({ imageIds, patient }) =>
          erase(imageIds, ownerName(patient)),
        )}
      />
      <Button
        label="Move"
        icon={FolderInput}
        iconOnly={compact}
        onPress={onSelected(setMoving)}
      />
      <Button
        label="Compare"
        icon={Columns2}
        accessibilityHint="Needs exactly two images"
        disabled={countSelected(chosen.selection, chosen.total) !== 2}
        onPress={onSelected(compare)}
      />
      <Button
        label="Share"
        look="filled"
        icon={Share}
        onPress={onSelected(({ imageIds }) => navigate("Share", { imageIds }))}
      />
      {moving && (
        <MoveImagesDialog
          {...moving}
          onMoved={stopMoving}
          onClose={stopMoving}
        />
      )}
    </>
  );
}
