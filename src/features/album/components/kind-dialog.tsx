import { useState } from "react";
import { Dialog } from "../../../components/overlay/dialog";
import { useAction } from "../../../components/use-action";
import { setImageKind } from "../../../core/library/edits/image-edits";
import { useLibrary } from "../../../core/library/hooks/use-library";
import type { Image, ImageKind } from "../../../core/library/records";
import { KindChips } from "../../lesions/components/kind-chips";

interface Props {
  readonly image: Image;
  readonly onClose: () => void;
}

export function KindDialog({ image, onClose }: Props) {
  const library = useLibrary();
  const { run } = useAction();
  const [changes, setChanges] = useState<Partial<ImageKind>>();

  async function save() {
    const saved =
      !changes ||
      (await run("Couldn't save the image", () =>
        setImageKind(library, image.id, changes),
      ));
    if (saved) onClose();
  }

  return (
    <Dialog
      title="How was this image taken?"
      layout="form"
      onDismiss={onClose}
      dismiss="Cancel"
      action={{ label: "Save", onPress: save }}
    >
      <KindChips
        kind={{ ...image, ...changes }}
        onChange={(more) => setChanges({ ...changes, ...more })}
      />
    </Dialog>
  );
}
