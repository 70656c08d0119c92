import { Semaphore } from "async-mutex";
import type { Path } from "../../../core/device/files";
import type { ImageRenderer } from "../../../core/device/image-renderer";
import { Refusal } from "../../../core/errors";
import { DamagedImageError } from "../../../core/library/files/originals";
import type { Library } from "../../../core/library/library";
import type { FiledImage } from "../../../core/library/library-store";
import { allFinished } from "../../../core/storage/all-finished";
import { requireRoom } from "../../../core/storage/free-space";
import { localTimestamp } from "../../../core/time/timestamps";
import { imageName } from "../../album/domain/image-wording";
import { createNamer, zipName } from "../domain/file-names";
import { MalformedImageError } from "../domain/malformed-image";
import { FORMATS, type ShareChoices } from "../domain/share-choices";
import { estimateBytes } from "../domain/share-limits";
import { encodeForSharing } from "./encode-for-sharing";

// Four JPEGs at a time, or two decoded photos of about 50 MB each. A cancelled
// share that is still finishing its last ones counts too.
const memory = new Semaphore(4);
const WEIGHTS = { jpeg: 1, png: 2, heic: 2 };

export interface ShareJob {
  readonly library: Library;
  readonly images: readonly FiledImage[];
  readonly choices: ShareChoices;
  /** In scratch. The caller removes it, whatever the outcome. */
  readonly folder: Path;
  readonly signal: AbortSignal;
  readonly onProgress: (imagesDone: number) => void;
  readonly whenInView: () => Promise<boolean>;
  /** Shows the user which images are damaged. True goes on without them. */
  readonly onDamaged: (damaged: readonly FiledImage[]) => Promise<boolean>;
}

interface PreparedShare {
  readonly paths: readonly Path[];
  readonly mimeType: string;
  readonly imageCount: number;
}

/** A phone can take its encoder from an app that is away, so it gets a second try. */
function rendererFor(
  job: ShareJob,
  image: FiledImage,
): ImageRenderer["render"] {
  const { imageRenderer } = job.library.device;
  return async (jpeg, options) => {
    const attempt = () => imageRenderer.render(jpeg, options).catch(() => null);
    const rendered =
      (await attempt()) ?? ((await job.whenInView()) && (await attempt()));
    if (rendered) return rendered;
    throw new Refusal(
      `This phone couldn't make a ${FORMATS[options.format].name} of ${imageName(image)}. Choose JPEG instead.`,
    );
  };
}

/** Null when the image is damaged. */
async function writeImage(job: ShareJob, image: FiledImage, path: Path) {
  const { library, choices } = job;
  try {
    const original = await library.readPhoto(image);
    const render = rendererFor(job, image);
    const parts = await encodeForSharing(render, original, image, choices);
    const bytes = parts.reduce((sum, part) => sum + part.length, 0);
    await requireRoom(library.device.files, bytes);
    await library.device.files.write(path, parts);
    return { path, bytes };
  } catch (error) {
    if (error instanceof DamagedImageError) return null;
    if (error instanceof MalformedImageError) return null;
    throw error;
  }
}

/** Starts no further image after a failure or a cancel. */
function writeImages(job: ShareJob, folder: Path) {
  const { format } = job.choices;
  const nameOf = createNamer(FORMATS[format].extension);
  let done = 0;
  let failed = false;

  async function write(image: FiledImage) {
    if (failed || job.signal.aborted) return null;
    try {
      const file = await writeImage(job, image, `${folder}/${nameOf(image)}`);
      job.onProgress(++done);
      return file;
    } catch (error) {
      failed = true;
      throw error;
    }
  }

  return allFinished(
    job.images.map((image) =>
      memory.runExclusive(() => write(image), WEIGHTS[format]),
    ),
  );
}

/**
 * Writes the files to offer. Null when the user stopped it, or no image is
 * intact. Nothing is still being written when it returns or fails.
 */
export async function prepareShare(
  job: ShareJob,
): Promise<PreparedShare | null> {
  const { images, folder, signal } = job;
  const { format, asZip } = job.choices;
  const { clock, files, zip } = job.library.device;
  await requireRoom(files, estimateBytes(images, format) * (asZip ? 2 : 1));

  const imagesFolder: Path = `${folder}/images`;
  const results = await writeImages(job, imagesFolder);
  if (signal.aborted) return null;
  const damaged = images.filter((_, index) => !results[index]);
  if (damaged.length > 0 && !(await job.onDamaged(damaged))) return null;

  const written = results.filter((file) => file !== null);
  const imageCount = written.length;
  if (imageCount === 0) return null;
  if (!asZip) {
    const paths = written.map(({ path }) => path);
    return { paths, mimeType: FORMATS[format].mimeType, imageCount };
  }

  const zipPath: Path = `${folder}/${zipName(localTimestamp(clock.now()))}`;
  const zipBytes = written.reduce((sum, { bytes }) => sum + bytes, 0);
  await requireRoom(files, zipBytes);
  await zip.pack(imagesFolder, zipPath);
  await files.remove(imagesFolder);
  if (signal.aborted) return null;
  return { paths: [zipPath], mimeType: "application/zip", imageCount };
}
