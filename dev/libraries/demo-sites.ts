import type { Site } from "../../src/core/library/records";

const site = (
  siteRegion: string,
  siteDetail: string,
  siteX: number,
  siteY: number,
  siteZ: number,
): Site => ({
  siteRegion,
  siteDetail,
  siteX,
  siteY,
  siteZ,
});

export const DEMO_SITES = {
  cheek: site("right face", "right cheek", -0.05, 0.7, 0.12),
  chest: site("left chest", "left upper chest", 0.08, 0.48, 0.11),
  forearm: site("left forearm", "left volar forearm", 0.395, 0.282, 0.14),
  abdomen: site("right abdomen", "right upper abdomen", -0.07, 0.28, 0.13),
  upperBack: site("right back", "right upper back", -0.08, 0.48, -0.07),
  lowerBack: site("left back", "left lower back", 0.06, 0.2, -0.05),
  thigh: site("right thigh", "right anterior thigh", -0.13, -0.15, 0.1),
  calf: site("left lower leg", "left calf", 0.19, -0.52, -0.07),
};
