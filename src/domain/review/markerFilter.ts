import type { Marker, MarkerType } from '../markers/types';
import type { CameraLabel } from '../sessions/types';

export interface MarkerFilter {
  type: MarkerType | 'all';
  camera: CameraLabel | 'all';
  /** Words that the note must all contain, in any order. */
  query: string;
}

export const EMPTY_FILTER: MarkerFilter = { type: 'all', camera: 'all', query: '' };

const COMBINING_ACCENT_PATTERN = /[\u0300-\u036f]/g;
const KATAKANA_PATTERN = /[\u30a1-\u30f6]/g;
const KATAKANA_TO_HIRAGANA_OFFSET = -0x60;

/** Removes differences of case, width, accent, kana script and apostrophe style. */
function normalizeForSearch(text: string): string {
  return text
    .normalize('NFKD')
    .replace(COMBINING_ACCENT_PATTERN, '')
    .normalize('NFC')
    .replace(KATAKANA_PATTERN, (kana) =>
      String.fromCharCode(kana.charCodeAt(0) + KATAKANA_TO_HIRAGANA_OFFSET),
    )
    .replace(/[‘’]/g, "'")
    .toLowerCase();
}

/** Normalization is the cost of a search, and every keystroke searches the same marker objects. */
const normalizedNotes = new WeakMap<Marker, string>();

function getNormalizedNote(marker: Marker): string {
  const normalizedNote = normalizedNotes.get(marker) ?? normalizeForSearch(marker.note);
  normalizedNotes.set(marker, normalizedNote);
  return normalizedNote;
}

export function filterMarkers(markers: Marker[], { type, camera, query }: MarkerFilter): Marker[] {
  const words = normalizeForSearch(query).match(/\S+/g) ?? [];
  return markers.filter(
    (marker) =>
      (type === 'all' || marker.type === type) &&
      (camera === 'all' || marker.positions.some(({ cameraLabel }) => cameraLabel === camera)) &&
      words.every((word) => getNormalizedNote(marker).includes(word)),
  );
}
