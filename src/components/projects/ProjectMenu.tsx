import type { ReactNode } from 'react';
import type { Project } from '../../domain/sessions/types';
import { useServices } from '../../hooks/useServices';
import { ItemMenu } from './ItemMenu';

interface ProjectMenuProps {
  project: Project;
  onDeleted?: () => void;
  onClose: () => void;
}

export function ProjectMenu({ project, onDeleted, onClose }: ProjectMenuProps): ReactNode {
  const { projects } = useServices();
  return (
    <ItemMenu
      kind="project"
      name={project.name}
      onRename={(nameText) => projects.renameProject(project.id, nameText)}
      onDelete={() => projects.deleteProject(project.id).then(onDeleted)}
      onClose={onClose}
    />
  );
}
