import MapPin from "lucide-react-native/icons/map-pin";
import type { ReactNode } from "react";
import { Loaded } from "../../../components/loaded";
import { Notice } from "../../../components/notice";
import { Dialog } from "../../../components/overlay/dialog";
import { useLibraryQuery } from "../../../core/library/hooks/use-library-query";
import type { LesionSummary } from "../../../core/library/library-store";
import { LesionList } from "./lesion-list";

interface Props {
  readonly title: string;
  readonly patientId: string;
  readonly chosenId?: string | null;
  readonly onChoose: (lesion: LesionSummary) => void;
  readonly onClose: () => void;
  readonly action?: ReactNode;
}

export function LesionChooser({
  title,
  patientId,
  chosenId = null,
  onChoose,
  onClose,
  action,
}: Props) {
  const query = useLibraryQuery(
    (records) => records.listLesions(patientId),
    [patientId],
  );

  function choose(lesionId: string) {
    const lesion = query.value?.find(({ id }) => id === lesionId);
    if (lesion) onChoose(lesion);
  }

  return (
    <Dialog
      title={title}
      layout="list"
      onDismiss={onClose}
      tools={action}
      dismiss="Cancel"
    >
      <Loaded query={query}>
        {(lesions) =>
          lesions.length === 0 ? (
            <Notice
              icon={MapPin}
              title="No lesions yet"
              message="Add a lesion to this patient first."
            />
          ) : (
            <LesionList
              columns={2}
              lesions={lesions}
              chosenId={chosenId}
              onChoose={choose}
            />
          )
        }
      </Loaded>
    </Dialog>
  );
}
