import type { Vector3 } from "three";
import type { RegionKey } from "../../../src/features/body-map/domain/region-table";
import type { Patch } from "../left-half";

const MOUTH_Y = 0.698;
const BROW_Y = 0.787;

/** Under 1 inside an ellipse with these radii. */
const oval = (across: number, up: number, width: number, height: number) =>
  Math.hypot(across / width, up / height);

function nameNeck({ x, z }: Vector3): RegionKey {
  const around = Math.atan2(x, z - 0.02) / Math.PI;
  if (around < 0.23) return "anterior neck";
  return around < 0.68 ? "lateral neck" : "posterior neck";
}

function nameFace(
  { centre: { x, y, z }, normal }: Patch,
  aboveJaw: number,
): RegionKey {
  if (oval(x - 0.032, y - 0.769, 0.023, 0.019) < 1) return "periorbital area";
  if (y > 0.762 && x > 0.052) return "temple";
  if (y > BROW_Y - 0.012) return "forehead";
  if (y > 0.7175 && z > 0.125 && x < Math.min(0.021, 0.01 + (0.765 - y) * 0.35))
    return "nose";
  if (y < 0.72 && oval(x, y - MOUTH_Y - 0.003, 0.031, 0.022) < 1)
    // Where the lips meet, the upper one faces down.
    return y - normal.y * 0.004 > MOUTH_Y ? "upper lip" : "lower lip";
  if (y < MOUTH_Y - 0.01 && x < 0.026) return "chin";
  return aboveJaw < 0.022 ? "jawline" : "cheek";
}

function nameScalp({ x, y, z }: Vector3): RegionKey {
  if (y > 0.82 && z > 0.07 && x < 0.052) return "frontal scalp";
  if (y > 0.84 && oval(x, z - 0.035, 0.035, 0.052) < 1)
    return "vertex of scalp";
  if (y > 0.815 + Math.max(0, 0.04 - x) * 0.7) return "parietal scalp";
  return z < 0.002 ? "occipital scalp" : "temporal scalp";
}

export function nameHead(patch: Patch): RegionKey | null {
  const { centre } = patch;
  const { x, y, z } = centre;
  // The neck's base is lowest at the breastbone, and rises over the shoulder.
  if (y < 0.598 - z * 0.4 + Math.max(0, x - 0.04) * 0.6) return null;
  const aboveJaw = y - Math.min(0.715, 0.652 + Math.max(0, 0.12 - z) * 0.55);
  if (aboveJaw < 0) return nameNeck(centre);

  const fromEar = oval(z - 0.042, y - 0.755, 0.022, 0.034);
  if (fromEar < 1 && x > 0.068 + (y - 0.73) * 0.14) return "pinna";
  if (fromEar < 1.6 && z < 0.045 && y < 0.78) return "postauricular area";

  const hairlineZ = y < 0.762 ? 0.045 : 0.075 + Math.max(0, y - 0.79) * 0.6;
  if (z > hairlineZ && y < 0.838) return nameFace(patch, aboveJaw);
  return y < 0.715 ? nameNeck(centre) : nameScalp(centre);
}
