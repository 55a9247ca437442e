import { createEntry, createRangeEntry, createTakeFileFixture } from '../../../tests/support/exportFixtures';
import { createTimelineFiles } from '.';

it('writes six columns per marker, and repeats the end of a range in its comment', () => {
  const entries = [
    createEntry('09:00:00:00', { type: 'KEEP', note: 'Her pause' }),
    createRangeEntry('10:00:00:00', '10:00:10:00', 'Chase'),
  ];

  const [{ content }] = createTimelineFiles(createTakeFileFixture(entries, '29.97DF'), 'avid');

  expect(content).toBe(
    'KEEP\t09:00:00;00\tV1\tyellow\tHer pause\t1\nRANGE\t10:00:00;00\tV1\tblue\tChase [end 10:00:10;00]\t300\n',
  );
});
