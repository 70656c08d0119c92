import { opticsName } from "../../../core/library/image-kind";
import type { FiledImage } from "../../../core/library/library-store";
import { dotted } from "../../../core/text/dotted";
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
    Resolution: `${image.width} × ${image.height} pixels`,
    Zoom: zoomText(image.zoom),
    Focus: dotted(
      focusText(image.focusPosition),
      image.focusByHand && "set by hand",
    ),
    Exposure: exposureText(image.exposureBias),
    "White balance": whiteBalanceText(image.whiteBalanceKelvin),
  };
}
