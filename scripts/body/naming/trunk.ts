import { MathUtils } from "three";
import type { RegionKey } from "../../../src/features/body-map/domain/region-table";
import type { Patch } from "../left-half";

const AXIS_Z = 0.025;
const RIB_MARGIN_Y = 0.345;
const ABOVE_NAVEL_Y = 0.24;
const ILIAC_CREST_Y = 0.135;

export function nameTrunk({ centre: { x, y, z } }: Patch): RegionKey {
  const around = MathUtils.radToDeg(Math.atan2(x, z - AXIS_Z));

  if (x < 0.018 && y < 0.01 && z < 0.04 && z > -0.05)
    return "perineum and perianal area";
  if (z >= 0.04 && y < 0.04 && x < 0.03 + Math.max(0, y) * 0.5)
    return "genital area";

  if (around > 112) {
    if (y > 0.4) return "upper back";
    if (y > 0.255) return "mid back";
    return y > ILIAC_CREST_Y - 0.02 ? "lower back" : "buttock";
  }
  if (y > 0.47) return "upper chest";
  if (around > 62) {
    if (y > RIB_MARGIN_Y - 0.04) return "lateral chest";
    return y > ILIAC_CREST_Y ? "flank" : "hip";
  }
  if (y > RIB_MARGIN_Y) return x > 0.018 ? "breast" : "upper chest";
  if (y > ABOVE_NAVEL_Y) return "upper abdomen";
  return y > 0.015 + x * 0.7 ? "lower abdomen" : "groin";
}
