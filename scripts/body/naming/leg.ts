import type { RegionKey } from "../../../src/features/body-map/domain/region-table";
import type { Patch } from "../left-half";
import type { Human } from "../makehuman";
import { aspectAt, onLimb } from "./limb";

const TOES = ["great", "second", "third", "fourth", "fifth"] as const;
const GLUTEAL_FOLD_Y = -0.03;

function nameFoot(
  { centre: { x, y, z }, normal, bone }: Patch,
  { joint }: Human,
): RegionKey {
  const toe = /^toe(\d)/.exec(bone);
  if (toe) return `${TOES[Number(toe[1]) - 1]!} toe`;

  const ankle = joint("foot.L");
  if (y > ankle.y - 0.022 + Math.max(0, z - ankle.z - 0.015) * 0.9)
    return x > ankle.x ? "lateral ankle" : "medial ankle";
  if (z < ankle.z + 0.01) return "heel";
  return normal.y < -0.35 ? "sole" : "dorsum of foot";
}

export function nameLeg(patch: Patch, human: Human): RegionKey | null {
  const { centre } = patch;
  const { x, y, z } = centre;
  const [hip, knee, ankle] = [
    human.joint("upperleg02.L"),
    human.joint("lowerleg01.L"),
    human.joint("foot.L"),
  ];
  // In front, the thigh rises outwards along the groin's crease.
  const top =
    z > 0.03
      ? Math.min(0.025, GLUTEAL_FOLD_Y + (x - 0.02) * 0.7)
      : GLUTEAL_FOLD_Y;
  if (y > top || (x < 0.018 && y > -0.07)) return null;

  if (y > knee.y + 0.06)
    return `${aspectAt(onLimb(centre, hip, knee).around)} thigh`;
  const inFront = Math.abs(onLimb(centre, knee, ankle).around) < 105;
  if (y > knee.y - 0.055) return inFront ? "anterior knee" : "popliteal fossa";
  if (y > ankle.y + 0.05) return inFront ? "shin" : "calf";
  return nameFoot(patch, human);
}
