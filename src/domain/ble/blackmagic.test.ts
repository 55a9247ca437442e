import { BLACKMAGIC_PROFILE } from './blackmagic';

const { decodeNotification } = BLACKMAGIC_PROFILE;

function createMessage(category, parameter, data) {
  return Uint8Array.of(0xff, 4 + data.length, 0x00, 0xff, category, parameter, 0x03, 0x00, ...data);
}

function createInt16Message(category, parameter, values) {
  return createMessage(
    category,
    parameter,
    values.flatMap((value) => [value & 0xff, value >> 8]),
  );
}

describe('decodeNotification', () => {
  it('reads frames, seconds, minutes and hours as BCD', () => {
    const reading = decodeNotification(createMessage(9, 4, [0x11, 0x30, 0x20, 0x10]), '25', null);
    expect(reading).toEqual({ positionFrames: 930_761, isDropFrame: false });
  });

  it('separates the drop-frame bit from the hours', () => {
    const reading = decodeNotification(createMessage(9, 4, [0x00, 0x00, 0x10, 0x81]), '29.97DF', null);
    expect(reading).toEqual({ positionFrames: 125_874, isDropFrame: true });
  });

  it('scales frames from the rate that the camera reported', () => {
    const deviceRate = { nominalRate: 50, isFractional: false };
    const reading = decodeNotification(createMessage(9, 4, [0x41, 0x00, 0x00, 0x01]), '25', deviceRate);
    expect(reading.positionFrames).toBe(90_020.5);
  });

  it('reads the file rate, not the sensor rate', () => {
    const reading = decodeNotification(createInt16Message(1, 9, [24, 60, 1920, 1080, 0x10]), '24', null);
    expect(reading).toEqual({ rate: { nominalRate: 24, isFractional: false } });
  });

  it('reads the 1000/1001 flag', () => {
    const reading = decodeNotification(createInt16Message(1, 9, [30, 30, 1920, 1080, 0x01]), '30', null);
    expect(reading.rate.isFractional).toBe(true);
  });

  it('reads the battery percentage', () => {
    expect(decodeNotification(createInt16Message(9, 0, [7400, 64, 0]), '25', null).battery.percent).toBe(64);
  });

  it.each([
    ['a truncated header', Uint8Array.of(0xff, 0x08, 0x00, 0xff, 9, 4)],
    ['a truncated timecode', createMessage(9, 4, [0x00, 0x00, 0x00])],
    ['a nibble above 9', createMessage(9, 4, [0x0a, 0x00, 0x00, 0x01])],
    ['frames equal to the rate', createMessage(9, 4, [0x25, 0x00, 0x00, 0x01])],
    ['hours of 24', createMessage(9, 4, [0x00, 0x00, 0x00, 0x24])],
    ['a truncated recording format', createInt16Message(1, 9, [25, 25])],
    ['a battery above 100 percent', createInt16Message(9, 0, [7400, 101, 0])],
    ['another parameter', createMessage(9, 5, [0x00, 0x00, 0x00, 0x01])],
  ])('has no values for %s', (_description, bytes) => {
    expect(decodeNotification(bytes, '25', null)).toEqual({});
  });
});
