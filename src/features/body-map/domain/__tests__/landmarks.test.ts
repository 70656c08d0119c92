import { Ray, Triangle, Vector3 } from "three";
import { nodeEncoding } from "../../../../../test/node-encoding";
import { loadSkin } from "../../data/load-skin";
import { regionAt } from "../pick-site";
import { firstHit, nearestPoint } from "../surface-search";

// Landmarks are found from the shape and from usual human proportions, with
// none of the joints or borders that the regions were built from.
const skin = loadSkin(nodeEncoding);
const vertices = Array.from(skin.openness, (_, index) =>
  new Vector3().fromArray(skin.positions, index * 3),
);
const most = (among, score) =>
  among.reduce((a, b) => (score(b) > score(a) ? b : a));
const crown = most(vertices, ({ y }) => y);
const floor = most(vertices, ({ y }) => -y).y;
const level = (ofStature) => floor + ofStature * (crown.y - floor);
/** The left side's vertices between two fractions of the stature. */
const band = (from, to, keep = () => true) =>
  vertices.filter(
    (point) =>
      point.x >= 0 &&
      point.y >= level(from) &&
      point.y <= level(to) &&
      keep(point),
  );
const middleOf = (points) =>
  points
    .reduce((sum, point) => sum.add(point), new Vector3())
    .divideScalar(points.length);

/** The skin that covers a point inside the body, seen from one direction. */
function skinOver(inside, direction, distance = 0.15) {
  const outward = new Vector3(...direction);
  return firstHit(
    skin,
    new Ray(
      inside.clone().addScaledVector(outward, distance),
      outward.negate(),
    ),
  ).point;
}

const onMidline = ({ x }) => x === 0;
const onTrunk = ({ x }) => x < 0.15;
const arm = vertices.filter(({ x }) => x > 0.3);
const elbow = most(arm, ({ x, y, z }) => x - y - 3 * z);
const middleTip = most(arm, (point) => point.distanceTo(elbow));
const hand = arm.filter((point) => point.distanceTo(middleTip) < 0.19);
const wrist = middleOf(
  arm.filter((point) => Math.abs(point.distanceTo(middleTip) - 0.195) < 0.012),
);
const thumbTip = most(hand, ({ x, z }) => z - 3 * x);
const indexTip = most(hand, ({ z }) => z);
const littleTip = most(hand, ({ y, z }) => -y - z);
const handPlane = new Triangle(wrist, indexTip, littleTip).getNormal(
  new Vector3(),
);
// The thumb stands out on the palm's side of the hand.
const palmward = handPlane.multiplyScalar(
  Math.sign(handPlane.dot(thumbTip.clone().sub(wrist))),
);
const midHand = wrist.clone().lerp(middleTip, 0.3);
const knee = middleOf(band(0.275, 0.295));
const toeTip = most(band(0, 0.03), ({ x, z }) => z - x);
const heel = most(band(0, 0.02), ({ z }) => -z);
const midFoot = heel
  .clone()
  .lerp(middleOf(band(0, 0.03, ({ z }) => z > toeTip.z - 0.06)), 0.65);

const nameAt = (point) => regionAt(skin, nearestPoint(skin, point)).fine;

// prettier-ignore
test.each([
  ["crown", crown, "vertex of scalp"],
  ["back of the skull", most(band(0.92, 1), ({ z }) => -z), "occipital scalp"],
  ["brow", most(band(0.96, 1), ({ z }) => z), "forehead"],
  ["tip of the nose", most(band(0.87, 1), ({ z }) => z), "nose"],
  ["point of the chin", most(band(0.86, 1), ({ y, z }) => z - y), "chin"],
  ["throat", most(band(0.845, 0.86, onMidline), ({ z }) => z), "anterior neck"],
  ["nape", most(band(0.865, 0.88, onMidline), ({ z }) => -z), "posterior neck"],
])("the %s", (_, point, name) => {
  expect(nameAt(point)).toBe(name);
});

test("the crotch", () => {
  const crotch = most(band(0, 1, onMidline), ({ y }) => -y);
  expect(regionAt(skin, nearestPoint(skin, crotch)).coarse).toBe(
    "anogenital area",
  );
});

test("the navel", () => {
  const navel = most(
    band(0.57, 0.63, ({ x, z }) => x === 0 && z > 0.05),
    ({ z }) => -z,
  );
  expect(nameAt(navel)).toMatch(/^(left|right) lower abdomen$/);
});

// prettier-ignore
test.each([
  ["rim of the ear", most(band(0.9, 1), ({ x }) => x), "pinna"],
  ["nipple", most(band(0.7, 0.78, onTrunk), ({ z }) => z), "breast"],
  ["shoulder blade", most(band(0.74, 0.8, ({ x }) => x > 0.04), ({ z }) => -z), "upper back"],
  ["waist", most(band(0.61, 0.63, ({ x }) => x < 0.3), ({ x }) => x), "flank"],
  ["armpit", skinOver(new Vector3(0.185, level(0.78), 0.015), [0, -1, 0]), "axilla"],
  ["point of the elbow", elbow, "posterior elbow"],
  ["pulse at the wrist", skinOver(wrist, palmward, 0.05), "volar wrist"],
  ["palm", skinOver(midHand, palmward, 0.05), "palm"],
  ["back of the hand", skinOver(midHand, palmward.clone().negate()), "dorsum of hand"],
  ["tip of the thumb", thumbTip, "thumb"],
  ["foremost fingertip", indexTip, "index finger"],
  ["furthest fingertip", middleTip, "middle finger"],
  ["hindmost fingertip", littleTip, "little finger"],
  ["seat", most(band(0.45, 0.56), ({ z }) => -z), "buttock"],
  ["kneecap", skinOver(knee, [0, 0, 1]), "anterior knee"],
  ["hollow of the knee", skinOver(knee, [0, 0, -1]), "popliteal fossa"],
  ["swell of the calf", most(band(0.12, 0.24), ({ z }) => -z), "calf"],
  ["outer ankle bone", most(band(0.04, 0.055), ({ x }) => x), "lateral ankle"],
  ["inner ankle bone", most(band(0.04, 0.055), ({ x }) => -x), "medial ankle"],
  ["heel", heel, "heel"],
  ["sole", skinOver(midFoot, [0, -1, 0]), "sole"],
  ["instep", skinOver(midFoot, [0, 1, 0]), "dorsum of foot"],
  ["tip of the big toe", toeTip, "great toe"],
])("each %s", (_, point, name) => {
  expect(nameAt(point)).toBe(`left ${name}`);
  expect(nameAt(point.clone().setX(-point.x))).toBe(`right ${name}`);
});
