import type { Encoding } from "../../device/encoding";

/** A photo on its way to the screen. */
export type Picture =
  | { readonly status: "loading" }
  | { readonly status: "damaged" }
  | { readonly status: "ready"; readonly uri: string };

export const LOADING_PICTURE: Picture = { status: "loading" };

/** A data URI is the one source that React Native never caches on disk. */
export function toPicture(
  encoding: Encoding,
  jpeg: Promise<Uint8Array>,
): Promise<Picture> {
  return jpeg.then(
    (bytes) => ({
      status: "ready",
      uri: `data:image/jpeg;base64,${encoding.toBase64(bytes)}`,
    }),
    () => ({ status: "damaged" }),
  );
}
