import Archive from "lucide-react-native/icons/archive";
import ArchiveRestore from "lucide-react-native/icons/archive-restore";
import FolderInput from "lucide-react-native/icons/folder-input";
import Trash from "lucide-react-native/icons/trash";
import { useState } from "react";
import { Menu } from "../../../components/overlay/menu";
import {
  useConfirm,
  type Question,
} from "../../../components/overlay/use-confirm";
import { useAction } from "../../../components/use-action";
import { useCloseScreen } from "../../../components/use-close-screen";
import {
  editLesion,
  eraseLesion,
} from "../../../core/library/edits/lesion-edits";
import { useLibrary } from "../../../core/library/hooks/use-library";
import { countOf } from "../../../core/text/quantities";
import type { LesionFile } from "../data/read-lesion-file";
import { MoveLesionDialog } from "./move-lesion-dialog";

function deletionQuestions({ lesion, images }: LesionFile): Question[] {
  const first = {
    title: `Delete ${lesion.label}?`,
    action: "Delete",
    destructive: true,
  };
  if (images.length === 0)
    return [{ ...first, message: "This lesion has no images." }];
  const count = countOf(images.length, "image");
  return [
    {
      ...first,
      message: `Its ${count} will be deleted too. To keep everything, archive the lesion instead.`,
    },
    {
      title: `Delete ${count} for good?`,
      message: "This can't be undone.",
      action: "Delete for good",
      destructive: true,
      again: true,
    },
  ];
}

/** The actions that take a lesion out of its patient's list. */
export function LesionMenu(file: LesionFile) {
  const { id, label, archived } = file.lesion;
  const library = useLibrary();
  const close = useCloseScreen();
  const confirm = useConfirm();
  const { run } = useAction();
  const [moving, setMoving] = useState(false);

  async function erase() {
    for (const question of deletionQuestions(file)) {
      if (!(await confirm(question))) return;
    }
    if (await run("Couldn't delete the lesion", () => eraseLesion(library, id)))
      close();
  }

  return (
    <>
      <Menu
        title={label}
        items={[
          {
            ...(archived
              ? { label: "Restore", icon: ArchiveRestore }
              : { label: "Archive", icon: Archive }),
            onPress: () =>
              run("Couldn't save the lesion", () =>
                editLesion(library, id, { archived: !archived }),
              ),
          },
          {
            label: "Move to another patient",
            icon: FolderInput,
            onPress: () => setMoving(true),
          },
          { label: "Delete lesion", icon: Trash, danger: true, onPress: erase },
        ]}
      />
      {moving && (
        <MoveLesionDialog
          {...file}
          onMoved={close}
          onClose={() => setMoving(false)}
        />
      )}
    </>
  );
}
