import { Refusal } from "../../../core/errors";
import type { Intake } from "../../../core/library/files/intake";
import type { Library } from "../../../core/library/library";
import type { LibraryReader } from "../../../core/library/library-store";
import type { Image } from "../../../core/library/records";
import { requireRoom } from "../../../core/storage/free-space";
import { byId, bytesOf, ownersIn } from "../domain/catalogue";
import {
  reportCheck,
  reportImport,
  type ImportReport,
  type Skip,
} from "../domain/import-report";
import { scratchNeededFor } from "../domain/limits";
import { detailsOf, type ListedImage, type Manifest } from "../domain/manifest";
import {
  planImport,
  type Arrival,
  type ImportMode,
} from "../domain/plan-import";
import { CancelledError, PREPARING, type ExportPorts, type Job } from "./job";
import { readPhotos, type OpenedExport } from "./read-export";

interface ImportOrder {
  readonly mode: ImportMode;
  /** Asked before the swap when some images were skipped. False cancels. */
  readonly acceptSkips?: (count: number) => Promise<boolean>;
}

/** An export of chosen patients is only merged, which touches no image but its own. */
export function readLocal(reader: LibraryReader, { scope, images }: Manifest) {
  const ids = scope === "partial" ? images.map(({ id }) => id) : undefined;
  return reader.readRecords(undefined, ids);
}

async function stagePhotos(
  library: Library,
  opened: OpenedExport,
  mode: ImportMode,
  intake: Intake,
  job: Job,
) {
  const { device } = library;
  const { manifest } = opened;
  const local = await library.whileUnchanged((reader) =>
    readLocal(reader, manifest),
  );
  const ownImages = byId(local.images);
  await requireRoom(
    device.files,
    bytesOf(manifest.images.filter(({ id }) => !ownImages.has(id))) +
      scratchNeededFor(bytesOf(manifest.images)),
  );

  const ownerOf = ownersIn(manifest);
  async function stage(image: ListedImage, jpeg: Uint8Array): Promise<Arrival> {
    const { patient } = ownerOf(image.lesionId);
    await requireRoom(device.files, jpeg.length);
    const filePath = await intake.add(image.id, jpeg, {
      patientId: patient.id,
      patientLabel: patient.label,
      lesionId: image.lesionId,
      details: detailsOf(image),
    });
    return { status: "staged", filePath, byteSize: jpeg.length };
  }

  const opens = (own: Image) =>
    library.readPhoto(own).then(
      () => true,
      () => false,
    );

  const arrivals = new Map<string, Arrival>();
  const clashes: Skip[] = [];
  const unsound = await readPhotos(device, opened, job, async (image, jpeg) => {
    const own = ownImages.get(image.id);
    const isSame = own?.sha256 === image.sha256;
    if (own && !isSame && mode === "merge") {
      // Taking it would delete the photo that is here.
      clashes.push({ image, reason: "clash" });
    } else if (own && isSame && (await opens(own))) {
      arrivals.set(image.id, { status: "held" });
    } else {
      arrivals.set(image.id, await stage(image, jpeg));
    }
  });
  const skips = [...unsound, ...clashes];
  for (const { image } of skips) arrivals.set(image.id, { status: "skipped" });
  return { arrivals, skips };
}

/** Changes the library in one transaction, once the whole file has been read. */
export async function importLibrary(
  library: Library,
  opened: OpenedExport,
  { mode, acceptSkips }: ImportOrder,
  job: Job,
): Promise<ImportReport> {
  const { manifest } = opened;
  if (mode === "replace" && manifest.scope === "partial") {
    throw new Refusal("An export of chosen patients can only be merged.");
  }
  job.report(PREPARING);
  const intake = library.beginIntake();
  try {
    const { arrivals, skips } = await stagePhotos(
      library,
      opened,
      mode,
      intake,
      job,
    );
    if (skips.length > 0 && (await acceptSkips?.(skips.length)) === false) {
      throw new CancelledError();
    }
    job.stopIfCancelled();
    job.report({ step: "saving", done: arrivals.size, total: arrivals.size });
    let report!: ImportReport;
    await intake.commit(async (reader) => {
      const local = await readLocal(reader, manifest);
      const plan = planImport(mode, local, manifest, arrivals);
      report = reportImport(mode, local, manifest, plan, skips);
      return plan.changes;
    });
    return report;
  } finally {
    await intake.close();
  }
}

export async function checkExport(
  ports: ExportPorts,
  opened: OpenedExport,
  job: Job,
): Promise<ImportReport> {
  const skips = await readPhotos(ports, opened, job, async () => {});
  return reportCheck(opened.manifest, skips);
}
