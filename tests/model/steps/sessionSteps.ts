import { REACTION_TIMES_SECONDS } from '../../../src/domain/settings';
import { retakeTimeOfDay } from '../cameraModel';
import { trackOperation } from '../faults';
import { stopRecording } from '../logModel';
import { getNowMs, readTimeOfDay, type Shoot, type Step } from '../shoot';

function openSession(shoot: Shoot): void {
  const session = shoot.random.pickItem(shoot.sessions);
  trackOperation(shoot, `open ${session.name}`, shoot.app.services.sessions.openSession(session.id), () => {
    shoot.openedSession = session;
    if (session === shoot.recordingSession) return;
    retakeTimeOfDay(session.cameras, readTimeOfDay(shoot), getNowMs(shoot), shoot.frameRate);
  });
}

function toggleRecording(shoot: Shoot): void {
  const { recording } = shoot.app.services;
  const session = shoot.openedSession;
  const isStop = session === shoot.recordingSession;
  const operation = isStop ? recording.stopRecording(session.id) : recording.startRecording(session.id);
  trackOperation(shoot, `${isStop ? 'stop' : 'record'} ${session.name}`, operation, () => {
    if (shoot.recordingSession !== null) stopRecording(shoot.recordingSession, getNowMs(shoot));
    shoot.recordingSession = isStop ? null : session;
  });
}

function selectCameras(shoot: Shoot): void {
  const session = shoot.openedSession;
  if (session.cameras.length === 1) return;
  const cameraTarget = shoot.random.pickItem(['A', 'B', 'both'] as const);
  const operation = shoot.app.services.sessions.setCameraTarget(session.id, cameraTarget);
  trackOperation(shoot, `target ${cameraTarget}`, operation, () => {
    session.cameraTarget = cameraTarget;
  });
}

function setReactionTime(shoot: Shoot): void {
  const reactionTimeSeconds = shoot.random.pickItem(REACTION_TIMES_SECONDS);
  const operation = shoot.app.services.settings.updateSettings({ reactionTimeSeconds });
  trackOperation(shoot, `reaction time ${reactionTimeSeconds} s`, operation, () => {
    shoot.reactionTimeMs = reactionTimeSeconds * 1000;
  });
}

export const SESSION_STEPS: Step[] = [
  { weight: 4, allowsFault: true, run: openSession },
  { weight: 4, allowsFault: true, run: toggleRecording },
  { weight: 5, allowsFault: true, run: selectCameras },
  { weight: 2, allowsFault: true, run: setReactionTime },
];
