export { createExportService, type ExportOutcome, type ExportService } from './exportService';
export type { ExportSummary } from './exportSummary';
