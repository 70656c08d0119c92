import { useCallback, useState } from "react";
import { useLibraryQuery } from "../../../core/library/hooks/use-library-query";
import type {
  FiledImage,
  ImageFilter,
} from "../../../core/library/library-store";
import { indexDays } from "../domain/day-index";
import { ownerName } from "../domain/image-wording";
import { countSelected, NOTHING, toggled } from "../domain/selection";
import { readSoleOwner } from "./read-selection";

/** The days that a filter matches, and the images selected among them. */
export function useAlbum(filter: ImageFilter) {
  const index = useLibraryQuery(
    async (records) => indexDays(await records.countImagesByDay(filter)),
    [filter],
  );
  const total = index.value?.total ?? 0;

  // A new filter or an edit can hide a selected image, so either ends the selection.
  const [selection, select] = useState(NOTHING);
  const [selectedIn, setSelectedIn] = useState(index);
  if (selectedIn !== index) {
    setSelectedIn(index);
    select(NOTHING);
  }

  const whose = useLibraryQuery(
    async (records) => {
      if (countSelected(selection, total) === 0) return null;
      const owner = await readSoleOwner(records, { selection, filter, total });
      return `From ${ownerName(owner)}`;
    },
    [selection, filter, total],
    { keepPrevious: true },
  );
  const toggle = useCallback(
    (image: FiledImage) => select((before) => toggled(before, image)),
    [],
  );
  return { index, total, selection, whose: whose.value, select, toggle };
}
