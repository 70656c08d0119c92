import { addMonths } from "date-fns/addMonths";
import { parseISO } from "date-fns/parseISO";
import { localDay, type Day } from "../../../core/time/timestamps";

const RECALL_MONTHS = [3, 6, 12];

export function monthsAfter(day: Day, months: number): Day {
  return localDay(addMonths(parseISO(day), months));
}

export function recallChoices(
  today: Day,
): { label: string; value: Day | null }[] {
  return [
    { label: "None", value: null },
    ...RECALL_MONTHS.map((months) => ({
      label: `${months} months`,
      value: monthsAfter(today, months),
    })),
  ];
}

export function isDue(
  {
    nextCheckOn,
    archived,
  }: { readonly nextCheckOn: Day | null; readonly archived?: boolean },
  today: Day,
): boolean {
  return !archived && nextCheckOn !== null && nextCheckOn <= today;
}
