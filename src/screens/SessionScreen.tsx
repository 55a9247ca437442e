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
import type { MarkerType } from '../domain/markers/types';
import type { LiveSession } from '../domain/sessions/types';
import { useAction } from '../hooks/useAction';
import { useExtraTouches } from '../hooks/useExtraTouches';
import { useLayout } from '../hooks/useLayout';
import { useOpenedSession } from '../hooks/useLiveSession';
import { useServices } from '../hooks/useServices';
import { useSettings } from '../hooks/useSettings';
import { formatFrameRate } from '../i18n/formatters';
import { SPACING } from '../theme';

/** The recent list shrinks to this height, which is the room that a toast needs below the buttons. */
const MIN_LOG_HEIGHT = 56;

function SessionHeader({ session }: { session: LiveSession }): ReactNode {
  const { t } = useTranslation();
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
            onPress={() => router.navigate(`/sessions/${session.id}/export`)}
          />
        </>
      }
    />
  );
}

function MarkingView({ session }: { session: LiveSession }): ReactNode {
  const { marking } = useServices();
  const action = useAction();
  const isDual = session.cameraMode === 'dual';
  const metrics = getSessionMetrics(useLayout(), isDual);
  const { arrangement, gap } = metrics;

  function markTap(type: MarkerType, tapMs: number): void {
    void marking.markTap({ id: session.id, cameraTarget: session.cameraTarget }, type, tapMs);
  }

  const { padRef, handleTouchStart } = useExtraTouches(markTap);
  const pad = <MarkerPad ref={padRef} session={session} metrics={metrics} onTap={markTap} />;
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
      onTouchStart={handleTouchStart}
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
  // A long notice is clipped rather than drawn over a marker button.
  log: { flex: 1, justifyContent: 'flex-end', gap: SPACING.xs, overflow: 'hidden' },
  stackedLog: { minHeight: MIN_LOG_HEIGHT },
});
