import { Refusal } from "../../../core/errors";
import type { Library } from "../../../core/library/library";
import type { Image } from "../../../core/library/records";
import { localTimestamp, type Timestamp } from "../../../core/time/timestamps";
import { bytesOf, countsOf, type Counts } from "../domain/catalogue";
import { newHeader, type FileKey } from "../domain/envelope";
import {
  exportName,
  isUnfinishedName,
  unfinishedName,
} from "../domain/export-name";
import { findingOf, imageNamer, type Finding } from "../domain/findings";
import { estimateFileBytes } from "../domain/limits";
import { toManifest, type Manifest } from "../domain/manifest";
import { DamagedFileError } from "../domain/refusals";
import { PREPARING, type ExportPorts, type Job } from "./job";
import { closing } from "./overlap";
import type { Destination } from "./places";
import { deriveFileKey, readRecords, writeRecords } from "./sealed-records";
import { writeZips } from "./write-zips";

export interface ExportOrder {
  readonly password: string;
  /** Absent for the whole library. */
  readonly patientIds?: readonly string[];
}

export interface FinishedExport {
  readonly name: string;
  readonly createdAt: Timestamp;
  readonly scope: Manifest["scope"];
  readonly byteSize: number;
  readonly counts: Counts;
  /** The images that it really holds. */
  readonly imageIds: readonly string[];
  readonly findings: readonly Finding[];
}

async function readBack(
  { crypto }: ExportPorts,
  destination: Destination,
  written: { name: string; fileKey: FileKey; byteSize: number },
  job: Job,
) {
  await closing(destination.openReader(written.name), async (file) => {
    const next = await readRecords(crypto, written.fileKey, file);
    for (let done = 0; ;) {
      job.stopIfCancelled();
      const { kind, plain } = await next();
      done += plain.length;
      job.report({ step: "verifying", done, total: written.byteSize });
      if (kind === "file ends") return;
    }
  }).catch((error: unknown) => {
    throw error instanceof DamagedFileError
      ? new Refusal(
          "The file didn't read back as it was written. Try again, or export to another folder.",
        )
      : error;
  });
}

/** An export that was cut off by a force-quit can be tens of gigabytes of no use. */
async function removeLeftovers(destination: Destination, names: string[]) {
  await Promise.allSettled(
    names.filter(isUnfinishedName).map((name) => destination.remove(name)),
  );
}

/** Marks nothing as exported: that is for `recordExport`, once the file is safe. */
export async function exportLibrary(
  library: Library,
  { password, patientIds }: ExportOrder,
  destination: Destination,
  job: Job,
): Promise<FinishedExport> {
  const { device } = library;
  job.report(PREPARING);
  const header = newHeader((count) => device.crypto.randomBytes(count));
  const [fileKey, records] = await Promise.all([
    deriveFileKey(device, header, password),
    library.whileUnchanged((reader) => reader.readRecords(patientIds)),
  ]);
  const { images } = records;
  const counts = countsOf(records);
  const manifest = toManifest(records, {
    createdAt: localTimestamp(device.clock.now()),
    scope: patientIds ? "partial" : "full",
  });

  const present = await destination.list();
  await removeLeftovers(destination, present);
  await destination.requireRoomFor(
    estimateFileBytes({ ...counts, imageBytes: bytesOf(images) }),
  );

  const name = exportName(manifest, present);
  const draft = unfinishedName(name);
  const leftOut = new Set<Image>();
  try {
    const byteSize = await closing(destination.openWriter(draft), (file) =>
      writeRecords(device.crypto, fileKey, file, async (add) => {
        const unreadable = await writeZips(library, manifest, images, add, job);
        for (const image of unreadable) leftOut.add(image);
      }),
    );
    await readBack(
      device,
      destination,
      { name: draft, fileKey, byteSize },
      job,
    );
    await destination.rename(draft, name);
    const held = images.filter((image) => !leftOut.has(image));
    return {
      name,
      byteSize,
      createdAt: manifest.createdAt,
      scope: manifest.scope,
      counts: { ...counts, images: held.length },
      imageIds: held.map(({ id }) => id),
      findings: findingOf(
        "warning",
        [
          "image couldn't be read, and is not in this export",
          "images couldn't be read, and are not in this export",
        ],
        [...leftOut].map(imageNamer(records)),
      ),
    };
  } catch (error) {
    await destination.remove(draft).catch(() => {});
    throw error;
  }
}

export function recordExport(
  library: Library,
  { imageIds, createdAt, scope }: FinishedExport,
): Promise<void> {
  return library.edit(() => ({
    markExported: imageIds,
    // One patient sent to a colleague is no backup of the library.
    settings: scope === "full" ? { lastExportAt: createdAt } : {},
  }));
}
