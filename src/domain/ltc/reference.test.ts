import { formatTimecode, parseFields } from '../timecode';
import { createLtcReference } from './reference';

describe('createLtcReference', () => {
  it.each([
    ['25', '25', '14:32:08:17', '14:32:08:17'],
    ['29.97DF', '29.97DF', '00:01:00;02', '00:01:00;02'],
    ['25', '50', '14:32:08:24', '14:32:08:48'],
    ['29.97DF', '59.94DF', '22:34:02;12', '22:34:02;24'],
    ['29.97DF', '59.94DF', '00:01:00;02', '00:01:00;04'],
    ['30', '60', '14:32:08:29', '14:32:08:58'],
    ['24', '25', '14:32:08:23', '14:32:08:23'],
    ['30', '24', '14:32:08:29', '14:32:08:23'],
    ['29.97DF', '25', '14:32:08;15', '14:32:08:12'],
  ])('reads %s LTC in a %s session: %s is %s', (ltcRate, sessionRate, ltcText, expectedText) => {
    const reference = createLtcReference(parseFields(ltcText), 5000, ltcRate, sessionRate);

    expect(formatTimecode(reference.refTimecodeFrames, sessionRate)).toBe(expectedText);
  });

  it('starts the frame at the capture time when the rates match', () => {
    expect(createLtcReference(parseFields('14:32:08:17'), 5000, '25', '25').refMonotonicMs).toBe(5000);
  });

  it('keeps the second boundary in place at a mismatched rate', () => {
    // Frame 12 of 24 starts 500 ms into the second; frame 12 of 25 starts at 480 ms.
    expect(createLtcReference(parseFields('14:32:08:12'), 5500, '24', '25').refMonotonicMs).toBe(5480);
  });
});
