import { suggestSessionName } from './drafts';

it.each([
  [[], 'Day 1'],
  [['Day 1', 'Rooftop'], 'Day 3'],
  [['Day 3', 'Day 4'], 'Day 5'],
])('suggests a name after %j', (existingNames, expected) => {
  expect(suggestSessionName(existingNames, (dayNumber) => `Day ${dayNumber}`)).toBe(expected);
});
