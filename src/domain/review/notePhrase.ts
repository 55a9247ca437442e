const SENTENCE_END_PATTERN = /[.,;:!?。、！？]$/;

/** Appends `phrase` to `note`, with `separator` unless the note is empty or ends in punctuation or a line break. */
export function appendPhrase(note: string, phrase: string, separator: string): string {
  const trimmedNote = note.trimEnd();
  if (trimmedNote === '') return phrase;
  if (note.endsWith('\n')) return `${note}${phrase}`;
  return `${trimmedNote}${SENTENCE_END_PATTERN.test(trimmedNote) ? ' ' : separator}${phrase}`;
}
