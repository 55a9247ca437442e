export interface Clock {
  /** A counter that includes device sleep and restarts at boot. Native events carry this time. */
  getContinuousMs(): number;
  /** Differs between boots. Null when the system does not provide one. */
  getBootId(): string | null;
  /** `performance.now()`: the clock of touch event timestamps. It excludes sleep. */
  getEventClockMs(): number;
  /** Unix time. The user and the network can change it. */
  getWallClockMs(): number;
  /** Local time minus UTC at `wallClockMs`. */
  getUtcOffsetMinutes(wallClockMs: number): number;
}
