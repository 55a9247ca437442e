import { strToU8, zipSync } from 'fflate';

import type { Session } from '../sessions/types';
import { serializeCsv } from './csv';
import { createFileName } from './fileName';
import { FILE_TYPES, type ExportFormat, type TextFile } from './formats';
import type { SessionLog } from './sessionLog';
import { createTakeFile, serializeTakeFile } from './takeFile';
import { createTimelineFiles } from './timelineFiles';

export interface ExportFile<Content = string> {
  fileName: string;
  mimeType: string;
  content: Content;
}

function createTextFiles(log: SessionLog, format: ExportFormat): TextFile[] {
  const fileName = createFileName(log.session.projectName, log.session.name, FILE_TYPES[format].extension);
  switch (format) {
    case 'takeFile':
      return [{ fileName, content: serializeTakeFile(createTakeFile(log)) }];
    case 'csv':
      return [{ fileName, content: serializeCsv(log) }];
    default:
      return createTimelineFiles(createTakeFile(log), format);
  }
}

export function createFormatFiles(log: SessionLog, format: ExportFormat): ExportFile[] {
  return createTextFiles(log, format).map((file) => ({ ...file, mimeType: FILE_TYPES[format].mimeType }));
}

/** Returns the file to share: the only one of `files`, or a zip of all of them. */
export function bundleFiles(files: ExportFile[], session: Session): ExportFile<string | Uint8Array> {
  const [firstFile] = files;
  if (firstFile !== undefined && files.length === 1) return firstFile;

  const entries = Object.fromEntries(files.map(({ fileName, content }) => [fileName, strToU8(content)]));
  return {
    fileName: createFileName(session.projectName, session.name, '.zip'),
    mimeType: 'application/zip',
    // Compression blocks the JavaScript thread, and the fastest level already suits repetitive text.
    content: zipSync(entries, { level: 1 }),
  };
}
