import type { Site } from "./records";

/** "Left volar forearm". */
export function siteName(
  site: Pick<Site, "siteRegion" | "siteDetail">,
): string {
  const name = site.siteDetail ?? site.siteRegion;
  return name.charAt(0).toUpperCase() + name.slice(1);
}
