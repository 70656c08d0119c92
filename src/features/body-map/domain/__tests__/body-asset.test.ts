import { Vector3 } from "three";
import { DEMO_SITES } from "../../../../../dev/libraries/demo-sites";
import { nodeEncoding } from "../../../../../test/node-encoding";
import { loadSkin } from "../../data/load-skin";
import { poseFacing } from "../facing-pose";
import { lensFor } from "../lens";
import { markersInSight } from "../markers";
import { pickSite, regionAt } from "../pick-site";
import { MAX_TILT, MAX_ZOOM, nearestView } from "../pose";
import { centreOf } from "../region-centres";
import { REGIONS } from "../regions";
import { cornersOf, nearestPoint } from "../surface-search";

const skin = loadSkin(nodeEncoding);
const FRAME = { width: 300, height: 300 };
const pointOf = ({ siteX, siteY, siteZ }) => new Vector3(siteX, siteY, siteZ);
const triangles = Array.from(
  { length: skin.triangles.length / 3 },
  (_, index) => ({
    region: REGIONS[skin.regions[index]],
    middle: cornersOf(skin, index).getMidpoint(new Vector3()),
    vertices: [...skin.triangles.subarray(index * 3, index * 3 + 3)],
  }),
);

test("every triangle has one of the 130 regions, and every region has triangles", () => {
  expect(triangles).toHaveLength(26_756);
  expect(REGIONS).toHaveLength(130);
  expect(REGIONS.filter(({ side }) => !side)).toHaveLength(12);
  expect(new Set(triangles.map(({ region }) => region))).toEqual(
    new Set(REGIONS),
  );
});

test("no triangle is named after the other side", () => {
  const astray = triangles.filter(
    ({ region, middle }) => region.side === (middle.x > 0 ? "right" : "left"),
  );
  expect(astray).toEqual([]);
});

test("left and right mirror each other", () => {
  const half = (sign) =>
    triangles
      .filter(({ middle }) => middle.x * sign > 0)
      .map(
        ({ region, middle: { x, y, z } }) =>
          `${[x * sign, y, z].map((at) => at.toFixed(6))} ${region.fine.replace(/^(left|right) /, "")}`,
      )
      .sort();
  expect(half(1)).toHaveLength(triangles.length / 2);
  expect(half(-1)).toEqual(half(1));
});

test("each region is one piece", () => {
  const inPieces = REGIONS.filter((region) => {
    const links = new Map();
    for (const { vertices } of triangles.filter(
      (triangle) => triangle.region === region,
    ))
      for (const vertex of vertices)
        links.set(vertex, vertices.concat(links.get(vertex) ?? []));
    const reached = new Set([links.keys().next().value]);
    for (const vertex of reached)
      for (const next of links.get(vertex)) reached.add(next);
    return reached.size < links.size;
  });
  expect(inPieces).toEqual([]);
});

test("each centre and each demo site is on the skin, in the region that it names", () => {
  for (const site of [...REGIONS.map(centreOf), ...Object.values(DEMO_SITES)]) {
    const nearest = nearestPoint(skin, pointOf(site));
    expect(nearest.point.distanceTo(pointOf(site))).toBeLessThan(1e-6);
    expect(regionAt(skin, nearest)).toMatchObject({
      fine: site.siteDetail,
      coarse: site.siteRegion,
    });
  }
});

test("every region can be tapped from an allowed view, even a little off target", () => {
  for (const site of REGIONS.map(centreOf)) {
    const lens = lensFor(poseFacing(skin, site, MAX_ZOOM), FRAME);
    const { x, y } = lens.spotOf(pointOf(site));
    expect(Math.abs(lens.pose.tilt)).toBeLessThanOrEqual(MAX_TILT);
    for (const off of [-2, 2]) {
      const spot = { x: x + off, y: y + off };
      expect(lens.frames(spot)).toBe(true);
      expect(pickSite(skin, lens, spot)?.siteDetail).toBe(site.siteDetail);
    }
  }
});

test("turning to a lesion shows its marker, and never from the patient's other side", () => {
  const badlyShown = REGIONS.filter((region) => {
    const mark = { ...centreOf(region), id: "a", number: 1 };
    const pose = poseFacing(skin, mark, 1);
    const hidden =
      markersInSight(skin, lensFor(pose, FRAME), [mark], "a").length === 0;
    return (
      hidden ||
      nearestView(pose) === { left: "Right", right: "Left" }[region.side]
    );
  });
  expect(badlyShown).toEqual([]);
});
