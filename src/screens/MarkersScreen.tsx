import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MarkerBrowser } from '../components/review/MarkerBrowser';
import { EmptyState, IconButton, PendingScreen, Screen, ScreenHeader } from '../components/ui';
import { EMPTY_FILTER } from '../domain/review';
import { useLayout } from '../hooks/useLayout';
import { useSessionMarkers } from '../hooks/useSessionMarkers';

interface MarkersScreenProps {
  sessionId: string;
}

export function MarkersScreen({ sessionId }: MarkersScreenProps): ReactNode {
  const { t } = useTranslation();
  const { isLandscape } = useLayout();
  const query = useSessionMarkers(sessionId);
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const [isSearching, setIsSearching] = useState(false);
  const sessionHref = `/sessions/${sessionId}`;
  const hasMarkers = (query.data?.markers.length ?? 0) > 0;
  const deletedCount = query.data?.deletedMarkers.length ?? 0;

  function toggleSearch(): void {
    setIsSearching(!isSearching);
    setFilter({ ...filter, query: '' });
  }

  const actions = (
    <>
      {deletedCount > 0 && (
        <IconButton
          icon="trash-outline"
          iconSize={22}
          label={t('markers.deletedCount', { total: deletedCount })}
          onPress={() => router.navigate(`${sessionHref}/deleted`)}
        />
      )}
      {hasMarkers && (
        <>
          <IconButton
            icon={isSearching ? 'close' : 'search-outline'}
            label={isSearching ? t('markers.closeSearch') : t('markers.search')}
            onPress={toggleSearch}
          />
          <IconButton
            icon="share-outline"
            label={t('common.export')}
            onPress={() => router.navigate(`${sessionHref}/export`)}
          />
        </>
      )}
    </>
  );
  const header = (
    <ScreenHeader
      title={t('markers.listTitle')}
      subtitle={query.data?.session.name}
      fallbackHref={sessionHref}
      actions={actions}
    />
  );

  if (query.status !== 'ready') return <PendingScreen header={header} query={query} />;
  if (!hasMarkers) {
    return (
      <Screen header={header}>
        <EmptyState
          icon="list-outline"
          title={t('markers.emptyTitle')}
          message={t('markers.emptyMessage')}
          primaryAction={{ label: t('markers.openSession'), onPress: () => router.dismissTo(sessionHref) }}
        />
      </Screen>
    );
  }
  return (
    <Screen header={header} body="list" isFullWidth={isLandscape}>
      <MarkerBrowser
        markers={query.data.markers}
        session={query.data.session}
        filter={filter}
        isSearching={isSearching}
        onFilterChange={setFilter}
      />
    </Screen>
  );
}
