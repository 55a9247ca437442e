export const EXPORT_FORMATS = ['takeFile', 'resolve', 'fcpxml', 'avid', 'premiere', 'csv'] as const;

export type ExportFormat = (typeof EXPORT_FORMATS)[number];
export type TimelineFormat = Exclude<ExportFormat, 'takeFile' | 'csv'>;
