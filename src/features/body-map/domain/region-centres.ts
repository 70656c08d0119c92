import centres from "../../../../assets/body/region-centres.json";
import type { Site } from "../../../core/library/records";
import { fold } from "../../../core/text/folding";
import { regionNamed, REGIONS, siteIn, type Region } from "./regions";

const CENTRES: Record<string, readonly number[]> = centres;

/** A point on the skin, in the middle of the region. */
export function centreOf(region: Region): Site {
  return siteIn(region, CENTRES[region.fine]!);
}

/**
 * The region that a site is named after. For a name of the user's own, the
 * nearest one that has its coarse name. It needs no mesh.
 */
export function regionOf(site: Site): Region {
  const named = regionNamed(site.siteDetail ?? site.siteRegion);
  if (named) return named;

  const distanceTo = (region: Region) => {
    const { siteX, siteY, siteZ } = centreOf(region);
    return Math.hypot(
      siteX - site.siteX,
      siteY - site.siteY,
      siteZ - site.siteZ,
    );
  };
  const coarseName = fold(site.siteRegion);
  const within = REGIONS.filter(({ coarse }) => coarse === coarseName);
  return (within.length > 0 ? within : REGIONS).reduce((nearest, region) =>
    distanceTo(region) < distanceTo(nearest) ? region : nearest,
  );
}
