import { jest } from '@jest/globals';

import { lockToSignal } from './cameraModel';
import { countLabelFrames, getClockDistance, getExactFrames, type SignalKind } from './clockModel';
import { checkError } from './faults';
import { getActiveSession, getNowMs, pickSecondOfDay, type Shoot } from './shoot';

export const BLE_DEVICE_ID = 'tentacle-1';

/** LTC has rounding error only. The fake radio delays a packet by up to 30 ms. */
const UNCERTAINTIES_MS = { ltc: 0.01, ble: 31 };
const HALF_RATES = { '50': '25', '59.94DF': '29.97DF', '60': '30' };
/** Long enough for a lock or a jump of either input, and for one retry of its write. */
const LOCK_DURATION_MS = 3000;
/** The scanner postpones a start after several restarts. */
const BLE_LOCK_TIMEOUT_MS = 60_000;

/** Sets a generator to another timecode, at least a minute from its last one. */
export function jamSignal(shoot: Shoot, kind: SignalKind): void {
  const { ltcInput, ble } = shoot.app.adapters;
  const { clock } = shoot.signals[kind];
  const refMs = getNowMs(shoot);
  const secondOfDay = pickSecondOfDay(shoot);
  const newClock = {
    refFrames: countLabelFrames(secondOfDay, shoot.frameRate),
    refMs,
    uncertaintyMs: UNCERTAINTIES_MS[kind],
  };
  const minJumpFrames = getExactFrames(60_000, shoot.frameRate);
  if (clock && getClockDistance(clock, newClock, shoot.frameRate) < minJumpFrames)
    return jamSignal(shoot, kind);

  const timecodeText = `${new Date(secondOfDay * 1000).toISOString().slice(11, 19)}:00`;
  shoot.history.push(`jam ${kind} to ${timecodeText}`);
  if (kind === 'ltc') ltcInput.setTimecode(timecodeText);
  else ble.setTimecode(BLE_DEVICE_ID, timecodeText);
  shoot.signals[kind].clock = newClock;
}

export async function setUpSignals(shoot: Shoot): Promise<void> {
  const { ltcInput, ble } = shoot.app.adapters;
  ltcInput.setRate(HALF_RATES[shoot.frameRate] ?? shoot.frameRate);
  ble.setAllPoweredOn(false);
  ble.updateDevice(BLE_DEVICE_ID, { isPoweredOn: true, frameRate: shoot.frameRate });
  // Grants the microphone permission.
  await shoot.app.services.ltc.assignInput([]);
  jamSignal(shoot, 'ltc');
  jamSignal(shoot, 'ble');
}

async function waitForBleLock({ app }: Shoot): Promise<void> {
  for (let elapsedMs = 0; elapsedMs < BLE_LOCK_TIMEOUT_MS; elapsedMs += 1000) {
    if (app.services.ble.store.getState().devicesById[BLE_DEVICE_ID]?.status === 'locked') return;
    await jest.advanceTimersByTimeAsync(1000);
  }
  throw new Error(`Bluetooth did not lock within ${BLE_LOCK_TIMEOUT_MS} ms`);
}

/** Lets the active session's inputs lock, and then locks the model. No tap falls inside this time. */
export async function waitForLocks(shoot: Shoot): Promise<void> {
  const { ltc } = shoot.app.services;
  const cameras = getActiveSession(shoot).cameras.filter(({ input }) => shoot.signals[input]?.isPresent);
  if (cameras.some(({ input }) => input === 'ble')) await waitForBleLock(shoot);
  await jest.advanceTimersByTimeAsync(LOCK_DURATION_MS);
  if (ltc.routingStore.getState().needsCameraChoice) {
    const cameraIds = cameras.filter(({ input }) => input === 'ltc').map(({ id }) => id);
    await ltc.assignInput(cameraIds).catch((error) => checkError(shoot, error));
    await jest.advanceTimersByTimeAsync(LOCK_DURATION_MS);
  }
  for (const camera of cameras) {
    const { clock } = shoot.signals[camera.input];
    lockToSignal(
      camera,
      { clock, validFromMs: getNowMs(shoot), isStored: !shoot.isDiskFull },
      shoot.frameRate,
    );
  }
}
