import { useState, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { SearchField } from "../../../components/form/search-field";
import { Dialog } from "../../../components/overlay/dialog";
import type { PatientSummary } from "../../../core/library/library-store";
import { PatientList } from "./patient-list";

interface Props {
  readonly title: string;
  readonly onChoose: (patient: PatientSummary) => void;
  readonly onClose: () => void;
  /** For choosing several. */
  readonly checkedIds?: ReadonlySet<string>;
  readonly action?: ReactNode;
}

export function PatientChooser({
  title,
  onChoose,
  onClose,
  checkedIds,
  action,
}: Props) {
  const [search, setSearch] = useState("");
  return (
    <Dialog
      title={title}
      layout="list"
      onDismiss={onClose}
      tools={
        <>
          <SearchField
            label="Search patients"
            value={search}
            onChange={setSearch}
            style={styles.search}
          />
          {action}
        </>
      }
      dismiss={checkedIds ? null : "Cancel"}
      action={checkedIds && { label: "Done", onPress: onClose }}
    >
      <PatientList
        filter={{ search }}
        checkedIds={checkedIds}
        onPress={onChoose}
      />
    </Dialog>
  );
}

const styles = StyleSheet.create({ search: { width: 200 } });
