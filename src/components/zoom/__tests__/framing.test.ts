import fc from "fast-check";
import {
  centredOn,
  fitInside,
  MAX_SCALE,
  panned,
  WHOLE,
  zoomed,
} from "../framing";
import { AS_TAKEN, shifted, turned } from "../pose";

const between = (min, max) => fc.double({ min, max, noNaN: true });
const size = fc.record({ width: between(50, 5000), height: between(50, 5000) });
const point = fc.record({ x: between(-900, 900), y: between(-900, 900) });
const FIT = fitInside(
  { width: 600, height: 300 },
  { width: 4032, height: 3024 },
);

/** The point of the photo, from its centre and in fractions of it, that lies at `at`. */
const under = ({ scale, x, y }, at) => [
  (at.x - 300) / (400 * scale) - x,
  (at.y - 150) / (300 * scale) - y,
];
const closeTo = (numbers) => numbers.map((number) => expect.closeTo(number, 6));

test("no run of pinches and drags opens a gap that the photo could cover", () => {
  const move = fc.tuple(point, fc.option(between(0.05, 20)));
  fc.assert(
    fc.property(size, size, fc.array(move), (frame, photo, moves) => {
      const fit = fitInside(frame, photo);
      const { scale, x, y } = moves.reduce(
        (framing, [at, factor]) =>
          factor ? zoomed(framing, fit, factor, at) : panned(framing, fit, at),
        WHOLE,
      );
      expect(scale).toBeGreaterThanOrEqual(1);
      expect(scale).toBeLessThanOrEqual(MAX_SCALE);
      for (const [side, offset] of Object.entries({ width: x, height: y })) {
        const shown = fit.photo[side] * scale;
        const overhang = Math.max(0, shown - frame[side]) / 2;
        expect(Math.abs(offset) * shown).toBeLessThanOrEqual(overhang + 1e-6);
      }
    }),
  );
});

test("zooming in keeps what lies between the fingers there", () => {
  const focus = fc.record({ x: between(0, 600), y: between(0, 300) });
  const before = { scale: 2, x: 0.1, y: -0.2 };
  fc.assert(
    fc.property(focus, between(1, 10), (at, factor) => {
      const after = zoomed(before, FIT, factor, at);
      expect(under(after, at)).toEqual(closeTo(under(before, at)));
    }),
  );
});

test("a tap brings its point to the centre", () => {
  const [before, at] = [
    { ...WHOLE, scale: 4 },
    { x: 120, y: 260 },
  ];
  expect(under(centredOn(before, FIT, at), { x: 300, y: 150 })).toEqual(
    closeTo(under(before, at)),
  );
});

test("a photo turns all the way round, and can't be shifted out of sight", () => {
  expect(turned(turned(AS_TAKEN, 170), 30).degrees).toBe(-160);
  expect(turned(AS_TAKEN, -190).degrees).toBe(170);
  expect(shifted(AS_TAKEN, { x: 9, y: -0.1 })).toMatchObject({
    x: 0.5,
    y: -0.1,
  });
});
