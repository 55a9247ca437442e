import type { Marker } from '../domain/markers/types';
import type { Session } from '../domain/sessions/types';
import { useQuery, type Query } from './useQuery';

export interface SessionMarkers {
  session: Session;
  /** Both lists are in tap order. */
  markers: Marker[];
  deletedMarkers: Marker[];
}

export function useSessionMarkers(sessionId: string): Query<SessionMarkers> {
  return useQuery(`markers/${sessionId}`, async (services) => {
    const session = await services.sessions.getSession(sessionId);
    const allMarkers = await services.markers.listMarkers(sessionId);
    return {
      session,
      markers: allMarkers.filter(({ deletedAt }) => deletedAt === null),
      deletedMarkers: allMarkers.filter(({ deletedAt }) => deletedAt !== null),
    };
  });
}
