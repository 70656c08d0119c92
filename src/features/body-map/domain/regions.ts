import type { Site } from "../../../core/library/records";
import { siteName } from "../../../core/library/site-name";
import { fold } from "../../../core/text/folding";
import { REGION_TABLE, type RegionFacts } from "./region-table";

/** Always the patient's. */
export type Side = "left" | "right";

export interface Region {
  /** "left volar forearm". */
  readonly fine: string;
  /** "left forearm". */
  readonly coarse: string;
  /** "forearm". */
  readonly part: string;
  readonly side: Side | null;
  readonly noun: string;
  readonly behind: boolean;
  readonly also: string;
}

export const REGIONS: readonly Region[] = Object.entries<RegionFacts>(
  REGION_TABLE,
).flatMap(([key, { part, noun = part, midline, behind = false, also = "" }]) =>
  (midline ? [null] : (["left", "right"] as const)).map((side) => ({
    fine: side ? `${side} ${key}` : key,
    coarse: side ? `${side} ${part}` : part,
    part,
    side,
    noun,
    behind,
    also,
  })),
);

const BY_FINE_NAME = new Map(REGIONS.map((region) => [region.fine, region]));

export function regionNamed(fineName: string): Region | undefined {
  return BY_FINE_NAME.get(fold(fineName));
}

/** "Left forearm". */
export function coarseName({ siteRegion }: Site): string {
  return siteName({ siteRegion, siteDetail: null });
}

export function siteIn(region: Region, point: readonly number[]): Site {
  const [siteX = 0, siteY = 0, siteZ = 0] = point;
  return {
    siteX,
    siteY,
    siteZ,
    siteRegion: region.coarse,
    siteDetail: region.fine,
  };
}
