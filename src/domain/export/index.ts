export { bundleFiles, createFormatFiles, type ExportFile } from './exportFiles';
export {
  EXPORT_FORMATS,
  FILE_TYPES,
  isTimelineFormat,
  toggleFormat,
  type ExportFormat,
  type TextFile,
  type TimelineFormat,
} from './formats';
export type { SessionLog } from './sessionLog';
export { createTakeFile, type TakeFile, type TakeFileMarker } from './takeFile';
export { createTimelineFiles } from './timelineFiles';
