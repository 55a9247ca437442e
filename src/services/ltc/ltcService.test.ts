import { createLockedSession, createLtcSession, LOCK_DURATION_MS } from '../../../tests/support/ltcSession';
import { createTestSession } from '../../../tests/support/testApp';

const advanceTime = (durationMs) => jest.advanceTimersByTimeAsync(durationMs);

describe('locking', () => {
  it('does not open the input until a camera is assigned to it', async () => {
    const { ltcInput } = await createLtcSession();

    expect(ltcInput.isListening()).toBe(false);
  });

  it("sets the clock from the frame's capture time, not from its arrival", async () => {
    const { readClock, getSource } = await createLockedSession();

    expect(await readClock()).toBe('14:32:08:05');
    expect(await getSource()).toMatchObject({ kind: 'ltc', status: 'locked' });
  });

  it.each(['silence', 'tooQuiet', 'otherAudio'])('leaves the clock alone on %s', async (signal) => {
    const { ltcInput, lockCameras, readClock } = await createLtcSession();
    ltcInput.setSignal(signal);

    await lockCameras();
    await advanceTime(4800);

    expect(await readClock()).toBe('09:00:05:00');
  });

  it('follows a timecode jump', async () => {
    const { ltcInput, readClock } = await createLockedSession();

    ltcInput.setTimecode('01:00:00:00');
    await advanceTime(1000);

    expect(await readClock()).toBe('01:00:01:00');
  });

  it.each([
    ['50', '25', '22:34:03:24'],
    ['59.94DF', '29.97DF', '22:34:03;24'],
    ['60', '30', '22:34:03:24'],
  ])('doubles half-rate LTC in a %s session', async (frameRate, ltcRate, expectedTimecode) => {
    const { ltcInput, readClock } = await createLockedSession({ frameRate });

    ltcInput.setRate(ltcRate);
    ltcInput.setTimecode('22:34:02:12');
    await advanceTime(1010);

    expect(await readClock()).toBe(expectedTimecode);
  });

  it('keeps following a signal at another rate, with scaled frames', async () => {
    const { ltcInput, readClock } = await createLockedSession();

    ltcInput.setRate('30');
    ltcInput.setTimecode('10:00:00:00');
    await advanceTime(5820);

    expect(await readClock()).toBe('10:00:05:20');
  });
});

describe('losing the signal', () => {
  it('stays locked through a dropout shorter than 1 s', async () => {
    const { ltcInput, getSource } = await createLockedSession();
    const lockedSource = await getSource();

    ltcInput.setSignal('silence');
    await advanceTime(800);
    ltcInput.setSignal('ltc');
    await advanceTime(2000);

    expect(await getSource()).toEqual(lockedSource);
  });

  it('runs free within 1 s of the last frame', async () => {
    const { ltcInput, getSource } = await createLockedSession();

    ltcInput.setSignal('silence');
    await advanceTime(1000);

    expect((await getSource()).status).toBe('free-running');
  });

  it('runs free at once on unplug', async () => {
    const { ltcInput, getSource } = await createLockedSession();

    ltcInput.setPluggedIn(false);
    await advanceTime(0);

    expect((await getSource()).status).toBe('free-running');
  });

  it('relocks on replug, and keeps the offset', async () => {
    const { app, cameraIds, ltcInput, getSource } = await createLockedSession();
    await app.services.calibration.applyOffset(cameraIds.A, 2);
    ltcInput.setPluggedIn(false);
    await advanceTime(5000);

    ltcInput.setPluggedIn(true);
    await advanceTime(LOCK_DURATION_MS);

    expect(await getSource()).toMatchObject({ status: 'locked', offsetFrames: 2 });
  });

  it('relocks after a call', async () => {
    const { ltcInput, getSource } = await createLockedSession();
    ltcInput.setInterrupted(true);
    await advanceTime(12_000);

    ltcInput.setInterrupted(false);
    await advanceTime(LOCK_DURATION_MS);

    expect((await getSource()).status).toBe('locked');
  });

  it('opens the input again every 5 s while capture fails', async () => {
    const { ltcInput } = await createLockedSession();
    const startListening = jest.spyOn(ltcInput, 'startListening');

    ltcInput.setFailing(true);
    await advanceTime(11_000);

    expect(startListening).toHaveBeenCalledTimes(2);
  });
});

