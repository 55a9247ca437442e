import { createFileName } from './fileName';

it.each([
  ['Pilot', 'Day 1', 'Pilot - Day 1.take.json'],
  ['パイロット', '1日目 🎬', 'パイロット - 1日目 🎬.take.json'],
  ['A/B\\C', 'Int: "Bar"?', 'A_B_C - Int_ _Bar__.take.json'],
  ['<*|>', 'one\ntwo\0', '____ - one two.take.json'],
  ['../..', 'Day 1', '_.._.. - Day 1.take.json'],
  ['con.2', 'Day 1', '_con.2 - Day 1.take.json'],
  ['Contact', 'Day 1', 'Contact - Day 1.take.json'],
])('names project %j and session %j as %j', (projectName, sessionName, expectedFileName) => {
  expect(createFileName(projectName, sessionName, '.take.json')).toBe(expectedFileName);
});

it('shortens two 80-character Japanese names equally, to 255 bytes', () => {
  const fileName = createFileName('撮'.repeat(80), '影'.repeat(80), '.take.json');

  expect(fileName).toBe(`${'撮'.repeat(40)} - ${'影'.repeat(40)}.take.json`);
});

it('fits in 255 bytes when the file system decomposes the name', () => {
  const fileName = createFileName('が'.repeat(80), 'ぱ'.repeat(80), ' - A part 2.fcpxml');

  expect(Buffer.byteLength(fileName.normalize('NFD'))).toBeLessThanOrEqual(255);
});

it('shortens only the longer name, between code points', () => {
  expect(createFileName('🎬'.repeat(80), 'Day 1', '.zip')).toBe(`${'🎬'.repeat(60)} - Day 1.zip`);
});
