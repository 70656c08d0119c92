import type { Path } from "../../../core/device/files";
import type { Library } from "../../../core/library/library";
import type { Image } from "../../../core/library/records";
import { requireRoom } from "../../../core/storage/free-space";
import { bytesOf } from "../domain/catalogue";
import { RECORD_BYTES, type RecordKind } from "../domain/envelope";
import { inLoads, requireWithin } from "../domain/limits";
import { entryName, MANIFEST_NAME, type Manifest } from "../domain/manifest";
import { toReadableJson } from "../domain/parse-manifest";
import { inScratch } from "./in-scratch";
import type { Job } from "./job";
import { closing, forEachFile, oneStepAhead } from "./overlap";
import { packZip } from "./pack-zip";
import type { AddRecord } from "./sealed-records";

const sizeOf = ({ byteSize }: Image) => byteSize;

/**
 * Seals one ZIP while it packs the next. Gives the images that couldn't be
 * read: the manifest has gone ahead of them, so a reader reports them missing.
 */
export async function writeZips(
  { device, readPhoto }: Library,
  manifest: Manifest,
  images: readonly Image[],
  addRecord: AddRecord,
  job: Job,
): Promise<Image[]> {
  const { files, encoding } = device;
  const unreadable: Image[] = [];
  let total = bytesOf(images);
  let done = 0;

  function manifestBytes() {
    const json = encoding.toUtf8(toReadableJson(manifest));
    requireWithin("manifestBytes", json.length);
    total += json.length;
    return json;
  }

  // One bad photo must not stand in the way of backing up all the others.
  async function readOrLeaveOut(image: Image) {
    try {
      requireWithin("imageBytes", image.byteSize);
      return await readPhoto(image);
    } catch {
      unreadable.push(image);
      total -= image.byteSize;
      return null;
    }
  }

  // A record's kind depends on what follows it, so each waits for the next.
  let waiting: Uint8Array | undefined;
  async function release(kind: RecordKind) {
    if (!waiting) return;
    job.stopIfCancelled();
    await addRecord(kind, waiting);
    done = Math.min(done + waiting.length, total);
    job.report({ step: "writing", done, total });
  }

  async function seal(zip: Path) {
    await closing(files.openReader(zip), async (reader) => {
      for (let kind: RecordKind = "zip ends"; ; kind = "zip goes on") {
        const piece = await reader.read(RECORD_BYTES);
        if (piece.length === 0) return;
        await release(kind);
        waiting = piece;
      }
    });
    await files.remove(zip);
  }

  const [first = [], ...rest] = inLoads(images, sizeOf);
  await inScratch(device, (scratch) =>
    oneStepAhead(async (handOn) => {
      for (const [index, load] of [first, ...rest].entries()) {
        await requireRoom(files, 2 * bytesOf(load));
        const zip = await packZip(
          device,
          `${scratch}/${index}`,
          async (put) => {
            if (load === first) await put(MANIFEST_NAME, manifestBytes());
            await forEachFile(load, sizeOf, async (image) => {
              job.stopIfCancelled();
              const jpeg = await readOrLeaveOut(image);
              if (jpeg) await put(entryName(image), jpeg);
            });
          },
        );
        if (zip) await handOn(() => seal(zip));
      }
    }),
  );
  await release("file ends");
  return unreadable;
}
