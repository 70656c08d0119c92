import { formatISO } from "date-fns/formatISO";
import { formatRFC3339 } from "date-fns/formatRFC3339";

/** ISO 8601 with a UTC offset. */
export type Timestamp = string;
/** A calendar date, "yyyy-MM-dd". */
export type Day = string;

/** Keeps this phone's offset, so that a photo stays on its day in any time zone. */
export function localTimestamp(date: Date): Timestamp {
  return formatRFC3339(date, { fractionDigits: 3 });
}

export function localDay(date: Date): Day {
  return formatISO(date, { representation: "date" });
}

/** The date at the place where the timestamp was taken. */
export function dayOf(timestamp: Timestamp): Day {
  return timestamp.slice(0, 10);
}

/** A wrong clock must not make an edit lose to the version that it replaced. */
export function stampAfter(previous: Timestamp, now: Date): Timestamp {
  return new Date(
    Math.max(now.getTime(), Date.parse(previous) + 1),
  ).toISOString();
}
