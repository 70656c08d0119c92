import type { Site } from "../../../core/library/records";
import { siteName } from "../../../core/library/site-name";
import { fold } from "../../../core/text/folding";
import { regionOf } from "./region-centres";

/** The 2 of "Forearm 2", for a site on a forearm. Otherwise 0. */
function countIn(label: string, noun: string): number {
  const [, words, count] = /^(.*) (\d{1,6})$/.exec(fold(label)) ?? [];
  return words === noun ? Number(count) : 0;
}

export function isSuggestedLabel(label: string, site: Site): boolean {
  return countIn(label, regionOf(site).noun) > 0;
}

/** "Forearm 2", when the patient has a "Forearm 1". */
export function suggestLabel(site: Site, taken: readonly string[]): string {
  const { noun } = regionOf(site);
  const last = Math.max(0, ...taken.map((label) => countIn(label, noun)));
  return `${siteName({ siteRegion: noun, siteDetail: null })} ${last + 1}`;
}
