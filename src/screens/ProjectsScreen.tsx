import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { HomeHeader } from '../components/projects/HomeHeader';
import { NewProjectDialog } from '../components/projects/NewProjectDialog';
import { ProjectCard } from '../components/projects/ProjectCard';
import { ProjectMenu } from '../components/projects/ProjectMenu';
import { RecordingCard } from '../components/projects/RecordingCard';
import { Welcome } from '../components/projects/Welcome';
import { Button, Fab, PendingScreen, Screen, Text, useListContentStyle } from '../components/ui';
import { WatchNotice } from '../components/watch/WatchNotice';
import type { Project } from '../domain/sessions/types';
import { useRecordingSession } from '../hooks/useLiveSession';
import { useQuery } from '../hooks/useQuery';
import { SPACING } from '../theme';

function ListHeader(): ReactNode {
  const { t } = useTranslation();
  const recordingSession = useRecordingSession();
  return (
    <View style={styles.stack}>
      <Text role="heading" variant="display">
        {t('projects.title')}
      </Text>
      <WatchNotice />
      {recordingSession && <RecordingCard session={recordingSession} />}
    </View>
  );
}

export function ProjectsScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useQuery('projects', ({ projects }) => projects.listProjects());
  const contentStyle = useListContentStyle({ hasFab: true });
  const [isCreating, setIsCreating] = useState(false);
  const [menuProject, setMenuProject] = useState<Project | null>(null);

  if (query.status !== 'ready')
    return <PendingScreen header={<HomeHeader />} query={query} canGoHome={false} />;

  return (
    <>
      {query.data.length === 0 ? (
        <Screen
          header={<HomeHeader />}
          footer={<Button label={t('projects.createFirst')} icon="add" onPress={() => setIsCreating(true)} />}
        >
          <WatchNotice />
          <Welcome />
        </Screen>
      ) : (
        <Screen
          header={<HomeHeader />}
          body="list"
          fab={<Fab label={t('projects.newProject')} onPress={() => setIsCreating(true)} />}
        >
          <FlatList
            data={query.data}
            contentContainerStyle={[contentStyle, styles.stack]}
            ListHeaderComponent={ListHeader}
            renderItem={({ item: project }) => (
              <ProjectCard
                project={project}
                onPress={() => router.navigate(`/projects/${project.id}`)}
                onOpenMenu={() => setMenuProject(project)}
              />
            )}
          />
        </Screen>
      )}
      <NewProjectDialog isVisible={isCreating} onClose={() => setIsCreating(false)} />
      {menuProject && <ProjectMenu project={menuProject} onClose={() => setMenuProject(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  stack: { gap: SPACING.md },
});
