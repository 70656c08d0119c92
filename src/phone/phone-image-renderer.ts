import { Semaphore } from "async-mutex";
import type { MaculePictures } from "macule-native";
import type { ImageRenderer } from "../core/device/image-renderer";
import { exactBuffer } from "./array-buffer";

/** A decoded 48 MP photo takes 200 MB. */
const AT_ONCE = 2;

export function createPhoneImageRenderer(
  pictures: MaculePictures,
): ImageRenderer {
  const turns = new Semaphore(AT_ONCE);
  return {
    canEncodeHeic: () => pictures.canEncodeHeic(),

    render: (
      jpeg,
      { format, quality, centreCrop = 1, maxEdge = Infinity, exif },
    ) =>
      turns.runExclusive(async () => {
        const { bytes, width, height } = await pictures.render(
          exactBuffer(jpeg),
          { format, quality, centreCrop, maxEdge },
          exif && { ...exif, tiff: exactBuffer(exif.tiff) },
        );
        return { bytes: new Uint8Array(bytes), width, height };
      }),
  };
}
