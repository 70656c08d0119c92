import type { FiledImage } from "../../../core/library/library-store";
import { fold } from "../../../core/text/folding";
import type { Timestamp } from "../../../core/time/timestamps";
import { clockReading } from "./clock-reading";

/** Controls, direction marks, half characters and unassigned ones, which APFS refuses. */
const UNPRINTABLE = /[\p{C}\ufe00-\ufe0f]/u;
// With no dot in the label, a name can't be hidden, feign another extension or
// be one that Windows reserves ("CON.x"). Receivers misread # and % as URL syntax.
const UNSAFE = / ?[./\\:*?"<>|#%~][./\\:*?"<>|#%~ ]*/g;
/** In decomposed UTF-16 units, of three bytes at most, so that a name fits 255 bytes. */
const MAX_LABEL_LENGTH = 70;

type Named = Pick<FiledImage, "lesionLabel" | "lesionNumber" | "capturedAt">;

const printable = (text: string) =>
  [...text].filter((character) => !UNPRINTABLE.test(character)).join("");

/** Part of a name: on its own it may be empty, or one that Windows reserves. */
export function safeLabel(label: string): string {
  const whole = printable(label).replace(/\s+/g, " ").replace(UNSAFE, "-");
  return (
    printable(whole.normalize("NFD").slice(0, MAX_LABEL_LENGTH))
      .normalize("NFC")
      // Cutting the stroke off "≮" leaves "<".
      .replace(UNSAFE, "-")
      .replace(/^[- ]+|[- ]+$/g, "")
  );
}

export function nameStamp(timestamp: Timestamp): string {
  const { date, time } = clockReading(timestamp);
  return `${date.join("")}-${time.join("")}`;
}

/**
 * Returns a function that names each image of one share
 * `<lesionLabel>_<yyyyMMdd-HHmmss>.<extension>`. A name that some file system
 * would take for an earlier one gets -2, -3 and so on.
 */
export function createNamer(extension: string): (image: Named) => string {
  const uses = new Map<string, number>();
  return ({ lesionLabel, lesionNumber, capturedAt }) => {
    const label = safeLabel(lesionLabel) || `Lesion ${lesionNumber}`;
    const stem = `${label}_${nameStamp(capturedAt)}`;
    const key = fold(stem.toUpperCase());
    const use = (uses.get(key) ?? 0) + 1;
    uses.set(key, use);
    return `${stem}${use > 1 ? `-${use}` : ""}.${extension}`;
  };
}

export function zipName(madeAt: Timestamp): string {
  return `Images_${nameStamp(madeAt)}.zip`;
}
