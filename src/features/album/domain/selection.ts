import type { FiledImage } from "../../../core/library/library-store";

/** Either the marked images, or every image that the filter matches but them. */
export interface Selection {
  readonly kind: "only" | "allBut";
  readonly marked: ReadonlyMap<string, FiledImage>;
}

export const NOTHING: Selection = { kind: "only", marked: new Map() };
export const EVERYTHING: Selection = { kind: "allBut", marked: new Map() };

export function isSelected({ kind, marked }: Selection, id: string): boolean {
  return marked.has(id) === (kind === "only");
}

export function toggled(selection: Selection, image: FiledImage): Selection {
  const marked = new Map(selection.marked);
  if (!marked.delete(image.id)) marked.set(image.id, image);
  return { ...selection, marked };
}

export function countSelected(
  { kind, marked }: Selection,
  total: number,
): number {
  return kind === "only" ? marked.size : total - marked.size;
}
