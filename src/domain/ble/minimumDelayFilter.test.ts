import { simulateTentacleHour } from '../../../dev/ble/tentacleSimulation';
import { getShortestDifference, wrapFrames } from '../timecode';
import { createMinimumDelayFilter } from './minimumDelayFilter';

const FRAME_MS = 40;

/** A 25 fps device that shows `startFrames` at time 0, and a filter that receives its packets. */
function createReceiver(startFrames = 900_000) {
  const filter = createMinimumDelayFilter('25');
  let deviceStartFrames = startFrames;

  /** Returns how far the clock is behind the device after the packet, or null when it is not accepted. */
  function receivePacket(sentMs, delayMs) {
    const positionFrames = wrapFrames(deviceStartFrames + sentMs / FRAME_MS, '25');
    const reference = filter.addSample({ positionFrames, receivedMs: sentMs + delayMs });
    if (reference === null) return null;
    const clockFrames = reference.refTimecodeFrames + (sentMs - reference.refMonotonicMs) / FRAME_MS;
    return Math.round(getShortestDifference(clockFrames, positionFrames, '25') * FRAME_MS);
  }

  /** Receives a packet every 500 ms from `fromMs` to `toMs`, and returns the last result. */
  function receivePackets(fromMs, toMs, delayMs) {
    let lagMs = null;
    for (let sentMs = fromMs; sentMs <= toMs; sentMs += 500) lagMs = receivePacket(sentMs, delayMs);
    return lagMs;
  }

  function shiftDevice(shiftFrames) {
    deviceStartFrames += shiftFrames;
  }

  return { receivePacket, receivePackets, shiftDevice };
}

describe('locking', () => {
  it('does not lock on one packet', () => {
    expect(createReceiver().receivePacket(0, 5)).toBeNull();
  });

  it('does not lock on a late copy of one packet', () => {
    const { receivePacket } = createReceiver();
    receivePacket(0, 5);
    expect(receivePacket(0, 300)).toBeNull();
  });

  it('locks on the less delayed of two packets that agree', () => {
    const { receivePacket } = createReceiver();
    receivePacket(0, 5);
    expect(receivePacket(500, 60)).toBe(5);
  });

  it('never uses a first packet that stalled', () => {
    const { receivePacket } = createReceiver();
    expect([receivePacket(0, 300), receivePacket(700, 10), receivePacket(1400, 20)]).toEqual([
      null,
      null,
      10,
    ]);
  });
});

describe('while locked', () => {
  it('keeps the reference when a packet is late', () => {
    const { receivePacket, receivePackets } = createReceiver();
    receivePackets(0, 2000, 5);
    expect(receivePacket(2500, 300)).toBe(5);
  });

  it('follows a less delayed packet at once', () => {
    const { receivePacket, receivePackets } = createReceiver();
    receivePackets(0, 2000, 50);
    expect(receivePacket(2500, 2)).toBe(2);
  });

  it('forgets a packet after 30 s', () => {
    const { receivePacket, receivePackets } = createReceiver();
    receivePacket(0, 0);
    expect([receivePackets(500, 29_500, 20), receivePacket(30_500, 20)]).toEqual([0, 20]);
  });

  it('keeps the least-delayed packet across midnight', () => {
    const { receivePackets } = createReceiver(2_160_000 - 50);
    receivePackets(0, 1000, 5);
    expect(receivePackets(1500, 4000, 30)).toBe(5);
  });

  it('ignores the burst of packets that follows a stall of the app', () => {
    const { receivePacket, receivePackets } = createReceiver();
    receivePackets(0, 2000, 5);
    const results = [2080, 2160, 2240, 2320].map((sentMs) => receivePacket(sentMs, 5000 - sentMs));
    expect(results).toEqual([null, null, null, null]);
  });

  it('ignores one packet with a wrong value', () => {
    const { receivePacket, receivePackets, shiftDevice } = createReceiver();
    receivePackets(0, 2000, 5);
    shiftDevice(1500);
    const wrongPacketResult = receivePacket(2500, 5);
    shiftDevice(-1500);
    expect([wrongPacketResult, receivePacket(3000, 20)]).toEqual([null, 5]);
  });

  it.each([1500, -1500, 13, -13])('follows a jump of %d frames on its second packet', (shiftFrames) => {
    const { receivePacket, receivePackets, shiftDevice } = createReceiver();
    receivePackets(0, 2000, 5);
    shiftDevice(shiftFrames);
    expect([receivePacket(2500, 8), receivePacket(3000, 9)]).toEqual([null, 8]);
  });

  it('follows a step back of two frames within 6 s', () => {
    const { receivePackets, shiftDevice } = createReceiver();
    receivePackets(0, 10_000, 5);
    shiftDevice(-2);
    expect(receivePackets(10_500, 16_000, 5)).toBe(5);
  });
});

describe.each([
  [1, 20],
  [2, 20],
  [3, -20],
])('a simulated hour of a Tentacle, seed %d, %d ppm', (seed, driftPpm) => {
  const { filteredErrorMs, unfilteredErrorMs } = simulateTentacleHour(seed, driftPpm);

  it('has a 99th-percentile error under 10 ms', () => {
    expect(filteredErrorMs).toBeLessThan(10);
  });

  it('has at most a tenth of the error of following each packet', () => {
    expect(filteredErrorMs * 10).toBeLessThanOrEqual(unfilteredErrorMs);
  });
});
