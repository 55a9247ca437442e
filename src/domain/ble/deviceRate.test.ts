import { formatDeviceRate, isRateMismatch } from './deviceRate';

it.each([
  // nominalRate, isFractional, isDeviceDropFrame, frameRate, expected
  [25, false, null, '25', false],
  [24, false, null, '25', true],
  [24, true, null, '23.976', false],
  [24, true, null, '24', true],
  [30, true, null, '29.97DF', false],
  [30, true, false, '29.97DF', true],
  [30, true, true, '29.97NDF', true],
  [25, false, null, '50', false],
  [30, true, null, '59.94DF', false],
  [30, false, null, '60', false],
  [50, false, null, '25', true],
])(
  'isRateMismatch of %d fps, fractional %s, drop-frame %s against %s is %s',
  (nominalRate, isFractional, isDeviceDropFrame, frameRate, expected) => {
    expect(isRateMismatch({ nominalRate, isFractional }, isDeviceDropFrame, frameRate)).toBe(expected);
  },
);

it.each([
  [25, false, false, '25 fps'],
  [24, true, false, '23.976 fps'],
  [30, true, null, '29.97 fps'],
  [30, true, false, '29.97 NDF'],
  [60, true, true, '59.94 DF'],
])(
  'formatDeviceRate of %d fps, fractional %s, drop-frame %s is %s',
  (nominalRate, isFractional, isDeviceDropFrame, expected) => {
    expect(formatDeviceRate({ nominalRate, isFractional }, isDeviceDropFrame)).toBe(expected);
  },
);
