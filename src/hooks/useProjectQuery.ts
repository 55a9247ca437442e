import type { Project, SessionSummary } from '../domain/sessions/types';
import { useQuery, type Query } from './useQuery';

interface ProjectContents {
  project: Project;
  /** Newest first. */
  sessions: SessionSummary[];
}

export function useProjectQuery(projectId: string): Query<ProjectContents> {
  return useQuery(projectId, async ({ projects, sessions }) => ({
    project: await projects.getProject(projectId),
    sessions: await sessions.listSessionSummaries(projectId),
  }));
}
