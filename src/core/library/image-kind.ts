import type { ImageKind } from "./records";

/** What wasn't recorded of one image can't tell it apart from another. */
export function isSameKind(a: ImageKind, b: ImageKind): boolean {
  const agree = (x: boolean | null, y: boolean | null) =>
    x === null || y === null || x === y;
  return (
    a.isUV === b.isUV &&
    agree(a.dermatoscope, b.dermatoscope) &&
    agree(a.polarized, b.polarized)
  );
}

/** How the image was seen, UV aside; null where that wasn't recorded. */
export function opticsName(kind: ImageKind): string | null {
  if (kind.dermatoscope === false) return "No dermatoscope";
  if (kind.polarized !== null) {
    return kind.polarized ? "Polarized" : "Non-polarized";
  }
  return kind.dermatoscope ? "Dermatoscope" : null;
}
