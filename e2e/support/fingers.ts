import type { Page } from "@playwright/test";

interface Point {
  x: number;
  y: number;
}

const MOVES = 12;

/** Real touch points, which `path` places for each moment from 0 to 1. */
async function touch(page: Page, path: (moment: number) => Point[]) {
  const session = await page.context().newCDPSession(page);
  const send = (type, points: Point[]) =>
    session.send("Input.dispatchTouchEvent", {
      type,
      touchPoints: points.map(({ x, y }, id) => ({ x, y, id })),
    });
  await send("touchStart", path(0));
  for (let move = 1; move <= MOVES; move++)
    await send("touchMove", path(move / MOVES));
  await send("touchEnd", []);
  await session.detach();
}

function opposite({ x, y }: Point, apart: number, degrees: number) {
  const angle = (degrees * Math.PI) / 180;
  return [-apart / 2, apart / 2].map((reach) => ({
    x: x + reach * Math.cos(angle),
    y: y + reach * Math.sin(angle),
  }));
}

export const pinch = (page: Page, around: Point, from: number, to: number) =>
  touch(page, (moment) => opposite(around, from + (to - from) * moment, 0));

export const twist = (page: Page, around: Point, degrees: number) =>
  touch(page, (moment) => opposite(around, 120, degrees * moment));

export const drag = (page: Page, from: Point, by: Point) =>
  touch(page, (moment) => [
    { x: from.x + by.x * moment, y: from.y + by.y * moment },
  ]);

/** Both taps are sent at once, so that a busy machine can't part them. */
export async function doubleTap(page: Page, { x, y }: Point) {
  await Promise.all([page.touchscreen.tap(x, y), page.touchscreen.tap(x, y)]);
}

/** A tap that bears this time, whenever a busy machine gets to deliver it. */
export async function tapAt(page: Page, point: Point, timeMs: number) {
  const session = await page.context().newCDPSession(page);
  const timestamp = timeMs / 1000;
  for (const [type, touchPoints] of [
    ["touchStart", [point]],
    ["touchEnd", []],
  ])
    await session.send("Input.dispatchTouchEvent", {
      type,
      touchPoints,
      timestamp,
    });
  await session.detach();
}
