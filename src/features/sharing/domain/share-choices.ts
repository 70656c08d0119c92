import type { ImageFormat } from "../../../core/device/image-renderer";

export interface ShareChoices {
  readonly format: ImageFormat;
  readonly asZip: boolean;
  readonly withMetadata: boolean;
}

interface FormatFacts {
  readonly name: string;
  readonly extension: string;
  readonly mimeType: string;
}

export const FORMATS: Record<ImageFormat, FormatFacts> = {
  png: { name: "PNG", extension: "png", mimeType: "image/png" },
  heic: { name: "HEIC", extension: "heic", mimeType: "image/heic" },
  jpeg: { name: "JPEG", extension: "jpg", mimeType: "image/jpeg" },
};
