import type {
  ImageFilter,
  LibraryReader,
} from "../../../core/library/library-store";
import type { Patient } from "../../../core/library/records";
import { countSelected, isSelected, type Selection } from "../domain/selection";

export type Owner = Pick<Patient, "id" | "label">;

/** A selection, and the album that it was made in. */
export interface Chosen {
  readonly selection: Selection;
  readonly filter: ImageFilter;
  readonly total: number;
}

export async function readSelectedIds(
  records: LibraryReader,
  { selection, filter }: Chosen,
): Promise<string[]> {
  const ids =
    selection.kind === "only" ? [...selection.marked.keys()] : undefined;
  const matching = await records.listImageIds({ ...filter, ids });
  return matching.filter((id) => isSelected(selection, id));
}

/** Null unless the selected images all belong to one patient. It never lists them all. */
export async function readSoleOwner(
  records: LibraryReader,
  { selection, filter, total }: Chosen,
): Promise<Owner | null> {
  const marked = [...selection.marked.values()];
  const candidates =
    selection.kind === "only"
      ? marked
      : await records.listImages(filter, {
          offset: 0,
          limit: marked.length + 1,
        });
  const first = candidates.find(({ id }) => isSelected(selection, id));
  if (!first) return null;

  const { patientId, patientLabel } = first;
  const theirs = await records.listImageIds({ ...filter, patientId });
  const selected = theirs.filter((id) => isSelected(selection, id));
  return selected.length === countSelected(selection, total)
    ? { id: patientId, label: patientLabel }
    : null;
}
