import type { FiledImage } from "../../../core/library/library-store";

/** An image among all those of its lesion. */
export interface Series {
  readonly image: FiledImage;
  /** The oldest first. */
  readonly images: readonly FiledImage[];
}
