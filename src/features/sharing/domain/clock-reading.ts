import { dayOf, type Timestamp } from "../../../core/time/timestamps";

interface ClockReading {
  /** Year, month and day, as digits. */
  readonly date: readonly string[];
  /** Hour, minute and second, as digits. */
  readonly time: readonly string[];
  /** "+01:00" */
  readonly offset: string;
}

/** What the clock showed where the timestamp was taken. */
export function clockReading(timestamp: Timestamp): ClockReading {
  const [, hour = "00", minute = "00", second = "00"] =
    /T(\d\d):(\d\d)(?::(\d\d))?/.exec(timestamp) ?? [];
  return {
    date: dayOf(timestamp).split("-"),
    time: [hour, minute, second],
    offset: timestamp.endsWith("Z") ? "+00:00" : timestamp.slice(-6),
  };
}
