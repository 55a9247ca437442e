import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SessionForm } from '../components/projects/SessionForm';
import { PendingScreen, ScreenHeader } from '../components/ui';
import { suggestSessionName } from '../domain/sessions/drafts';
import { useProjectQuery } from '../hooks/useProjectQuery';
import { useServices } from '../hooks/useServices';
import { useSettings } from '../hooks/useSettings';

interface NewSessionScreenProps {
  projectId: string;
}

export function NewSessionScreen({ projectId }: NewSessionScreenProps): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const { defaultFrameRate } = useSettings();
  const query = useProjectQuery(projectId);
  const header = (
    <ScreenHeader
      title={t('projects.newSession')}
      subtitle={query.data?.project.name}
      navigation="close"
      fallbackHref={`/projects/${projectId}`}
    />
  );

  if (query.status !== 'ready') return <PendingScreen header={header} query={query} />;

  const { sessions } = query.data;
  const name = suggestSessionName(
    sessions.map((session) => session.name),
    (dayNumber) => t('projects.defaultSessionName', { dayNumber }),
  );
  return (
    <SessionForm
      header={header}
      initialDraft={{
        name,
        cameraMode: sessions[0]?.cameraMode ?? 'single',
        cameraLabel: 'A',
        frameRate: defaultFrameRate,
      }}
      submitLabel={t('projects.createSession')}
      onSave={(draft) => services.sessions.createSession(projectId, draft)}
      onSaved={(sessionId) => router.replace(`/sessions/${sessionId}`)}
    />
  );
}
