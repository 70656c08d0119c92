import { useEffect, useState } from "react";
import { useConfirm } from "../../../components/overlay/use-confirm";
import type { PickedFile } from "../../../core/device/picker";
import { useLibrary } from "../../../core/library/hooks/use-library";
import { countOf } from "../../../core/text/quantities";
import { checkExport, importLibrary, readLocal } from "../data/import-library";
import { PREPARING } from "../data/job";
import { pickedSource, release } from "../data/places";
import { openExport, readHeader, type OpenedExport } from "../data/read-export";
import { previewImport, type ImportPreview } from "../domain/import-preview";
import type { ImportReport } from "../domain/import-report";
import type { ImportMode } from "../domain/plan-import";
import { useJob } from "./use-job";

interface Contents {
  readonly file: PickedFile;
  readonly opened: OpenedExport;
  readonly preview: ImportPreview;
}

type ImportPhase =
  | { readonly status: "choosing"; readonly file: PickedFile | null }
  | ({ readonly status: "previewing" } & Contents)
  | ({ readonly status: "done"; readonly report: ImportReport } & Contents);

export function useImport(checkOnly: boolean, onImported?: () => void) {
  const library = useLibrary();
  const { device } = library;
  const confirm = useConfirm();
  const job = useJob();
  const [phase, setPhase] = useState<ImportPhase>({
    status: "choosing",
    file: null,
  });
  useEffect(() => () => void release(phase.file), [phase.file]);

  const choose = () =>
    job.run(async ({ report, stopIfCancelled }) => {
      const file = await device.picker.pickFile();
      if (!file) return;
      setPhase({ status: "choosing", file: null });
      try {
        report(PREPARING);
        await readHeader(pickedSource(file));
        stopIfCancelled();
      } catch (error) {
        await release(file);
        throw error;
      }
      setPhase({ status: "choosing", file });
    });

  const open = (file: PickedFile, password: string) =>
    job.run(async (work) => {
      const opened = await openExport(
        device,
        pickedSource(file),
        password,
        work,
      );
      const local = await library.whileUnchanged((reader) =>
        readLocal(reader, opened.manifest),
      );
      const preview = previewImport(local, opened.manifest);
      work.stopIfCancelled();
      const contents = { file, opened, preview };
      if (!checkOnly) return setPhase({ ...contents, status: "previewing" });
      const report = await checkExport(device, opened, work);
      setPhase({ ...contents, status: "done", report });
    });

  const confirmReplace = (message: string) =>
    confirm({
      title: "Replace this phone's library?",
      message,
      action: "Replace library",
      destructive: true,
    });

  const confirmSkips = (count: number) =>
    confirm({
      title: "Replace with an incomplete export?",
      message: `${countOf(count, "image is", "images are")} missing or damaged in the file. Where this phone has a copy, that copy is kept.`,
      action: "Replace anyway",
      destructive: true,
      again: true,
    });

  const start = (contents: Contents, mode: ImportMode) =>
    job.run(async (work) => {
      const warning = mode === "replace" && contents.preview.replaceWarning;
      if (warning && !(await confirmReplace(warning))) return;
      const order = { mode, acceptSkips: warning ? confirmSkips : undefined };
      const report = await importLibrary(library, contents.opened, order, work);
      setPhase({ ...contents, status: "done", report });
      onImported?.();
    });

  return { phase, job, choose, open, start };
}
