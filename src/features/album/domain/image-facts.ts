import { opticsName } from "../../../core/library/image-kind";
import type { FiledImage } from "../../../core/library/library-store";
import { dotted } from "../../../core/text/dotted";
import { formatBytes } from "../../../core/text/quantities";
import {
  exposureText,
  focusText,
  whiteBalanceText,
  zoomText,
} from "../../capture/domain/settings-wording";
import { whenTaken } from "./image-wording";

export function imageFacts(image: FiledImage): Record<string, string> {
  return {
    Patient: image.patientLabel,
    Lesion: image.lesionLabel,
    Taken: whenTaken(image),
    Kind: dotted(opticsName(image), image.isUV && "UV") || "Not recorded",
    File: dotted(
      `${image.width} × ${image.height} pixels`,
      formatBytes(image.byteSize),
    ),
    Zoom: zoomText(image.zoom),
    Focus: dotted(
      focusText(image.focusPosition),
      image.focusByHand && "set by hand",
    ),
    Exposure: exposureText(image.exposureBias),
    "White balance": whiteBalanceText(image.whiteBalanceKelvin),
  };
}
