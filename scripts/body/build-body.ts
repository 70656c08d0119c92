import { mkdirSync, writeFileSync } from "node:fs";
import type { Vector3 } from "three";
import { REGION_TABLE } from "../../src/features/body-map/domain/region-table";
import {
  regionNamed,
  REGIONS,
  type Side,
} from "../../src/features/body-map/domain/regions";
import { PACKING } from "../../src/features/body-map/domain/skin";
import { buildBoxTree } from "./box-tree";
import { leftHalf, mirrorTwins, vertexNormals } from "./left-half";
import { meanOf, readHuman } from "./makehuman";
import { mendRegions } from "./mend-regions";
import { namePatch } from "./naming/name-patch";
import { opennessAt } from "./openness";
import { regionCentre } from "./region-centre";

const FOLDER = "assets/body";

const human = readHuman();
const { vertices } = human;
const normals = vertexNormals(human);
const twins = mirrorTwins(human);
const patches = leftHalf(human, normals);

const regionOn = (side: Side, key: string) =>
  regionNamed(key) ?? regionNamed(`${side} ${key}`)!;
const flat = (points: readonly Vector3[]) =>
  points.flatMap((point) => [...point]);

function facet(corners: readonly number[], side: Side, patch: number) {
  const points = corners.map((vertex) => vertices[vertex]!);
  return {
    corners,
    points,
    centre: meanOf(points),
    side,
    patch,
  };
}

// The right half is the left one's mirror image, so the sides can't disagree.
const { ordered, boxes } = buildBoxTree(
  patches.flatMap(({ corners: [a, b, c, d] }, patch) =>
    [
      [a!, b!, c!],
      [a!, c!, d!],
    ].flatMap((corners) => [
      facet(corners, "left", patch),
      facet(corners.map((vertex) => twins[vertex]!).reverse(), "right", patch),
    ]),
  ),
);
const surface = {
  positions: new Float32Array(flat(vertices)),
  triangles: new Uint16Array(ordered.flatMap(({ corners }) => corners)),
  boxes,
};
const openness = vertices.map((point, vertex) =>
  opennessAt(surface, point, normals[vertex]!),
);

// The inside of the mouth and of the eye sockets must count for next to nothing.
const exposed = patches.map((patch) => ({
  ...patch,
  area: patch.area * openness[patch.corners[0]!]! ** 2,
}));
const keys = mendRegions(
  exposed,
  patches.map((patch) => namePatch(patch, human)),
);

const centres = Object.keys(REGION_TABLE).flatMap((key) => {
  const { x, y, z } = regionCentre(
    { vertices, normals, openness },
    exposed.filter((_, patch) => keys[patch] === key),
    exposed.filter((_, patch) => keys[patch] !== key),
    regionOn("left", key).side === null,
  );
  return [
    [regionOn("left", key).fine, [x, y, z]],
    [regionOn("right", key).fine, [-x, y, z]],
  ];
});

const hex = ({ buffer }: ArrayBufferView) =>
  Buffer.from(buffer).toString("hex");
const times = (factor: number) => (value: number) => Math.round(value * factor);

function write(file: string, content: object) {
  const lines = Object.entries(content).map(
    ([name, value]) => `  "${name}": ${JSON.stringify(value)}`,
  );
  mkdirSync(FOLDER, { recursive: true });
  writeFileSync(`${FOLDER}/${file}`, `{\n${lines.join(",\n")}\n}\n`);
}

write("region-centres.json", Object.fromEntries(centres));
write("skin.json", {
  eye: [...human.joint("eye.L")].map((metres) => Number(metres.toFixed(4))),
  positions: hex(Int16Array.from(surface.positions, times(PACKING.metres))),
  normals: hex(Int8Array.from(flat(normals), times(PACKING.normal))),
  openness: hex(Uint8Array.from(openness, times(PACKING.openness))),
  triangles: hex(surface.triangles),
  regions: hex(
    Uint8Array.from(ordered, ({ side, patch }) =>
      REGIONS.indexOf(regionOn(side, keys[patch]!)),
    ),
  ),
  boxes: hex(Int16Array.from(boxes, times(PACKING.metres))),
});
console.log(
  `Wrote ${ordered.length} triangles in ${REGIONS.length} regions to ${FOLDER}.`,
);
