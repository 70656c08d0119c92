import { Thumbnail } from "../../../components/photo";
import type { Image } from "../../../core/library/records";
import { Ring } from "./ring";

interface Props {
  readonly image: Image;
  readonly height: number;
}

/** The height at which a photo fits a 4:3 frame of this width. */
export function heightWithin(width: number, image: Image): number {
  return width * Math.min(3 / 4, image.height / image.width);
}

/** The whole photo, uncropped, with its ring if it has one. */
export function LocatorThumbnail({ image, height }: Props) {
  const { ringX, ringY } = image;
  return (
    <Thumbnail
      photo={image}
      isUV={image.isUV}
      style={{ height, width: (height * image.width) / image.height }}
    >
      {ringX !== null && ringY !== null && (
        <Ring x={ringX} y={ringY} diameter={Math.max(18, height / 5)} />
      )}
    </Thumbnail>
  );
}
