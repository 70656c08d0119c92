import { Triangle, Vector3 } from "three";
import type { RegionKey } from "../../../src/features/body-map/domain/region-table";
import type { Patch } from "../left-half";
import type { Human } from "../makehuman";
import { aspectAt, onLimb } from "./limb";

const FINGERS = [
  "thumb",
  "index finger",
  "middle finger",
  "ring finger",
  "little finger",
] as const;
const ARMPIT = new Vector3(0.165, 0.44, 0.015);

function nameFinger({ centre, bone }: Patch, { joint }: Human) {
  const finger = Number(/^finger(\d)/.exec(bone)?.[1]);
  if (!finger) return null;
  // A finger starts at its web, past the knuckle. The thumb's first bone lies inside the hand.
  const first = finger === 1 ? 2 : 1;
  const { along } = onLimb(
    centre,
    joint(`finger${finger}-${first}.L`),
    joint(`finger${finger}-${first + 1}.L`),
  );
  return along > (finger === 1 ? 0 : 0.2) ? FINGERS[finger - 1] : null;
}

function nameBelowElbow(
  { centre, normal }: Patch,
  { joint }: Human,
  crook: Vector3,
): RegionKey {
  const wrist = joint("wrist.L");
  const palmward = new Triangle(
    wrist,
    joint("finger5-1.L"),
    joint("finger2-1.L"),
  ).getNormal(new Vector3());
  const { along, towards } = onLimb(centre, joint("lowerarm01.L"), wrist);
  if (along > 1.07) return normal.dot(palmward) > 0 ? "palm" : "dorsum of hand";

  // The volar side twists from the crook of the elbow round to the palm.
  const volar =
    towards(crook.clone().lerp(palmward, Math.min(1, along) ** 2)) > 0;
  return `${volar ? "volar" : "dorsal"} ${along > 0.89 ? "wrist" : "forearm"}`;
}

export function nameArm(patch: Patch, human: Human): RegionKey | null {
  const { centre, normal, bone } = patch;
  const [shoulder, elbow, wrist] = [
    human.joint("upperarm01.L"),
    human.joint("lowerarm01.L"),
    human.joint("wrist.L"),
  ];
  if (centre.distanceTo(ARMPIT) < 0.05 && Math.abs(normal.z) < 0.8)
    return "axilla";

  const upper = onLimb(centre, shoulder, elbow);
  const onCap =
    centre.x > 0.125 + Math.max(0, 0.56 - centre.y) * 0.45 &&
    centre.y > ARMPIT.y;
  if (onCap && upper.along < 0.27)
    return centre.z > shoulder.z - 0.005
      ? "anterior shoulder"
      : "posterior shoulder";
  if (!onCap && !/arm|wrist|metacarpal|finger/.test(bone)) return null;
  if (upper.along < 0.85) return `${aspectAt(upper.around)} upper arm`;

  const towardsJoint = (end: Vector3) => end.clone().sub(elbow).normalize();
  const crook = towardsJoint(shoulder).add(towardsJoint(wrist)).normalize();
  if (onLimb(centre, elbow, wrist).along > 0.16)
    return nameFinger(patch, human) ?? nameBelowElbow(patch, human, crook);
  return normal.dot(crook) > 0.2 ? "antecubital fossa" : "posterior elbow";
}
