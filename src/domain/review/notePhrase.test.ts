import { appendPhrase } from './notePhrase';

it.each([
  ['', 'Noise'],
  ['Focus ', 'Focus, Noise'],
  ['Good take.', 'Good take. Noise'],
  ['Focus\n', 'Focus\nNoise'],
])('appends to %j', (note, expectedNote) => {
  expect(appendPhrase(note, 'Noise', ', ')).toBe(expectedNote);
});
