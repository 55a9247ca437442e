import fc from 'fast-check';

import { FRAME_RATES, getFrameRateSpec } from '../timecode';
import { BLE_PROFILES, findProfileByAdvertisement } from './profiles';

const EMPTY_ADVERTISEMENT = { serviceUuids: [], serviceData: {}, manufacturerData: null };

describe('findProfileByAdvertisement', () => {
  it('matches a Tentacle on its service data', () => {
    const serviceData = { '0000fdac-0000-1000-8000-00805f9b34fb': new Uint8Array() };
    expect(findProfileByAdvertisement({ ...EMPTY_ADVERTISEMENT, serviceData }).id).toBe('tentacle');
  });

  it('matches a Blackmagic camera on its service', () => {
    const serviceUuids = ['291d567a-6d75-11e6-8b77-86f30ca893d3'];
    expect(findProfileByAdvertisement({ ...EMPTY_ADVERTISEMENT, serviceUuids }).id).toBe('blackmagic');
  });

  it('has no profile for another service', () => {
    const serviceUuids = ['0000180f-0000-1000-8000-00805f9b34fb'];
    expect(findProfileByAdvertisement({ ...EMPTY_ADVERTISEMENT, serviceUuids })).toBeUndefined();
  });
});

/** Uniform bytes rarely pass the first check of a decoder, so most packets start with a valid header. */
const HEADERS = [
  [],
  [0x22, 0, 25],
  [0x22, 0, 60],
  [0x32, 0, 24],
  [0x3f, 0x04],
  ...[
    [9, 4],
    [9, 0],
    [1, 9],
  ].map((id) => [0xff, 8, 0, 0, ...id, 3, 0]),
];
const packets = fc
  .tuple(fc.constantFrom(...HEADERS), fc.array(fc.oneof(fc.nat(24), fc.nat(255)), { maxLength: 12 }))
  .map(([header, data]) => Uint8Array.of(...header, ...data));

function decodePacket(profile, bytes, frameRate) {
  if (profile.transport === 'connection') return profile.decodeNotification(bytes, frameRate, null);
  const serviceData = { [profile.serviceUuid]: bytes };
  return profile.decodeAdvertisement({ serviceUuids: [], serviceData, manufacturerData: bytes }, frameRate);
}

it.each(BLE_PROFILES)('$id decodes arbitrary bytes to a position within the day, or to none', (profile) => {
  const property = fc.property(packets, fc.constantFrom(...FRAME_RATES), (bytes, frameRate) => {
    const { positionFrames = 0 } = decodePacket(profile, bytes, frameRate);
    return positionFrames >= 0 && positionFrames < getFrameRateSpec(frameRate).framesPerDay;
  });
  expect(fc.check(property, { seed: 1, numRuns: 20_000 }).counterexample).toBeNull();
});
