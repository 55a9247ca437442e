import { createCalibrationService, type CalibrationService } from './calibration/calibrationService';
import { createCorrectionService, type CorrectionService } from './calibration/correctionService';
import { createLiveSyncService, type LiveSyncService } from './calibration/liveSyncService';
import type { ServiceContext } from './core/serviceContext';
import { createMarkerService, type MarkerService } from './marking/markerService';
import { createMarkerWriter, type MarkerWriter } from './marking/markerWriter';
import { createMarkingService, type MarkingService } from './marking/markingService';
import { createProjectService, type ProjectService } from './sessions/projectService';
import { createRecordingService, type RecordingService } from './sessions/recordingService';
import { createSessionService, type SessionService } from './sessions/sessionService';
import { createSettingsService, type SettingsService } from './settingsService';

/** The log and its clocks. The services for sync inputs, the watch, export and Pro are built on these. */
export interface CoreServices extends ServiceContext {
  projects: ProjectService;
  sessions: SessionService;
  recording: RecordingService;
  marking: MarkingService;
  markers: MarkerService;
  markerWriter: MarkerWriter;
  calibration: CalibrationService;
  liveSync: LiveSyncService;
  correction: CorrectionService;
  settings: SettingsService;
}

export function createCoreServices(context: ServiceContext): CoreServices {
  const liveSync = createLiveSyncService(context);
  const markerWriter = createMarkerWriter(context, liveSync);
  return {
    ...context,
    projects: createProjectService(context),
    sessions: createSessionService(context),
    recording: createRecordingService(context, markerWriter),
    marking: createMarkingService(context, markerWriter),
    markers: createMarkerService(context, markerWriter),
    markerWriter,
    calibration: createCalibrationService(context),
    liveSync,
    correction: createCorrectionService(context),
    settings: createSettingsService(context),
  };
}
