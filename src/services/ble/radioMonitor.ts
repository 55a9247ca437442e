import type { Ble, RadioState } from '../../adapters/ble/types';

export interface RadioMonitor {
  /** The first start shows the iOS permission prompt. Each start reads the permission again. */
  setMonitoring(isMonitoring: boolean): void;
  /** Shows Android's permission prompt if needed, and reports the result as a state. */
  requestPermission(): Promise<void>;
}

export function createRadioMonitor(ble: Ble, onState: (state: RadioState) => void): RadioMonitor {
  let removeListener: (() => void) | null = null;
  let isPrompting = false;

  function handleState(state: RadioState): void {
    // The permission is still missing while its prompt is open, which is no refusal.
    if (state !== 'denied' || !isPrompting) onState(state);
  }

  function setMonitoring(isMonitoring: boolean): void {
    if (isMonitoring) {
      removeListener ??= ble.addRadioStateListener(handleState);
    } else {
      removeListener?.();
      removeListener = null;
    }
  }

  async function requestPermission(): Promise<void> {
    isPrompting = true;
    // Android rejects the request when the app has no activity. The state below is then 'denied'.
    await ble.requestPermission().catch(() => undefined);
    isPrompting = false;
    if (removeListener === null) return;
    setMonitoring(false);
    setMonitoring(true);
  }

  return { setMonitoring, requestPermission };
}
