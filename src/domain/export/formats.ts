export const EXPORT_FORMATS = ['takeFile', 'resolve', 'fcpxml', 'avid', 'premiere', 'csv'] as const;

export type ExportFormat = (typeof EXPORT_FORMATS)[number];
export type TimelineFormat = Exclude<ExportFormat, 'takeFile' | 'csv'>;

export interface TextFile {
  fileName: string;
  content: string;
}

export const FILE_TYPES: Record<ExportFormat, { extension: string; mimeType: string }> = {
  takeFile: { extension: '.take.json', mimeType: 'application/json' },
  resolve: { extension: '.edl', mimeType: 'application/octet-stream' },
  fcpxml: { extension: '.fcpxml', mimeType: 'application/octet-stream' },
  avid: { extension: '.txt', mimeType: 'text/plain' },
  premiere: { extension: '.xml', mimeType: 'text/xml' },
  csv: { extension: '.csv', mimeType: 'text/csv' },
};

export function isTimelineFormat(format: ExportFormat): format is TimelineFormat {
  return format !== 'takeFile' && format !== 'csv';
}

/** Adds or removes `format`, and returns the result in the order of `EXPORT_FORMATS`. */
export function toggleFormat(formats: ExportFormat[], format: ExportFormat): ExportFormat[] {
  return EXPORT_FORMATS.filter((candidate) =>
    candidate === format ? !formats.includes(candidate) : formats.includes(candidate),
  );
}
