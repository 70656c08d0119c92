import fc from "fast-check";
import {
  BufferAttribute,
  BufferGeometry,
  Mesh,
  Raycaster,
  Vector3,
} from "three";
import { scatteredLesions } from "../../../../../dev/libraries/many-lesions";
import { nodeEncoding } from "../../../../../test/node-encoding";
import { loadSkin } from "../../data/load-skin";
import { poseFacing } from "../facing-pose";
import { gapBetween, lensFor } from "../lens";
import { markerAt, markersInSight } from "../markers";
import { pickSite } from "../pick-site";
import { HOME, MAX_TILT, MAX_ZOOM, poseBetween, whereLeftIs } from "../pose";
import { stretched, turned, wholeBodyFrom } from "../pose-moves";
import { centreOf } from "../region-centres";
import { regionNamed, REGIONS } from "../regions";
import { markedSide } from "../sides";
import { firstHit } from "../surface-search";

const skin = loadSkin(nodeEncoding);
const lens = (pose = HOME) => lensFor(pose, { width: 350, height: 310 });
const mark = (name, id = name) => ({
  ...centreOf(regionNamed(name)),
  id,
  number: 1,
});
const pointOf = ({ siteX, siteY, siteZ }) => new Vector3(siteX, siteY, siteZ);
const spotOf = (name, pose = HOME) => lens(pose).spotOf(pointOf(mark(name)));
const anyPose = fc
  .record({
    turn: fc.integer({ min: -180, max: 179 }),
    tilt: fc.integer({ min: -MAX_TILT, max: MAX_TILT }),
  })
  .map((bearing) => ({ ...HOME, ...bearing }));

describe("a tap", () => {
  test("lands where three's own raycaster says", () => {
    const mesh = new Mesh(
      new BufferGeometry()
        .setAttribute("position", new BufferAttribute(skin.positions, 3))
        .setIndex(new BufferAttribute(skin.triangles, 1)),
    );
    fc.assert(
      fc.property(anyPose, fc.constantFrom(...REGIONS), (pose, { fine }) => {
        const { x, y } = spotOf(fine, pose);
        const ray = lens(pose).rayThrough({ x: x + 0.3, y: y + 0.3 });
        const [expected] = new Raycaster(
          ray.origin,
          ray.direction,
        ).intersectObject(mesh);
        expect(firstHit(skin, ray)?.triangle).toBe(expected?.faceIndex);
      }),
      { numRuns: 25 },
    );
  });

  test("gives nothing beside the body or between the legs", () => {
    expect(pickSite(skin, lens(), { x: 20, y: 20 })).toBeNull();
    expect(pickSite(skin, lens(), { x: 175, y: 250 })).toBeNull();
  });

  test("on the very midline hits, and is stored on the side that it is named after", () => {
    for (let y = 70; y < 145; y++) {
      const site = pickSite(skin, lens(), { x: 175, y });
      expect(site.siteRegion.split(" ")[0]).toBe(markedSide(site));
    }
  });
});

describe("the pose", () => {
  test("puts the L where the patient's left is, from every angle", () => {
    fc.assert(
      fc.property(anyPose, (pose) => {
        const across = spotOf("left hip", pose).x - spotOf("right hip", pose).x;
        const nearer = lens(pose).toViewer.x;
        expect(
          { right: across, left: -across, near: nearer, far: -nearer }[
            whereLeftIs(pose)
          ],
        ).toBeGreaterThan(0);
      }),
    );
  });

  test("follows a drag, and stops short of upside down", () => {
    const dragged = turned(HOME, { x: 0, y: 0 }, { x: 40, y: 0 });
    expect(spotOf("nose", dragged).x).toBeGreaterThan(spotOf("nose").x);
    expect(turned(HOME, { x: 0, y: 0 }, { x: 0, y: 900 }).tilt).toBe(MAX_TILT);
  });

  test.each(["left index finger", "right pinna", "left great toe"])(
    "zooms towards the %s, and back out to the whole body",
    (name) => {
      const spot = spotOf(name);
      const zoom = (pose, factor) =>
        stretched(skin, lens(pose), { from: spot, to: spot, factor });
      const close = Array(40).fill(1.1).reduce(zoom, HOME);
      expect(close.zoom).toBe(MAX_ZOOM);
      expect(gapBetween(spotOf(name, close), spot)).toBeLessThan(1);
      expect(zoom(close, 0.01)).toEqual(HOME);
    },
  );

  test("pans with two fingers", () => {
    const close = { ...HOME, zoom: 4 };
    const from = spotOf("left groin", close);
    const to = { x: from.x - 30, y: from.y + 50 };
    expect(
      gapBetween(
        spotOf(
          "left groin",
          stretched(skin, lens(close), { from, to, factor: 1 }),
        ),
        to,
      ),
    ).toBeLessThan(0.01);
  });

  test("turns the short way round", () => {
    expect(
      poseBetween({ ...HOME, turn: 170 }, { ...HOME, turn: -170 }, 0.25).turn,
    ).toBe(175);
  });
});

describe("markers", () => {
  const inSight = (marks, view, chosenId = null) =>
    markersInSight(skin, lens(wholeBodyFrom(view)), marks, chosenId);
  const ids = (markers) => markers.map(({ id }) => id);

  test("hide behind the body, and behind another limb", () => {
    const marks = [mark("left breast"), mark("left mid back")];
    expect(ids(inSight(marks, "Front"))).toEqual(["left breast"]);
    expect(ids(inSight(marks, "Back"))).toEqual(["left mid back"]);
    expect(
      ids(
        inSight(
          [mark("left lateral thigh"), mark("right medial thigh")],
          "Left",
        ),
      ),
    ).toEqual(["left lateral thigh"]);
  });

  test("have a 44-point target, in which the nearest wins", () => {
    const markers = [
      { id: "a", x: 100, y: 100 },
      { id: "b", x: 110, y: 100 },
    ];
    expect(
      [77, 78, 104, 106, 132, 133].map(
        (x) => markerAt(markers, { x, y: 121 })?.id,
      ),
    ).toEqual([undefined, "a", "a", "b", "b", undefined]);
  });

  test("in one place make a stack, with the chosen one on top", () => {
    expect(
      inSight([mark("nose", "a"), mark("nose", "b")], "Front", "b"),
    ).toMatchObject([
      { id: "b", shape: "stack" },
      { id: "a", shape: "dot" },
    ]);
  });

  test("keep their numbers apart when there are 200", () => {
    const numbered = inSight(scatteredLesions("patient", 200), "Front").filter(
      ({ shape }) => shape !== "dot",
    );
    const gaps = numbered.flatMap((a, index) =>
      numbered.slice(0, index).map((b) => gapBetween(a, b)),
    );
    expect(numbered.length).toBeGreaterThan(20);
    expect(Math.min(...gaps)).toBeGreaterThanOrEqual(18);
  });

  test("of imported sites that are off the skin break nothing", () => {
    const afloat = { ...mark("left breast"), siteZ: 0.2 };
    const lost = { ...mark("nose"), siteX: 1e300 };
    expect(ids(inSight([afloat, lost], "Front"))).toEqual(["left breast"]);
    expect(poseFacing(skin, lost, 2)).toBe(HOME);
  });
});
