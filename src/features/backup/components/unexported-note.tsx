import { Text } from "../../../components/text";
import { useLibraryQuery } from "../../../core/library/hooks/use-library-query";
import { countOf } from "../../../core/text/quantities";

/** A quiet line on how many images are in no export. Nothing when there are none. */
export function UnexportedNote() {
  const count = useLibraryQuery((records) => records.getTotals(), []).value
    ?.unexportedImages;
  if (!count) return null;
  return (
    <Text variant="caption" color="muted" numberOfLines={1}>
      {countOf(count, "image is", "images are")} in no export yet
    </Text>
  );
}
