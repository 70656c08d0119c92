import { anImage } from "../../../../../test/builders";
import { offsetToReveal } from "../card-scrolling";
import { isDue, monthsAfter } from "../recall";
import { dayRows, firstAndLatest, groupByDay, locatorOf } from "../timeline";

const taken = (id, day, fields = {}) =>
  anImage(
    { id: "lesion" },
    { id, capturedAt: `${day}T23:50:00-08:00`, ...fields },
  );

it("groups images on the day where they were taken, in the order taken", () => {
  const days = groupByDay([
    taken("c", "2026-05-02"),
    taken("b", "2026-05-01"),
    taken("a", "2026-05-01"),
  ]);
  expect(days).toMatchObject([
    ["2026-05-02", [{ id: "c" }]],
    ["2026-05-01", [{ id: "a" }, { id: "b" }]],
  ]);
});

it("puts days in one row while they fit, and never splits or reorders one", () => {
  const images = [..."9887666654"].map((day, id) =>
    taken(id, `2026-05-0${day}`),
  );
  const rows = dayRows(images, 3).map((row) =>
    row.map(([day, ofDay]) => day.at(-1).repeat(ofDay.length)),
  );
  expect(rows).toEqual([["9", "88"], ["7"], ["6666"], ["5", "4"]]);
});

it("compares the latest image with the first of its kind, or else the first", () => {
  const [latest, plain] = [
    taken("latest", "2026-09-01"),
    taken("plain", "2026-05-01"),
  ];
  const uv = taken("uv", "2026-01-01", { isUV: true });
  expect(firstAndLatest([latest, plain, uv])).toEqual(["plain", "latest"]);
  expect(firstAndLatest([latest, taken("twin", "2026-09-01"), uv])).toEqual([
    "uv",
    "latest",
  ]);
  expect(firstAndLatest([latest])).toBeNull();
});

it("takes the ring that was set last as the locator", () => {
  const ringed = (id, updatedAt) =>
    taken(id, "2026-01-01", { ringX: 0, ringY: 0, updatedAt });
  const images = [
    taken("none", "2026-09-01"),
    ringed("old", "2026-02-01T12:00:00+09:00"),
    ringed("new", "2026-02-01T08:00:00Z"),
  ];
  expect(locatorOf(images).id).toBe("new");
});

it("sets a check in whole months, and counts it due from its day", () => {
  expect(monthsAfter("2026-11-30", 3)).toBe("2027-02-28");
  expect(isDue({ nextCheckOn: "2027-02-28" }, "2027-02-27")).toBe(false);
  expect(isDue({ nextCheckOn: "2027-02-28" }, "2027-02-28")).toBe(true);
  expect(
    isDue({ nextCheckOn: "2027-02-28", archived: true }, "2027-03-01"),
  ).toBe(false);
});

it("scrolls only to a card that is off-screen", () => {
  const window = { top: 100, height: 300 };
  expect(offsetToReveal({ top: 340, height: 80 }, window)).toBeNull();
  expect(offsetToReveal({ top: 800, height: 80 }, window)).toBe(690);
  expect(offsetToReveal({ top: 0, height: 80 }, window)).toBe(0);
});
