import type { Site } from "../../../core/library/records";
import { fold } from "../../../core/text/folding";
import type { Side } from "./regions";

const SIDE_WORDS = new Map<string, Side>([
  ["left", "left"],
  ["lt", "left"],
  ["l", "left"],
  ["right", "right"],
  ["rt", "right"],
  ["r", "right"],
]);

export function sideMeantBy(word: string): Side | undefined {
  return SIDE_WORDS.get(word);
}

/** Every side that the text names, in full or as "L", "Rt". */
export function sidesNamedIn(text: string): Side[] {
  return fold(text)
    .split(/[^a-z0-9']+/)
    .flatMap((word) => sideMeantBy(word) ?? []);
}

/** Null on the midline itself. */
export function markedSide({ siteX }: Site): Side | null {
  if (siteX === 0) return null;
  return siteX > 0 ? "left" : "right";
}
