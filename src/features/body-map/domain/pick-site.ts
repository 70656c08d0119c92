import type { Site } from "../../../core/library/records";
import type { Lens, Spot } from "./lens";
import { REGIONS, siteIn, type Region } from "./regions";
import { PACKING, type Skin } from "./skin";
import { firstHit, type SurfacePoint } from "./surface-search";

export function regionAt(skin: Skin, { triangle }: SurfacePoint): Region {
  return REGIONS[skin.regions[triangle]!]!;
}

/** Null when the spot misses the body. */
export function pickSite(skin: Skin, lens: Lens, spot: Spot): Site | null {
  const hit = firstHit(skin, lens.rayThrough(spot));
  if (!hit) return null;
  const region = regionAt(skin, hit);
  const point = hit.point.multiplyScalar(PACKING.metres).round();
  // A point right on the midline is kept on the side that it is named after.
  if (point.x === 0 && region.side) point.x = region.side === "left" ? 1 : -1;
  return siteIn(
    region,
    point.toArray().map((value) => value / PACKING.metres),
  );
}
