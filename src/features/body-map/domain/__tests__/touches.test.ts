import { followFingers, tappedSpot, UNTOUCHED } from "../touches";

/** Each moment lists how far across its fingers are. */
function play(...moments) {
  const moves = [];
  const last = [...moments, []].reduce((before, fingers) => {
    const { touching, move } = followFingers(
      before,
      fingers.map((x) => ({ x, y: 0 })),
    );
    if (move) moves.push(move);
    return touching;
  }, UNTOUCHED);
  return { moves, tap: tappedSpot(last) };
}

test("a finger that slips a little taps where it landed", () => {
  expect(play([50], [54], [57])).toEqual({ moves: [], tap: { x: 50, y: 0 } });
});

test("a drag turns, and is no tap even if it ends where it began", () => {
  const { moves, tap } = play([50], [55], [60], [50]);
  expect(moves.map(({ kind, from, to }) => [kind, from.x, to.x])).toEqual([
    ["turn", 50, 60],
    ["turn", 60, 50],
  ]);
  expect(tap).toBeUndefined();
});

test("two fingers zoom and pan, and the last to lift neither turns nor taps", () => {
  expect(play([40], [40, 60], [50, 90], [90], [150])).toEqual({
    moves: [
      {
        kind: "stretch",
        from: { x: 50, y: 0 },
        to: { x: 70, y: 0 },
        factor: 2,
      },
    ],
    tap: undefined,
  });
});
