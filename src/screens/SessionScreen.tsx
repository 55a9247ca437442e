import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CameraTargetControl } from '../components/session/CameraTargetControl';
import { ClockCard } from '../components/session/ClockCard';
import { MarkerPad } from '../components/session/MarkerPad';
import { RecentMarkers } from '../components/session/RecentMarkers';
import { RecordingBar } from '../components/session/RecordingBar';
import { getSessionMetrics } from '../components/session/sessionMetrics';
import { SessionNotices } from '../components/session/SessionNotices';
import { SessionUnavailable } from '../components/session/SessionUnavailable';
import { Badge, IconButton, Screen, ScreenHeader } from '../components/ui';
import type { LiveSession } from '../domain/sessions/types';
import { useAction } from '../hooks/useAction';
import { useFormatters } from '../hooks/useFormatters';
import { useLayout } from '../hooks/useLayout';
import { useOpenedSession } from '../hooks/useLiveSession';
import { useSettings } from '../hooks/useSettings';
import { SPACING } from '../theme';

/** The recent list shrinks to this height, which is the room that a toast needs below the buttons. */
const MIN_LOG_HEIGHT = 56;

function SessionHeader({ session }: { session: LiveSession }): ReactNode {
  const { t } = useTranslation();
  const { formatFrameRate } = useFormatters();
  const { reactionTimeSeconds: seconds } = useSettings();
  return (
    <ScreenHeader
      title={session.name}
      subtitle={`${formatFrameRate(session.frameRate)} · ${session.projectName}`}
      fallbackHref={`/projects/${session.projectId}`}
      actions={
        <>
          {seconds > 0 && (
            <Badge
              tone="accent"
              icon="play-back"
              label={t('session.reactionTime', { seconds })}
              accessible
              aria-label={t('session.reactionTimeLabel', { seconds })}
            />
          )}
          <IconButton
            icon="share-outline"
            label={t('common.export')}
            onPress={() => router.push(`/sessions/${session.id}/export`)}
          />
        </>
      }
    />
  );
}

function MarkingView({ session }: { session: LiveSession }): ReactNode {
  const action = useAction();
  const isDual = session.cameraMode === 'dual';
  const metrics = getSessionMetrics(useLayout(), isDual);
  const { arrangement, gap } = metrics;

  const pad = <MarkerPad session={session} metrics={metrics} />;
  const log = (
    <View style={[styles.log, arrangement === 'stack' && styles.stackedLog]}>
      <RecentMarkers session={session} hasStrip={arrangement === 'columns'} />
      <SessionNotices session={session} action={action} />
    </View>
  );

  return (
    <Screen
      body="fixed"
      isFullWidth
      header={<SessionHeader session={session} />}
      contentStyle={[styles.columns, { gap: arrangement === 'columns' ? SPACING.xl : gap }]}
    >
      <View style={{ flex: arrangement === 'columns' ? 1.5 : 1, gap }}>
        <RecordingBar session={session} isDense={metrics.isDense} action={action} />
        <ClockCard session={session} metrics={metrics} />
        {isDual && <CameraTargetControl session={session} action={action} />}
        {arrangement !== 'landscape' && pad}
        {arrangement !== 'columns' && log}
      </View>
      {arrangement === 'landscape' && pad}
      {arrangement === 'columns' && log}
    </Screen>
  );
}

export function SessionScreen(): ReactNode {
  const { sessionId } = useLocalSearchParams<{ sessionId: string }>();
  const { session, failure, retry } = useOpenedSession(sessionId);
  return session === null ? (
    <SessionUnavailable failure={failure} onRetry={retry} />
  ) : (
    <MarkingView session={session} />
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row' },
  log: { flex: 1 },
  // A long notice is clipped rather than drawn over a marker button.
  stackedLog: { minHeight: MIN_LOG_HEIGHT, overflow: 'hidden' },
});
