import { dayOf, type Day, type Timestamp } from "./timestamps";

// The digits are read as UTC and shown as UTC, which leaves them as written.
const dayFormat = new Intl.DateTimeFormat(undefined, {
  day: "numeric",
  month: "short",
  year: "numeric",
  timeZone: "UTC",
});
const timeFormat = new Intl.DateTimeFormat(undefined, {
  hour: "numeric",
  minute: "2-digit",
  timeZone: "UTC",
});

/** In the phone's locale, with the month in letters. */
export function formatDay(day: Day | Timestamp): string {
  return dayFormat.format(new Date(`${dayOf(day)}T12:00:00Z`));
}

/** The time on the clock where the timestamp was taken. */
export function formatTime(timestamp: Timestamp): string {
  return timeFormat.format(new Date(`${timestamp.slice(0, 16)}:00Z`));
}
