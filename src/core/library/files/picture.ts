import type { Encoding } from "../../device/encoding";
import type { PhotoSource } from "../../device/photo-source";

/** A photo on its way to the screen. */
export type Picture =
  | { readonly status: "loading" }
  | { readonly status: "damaged" }
  | { readonly status: "ready"; readonly uri: string };

export const LOADING_PICTURE: Picture = { status: "loading" };

/** A data URI is the one source that React Native never caches on disk. */
export const dataUriSource =
  (encoding: Encoding) =>
  (jpeg: Uint8Array): PhotoSource => ({
    uri: `data:image/jpeg;base64,${encoding.toBase64(jpeg)}`,
    release() {},
  });

export function toPicture(source: Promise<PhotoSource>): Promise<Picture> {
  return source.then(
    ({ uri }) => ({ status: "ready", uri }),
    () => ({ status: "damaged" }),
  );
}
