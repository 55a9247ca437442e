import type { Marker, MarkerPosition } from '../markers/types';
import type { Session } from '../sessions/types';
import type { SyncSource } from '../sync/types';

/** The snapshot of a session that one export writes. */
export interface SessionLog {
  session: Session;
  /** In tap order, without deleted markers. Every range has an end. */
  markers: Marker[];
  /** Every sync source of the session's cameras. */
  sourcesById: ReadonlyMap<string, SyncSource>;
}

/** Returns the source that `position` agrees with: that of its correction, else that of its tap. */
export function getEffectiveSource(
  position: MarkerPosition,
  sourcesById: SessionLog['sourcesById'],
): SyncSource {
  const sourceId = position.correctedSourceId ?? position.syncSourceId;
  const source = sourcesById.get(sourceId);
  if (source === undefined) throw new Error(`sourcesById has no entry for sourceId "${sourceId}"`);
  return source;
}
