import { validateName } from '.';

it('puts a pasted name on one line', () => {
  expect(validateName('  Day 3,\r\n\tkitchen ')).toBe('Day 3, kitchen');
});

it.each(['', '   ', '\u3000\n'])('rejects the empty name %j', (nameText) => {
  expect(() => validateName(nameText)).toThrow(expect.objectContaining({ code: 'nameEmpty' }));
});

it('counts an emoji as one character', () => {
  expect(validateName('🎬'.repeat(80))).toBe('🎬'.repeat(80));
});

it('rejects 81 characters', () => {
  expect(() => validateName('a'.repeat(81))).toThrow(expect.objectContaining({ code: 'nameTooLong' }));
});
