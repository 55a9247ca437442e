import type { Advertisement, Ble, ScanFailure } from '../../adapters/ble/types';
import type { Clock } from '../../adapters/clock/types';

export const RETRY_INTERVAL_MS = 5000;
/** Android degrades a scan that runs for long, after 30 minutes by default. */
const RESTART_INTERVAL_MS = 5 * 60_000;
/** Android returns no results, and no error, beyond five scan starts in 30 s. */
const MAX_START_COUNT = 4;
const START_LIMIT_PERIOD_MS = 30_000;

interface ScannerCallbacks {
  onAdvertisement(advertisement: Advertisement): void;
  /** Called with null when the scan works again or is no longer needed. */
  onFailureChange(failure: ScanFailure | null): void;
}

export interface Scanner {
  setScanning(isScanning: boolean): void;
}

/** Keeps the app's one scan running, within Android's limits. */
export function createScanner(ble: Ble, clock: Clock, callbacks: ScannerCallbacks): Scanner {
  let isRequested = false;
  let stopRunningScan: (() => void) | null = null;
  let startTimer: ReturnType<typeof setTimeout> | undefined;
  let startTimesMs: number[] = [];
  let failure: ScanFailure | null = null;

  function setFailure(newFailure: ScanFailure | null): void {
    if (newFailure === failure) return;
    failure = newFailure;
    callbacks.onFailureChange(failure);
  }

  function stopScan(): void {
    clearTimeout(startTimer);
    stopRunningScan?.();
    stopRunningScan = null;
  }

  function handleAdvertisement(advertisement: Advertisement): void {
    setFailure(null);
    callbacks.onAdvertisement(advertisement);
  }

  function handleFailure(newFailure: ScanFailure): void {
    stopScan();
    startTimer = setTimeout(restartScan, RETRY_INTERVAL_MS);
    setFailure(newFailure);
  }

  function restartScan(): void {
    stopScan();
    const nowMs = clock.getContinuousMs();
    startTimesMs = startTimesMs.filter((startMs) => nowMs - startMs < START_LIMIT_PERIOD_MS);
    if (startTimesMs.length >= MAX_START_COUNT) {
      startTimer = setTimeout(restartScan, Math.min(...startTimesMs) + START_LIMIT_PERIOD_MS - nowMs);
      return;
    }
    startTimesMs.push(nowMs);
    startTimer = setTimeout(restartScan, RESTART_INTERVAL_MS);
    stopRunningScan = ble.startScan({ onAdvertisement: handleAdvertisement, onFailure: handleFailure });
  }

  function setScanning(isScanning: boolean): void {
    if (isScanning === isRequested) return;
    isRequested = isScanning;
    if (isScanning) {
      restartScan();
    } else {
      stopScan();
      setFailure(null);
    }
  }

  return { setScanning };
}
