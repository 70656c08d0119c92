import type { DayCount } from "../../../core/library/library-store";
import type { Day } from "../../../core/time/timestamps";

/** Positions in the album, where 0 is the latest image. `end` is left out. */
export interface Span {
  readonly start: number;
  readonly end: number;
}

export interface DaySpan extends Span {
  readonly day: Day;
}

/** Where each day's images lie, known without reading any of them. */
export interface DayIndex {
  readonly days: readonly DaySpan[];
  readonly total: number;
}

export function indexDays(counts: readonly DayCount[]): DayIndex {
  let total = 0;
  const days = counts.map(({ day, count }) => ({
    day,
    start: total,
    end: (total += count),
  }));
  return { days, total };
}

/** The days that have an image in the span, each of them whole. */
export function daysIn({ days }: DayIndex, { start, end }: Span): DaySpan[] {
  function firstWhere(test: (day: DaySpan) => boolean) {
    let [low, high] = [0, days.length];
    while (low < high) {
      const middle = (low + high) >> 1;
      if (test(days[middle]!)) high = middle;
      else low = middle + 1;
    }
    return low;
  }
  return days.slice(
    firstWhere((day) => day.end > start),
    firstWhere((day) => day.start >= end),
  );
}

/** The middle of each year, from 0 to 1, leaving out those nearer than `gap` to the last. */
export function yearMarks({ days, total }: DayIndex, gap: number) {
  const years = new Map<string, Span>();
  for (const { day, start, end } of days) {
    const year = day.slice(0, 4);
    years.set(year, { start: years.get(year)?.start ?? start, end });
  }
  const marks: { year: string; at: number }[] = [];
  for (const [year, { start, end }] of years) {
    const at = (start + end) / 2 / total;
    if (at - (marks.at(-1)?.at ?? -gap) >= gap) marks.push({ year, at });
  }
  return marks;
}

/** The day that lies this far, from 0 to 1, through an album that has images. */
export function dayAlong(index: DayIndex, fraction: number): Day {
  const start = Math.round(fraction * (index.total - 1));
  return daysIn(index, { start, end: start + 1 })[0]!.day;
}
