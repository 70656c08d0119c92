import type {
  FiledImage,
  ImageFilter,
  LibraryReader,
} from "../../../core/library/library-store";
import { daysIn, type DayIndex, type Span } from "../domain/day-index";

/** Reads on from the span's first day, so the album's end costs what its start does. */
export async function readSpan(
  records: LibraryReader,
  filter: ImageFilter,
  index: DayIndex,
  span: Span,
): Promise<FiledImage[]> {
  const [first] = daysIn(index, span);
  if (!first) return [];
  return records.listImages(
    { ...filter, toDay: first.day },
    { offset: span.start - first.start, limit: span.end - span.start },
  );
}
