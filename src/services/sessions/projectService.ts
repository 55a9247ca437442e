import { validateName } from '../../domain/sessions';
import type { ProjectSummary } from '../../domain/sessions/types';
import { deleteProject, getProject, listProjects, saveProject } from '../../storage/projectRepository';
import type { ServiceContext } from '../core/serviceContext';
import { recordMarkingContext } from '../marking/markingContext';

export interface ProjectService {
  listProjects(): Promise<ProjectSummary[]>;
  getProject(projectId: string): Promise<ProjectSummary>;
  /** Returns the new project's id. */
  createProject(nameText: string): Promise<string>;
  renameProject(projectId: string, nameText: string): Promise<void>;
  deleteProject(projectId: string): Promise<void>;
}

export function createProjectService({ adapters, clock, read, commit }: ServiceContext): ProjectService {
  return {
    listProjects: () => read(listProjects),
    getProject: (projectId) => read((sql) => getProject(sql, projectId)),

    createProject: (nameText) =>
      commit(async (sql) => {
        const id = adapters.device.createUuid();
        const createdAt = adapters.clock.getWallClockMs();
        await saveProject(sql, { id, name: validateName(nameText), createdAt, updatedAt: createdAt });
        return id;
      }),

    renameProject: (projectId, nameText) =>
      commit(async (sql) => {
        const project = await getProject(sql, projectId);
        const updatedAt = adapters.clock.getWallClockMs();
        await saveProject(sql, { ...project, name: validateName(nameText), updatedAt });
      }),

    deleteProject: (projectId) =>
      commit(async (sql) => {
        await deleteProject(sql, projectId);
        await recordMarkingContext(sql, clock.getNowMs());
      }),
  };
}
