import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SessionForm } from '../components/projects/SessionForm';
import { PendingScreen, ScreenHeader } from '../components/ui';
import { getSessionDraft } from '../domain/sessions/drafts';
import { useGoBack } from '../hooks/useGoBack';
import { useQuery } from '../hooks/useQuery';
import { useServices } from '../hooks/useServices';

interface EditSessionScreenProps {
  sessionId: string;
}

export function EditSessionScreen({ sessionId }: EditSessionScreenProps): ReactNode {
  const { t } = useTranslation();
  const { sessions } = useServices();
  const query = useQuery(sessionId, async () => ({
    session: await sessions.getSession(sessionId),
    isFormatFixed: await sessions.isFormatFixed(sessionId),
  }));
  const fallbackHref = query.data ? `/projects/${query.data.session.projectId}` : '/';
  const goBack = useGoBack(fallbackHref);
  const header = (
    <ScreenHeader
      title={t('projects.editSession')}
      subtitle={query.data?.session.projectName}
      navigation="close"
      fallbackHref={fallbackHref}
    />
  );

  if (query.status !== 'ready') return <PendingScreen header={header} query={query} />;

  const { session, isFormatFixed } = query.data;
  const isCalibrated = session.cameras.some((camera) => camera.source.kind !== 'none');
  return (
    <SessionForm
      header={header}
      initialDraft={getSessionDraft(session)}
      submitLabel={t('common.save')}
      isFormatFixed={isFormatFixed}
      frameRateWarning={isCalibrated ? t('projects.frameRateWarning') : undefined}
      onSave={(draft) => sessions.updateSession(sessionId, draft).then(() => sessionId)}
      onSaved={goBack}
    />
  );
}
