import { parseISO } from "date-fns/parseISO";
import { subDays } from "date-fns/subDays";
import type { ImageFilter } from "../../../core/library/library-store";
import { formatDay } from "../../../core/time/display";
import { localDay, type Day } from "../../../core/time/timestamps";
import { readTypedDate, type TypedDate } from "../../../core/time/typed-date";

export type DateRange = Pick<ImageFilter, "fromDay" | "toDay">;

/** A run of recent days includes today. */
export function presetRanges(
  today: Day,
): { label: string; value: DateRange }[] {
  const lastDays = (count: number) => ({
    fromDay: localDay(subDays(parseISO(today), count - 1)),
    toDay: today,
  });
  return [
    { label: "Any date", value: { fromDay: undefined, toDay: undefined } },
    { label: "Today", value: lastDays(1) },
    { label: "Last 7 days", value: lastDays(7) },
    { label: "Last 30 days", value: lastDays(30) },
    { label: "Last 12 months", value: lastDays(365) },
  ];
}

export function isSameRange(a: DateRange, b: DateRange): boolean {
  return a.fromDay === b.fromDay && a.toDay === b.toDay;
}

/** Undefined for a range that is open at both ends. */
export function rangeName(range: DateRange, today: Day): string | undefined {
  const { fromDay, toDay } = range;
  if (!fromDay) return toDay && `Until ${formatDay(toDay)}`;
  if (!toDay) return `From ${formatDay(fromDay)}`;
  const preset = presetRanges(today).find(({ value }) =>
    isSameRange(value, range),
  );
  if (preset) return preset.label;
  if (fromDay === toDay) return formatDay(toDay);
  return `${formatDay(fromDay)} – ${formatDay(toDay)}`;
}

interface RangeReading {
  readonly range?: DateRange;
  readonly fromProblem?: string;
  readonly toProblem?: string;
}

/** An end left blank is open. */
export function readTypedRange(
  first: TypedDate,
  last: TypedDate,
): RangeReading {
  const [from, to] = [readTypedDate(first), readTypedDate(last)];
  if (from.problem || to.problem)
    return { fromProblem: from.problem, toProblem: to.problem };
  if (from.day && to.day && to.day < from.day)
    return { toProblem: "Enter a date on or after the From date." };
  return {
    range: { fromDay: from.day ?? undefined, toDay: to.day ?? undefined },
  };
}
