import { useConfirm } from "../../../components/overlay/use-confirm";
import { useToast } from "../../../components/overlay/use-toast";
import { useAction } from "../../../components/use-action";
import { eraseImages } from "../../../core/library/edits/image-edits";
import { useLibrary } from "../../../core/library/hooks/use-library";
import { countOf } from "../../../core/text/quantities";

/** Select all puts the whole library two taps from Delete. */
const ASK_TWICE_ABOVE = 50;

/** Asks, naming whose images they are, then deletes. True when they are gone. */
export function useImageErasing() {
  const library = useLibrary();
  const confirm = useConfirm();
  const toast = useToast();
  const { run } = useAction();

  return async (ids: readonly string[], sources: string): Promise<boolean> => {
    const count = countOf(ids.length, "image");
    const erased =
      (await confirm({
        title: `Delete ${count}?`,
        message: `From ${sources}. This can't be undone.`,
        action: "Delete",
        destructive: true,
      })) &&
      (ids.length <= ASK_TWICE_ABOVE ||
        (await confirm({
          title: `Delete ${count} for good?`,
          message: "Only an export that holds them can bring them back.",
          action: "Delete for good",
          destructive: true,
          again: true,
        }))) &&
      (await run(`Couldn't delete ${count}`, () => eraseImages(library, ids)));
    if (erased) toast(`${count} deleted`);
    return erased;
  };
}
