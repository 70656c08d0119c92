export type ImageFormat = "jpeg" | "png" | "heic";

/** The same tags twice: some encoders take fields, and others a finished block. */
export interface ExifTags {
  /** "yyyy:MM:dd HH:mm:ss" */
  readonly dateTimeOriginal: string;
  /** "+01:00" */
  readonly offsetTimeOriginal: string;
  readonly digitalZoomRatio: number;
  readonly userComment: string;
  /** A TIFF block, starting at its byte-order mark. */
  readonly tiff: Uint8Array;
}

export interface RenderOptions {
  readonly format: ImageFormat;
  /** From 0 to 1. PNG ignores it. */
  readonly quality: number;
  /** Keeps this fraction of the width and of the height, around the centre. */
  readonly centreCrop?: number;
  /** Shrinks the longer edge to this many pixels. It never enlarges. */
  readonly maxEdge?: number;
  /** For HEIC, the one container that the app doesn't rewrite itself. */
  readonly exif?: ExifTags;
}

export interface RenderedImage {
  readonly bytes: Uint8Array;
  readonly width: number;
  readonly height: number;
}

export interface ImageRenderer {
  canEncodeHeic(): Promise<boolean>;
  /** Turns a JPEG upright and encodes it in sRGB, with none of its metadata. */
  render(jpeg: Uint8Array, options: RenderOptions): Promise<RenderedImage>;
}
