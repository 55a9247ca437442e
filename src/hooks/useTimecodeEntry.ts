import { useState } from 'react';

import { parseOffset, parseTimecode, type FrameRate } from '../domain/timecode';
import {
  createEntry,
  deleteDigit,
  EMPTY_ENTRY,
  formatEntry,
  insertText,
  toggleSign,
  type TimecodeEntry,
} from '../domain/timecode/entry';
import { useErrorMessage } from './useErrorMessage';

interface TimecodeEntryOptions {
  frameRate: FrameRate;
  /** True for an offset, which has a sign and no skipped labels. */
  isSigned?: boolean;
  initialText?: string;
}

/** The state that `TimecodeField` and `TimecodeKeypad` share. */
export interface TimecodeEntryControls {
  digits: string;
  isSigned: boolean;
  /** The value as shown, with its sign if it has one. */
  text: string;
  /** Null while the value is not valid at the frame rate. */
  frames: number | null;
  /** Set by `submitEntry` and by a bad paste, because a half-typed value is often out of range. */
  errorMessage: string | null;
  setText(timecodeText: string): void;
  insertText(insertedText: string): void;
  deleteDigit(): void;
  clearDigits(): void;
  toggleSign(): void;
  /** Returns `frames`, and shows the cause when that is null. */
  submitEntry(): number | null;
}

type ParseResult = { frames: number; failure: null } | { frames: null; failure: { error: unknown } };

function parseEntryText(text: string, frameRate: FrameRate, isSigned: boolean): ParseResult {
  try {
    return {
      frames: isSigned ? parseOffset(text, frameRate) : parseTimecode(text, frameRate),
      failure: null,
    };
  } catch (error) {
    return { frames: null, failure: { error } };
  }
}

interface EntryState {
  entry: TimecodeEntry;
  failure: ParseResult['failure'];
}

export function useTimecodeEntry({
  frameRate,
  isSigned = false,
  initialText,
}: TimecodeEntryOptions): TimecodeEntryControls {
  const getErrorMessage = useErrorMessage();
  const [{ entry, failure }, setState] = useState<EntryState>(() => ({
    entry: initialText === undefined ? EMPTY_ENTRY : createEntry(initialText),
    failure: null,
  }));
  const sign = entry.isNegative ? '-' : '+';
  const text = (isSigned ? sign : '') + formatEntry(entry, frameRate);
  const parsed = parseEntryText(text, frameRate, isSigned);

  function changeEntry(change: (current: TimecodeEntry) => TimecodeEntry): void {
    setState((state) => {
      try {
        return { entry: change(state.entry), failure: null };
      } catch (error) {
        return { entry: state.entry, failure: { error } };
      }
    });
  }

  return {
    digits: entry.digits,
    isSigned,
    text,
    frames: parsed.frames,
    errorMessage: failure && getErrorMessage(failure.error),
    setText: (timecodeText) => changeEntry(() => createEntry(timecodeText)),
    insertText: (insertedText) => changeEntry((current) => insertText(current, insertedText)),
    deleteDigit: () => changeEntry(deleteDigit),
    clearDigits: () => changeEntry(() => EMPTY_ENTRY),
    toggleSign: () => changeEntry(toggleSign),
    submitEntry() {
      setState((state) => ({ ...state, failure: parsed.failure }));
      return parsed.frames;
    },
  };
}
