import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { MoreButton } from '../components/projects/MoreButton';
import { ProjectMenu } from '../components/projects/ProjectMenu';
import { SessionCard } from '../components/projects/SessionCard';
import { SessionMenu } from '../components/projects/SessionMenu';
import { EmptyState, Fab, PendingScreen, Screen, ScreenHeader, useListContentStyle } from '../components/ui';
import type { Session } from '../domain/sessions/types';
import { useProjectQuery } from '../hooks/useProjectQuery';
import { SPACING } from '../theme';

interface ProjectScreenProps {
  projectId: string;
}

export function ProjectScreen({ projectId }: ProjectScreenProps): ReactNode {
  const { t } = useTranslation();
  const query = useProjectQuery(projectId);
  const contentStyle = useListContentStyle({ hasFab: true });
  const [isProjectMenuOpen, setIsProjectMenuOpen] = useState(false);
  const [menuSession, setMenuSession] = useState<Session | null>(null);

  if (query.status !== 'ready')
    return <PendingScreen header={<ScreenHeader fallbackHref="/" />} query={query} />;

  const { project, sessions } = query.data;
  const markerCount = sessions.reduce((sum, session) => sum + session.markerCount, 0);
  const newSessionAction = {
    label: t('projects.newSession'),
    onPress: () => router.navigate(`/projects/${projectId}/new-session`),
  };
  const header = (
    <ScreenHeader
      title={project.name}
      subtitle={`${t('projects.sessionCount', { count: sessions.length })} · ${t('common.markerCount', { count: markerCount })}`}
      fallbackHref="/"
      actions={<MoreButton name={project.name} onPress={() => setIsProjectMenuOpen(true)} />}
    />
  );

  return (
    <>
      {sessions.length === 0 ? (
        <Screen header={header}>
          <EmptyState
            icon="videocam-outline"
            title={t('projects.noSessionsTitle')}
            message={t('projects.noSessionsMessage')}
            primaryAction={{ ...newSessionAction, icon: 'add' }}
          />
        </Screen>
      ) : (
        <Screen header={header} body="list" fab={<Fab {...newSessionAction} />}>
          <FlatList
            data={sessions}
            initialNumToRender={6}
            windowSize={5}
            contentContainerStyle={[contentStyle, styles.list]}
            renderItem={({ item: session }) => (
              <SessionCard
                session={session}
                onPress={() => router.navigate(`/sessions/${session.id}`)}
                onOpenMenu={() => setMenuSession(session)}
                onExport={() => router.navigate(`/sessions/${session.id}/export`)}
              />
            )}
          />
        </Screen>
      )}
      {isProjectMenuOpen && (
        <ProjectMenu
          project={project}
          onDeleted={() => router.dismissTo('/')}
          onClose={() => setIsProjectMenuOpen(false)}
        />
      )}
      {menuSession && <SessionMenu session={menuSession} onClose={() => setMenuSession(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.md },
});
