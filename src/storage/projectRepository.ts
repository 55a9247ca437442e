import { AppError } from '../domain/errors';
import type { Project, ProjectSummary } from '../domain/sessions/types';
import type { Sql } from './database';

const SELECT_PROJECTS = `
  SELECT id, name, created_at AS createdAt, updated_at AS updatedAt,
    (SELECT count(*) FROM sessions WHERE project_id = projects.id) AS sessionCount
  FROM projects`;

/** Most recently changed first. */
export function listProjects(sql: Sql): Promise<ProjectSummary[]> {
  return sql.getAll(`${SELECT_PROJECTS} ORDER BY updated_at DESC, rowid DESC`);
}

export async function getProject(sql: Sql, projectId: string): Promise<ProjectSummary> {
  const project = await sql.getFirst<ProjectSummary>(`${SELECT_PROJECTS} WHERE id = ?`, [projectId]);
  if (project === null) throw new AppError('projectNotFound', `No project has the id "${projectId}"`);
  return project;
}

export async function saveProject(sql: Sql, project: Project): Promise<void> {
  await sql.run(
    `INSERT INTO projects (id, name, created_at, updated_at) VALUES (?, ?, ?, ?)
     ON CONFLICT (id) DO UPDATE SET name = excluded.name, updated_at = excluded.updated_at`,
    [project.id, project.name, project.createdAt, project.updatedAt],
  );
}

/** Cascades to the project's sessions and everything in them. */
export async function deleteProject(sql: Sql, projectId: string): Promise<void> {
  await sql.run('DELETE FROM projects WHERE id = ?', [projectId]);
}
