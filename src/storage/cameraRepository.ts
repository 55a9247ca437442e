import type { Camera, CameraInput } from '../domain/sessions/types';
import type { Sql } from './database';

export async function insertCamera(
  sql: Sql,
  camera: Pick<Camera, 'id' | 'sessionId' | 'label'>,
): Promise<void> {
  await sql.run('INSERT INTO cameras (id, session_id, label) VALUES (?, ?, ?)', [
    camera.id,
    camera.sessionId,
    camera.label,
  ]);
}

/** Cascades to the camera's sync sources, so it fails while a marker uses one. */
export async function deleteCamera(sql: Sql, cameraId: string): Promise<void> {
  await sql.run('DELETE FROM cameras WHERE id = ?', [cameraId]);
}

export async function saveCameraInput(sql: Sql, cameraId: string, input: CameraInput | null): Promise<void> {
  await sql.run('UPDATE cameras SET input_json = ? WHERE id = ?', [input && JSON.stringify(input), cameraId]);
}
