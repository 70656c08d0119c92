import { parseISO } from "date-fns/parseISO";
import { subDays } from "date-fns/subDays";
import type { ImageFilter } from "../../../core/library/library-store";
import { formatDay } from "../../../core/time/display";
import { localDay, type Day } from "../../../core/time/timestamps";
import { readTypedDate, type TypedDate } from "../../../core/time/typed-date";

export type DateRange = Pick<ImageFilter, "fromDay" | "toDay">;

export const ANY_DATE: DateRange = { fromDay: undefined, toDay: undefined };

export const RECENT_DAYS = {
  Today: 1,
  "Last 7 days": 7,
  "Last 30 days": 30,
  "Last 12 months": 365,
};

/** Today is one of them. */
export function lastDays(count: number, today: Day): DateRange {
  return {
    fromDay: localDay(subDays(parseISO(today), count - 1)),
    toDay: today,
  };
}

export function rangeName({ fromDay, toDay }: DateRange): string | undefined {
  if (!fromDay) return toDay && `Until ${formatDay(toDay)}`;
  if (!toDay) return `From ${formatDay(fromDay)}`;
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
