import { createOffsetSample, estimateOffset, getWallClockOffset } from './clockOffset';

const HOUR_MS = 3_600_000;

/** A round trip with a watch whose true offset is 5,000 ms. */
function createRoundTrip(pingDelayMs, replyDelayMs, bootId = 'boot') {
  const watchTime = { bootId, continuousMs: 1000, wallClockMs: 0 };
  return { sentMs: 6000 - pingDelayMs, watchTime, receivedMs: 6000 + replyDelayMs };
}

function createSample(continuousMs, offsetMs, uncertaintyMs = 25) {
  return { watchTime: { bootId: 'boot', continuousMs, wallClockMs: 900_000 }, offsetMs, uncertaintyMs };
}

describe('createOffsetSample', () => {
  it('takes the offset from the fastest round trip', () => {
    const roundTrips = [createRoundTrip(300, 40), createRoundTrip(20, 20), createRoundTrip(30, 500)];

    expect(createOffsetSample(roundTrips)).toMatchObject({ offsetMs: 5000, uncertaintyMs: 20 });
  });

  it('combines the fastest ping and the fastest reply of different round trips', () => {
    const roundTrips = [createRoundTrip(20, 200), createRoundTrip(300, 20)];

    expect(createOffsetSample(roundTrips)).toMatchObject({ offsetMs: 5000, uncertaintyMs: 20 });
  });

  it('returns null without round trips', () => {
    expect(createOffsetSample([])).toBeNull();
  });

  it('returns null when the watch rebooted between round trips', () => {
    expect(createOffsetSample([createRoundTrip(20, 20), createRoundTrip(20, 20, 'next')])).toBeNull();
  });
});

describe('estimateOffset', () => {
  it('interpolates the drift across an outage', () => {
    const samples = [createSample(0, 5000), createSample(10 * HOUR_MS, 4280)];

    expect(estimateOffset(samples, 2.5 * HOUR_MS)).toBe(4820);
  });

  it('holds the last offset after the last sample', () => {
    expect(estimateOffset([createSample(0, 5000), createSample(60_000, 4999)], 90_000)).toBe(4999);
  });

  it('holds the first offset before the first sample', () => {
    expect(estimateOffset([createSample(60_000, 4999)], 0)).toBe(4999);
  });

  it('prefers a tight sample to a loose one that is a minute newer', () => {
    expect(estimateOffset([createSample(0, 5000), createSample(60_000, 5300, 400)], 61_000)).toBe(5000);
  });

  it('prefers a loose sample to a tight one that has drifted for hours', () => {
    const samples = [createSample(0, 5000), createSample(5 * HOUR_MS, 4640, 100)];

    expect(estimateOffset(samples, 5 * HOUR_MS + 1000)).toBe(4640);
  });

  it('ignores a tighter sample from before a step of the offset', () => {
    const samples = [createSample(0, 5000, 20), createSample(120_000, 7000, 40)];

    expect(estimateOffset(samples, 121_000)).toBe(7000);
  });

  it('does not interpolate across a step of the offset', () => {
    const samples = [createSample(0, 5000), createSample(600_000, 7000)];

    expect(estimateOffset(samples, 150_000)).toBe(5000);
  });

  it('returns null without samples', () => {
    expect(estimateOffset([], 0)).toBeNull();
  });
});

it('relates the wall clock of the watch to the monotonic time of the phone', () => {
  expect(getWallClockOffset(createSample(1000, 5000))).toBe(6000 - 900_000);
});
