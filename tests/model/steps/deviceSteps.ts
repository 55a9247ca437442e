import { jest } from '@jest/globals';

import { killApp } from '../faults';
import type { Shoot, Step } from '../shoot';
import { jamSignal } from '../signals';

const MAX_SLEEP_MS = 4 * 3_600_000;

async function runInBackground({ app }: Shoot, action: () => void): Promise<void> {
  app.adapters.lifecycle.setForeground(false);
  await jest.advanceTimersByTimeAsync(0);
  action();
  app.adapters.lifecycle.setForeground(true);
}

function sleepDevice(shoot: Shoot): Promise<void> {
  const durationMs = shoot.random.pickInteger(1, MAX_SLEEP_MS);
  shoot.history.push(`sleep ${durationMs} ms`);
  return runInBackground(shoot, () => shoot.app.adapters.clock.sleepDevice(durationMs));
}

function changeTimeZone(shoot: Shoot): void {
  const utcOffsetMinutes = shoot.random.pickItem([-480, -210, 0, 60, 345, 540]);
  shoot.history.push(`UTC offset ${utcOffsetMinutes} min`);
  shoot.app.adapters.clock.setUtcOffsetMinutes(utcOffsetMinutes);
}

/** The app must store an anchor after the change, or a reboot could not be bridged exactly. */
async function changeWallClock(shoot: Shoot): Promise<void> {
  if (shoot.isDiskFull) return;
  const deltaMs = shoot.random.pickInteger(-7200, 7200) * 1000;
  shoot.history.push(`shift the wall clock by ${deltaMs} ms`);
  shoot.app.adapters.clock.shiftWallClock(deltaMs);
  await runInBackground(shoot, () => undefined);
}

function killProcess(shoot: Shoot): void {
  shoot.history.push('kill');
  killApp(shoot);
}

function rebootDevice(shoot: Shoot): void {
  const downtimeMs = shoot.random.pickInteger(0, 3_600_000);
  shoot.history.push(`reboot after ${downtimeMs} ms`);
  killApp(shoot);
  shoot.app.adapters.clock.rebootDevice(downtimeMs);
  // The fake generators count on the device's counter, which has restarted.
  jamSignal(shoot, 'ltc');
  jamSignal(shoot, 'ble');
}

function fillDisk(shoot: Shoot): void {
  shoot.history.push('disk full');
  shoot.isDiskFull = true;
  shoot.app.adapters.database.setFault('diskFull');
}

export function freeDisk(shoot: Shoot): void {
  if (!shoot.isDiskFull) return;
  shoot.history.push('disk freed');
  shoot.isDiskFull = false;
  shoot.app.adapters.database.setFault(null);
  const cameras = shoot.sessions.flatMap((session) => session.cameras);
  for (const source of cameras.flatMap((camera) => camera.sources)) source.isStored = true;
}

export const DEVICE_STEPS: Step[] = [
  { weight: 3, allowsFault: true, run: sleepDevice },
  { weight: 1, allowsFault: false, run: changeTimeZone },
  { weight: 1, allowsFault: false, run: changeWallClock },
  { weight: 1, allowsFault: false, run: killProcess },
  { weight: 1, allowsFault: false, run: rebootDevice },
  { weight: 3, allowsFault: false, run: fillDisk },
  { weight: 12, allowsFault: false, run: freeDisk },
];
