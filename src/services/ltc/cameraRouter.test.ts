import { createLockedSession, LOCK_DURATION_MS } from '../../../tests/support/ltcSession';

const advanceTime = (durationMs) => jest.advanceTimersByTimeAsync(durationMs);

async function createDualSession() {
  const session = await createLockedSession({ cameraMode: 'dual' });
  return {
    ...session,
    needsCameraChoice: () => session.app.services.ltc.routingStore.getState().needsCameraChoice,
    /** Unplugs for 1.8 s. The new signal starts at `timecodeText` when A's clock reads 14:32:10:00. */
    async replugCable(timecodeText) {
      session.ltcInput.setPluggedIn(false);
      await advanceTime(1800);
      session.ltcInput.setTimecode(timecodeText);
      session.ltcInput.setPluggedIn(true);
      await advanceTime(LOCK_DURATION_MS);
    },
  };
}

describe('choosing cameras', () => {
  it('drives only the chosen camera', async () => {
    const { getSource } = await createDualSession();

    expect((await getSource('B')).kind).toBe('none');
  });

  it('leaves A free-running when B is started', async () => {
    const { lockCameras, getSource } = await createDualSession();

    await lockCameras(['B']);

    expect(await getSource('A')).toMatchObject({ kind: 'ltc', status: 'free-running' });
    expect(await getSource('B')).toMatchObject({ kind: 'ltc', status: 'locked' });
  });

  it('drives both cameras when both are chosen', async () => {
    const { lockCameras, readClock } = await createDualSession();

    await lockCameras(['A', 'B']);

    expect([await readClock('A'), await readClock('B')]).toEqual(['14:32:08:10', '14:32:08:10']);
  });
});

describe('a returning signal', () => {
  it.each(['14:32:09:24', '14:32:10:00', '14:32:10:01'])('relocks by itself at %s', async (timecodeText) => {
    const { replugCable, getSource, needsCameraChoice } = await createDualSession();

    await replugCable(timecodeText);

    expect((await getSource('A')).status).toBe('locked');
    expect(needsCameraChoice()).toBe(false);
  });

  it('asks, and leaves the clock alone, when it is two frames away', async () => {
    const { replugCable, readClock, needsCameraChoice } = await createDualSession();

    await replugCable('14:32:10:02');

    expect(needsCameraChoice()).toBe(true);
    expect(await readClock('A')).toBe('14:32:10:05');
  });

  it("is compared with the camera's clock before its offset", async () => {
    const { app, cameraIds, replugCable, getSource } = await createDualSession();
    await app.services.calibration.applyOffset(cameraIds.A, 50);

    await replugCable('14:32:10:00');

    expect((await getSource('A')).status).toBe('locked');
  });

  it('asks when the timecode changes with no gap in the signal', async () => {
    const { ltcInput, getSource, needsCameraChoice } = await createDualSession();

    ltcInput.setTimecode('02:00:00:00');
    await advanceTime(LOCK_DURATION_MS);

    expect(needsCameraChoice()).toBe(true);
    expect((await getSource('A')).status).toBe('free-running');
  });

  it('asks when the cable was moved while the app was closed', async () => {
    const { app, ltcInput, needsCameraChoice } = await createDualSession();

    ltcInput.setTimecode('02:00:00:00');
    await app.relaunch();
    await advanceTime(LOCK_DURATION_MS);

    expect(needsCameraChoice()).toBe(true);
  });
});

describe('the camera question', () => {
  it('moves only B when the answer is B', async () => {
    const { replugCable, lockCameras, readClock } = await createDualSession();
    await replugCable('02:00:00:00');

    await lockCameras(['B']);

    expect([await readClock('A'), await readClock('B')]).toEqual(['14:32:10:10', '02:00:00:10']);
  });

  it('moves A when the answer is A', async () => {
    const { replugCable, lockCameras, readClock, needsCameraChoice } = await createDualSession();
    await replugCable('02:00:00:00');

    await lockCameras(['A']);

    expect(await readClock('A')).toBe('02:00:00:10');
    expect(needsCameraChoice()).toBe(false);
  });

  it('stays closed after the signal is ignored', async () => {
    const { app, replugCable, getSource, needsCameraChoice } = await createDualSession();
    await replugCable('02:00:00:00');

    app.services.ltc.ignoreSignal();
    await advanceTime(5000);

    expect(needsCameraChoice()).toBe(false);
    expect((await getSource('A')).status).toBe('free-running');
  });

  it('is asked again for the signal after an ignored one', async () => {
    const { app, replugCable, needsCameraChoice } = await createDualSession();
    await replugCable('02:00:00:00');
    app.services.ltc.ignoreSignal();

    await replugCable('03:00:00:00');

    expect(needsCameraChoice()).toBe(true);
  });

  it('closes when the cable is unplugged', async () => {
    const { ltcInput, replugCable, needsCameraChoice } = await createDualSession();
    await replugCable('02:00:00:00');

    ltcInput.setPluggedIn(false);

    expect(needsCameraChoice()).toBe(false);
  });
});
