import { Refusal } from "../../errors";
import { existing, outdatingSnapshot } from "../edit";
import type { FoundPhoto } from "../files/found-photos";
import type { Library } from "../library";
import type { ImageDetails, ImageKind, PhotoFile } from "../records";
import { revised } from "./stamps";

const NO_RING = { ringX: null, ringY: null };

interface ShotToSave extends PhotoFile, ImageDetails {
  readonly lesionId: string;
}

function newImages({ device }: Library, shots: readonly ShotToSave[]) {
  const updatedAt = device.clock.now().toISOString();
  return shots.map((shot) => ({
    ...shot,
    ...NO_RING,
    exported: false,
    updatedAt,
  }));
}

/** Saves all of them or none, and only under lesions of this patient. */
export function saveShots(
  library: Library,
  patientId: string,
  shots: readonly ShotToSave[],
): Promise<void> {
  return library.shots.file(shots, async (records) => {
    const own = new Set(
      (await records.listLesions(patientId)).map(({ id }) => id),
    );
    if (shots.some(({ lesionId }) => !own.has(lesionId))) {
      throw new Refusal(
        "A chosen lesion is no longer this patient's. Choose another.",
      );
    }
    return { images: newImages(library, shots) };
  });
}

export function fileFoundPhotos(
  library: Library,
  photos: readonly FoundPhoto[],
  lesionId: string,
): Promise<void> {
  return library.edit(async (records) => {
    existing(await records.getLesion(lesionId), "lesion");
    const shots = photos.map(({ origin, ...file }) => ({
      ...origin.details,
      ...file,
      lesionId,
    }));
    return { images: newImages(library, shots) };
  });
}

export function setImageKind(
  library: Library,
  id: string,
  kind: Partial<ImageKind>,
): Promise<void> {
  return library.edit(async (records) => {
    const [image] = await records.listImages({ ids: [id] });
    return { images: [revised(library, existing(image, "image"), kind)] };
  });
}

/** A ring points at the lesion that the image is leaving, so it is taken off. */
export function moveImages(
  library: Library,
  ids: readonly string[],
  lesionId: string,
): Promise<void> {
  return library.edit(async (records) => {
    existing(await records.getLesion(lesionId), "lesion");
    const images = await records.listImages({ ids });
    return outdatingSnapshot({
      images: images
        .filter((image) => image.lesionId !== lesionId)
        .map((image) => revised(library, image, { lesionId, ...NO_RING })),
    });
  });
}

/** Makes this image its lesion's only locator, or with null takes its ring off. */
export function setRing(
  library: Library,
  id: string,
  ring: { readonly x: number; readonly y: number } | null,
): Promise<void> {
  return library.edit(async (records) => {
    const image = existing(
      (await records.listImages({ ids: [id] }))[0],
      "image",
    );
    if (ring === null) return { images: [revised(library, image, NO_RING)] };
    const siblings = await records.listImages({ lesionId: image.lesionId });
    return {
      images: [
        ...siblings
          .filter((other) => other.ringX !== null && other.id !== id)
          .map((other) => revised(library, other, NO_RING)),
        revised(library, image, { ringX: ring.x, ringY: ring.y }),
      ],
    };
  });
}

export function eraseImages(
  library: Library,
  ids: readonly string[],
): Promise<void> {
  return library.edit(() => outdatingSnapshot({ deleteImages: ids }));
}
