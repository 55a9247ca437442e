import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../hooks/useServices';
import { Overlay } from '../ui';
import { NameDialogContent } from './NameDialogContent';

interface NewProjectDialogProps {
  isVisible: boolean;
  onClose: () => void;
}

/** Creates a project and goes on to the form for its first session. */
export function NewProjectDialog({ isVisible, onClose }: NewProjectDialogProps): ReactNode {
  const { t } = useTranslation();
  const { projects } = useServices();

  async function handleSubmit(nameText: string): Promise<void> {
    const projectId = await projects.createProject(nameText);
    onClose();
    router.navigate(`/projects/${projectId}`);
    router.navigate(`/projects/${projectId}/new-session`);
  }

  return (
    <Overlay
      isVisible={isVisible}
      label={t('projects.newProject')}
      placement="center"
      isBackdropDismissible={false}
      onClose={onClose}
    >
      <NameDialogContent
        title={t('projects.newProject')}
        fieldLabel={t('projects.project.name')}
        confirmLabel={t('projects.create')}
        onSubmit={handleSubmit}
        onCancel={onClose}
      />
    </Overlay>
  );
}
