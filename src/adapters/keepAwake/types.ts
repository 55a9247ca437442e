export interface KeepAwake {
  /** Never throws: if the system refuses, the screen sleeps as usual. */
  setKeepAwake(isEnabled: boolean): void;
}
