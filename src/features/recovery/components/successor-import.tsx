import { useRef } from "react";
import { useAction } from "../../../components/use-action";
import { useLibrary } from "../../../core/library/hooks/use-library";
import { markSuccessorReady } from "../../../core/library/library-folders";
import { ImportFlow } from "../../backup/components/import-flow";

/** Fills a new library from an export. Until that succeeds, the old library keeps its place. */
export function SuccessorImport({ onDone }: { readonly onDone: () => void }) {
  const library = useLibrary();
  const { run } = useAction();
  const marked = useRef<Promise<boolean>>(null);
  const mark = () =>
    markSuccessorReady(library.device.files, library.paths.folder);

  async function leave() {
    // An unmarked successor is removed, so the screen stays until the mark is on disk.
    if ((await marked.current) === false) await mark();
    await library.close();
    onDone();
  }

  return (
    <ImportFlow
      onImported={() => {
        marked.current = mark().then(
          () => true,
          () => false,
        );
      }}
      onClose={() => run("Couldn't finish restoring", leave)}
    />
  );
}
