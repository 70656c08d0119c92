import type { Path } from "../../../core/device/files";
import { newScratchFolder } from "../../../core/storage/scratch";
import type { ExportPorts } from "./job";

/** If the folder can't be removed afterwards, the next launch removes it. */
export async function inScratch<T>(
  { crypto, files }: ExportPorts,
  work: (folder: Path) => Promise<T>,
): Promise<T> {
  const folder = newScratchFolder(crypto);
  try {
    return await work(folder);
  } finally {
    await files.remove(folder).catch(() => {});
  }
}
