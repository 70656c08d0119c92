import { Overlay } from "../../../components/overlay/overlay";
import { LesionEditor } from "../../body-map/components/lesion-editor";

interface Props {
  readonly patientId: string;
  readonly onSaved: (lesionId: string) => void;
  readonly onClose: () => void;
}

/** Adds a lesion without leaving the screen that needs one. */
export function NewLesion(props: Props) {
  return (
    <Overlay>
      <LesionEditor {...props} />
    </Overlay>
  );
}
