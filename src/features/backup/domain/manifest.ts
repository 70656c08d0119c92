import type { Records } from "../../../core/library/library-store";
import type {
  Image,
  ImageDetails,
  Lesion,
  Patient,
} from "../../../core/library/records";
import type { Timestamp } from "../../../core/time/timestamps";

/** A new field in a record raises it, so that an older app can't drop the field. */
export const MANIFEST_VERSION = 1;
export const MANIFEST_NAME = "manifest.json";

export interface ListedLesion extends Omit<Lesion, "number"> {
  readonly number: number | null;
}

export interface ListedImage extends Omit<
  Image,
  "filePath" | "exported" | "byteSize"
> {
  /** Its entry in one of the ZIPs. */
  readonly fileName: string;
  /** Only a claim, for judging the room that an import needs. */
  readonly byteSize: number | null;
}

export interface Manifest {
  readonly version: typeof MANIFEST_VERSION;
  readonly createdAt: Timestamp;
  readonly scope: "full" | "partial";
  readonly patients: readonly Patient[];
  readonly lesions: readonly ListedLesion[];
  readonly images: readonly ListedImage[];
}

export function entryName({ id }: Image): string {
  return `images/${id}.jpg`;
}

export function detailsOf(image: ImageDetails): ImageDetails {
  return {
    capturedAt: image.capturedAt,
    width: image.width,
    height: image.height,
    zoom: image.zoom,
    isUV: image.isUV,
    dermatoscope: image.dermatoscope,
    polarized: image.polarized,
    exposureBias: image.exposureBias,
    whiteBalanceKelvin: image.whiteBalanceKelvin,
    tint: image.tint,
    focusPosition: image.focusPosition,
    focusByHand: image.focusByHand,
  };
}

function toListedImage(image: Image): ListedImage {
  return Object.assign(detailsOf(image), {
    id: image.id,
    lesionId: image.lesionId,
    fileName: entryName(image),
    sha256: image.sha256,
    byteSize: image.byteSize,
    ringX: image.ringX,
    ringY: image.ringY,
    updatedAt: image.updatedAt,
  });
}

export function toManifest(
  { patients, lesions, images }: Records,
  about: Pick<Manifest, "createdAt" | "scope">,
): Manifest {
  return {
    version: MANIFEST_VERSION,
    ...about,
    patients,
    lesions,
    images: images.map(toListedImage),
  };
}
