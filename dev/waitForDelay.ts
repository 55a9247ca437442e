/** A delay of zero uses no timer, so a test with fake timers does not have to advance time for it. */
export function waitForDelay(delayMs: number): Promise<void> {
  return delayMs === 0 ? Promise.resolve() : new Promise((resolve) => setTimeout(resolve, delayMs));
}
