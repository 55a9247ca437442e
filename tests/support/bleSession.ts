import { jest } from '@jest/globals';

import type { FakeDeviceId } from '../../dev/ble/devices';
import type { CameraLabel, SessionDraft } from '../../src/domain/sessions/types';
import { getShortestDifference, parseTimecode } from '../../src/domain/timecode';
import { createTestSession, launchTestApp } from './testApp';

/** Long enough for either family to connect and lock. */
export const LOCK_DURATION_MS = 3000;

/** Launches an app with an open session, and adds shorthands for its Bluetooth state. */
export async function launchBleSession(draft: Partial<SessionDraft> = {}) {
  const app = await launchTestApp();
  const session = await createTestSession(app, draft);
  const { ble } = app.adapters;
  const frameRate = draft.frameRate ?? '25';

  async function selectDevice(deviceId: FakeDeviceId, label: CameraLabel = 'A') {
    const { name: deviceName, kind: profileId } = ble.getDevice(deviceId);
    await app.services.calibration.setCameraInput(session.cameraIds[label], {
      kind: 'ble',
      deviceId,
      deviceName,
      profileId,
    });
  }

  return {
    app,
    session,
    ble,
    selectDevice,
    async lockToDevice(deviceId: FakeDeviceId, label: CameraLabel = 'A') {
      await selectDevice(deviceId, label);
      await jest.advanceTimersByTimeAsync(LOCK_DURATION_MS);
    },
    /** Returns the absolute difference between a camera's clock and a device, in whole frames. */
    async measureErrorFrames(deviceId: FakeDeviceId, label: CameraLabel = 'A') {
      const clockFrames = parseTimecode(await session.readClock(label), frameRate);
      return Math.abs(
        getShortestDifference(clockFrames, Math.floor(ble.getPositionFrames(deviceId)), frameRate),
      );
    },
    async readSource(label: CameraLabel = 'A') {
      const { cameras } = await app.services.sessions.getSession(session.sessionId);
      return cameras.find((camera) => camera.label === label)?.source;
    },
    getDeviceState: (deviceId: FakeDeviceId) => app.services.ble.store.getState().devicesById[deviceId],
  };
}
