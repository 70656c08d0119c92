import type { Path } from "../../../core/device/files";
import {
  HEADER_BYTES,
  requireOwnHeader,
  type FileKey,
} from "../domain/envelope";
import type { Skip } from "../domain/import-report";
import { LOAD_BYTES, requireWithin } from "../domain/limits";
import {
  MANIFEST_NAME,
  type ListedImage,
  type Manifest,
} from "../domain/manifest";
import { withPlainPunctuation } from "../domain/new-password";
import { parseManifest } from "../domain/parse-manifest";
import { DamagedFileError } from "../domain/refusals";
import { inScratch } from "./in-scratch";
import { PREPARING, type ExportPorts, type Job } from "./job";
import { closing, oneStepAhead } from "./overlap";
import type { Source } from "./places";
import { findEntries, readEntries, spoolZip } from "./read-zips";
import { deriveFileKey, readRecords, type NextRecord } from "./sealed-records";

/** It holds no open file and no scratch, so it can wait for the user's choice. */
export interface OpenedExport {
  readonly source: Source;
  readonly fileKey: FileKey;
  readonly manifest: Manifest;
}

/** Refuses a foreign file, with no need of the password. */
export async function readHeader(source: Source): Promise<Uint8Array> {
  const header = await closing(source.openReader(), (file) =>
    file.read(HEADER_BYTES),
  );
  requireOwnHeader(header);
  return header;
}

function fromTheStart<T>(
  ports: ExportPorts,
  { source, fileKey }: Omit<OpenedExport, "manifest">,
  work: (next: NextRecord, scratch: Path) => Promise<T>,
): Promise<T> {
  return closing(source.openReader(), async (file) => {
    const next = await readRecords(ports.crypto, fileKey, file);
    return inScratch(ports, (scratch) => work(next, scratch));
  });
}

async function openWith(
  ports: ExportPorts,
  source: Source,
  password: string,
  job: Job,
): Promise<OpenedExport> {
  job.report(PREPARING);
  const header = await readHeader(source);
  const fileKey = await deriveFileKey(ports, header, password);
  const total = Math.min(source.size ?? Infinity, LOAD_BYTES);
  let json = "";
  await fromTheStart(ports, { source, fileKey }, async (next, scratch) => {
    const zip: Path = `${scratch}/0.zip`;
    await spoolZip(ports, next, zip, (bytes) => {
      job.stopIfCancelled();
      job.report({ step: "opening", done: Math.min(bytes, total), total });
    });
    const entries = await findEntries(
      ports,
      zip,
      (name) => name === MANIFEST_NAME,
    );
    for (const { size } of entries) requireWithin("manifestBytes", size);
    await readEntries(ports, zip, entries, async (_, bytes) => {
      json = ports.encoding.fromUtf8(bytes);
    });
  });
  job.stopIfCancelled();
  return { source, fileKey, manifest: parseManifest(json) };
}

/** Reads as far as the manifest. */
export function openExport(
  ports: ExportPorts,
  source: Source,
  password: string,
  job: Job,
): Promise<OpenedExport> {
  const plain = withPlainPunctuation(password);
  return openWith(ports, source, password, job).catch((error: unknown) => {
    if (plain === password || !(error instanceof DamagedFileError)) throw error;
    return openWith(ports, source, plain, job);
  });
}

/**
 * Reads the whole file, and passes each photo that matches its hash to `take`.
 * Gives the others. Until it has finished, the file may yet prove to be damaged.
 */
export async function readPhotos(
  ports: ExportPorts,
  opened: OpenedExport,
  job: Job,
  take: (image: ListedImage, jpeg: Uint8Array) => Promise<void>,
): Promise<Skip[]> {
  const { crypto, encoding, files } = ports;
  const { images } = opened.manifest;
  const awaited = new Map(images.map((image) => [image.fileName, image]));
  const damaged = new Set<string>();
  const report = () =>
    job.report({
      step: "reading",
      done: images.length - awaited.size,
      total: images.length,
    });

  async function takePhotosOf(zip: Path) {
    const entries = await findEntries(ports, zip, (name) => awaited.has(name));
    for (const { size } of entries) requireWithin("imageBytes", size);
    await readEntries(ports, zip, entries, async (name, jpeg) => {
      job.stopIfCancelled();
      const image = awaited.get(name);
      if (image?.sha256 !== encoding.toHex(await crypto.sha256(jpeg))) {
        damaged.add(name);
        return;
      }
      await take(image, jpeg);
      awaited.delete(name);
      report();
    });
    await files.remove(zip);
  }

  report();
  await fromTheStart(ports, opened, (next, scratch) =>
    oneStepAhead(async (handOn) => {
      for (let index = 0, ended = false; !ended; index += 1) {
        const zip: Path = `${scratch}/${index}.zip`;
        ended = await spoolZip(ports, next, zip, job.stopIfCancelled);
        await handOn(() => takePhotosOf(zip));
      }
    }),
  );
  return [...awaited].map(([name, image]) => ({
    image,
    reason: damaged.has(name) ? "damaged" : "missing",
  }));
}