describe('when it listens', () => {
  it('pauses in the background', async () => {
    const { app, ltcInput, getSource } = await createLockedSession();

    app.adapters.lifecycle.setForeground(false);
    await advanceTime(0);

    expect(ltcInput.isListening()).toBe(false);
    expect((await getSource()).status).toBe('free-running');
  });

  it('resumes in the foreground', async () => {
    const { app, getSource } = await createLockedSession();
    app.adapters.lifecycle.setForeground(false);
    await advanceTime(60_000);

    app.adapters.lifecycle.setForeground(true);
    await advanceTime(LOCK_DURATION_MS);

    expect((await getSource()).status).toBe('locked');
  });

  it('resumes after a relaunch', async () => {
    const { app, getSource } = await createLockedSession();

    await app.relaunch();
    await advanceTime(LOCK_DURATION_MS);

    expect((await getSource()).status).toBe('locked');
  });

  it('stops when another session becomes active', async () => {
    const { app, ltcInput } = await createLockedSession();

    await createTestSession(app, { name: 'Day 2' });

    expect(ltcInput.isListening()).toBe(false);
  });

  it('keeps serving the recording session while another is open', async () => {
    const { app, sessionId, getSource } = await createLockedSession();
    await app.services.recording.startRecording(sessionId);

    await createTestSession(app, { name: 'Day 2' });
    await advanceTime(2000);

    expect((await getSource()).status).toBe('locked');
  });

  it('stops when the camera is calibrated another way', async () => {
    const { ltcInput, setClock, readClock } = await createLockedSession();

    await setClock('10:00:00:00');
    await advanceTime(1000);

    expect(ltcInput.isListening()).toBe(false);
    expect(await readClock()).toBe('10:00:01:00');
  });

  it('leaves the clock running when the input is released', async () => {
    const { app, cameraIds, ltcInput, readClock } = await createLockedSession();

    await app.services.ltc.releaseInput(cameraIds.A);
    await advanceTime(10_000);

    expect(ltcInput.isListening()).toBe(false);
    expect(await readClock()).toBe('14:32:18:05');
  });
});

describe('the microphone permission', () => {
  it('keeps the previous input when the prompt is refused', async () => {
    const { app, ltcInput, lockCameras } = await createLtcSession();
    ltcInput.setPromptAnswer('denied');

    await lockCameras();

    expect(app.services.stores.session.getState().activeSession.cameras[0].input).toBeNull();
  });

  it('marks the source as lost when it is revoked', async () => {
    const { app, ltcInput, getSource } = await createLockedSession();

    ltcInput.setPermission('denied');
    await app.relaunch();

    expect((await getSource()).status).toBe('lost');
  });

  it('relocks when the user returns from granting it', async () => {
    const { app, ltcInput, getSource } = await createLockedSession();
    ltcInput.setPermission('denied');
    await app.relaunch();

    app.adapters.lifecycle.setForeground(false);
    ltcInput.setPermission('granted');
    app.adapters.lifecycle.setForeground(true);
    await advanceTime(LOCK_DURATION_MS);

    expect((await getSource()).status).toBe('locked');
  });
});

it('publishes the frames of a steady lock to the readout store alone', async () => {
  const { ltc, stores } = (await createLockedSession()).app.services;
  await advanceTime(2000);
  const [readoutListener, otherListener] = [jest.fn(), jest.fn()];
  ltc.readoutStore.subscribe(readoutListener);
  for (const store of [ltc.statusStore, ltc.routingStore, stores.session]) store.subscribe(otherListener);

  await advanceTime(10_000);

  expect(readoutListener).toHaveBeenCalled();
  expect(otherListener).not.toHaveBeenCalled();
});

describe('database writes in a locked hour', () => {
  async function countCommitsInOneHour(sessionRate, ltcRate) {
    const { app, ltcInput, lockCameras } = await createLtcSession({ frameRate: sessionRate });
    ltcInput.setRate(ltcRate);
    // A connected watch stores its clock offset once a minute, whatever the sync source.
    app.adapters.watch.setStatus('notPaired');
    await lockCameras();
    let commitCount = 0;
    app.services.stores.session.subscribe(() => (commitCount += 1));
    // One asynchronous step a second lets transactions finish, at a fraction of the cost of one per buffer.
    for (let second = 0; second < 3600; second += 1) {
      jest.advanceTimersByTime(1000);
      await advanceTime(0);
    }
    return commitCount;
  }

  it('writes nothing while the signal agrees with the stored reference', async () => {
    expect(await countCommitsInOneHour('25', '25')).toBe(0);
  });

  it('writes at most 120 times for a signal that drifts by 1,000 ppm', async () => {
    const commitCount = await countCommitsInOneHour('30', '29.97NDF');

    expect(commitCount).toBeGreaterThan(100);
    expect(commitCount).toBeLessThanOrEqual(120);
  });
});
