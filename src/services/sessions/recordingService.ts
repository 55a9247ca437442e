import { isRecording } from '../../domain/sessions';
import type { Session } from '../../domain/sessions/types';
import type { Sql } from '../../storage/database';
import { listOpenRanges } from '../../storage/markerRepository';
import {
  getSession,
  insertRecordingStop,
  listOpenedAndRecordingSessions,
  markSessionOpened,
  saveSession,
} from '../../storage/sessionRepository';
import type { ServiceContext } from '../core/serviceContext';
import type { MarkerWriter } from '../marking/markerWriter';
import { recordMarkingContext } from '../marking/markingContext';

export interface RecordingService {
  /** Stops any other session first, because one session records at a time. */
  startRecording(sessionId: string): Promise<void>;
  /** Ends the open ranges at the stop time. */
  stopRecording(sessionId: string): Promise<void>;
}

export function createRecordingService(
  { clock, commit }: ServiceContext,
  markerWriter: MarkerWriter,
): RecordingService {
  async function stopSession(sql: Sql, session: Session, stopMs: number): Promise<void> {
    await saveSession(sql, { ...session, recordingSinceMs: null });
    await insertRecordingStop(sql, session.id, stopMs);
    for (const range of await listOpenRanges(sql, session.id)) {
      await markerWriter.endRange(sql, session, range, stopMs);
    }
  }

  return {
    startRecording(sessionId) {
      const startMs = clock.getNowMs();
      return commit(async (sql) => {
        const session = await getSession(sql, sessionId);
        if (isRecording(session)) return;
        const otherSession = (await listOpenedAndRecordingSessions(sql)).find(isRecording);
        if (otherSession !== undefined) await stopSession(sql, otherSession, startMs);
        await markSessionOpened(sql, sessionId);
        await saveSession(sql, { ...session, recordingSinceMs: startMs });
        await recordMarkingContext(sql, clock.getNowMs());
      });
    },

    stopRecording(sessionId) {
      const stopMs = clock.getNowMs();
      return commit(async (sql) => {
        const session = await getSession(sql, sessionId);
        if (!isRecording(session)) return;
        await stopSession(sql, session, stopMs);
        await recordMarkingContext(sql, clock.getNowMs());
      });
    },
  };
}
