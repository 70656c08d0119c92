import { useRef, useState } from "react";
import { Keyboard } from "react-native";
import { useConfirm } from "../../../components/overlay/use-confirm";
import { useAction } from "../../../components/use-action";
import { DISCARD_CHANGES } from "../../../components/use-leave-guard";
import {
  addLesion,
  editLesion,
} from "../../../core/library/edits/lesion-edits";
import { useLibrary } from "../../../core/library/hooks/use-library";
import type { Lesion } from "../../../core/library/records";
import { readDraft, toDraft } from "../domain/lesion-draft";

export interface LesionEditorProps {
  readonly patientId: string;
  /** Without one, a lesion is added. */
  readonly lesion?: Lesion;
  readonly onSaved: (lesionId: string) => void;
  /** Called on leaving without saving. */
  readonly onClose: () => void;
}

export function useLesionEditing({
  patientId,
  lesion,
  onSaved,
  onClose,
}: LesionEditorProps) {
  const library = useLibrary();
  const confirm = useConfirm();
  const { run, busy } = useAction();
  const [draft, setDraft] = useState(() => toDraft(lesion));
  const [submitted, setSubmitted] = useState(false);
  // The buttons can still be tapped while the screen slides away.
  const finished = useRef(false);
  const reading = readDraft(draft);

  function save() {
    Keyboard.dismiss();
    setSubmitted(true);
    const { details } = reading;
    if (!details || finished.current) return;
    void run("Couldn't save the lesion", async () => {
      if (lesion) await editLesion(library, lesion.id, details);
      const id = lesion?.id ?? (await addLesion(library, patientId, details));
      finished.current = true;
      onSaved(id);
    });
  }

  async function leave() {
    if (busy || finished.current) return;
    const changed = JSON.stringify(draft) !== JSON.stringify(toDraft(lesion));
    if (changed && !(await confirm(DISCARD_CHANGES))) return;
    finished.current = true;
    onClose();
  }

  return { draft, setDraft, reading, submitted, save, leave };
}

export type LesionEditing = ReturnType<typeof useLesionEditing>;
