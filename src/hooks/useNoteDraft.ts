import { useState } from 'react';

import type { Marker } from '../domain/markers/types';
import { useServices } from './useServices';

export interface NoteDraft {
  text: string;
  /** Null until the first save settles. */
  status: 'saving' | 'saved' | 'failed' | null;
  /** The cause of the last failed save, until a save succeeds. Otherwise null. */
  error: unknown;
  saveText(text: string): void;
}

/** Saves each edit at once, and the saves settle in order. The draft keeps the typed text when a save fails. */
export function useNoteDraft(marker: Marker): NoteDraft {
  const { markers } = useServices();
  const [text, setText] = useState(marker.note);
  const [lastSave, setLastSave] = useState<{ text: string; error: unknown } | null>(null);

  async function saveText(newText: string): Promise<void> {
    setText(newText);
    const error = await markers.saveNote(marker.id, newText).then(
      () => null,
      (cause: unknown) => cause,
    );
    setLastSave({ text: newText, error });
  }

  const error = lastSave?.error ?? null;
  function getStatus(): NoteDraft['status'] {
    if (lastSave === null) return null;
    if (error !== null) return 'failed';
    return lastSave.text === text ? 'saved' : 'saving';
  }

  return { text, status: getStatus(), error, saveText };
}
