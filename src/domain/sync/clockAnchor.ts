/** The stored link between the device's counter, monotonic time and the wall clock. */
export interface ClockAnchor {
  bootId: string | null;
  /** Monotonic time is the device's sleep-inclusive counter plus this value. It is constant per boot. */
  baseMs: number;
  /** The monotonic time of the first launch after the last reboot. Null before any reboot. */
  restartMs: number | null;
  /** One instant on both clocks. */
  monotonicMs: number;
  wallClockMs: number;
}

export interface ClockReading {
  bootId: string | null;
  continuousMs: number;
  wallClockMs: number;
}

function hasRebooted(anchor: ClockAnchor, reading: ClockReading): boolean {
  if (anchor.bootId !== null && reading.bootId !== null) return anchor.bootId !== reading.bootId;
  const hasCounterRestarted = reading.continuousMs + anchor.baseMs < anchor.monotonicMs;
  const bootWallClockMs = reading.wallClockMs - reading.continuousMs;
  return hasCounterRestarted || bootWallClockMs > anchor.wallClockMs;
}

/** Returns the anchor for `reading`. Across a reboot, monotonic time continues by the elapsed wall time. */
export function advanceClockAnchor(anchor: ClockAnchor | null, reading: ClockReading): ClockAnchor {
  const { bootId, continuousMs, wallClockMs } = reading;
  if (anchor === null) return { bootId, baseMs: 0, restartMs: null, monotonicMs: continuousMs, wallClockMs };
  if (!hasRebooted(anchor, reading)) {
    return { ...anchor, bootId, monotonicMs: continuousMs + anchor.baseMs, wallClockMs };
  }
  // At least 1 ms, so that time still advances when the wall clock was set back.
  const monotonicMs = anchor.monotonicMs + Math.max(1, wallClockMs - anchor.wallClockMs);
  return { bootId, baseMs: monotonicMs - continuousMs, restartMs: monotonicMs, monotonicMs, wallClockMs };
}
