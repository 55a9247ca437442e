import { createEntry, deleteDigit, EMPTY_ENTRY, formatEntry, insertText } from './entry';

function typeKeys(keys, entry = EMPTY_ENTRY) {
  return [...keys].reduce(insertText, entry);
}

it('enters digits from the right', () => {
  expect(formatEntry(typeKeys('100'), '25')).toBe('00:00:01:00');
});

it('ignores separators typed on a hardware keyboard', () => {
  expect(formatEntry(typeKeys('9:30:15.12'), '25')).toBe('09:30:15:12');
});

it('reads a typed minus as the sign', () => {
  expect(typeKeys('-100').isNegative).toBe(true);
});

it('drops the oldest digit after eight', () => {
  expect(formatEntry(typeKeys('110000005'), '25')).toBe('10:00:00:05');
});

it('replaces a whole value with the next digit', () => {
  expect(formatEntry(typeKeys('5', createEntry('10:00:00:00')), '25')).toBe('00:00:00:05');
});

it('corrects the last digit of a whole value after a delete', () => {
  expect(formatEntry(typeKeys('5', deleteDigit(createEntry('10:00:00:13'))), '25')).toBe('10:00:00:15');
});

it.each(['9:30:15:12', '9301512', '０９：３０：１５：１２\n'])(
  'replaces typed digits with the pasted %j',
  (text) => {
    expect(formatEntry(insertText(typeKeys('12'), text), '25')).toBe('09:30:15:12');
  },
);

it.each(['take 4', '10:00:00'])('rejects the pasted %j', (text) => {
  expect(() => insertText(EMPTY_ENTRY, text)).toThrow(expect.objectContaining({ code: 'timecodeFormat' }));
});

it('ignores the full stop of a Japanese keyboard between fields', () => {
  expect(formatEntry(typeKeys('９。３０。１５。１２'), '25')).toBe('09:30:15:12');
});
