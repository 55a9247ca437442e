import { changeMarkerType, shiftMarkerEdge, validateNote, type RangeEdge } from '../../domain/markers';
import type { Marker, MarkerType } from '../../domain/markers/types';
import type { Session, StripMarker } from '../../domain/sessions/types';
import type { Sql } from '../../storage/database';
import { getMarker, listMarkers, listStripMarkers, saveMarker } from '../../storage/markerRepository';
import { getSession } from '../../storage/sessionRepository';
import type { ServiceContext } from '../core/serviceContext';
import type { MarkerWriter } from './markerWriter';

/** Reads and edits of existing markers. */
export interface MarkerService {
  /** Also returns a soft-deleted marker. */
  getMarker(markerId: string): Promise<{ marker: Marker; session: Session }>;
  /** In tap order, soft-deleted markers included. */
  listMarkers(sessionId: string): Promise<Marker[]>;
  /** Returns the newest `limit` markers, in tap order. */
  listStripMarkers(sessionId: string, limit: number): Promise<StripMarker[]>;
  saveNote(markerId: string, noteText: string): Promise<void>;
  changeType(markerId: string, type: MarkerType): Promise<void>;
  /** A point has only the edge 'start'. */
  shiftEdge(markerId: string, edge: RangeEdge, deltaFrames: number): Promise<void>;
  /** A soft delete, which the next completed export purges. An open range ends first. */
  deleteMarker(markerId: string): Promise<void>;
  restoreMarker(markerId: string): Promise<void>;
}

type MarkerEdit = (marker: Marker, session: Session, sql: Sql) => Marker | Promise<Marker>;

async function getMarkerWithSession(
  sql: Sql,
  markerId: string,
): Promise<{ marker: Marker; session: Session }> {
  const marker = await getMarker(sql, markerId);
  return { marker, session: await getSession(sql, marker.sessionId) };
}

export function createMarkerService(context: ServiceContext, markerWriter: MarkerWriter): MarkerService {
  const { adapters, clock, read, commit } = context;

  function editMarker(markerId: string, edit: MarkerEdit): Promise<void> {
    return commit(async (sql) => {
      const { marker, session } = await getMarkerWithSession(sql, markerId);
      await saveMarker(sql, await edit(marker, session, sql));
    });
  }

  return {
    getMarker: (markerId) => read((sql) => getMarkerWithSession(sql, markerId)),
    listMarkers: (sessionId) => read((sql) => listMarkers(sql, sessionId)),
    listStripMarkers: (sessionId, limit) => read((sql) => listStripMarkers(sql, sessionId, limit)),
    saveNote: (markerId, noteText) =>
      editMarker(markerId, (marker) => ({ ...marker, note: validateNote(noteText) })),
    changeType: (markerId, type) => editMarker(markerId, (marker) => changeMarkerType(marker, type)),
    shiftEdge: (markerId, edge, deltaFrames) =>
      editMarker(markerId, (marker, session) =>
        shiftMarkerEdge(marker, edge, deltaFrames, session.frameRate),
      ),
    deleteMarker: (markerId) =>
      editMarker(markerId, async (marker, session, sql) => ({
        ...(await markerWriter.endRange(sql, session, marker, clock.getNowMs())),
        deletedAt: adapters.clock.getWallClockMs(),
      })),
    restoreMarker: (markerId) => editMarker(markerId, (marker) => ({ ...marker, deletedAt: null })),
  };
}
