import NotepadText from "lucide-react-native/icons/notepad-text";
import { useState } from "react";
import { Button } from "../../../components/button";
import { Dialog } from "../../../components/overlay/dialog";
import { Text } from "../../../components/text";

export function NotesButton({ notes }: { readonly notes: string }) {
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);
  return (
    <>
      <Button label="Notes" icon={NotepadText} onPress={() => setOpen(true)} />
      {open && (
        <Dialog title="Notes" layout="form" onDismiss={close}>
          <Text>{notes}</Text>
        </Dialog>
      )}
    </>
  );
}
