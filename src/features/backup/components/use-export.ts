import { useEffect, useState } from "react";
import type { Question } from "../../../components/overlay/use-confirm";
import { useAction } from "../../../components/use-action";
import { useLeaveGuard } from "../../../components/use-leave-guard";
import type { Path } from "../../../core/device/files";
import { useLibrary } from "../../../core/library/hooks/use-library";
import { newScratchFolder } from "../../../core/storage/scratch";
import { releaseHandedOff, useHandOff } from "../../sharing/data/hand-off";
import {
  exportLibrary,
  recordExport,
  type ExportOrder,
  type FinishedExport,
} from "../data/export-library";
import { pickedDestination, release, scratchDestination } from "../data/places";
import { useJob } from "./use-job";

const MIME_TYPE = "application/octet-stream";

/** Where a finished export is. */
type Whereabouts =
  /** "offered" says only that the sheet was shown: what it reports proves nothing. */
  | { readonly status: "unshared" | "offered"; readonly scratch: Path }
  | { readonly status: "arrived"; readonly scratch?: undefined }
  | {
      readonly status: "in folder";
      readonly scratch?: undefined;
      readonly folderName: string;
    };

export type ExportResult = Whereabouts & { readonly file: FinishedExport };

const STOP: Question = {
  title: "Stop the export?",
  message:
    "It carries on until you answer. The file will be removed, unless by then it is complete in a folder that you chose.",
  action: "Stop",
  cancel: "Keep going",
};

const LEAVE_UNSHARED: Question = {
  title: "Leave without sharing the export?",
  message: "The file hasn't left this phone, and will be removed.",
  action: "Leave",
  cancel: "Stay",
  destructive: true,
};

export function useExport() {
  const library = useLibrary();
  const { device } = library;
  const job = useJob();
  const action = useAction();
  const handOff = useHandOff();
  const [result, setResult] = useState<ExportResult | null>(null);

  const unshared = result?.status === "unshared" ? LEAVE_UNSHARED : null;
  useLeaveGuard(job.progress ? STOP : unshared);

  const held = result?.scratch;
  useEffect(
    () => (held ? () => void releaseHandedOff(device, held) : undefined),
    [device, held],
  );

  const record = (file: FinishedExport) =>
    action.run("Couldn't mark the images as exported", () =>
      recordExport(library, file),
    );

  const create = (order: ExportOrder) =>
    job.run(async (work) => {
      const scratch = newScratchFolder(device.crypto);
      try {
        const destination = scratchDestination(device.files, scratch);
        const file = await exportLibrary(library, order, destination, work);
        work.stopIfCancelled();
        setResult({ status: "unshared", scratch, file });
      } catch (error) {
        await releaseHandedOff(device, scratch);
        throw error;
      }
    });

  const toFolder = (order: ExportOrder) =>
    job.run(async (work) => {
      const folder = await device.picker.pickFolder();
      if (!folder) return;
      const destination = pickedDestination(device.files, folder);
      const file = await exportLibrary(
        library,
        order,
        destination,
        work,
      ).finally(() => release(folder));
      await record(file);
      setResult({ status: "in folder", folderName: folder.name, file });
    });

  const share = (scratch: Path, file: FinishedExport) =>
    action.run("Couldn't share the export", async () => {
      await handOff(scratch, [`${scratch}/${file.name}`], MIME_TYPE);
      setResult({ status: "offered", scratch, file });
    });

  async function confirmArrival(file: FinishedExport) {
    if (await record(file)) setResult({ status: "arrived", file });
  }

  return { job, result, create, toFolder, share, confirmArrival };
}
