import type { FiledImage } from "../../../core/library/library-store";
import { formatDay, formatTime } from "../../../core/time/display";

const NAMINGS: readonly ((image: FiledImage) => string)[] = [
  ({ patientLabel }) => patientLabel,
  ({ lesionLabel }) => lesionLabel,
  ({ capturedAt }) => formatDay(capturedAt),
  ({ capturedAt }) => formatTime(capturedAt),
];

/** The weightiest thing that tells two images apart. */
export function shortNames(a: FiledImage, b: FiledImage): [string, string] {
  const name = NAMINGS.find((naming) => naming(a) !== naming(b));
  return name ? [name(a), name(b)] : ["First image", "Second image"];
}
