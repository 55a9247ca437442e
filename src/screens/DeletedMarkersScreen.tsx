import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DeletedMarkerList } from '../components/review/DeletedMarkerList';
import { PendingScreen, Screen, ScreenHeader } from '../components/ui';
import { useGoBack } from '../hooks/useGoBack';
import { useSessionMarkers } from '../hooks/useSessionMarkers';

interface DeletedMarkersScreenProps {
  sessionId: string;
}

export function DeletedMarkersScreen({ sessionId }: DeletedMarkersScreenProps): ReactNode {
  const { t } = useTranslation();
  const query = useSessionMarkers(sessionId);
  const parentHref = `/sessions/${sessionId}/markers`;
  const goBack = useGoBack(parentHref);
  const header = (
    <ScreenHeader
      title={t('markers.deletedTitle')}
      subtitle={query.data?.session.name}
      fallbackHref={parentHref}
    />
  );

  if (query.status !== 'ready') return <PendingScreen header={header} query={query} />;
  return (
    <Screen header={header} body="list">
      <DeletedMarkerList markers={query.data.deletedMarkers} session={query.data.session} onClose={goBack} />
    </Screen>
  );
}
