import type { PhotoSource } from "../../src/core/device/photo-source";

/** Chromium parses a photo's data URI several times over, on the page's thread. */
export function blobSource(jpeg: Uint8Array): PhotoSource {
  const blob = new Blob([jpeg as BlobPart], { type: "image/jpeg" });
  const uri = URL.createObjectURL(blob);
  return { uri, release: () => URL.revokeObjectURL(uri) };
}
