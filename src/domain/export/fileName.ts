import { strToU8 } from 'fflate';

import { convertToSingleLine } from './text';

const MAX_FILE_NAME_BYTES = 255;
/** Characters that Windows, FAT or POSIX reject, and bidirectional controls, which disguise an extension. */
const RESERVED_CHARACTER_PATTERN = /[<>:"/\\|?*\u202a-\u202e\u2066-\u2069]/g;
/** A leading dot hides a file, and Windows opens a device for a device name with any extension. */
const RESERVED_PREFIX_PATTERN = /^(\.|(CON|PRN|AUX|NUL|COM\d|LPT\d) *\.)/i;

function replaceReservedCharacters(name: string): string {
  return convertToSingleLine(name).replace(RESERVED_CHARACTER_PATTERN, '_');
}

/** Measures the decomposed form, which Apple's file APIs use and which is never shorter. */
function countBytes(text: string): number {
  return strToU8(text.normalize('NFD')).length;
}

/** Returns `<project> - <session><suffix>`. Shortens the longer name until the result fits in 255 bytes. */
export function createFileName(projectName: string, sessionName: string, suffix: string): string {
  const safeProjectName = replaceReservedCharacters(projectName);
  const prefix = RESERVED_PREFIX_PATTERN.test(safeProjectName) ? '_' : '';
  const projectCodePoints = Array.from(safeProjectName);
  const sessionCodePoints = Array.from(replaceReservedCharacters(sessionName));
  const joinParts = (): string =>
    `${prefix}${projectCodePoints.join('')} - ${sessionCodePoints.join('')}${suffix}`;

  while (countBytes(joinParts()) > MAX_FILE_NAME_BYTES) {
    (projectCodePoints.length >= sessionCodePoints.length ? projectCodePoints : sessionCodePoints).pop();
  }
  return joinParts();
}
