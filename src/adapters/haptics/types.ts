export type HapticPattern = 'OK' | 'NG' | 'KEEP' | 'rangeStart' | 'rangeEnd' | 'failure';

export interface Haptics {
  /** Never throws: a device without haptics does nothing. */
  playPattern(pattern: HapticPattern): void;
}
