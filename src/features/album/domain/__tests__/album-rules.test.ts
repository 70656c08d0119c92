import fc from "fast-check";
import { toTypedDate } from "../../../../core/time/typed-date";
import { forPatient } from "../album-filter";
import { rangeName, readTypedRange } from "../date-range";
import { dayAlong, daysIn, indexDays, yearMarks } from "../day-index";
import { CELL_GAP, gridShape } from "../grid-shape";

test("a row is headed by the days of its images, and no others", () => {
  const counts = fc.array(fc.integer({ min: 1, max: 9 }));
  fc.assert(
    fc.property(counts, fc.nat(60), fc.nat(7), (perDay, start, more) => {
      const index = indexDays(perDay.map((count, day) => ({ day, count })));
      const dayOfEach = perDay.flatMap((count, day) => Array(count).fill(day));
      const end = start + 1 + more;
      expect(daysIn(index, { start, end }).map(({ day }) => day)).toEqual([
        ...new Set(dayOfEach.slice(start, end)),
      ]);
    }),
  );
});

test("the rail runs from the latest day to the oldest, and marks the years that fit", () => {
  const index = indexDays([
    { day: "2027-01-02", count: 2 },
    { day: "2026-06-01", count: 2 },
    { day: "2025-12-31", count: 90 },
    { day: "2025-01-01", count: 6 },
  ]);
  expect([dayAlong(index, 0), dayAlong(index, 1)]).toEqual([
    "2027-01-02",
    "2025-01-01",
  ]);
  expect(yearMarks(index, 0.2)).toEqual([
    { year: "2027", at: 0.01 },
    { year: "2025", at: 0.52 },
  ]);
});

test("cells fill the width of any phone", () => {
  fc.assert(
    fc.property(fc.integer({ min: 400, max: 1400 }), (width) => {
      const { columns, cellWidth } = gridShape(width);
      expect(columns * cellWidth + (columns - 1) * CELL_GAP).toBeCloseTo(width);
      expect(cellWidth).toBeGreaterThanOrEqual(112);
    }),
  );
});

test("another patient's lesion leaves the filter", () => {
  const filter = { patientId: "a", lesionId: "a1", isUV: true };
  expect(forPatient(filter, "a")).toBe(filter);
  expect(forPatient(filter, "b")).toEqual({ patientId: "b", isUV: true });
  expect(forPatient(filter, undefined)).toEqual({ isUV: true });
});

describe("a date range", () => {
  const read = (from, to) => readTypedRange(toTypedDate(from), toTypedDate(to));

  test("of recent days includes today", () => {
    const today = "2028-03-02";
    const name = (fromDay) => rangeName({ fromDay, toDay: today }, today);
    expect(name(today)).toBe("Today");
    expect(name("2028-02-25")).toBe("Last 7 days");
    expect(name("2028-02-24")).toMatch(/24.* – .*2028/);
  });

  test("may be one day, or open at an end", () => {
    const day = "2026-05-04";
    expect(read(day, day).range).toEqual({ fromDay: day, toDay: day });
    expect(read(null, day).range).toEqual({ toDay: day });
    expect(read(day, null).range).toEqual({ fromDay: day });
  });

  test("is refused at the end that is wrong", () => {
    expect(read("2026-02-30", "2026-05-04")).toEqual({
      fromProblem: "That date doesn't exist.",
    });
    expect(read("2026-05-04", "2026-05-03")).toEqual({
      toProblem: "Enter a date on or after the From date.",
    });
  });
});
