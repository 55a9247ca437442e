import fc from 'fast-check';

import { encodeTentacleManufacturerData, encodeTentacleTimecode } from '../../../dev/ble/packets';
import { FRAME_RATES, getFrameRateSpec } from '../timecode';
import { decodeTentacleServiceData, TENTACLE_PROFILE } from './tentacle';

function createLabelRecord(rateByte, [hours, minutes, seconds, frames], ...microsecondBytes) {
  return Uint8Array.of(0x22, 0x05, rateByte, hours, minutes, seconds, frames, ...microsecondBytes);
}

function createCounterRecord(rateByte, elapsedUs) {
  const counterBytes = Buffer.alloc(5);
  counterBytes.writeUIntBE(elapsedUs, 0, 5);
  return Uint8Array.of(0x32, 0x05, rateByte, ...counterBytes);
}

function decodeAdvertisement(record, manufacturerData = null) {
  const serviceData = { [TENTACLE_PROFILE.serviceUuid]: record };
  return TENTACLE_PROFILE.decodeAdvertisement({ serviceUuids: [], serviceData, manufacturerData }, '25');
}

describe('decodeTentacleServiceData', () => {
  it('reads the label as binary, not BCD', () => {
    expect(decodeTentacleServiceData(createLabelRecord(25, [0x10, 0x20, 0x30, 0x11]), '25')).toBe(1_489_217);
  });

  it('adds the big-endian microseconds', () => {
    expect(decodeTentacleServiceData(createLabelRecord(25, [1, 0, 0, 0], 0x27, 0x10), '25')).toBe(90_000.25);
  });

  it('does not clamp microseconds that exceed one frame', () => {
    expect(decodeTentacleServiceData(createLabelRecord(25, [1, 0, 0, 0], 0xc3, 0x50), '25')).toBe(90_001.25);
  });

  it('wraps microseconds that cross midnight', () => {
    expect(decodeTentacleServiceData(createLabelRecord(25, [23, 59, 59, 24], 0xc3, 0x50), '25')).toBe(0.25);
  });

  it('ignores the flags byte', () => {
    expect(decodeTentacleServiceData(Uint8Array.of(0x22, 0xff, 25, 1, 0, 0, 0), '25')).toBe(90_000);
  });

  it('takes drop-frame from the session', () => {
    expect(decodeTentacleServiceData(createLabelRecord(0x40 | 30, [1, 10, 0, 0]), '29.97DF')).toBe(125_874);
  });

  it.each([
    ['50', 25, 180_024],
    ['59.94DF', 0x40 | 30, 215_808],
    ['60', 30, 216_024],
  ])('doubles half-rate frames at %s', (frameRate, rateByte, expectedFrames) => {
    expect(decodeTentacleServiceData(createLabelRecord(rateByte, [1, 0, 0, 12]), frameRate)).toBe(
      expectedFrames,
    );
  });

  it('keeps the time within the second when the rates differ', () => {
    expect(decodeTentacleServiceData(createLabelRecord(24, [1, 0, 0, 12]), '25')).toBe(90_012.5);
  });

  it('reads a Track E counter above 32 bits', () => {
    expect(decodeTentacleServiceData(createCounterRecord(25, 36_000_020_000), '25')).toBe(900_000.5);
  });

  it('converts a Track E counter with the exact rate', () => {
    expect(decodeTentacleServiceData(createCounterRecord(0x40 | 24, 1_001_000_000), '23.976')).toBe(24_000);
  });

  it('reads bytes that are a view into a larger buffer', () => {
    const buffer = Uint8Array.of(0xff, 0xff, ...createLabelRecord(25, [1, 0, 0, 0]));
    expect(decodeTentacleServiceData(buffer.subarray(2), '25')).toBe(90_000);
  });

  it.each([
    ['an empty packet', new Uint8Array()],
    ['a date record', Uint8Array.of(0x42, 0x05, 0x00, 0x27, 0x01, 0x11, 0x02, 0x00, 0x00)],
    ['an unknown record type', Uint8Array.of(0x12, 0x05, 25, 1, 0, 0, 0)],
    ['a truncated label', createLabelRecord(25, [1, 0, 0, 0]).subarray(0, 6)],
    ['truncated microseconds', createLabelRecord(25, [1, 0, 0, 0], 0x27)],
    ['a truncated counter', createCounterRecord(25, 1_000_000).subarray(0, 7)],
    ['a counter beyond 24 h', createCounterRecord(25, 86_400_000_000)],
    ['a rate of zero', createLabelRecord(0, [1, 0, 0, 0])],
    ['hours of 24', createLabelRecord(25, [24, 0, 0, 0])],
    ['minutes of 60', createLabelRecord(25, [1, 60, 0, 0])],
    ['seconds of 60', createLabelRecord(25, [1, 0, 60, 0])],
    ['frames equal to the rate', createLabelRecord(25, [1, 0, 0, 25])],
  ])('returns null for %s', (_description, bytes) => {
    expect(decodeTentacleServiceData(bytes, '25')).toBeNull();
  });

  it('returns null for a label that drop-frame skips', () => {
    expect(decodeTentacleServiceData(createLabelRecord(30, [0, 4, 0, 1]), '29.97DF')).toBeNull();
  });

  it.each(FRAME_RATES)('recovers any encoded position at %s', (frameRate) => {
    const frameCounts = fc.nat(getFrameRateSpec(frameRate).framesPerDay - 1);
    const property = fc.property(frameCounts, (frameCount) => {
      const bytes = encodeTentacleTimecode(frameCount + 0.5, frameRate);
      expect(decodeTentacleServiceData(bytes, frameRate)).toBeCloseTo(frameCount + 0.5, 3);
    });
    fc.assert(property, { seed: 1 });
  });
});

describe('decodeAdvertisement', () => {
  it('reads the rate and its 1000/1001 bit', () => {
    const { rate } = decodeAdvertisement(createLabelRecord(0x40 | 24, [1, 0, 0, 0]));
    expect(rate).toEqual({ nominalRate: 24, isFractional: true });
  });

  it('separates the charging bit from the percentage', () => {
    const { battery } = decodeAdvertisement(
      new Uint8Array(),
      Uint8Array.of(0x3f, 0x04, 0x02, 0x00, 0x80 | 55),
    );
    expect(battery).toEqual({ percent: 55, isCharging: true });
  });

  it.each([
    ['another company', Uint8Array.of(0x4c, 0x00, 0x02, 0x00, 55)],
    ['a percentage above 100', encodeTentacleManufacturerData(101, false)],
    ['truncated data', Uint8Array.of(0x3f, 0x04, 0x02)],
  ])('has no battery for %s', (_description, manufacturerData) => {
    expect(decodeAdvertisement(new Uint8Array(), manufacturerData).battery).toBeUndefined();
  });
});
