export interface Clock {
  /** The wall clock, which the user can change. */
  now(): Date;
  /** Milliseconds since boot, sleep included. */
  uptimeMs(): number;
}
