import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { LiveSession } from '../../domain/sessions/types';
import { useQuery } from '../../hooks/useQuery';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { useServices } from '../../hooks/useServices';
import { CONTROL_MAX_FONT_SCALE, MIN_TARGET_SIZE, SPACING } from '../../theme';
import { MARKER_ROW_HEIGHT, MarkerRow } from '../markers/MarkerRow';
import { MarkerStrip } from '../markers/MarkerStrip';
import { Card, Divider, SectionHeader, Text, Touchable } from '../ui';
import { SlideIn } from './SlideIn';

/** The strip draws this many of the newest markers, so that its cost does not grow with the session. */
const STRIP_MARKER_COUNT = 30;

const HEADER_HEIGHT = 24;
/** In less height than this, the list would show a row cut through its text. */
const MIN_LIST_HEIGHT = 44;

function RecentStrip({ sessionId }: { sessionId: string }): ReactNode {
  const { data } = useQuery(sessionId, ({ markers }) =>
    markers.listStripMarkers(sessionId, STRIP_MARKER_COUNT),
  );
  return (
    <Card style={styles.strip}>
      <MarkerStrip size="large" markers={data ?? []} />
    </Card>
  );
}

function NoMarkers(): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.empty}>
      <Text variant="bodyStrong" align="center" maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}>
        {t('session.emptyTitle')}
      </Text>
      <Text variant="caption" tone="secondary" align="center" maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}>
        {t('session.emptyMessage')}
      </Text>
    </View>
  );
}

function AllMarkersLink({ session }: { session: LiveSession }): ReactNode {
  const { t } = useTranslation();
  const count = session.markerCount;
  return (
    <Touchable
      aria-label={t('session.allMarkersLabel', { count })}
      onPress={() => router.navigate(`/sessions/${session.id}/markers`)}
      // It grows downwards only, so that it never takes a touch from the marker buttons above it.
      hitSlop={{ bottom: MIN_TARGET_SIZE - HEADER_HEIGHT, left: SPACING.lg }}
      style={styles.link}
    >
      <Text variant="label" tone="accent" maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}>
        {t('session.allMarkers', { count })}
      </Text>
    </Touchable>
  );
}

function RecentList({ session }: { session: LiveSession }): ReactNode {
  const { clock } = useServices();
  const isMotionReduced = useReducedMotion();
  const [mountedMs] = useState(clock.getNowMs);
  return (
    <Card isPadded={false} style={styles.list}>
      <ScrollView>
        {session.recentMarkers.map((marker, index) => (
          <SlideIn
            key={marker.id}
            distance={isMotionReduced || marker.monotonicMs <= mountedMs ? 0 : MARKER_ROW_HEIGHT}
          >
            {index > 0 && <Divider />}
            <MarkerRow
              marker={marker}
              frameRate={session.frameRate}
              hasCameraLabels={session.cameraMode === 'dual'}
              onPress={() => router.navigate(`/markers/${marker.id}`)}
            />
          </SlideIn>
        ))}
      </ScrollView>
    </Card>
  );
}

interface RecentMarkersProps {
  session: LiveSession;
  hasStrip: boolean;
}

/** Takes the height that the buttons and the notices leave, and drops each part that does not fit. */
export function RecentMarkers({ session, hasStrip }: RecentMarkersProps): ReactNode {
  const { t } = useTranslation();
  const [height, setHeight] = useState(Infinity);
  return (
    <View style={styles.container} onLayout={(event) => setHeight(event.nativeEvent.layout.height)}>
      {session.markerCount === 0 ? (
        height >= MIN_LIST_HEIGHT && <NoMarkers />
      ) : (
        <>
          {height >= HEADER_HEIGHT && (
            <SectionHeader
              title={t('session.recent')}
              trailing={<AllMarkersLink session={session} />}
              style={styles.header}
            />
          )}
          {hasStrip && <RecentStrip sessionId={session.id} />}
          {height >= HEADER_HEIGHT + MIN_LIST_HEIGHT && <RecentList session={session} />}
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, gap: SPACING.xs, overflow: 'hidden' },
  header: { zIndex: 1 },
  link: {
    minHeight: HEADER_HEIGHT,
    minWidth: MIN_TARGET_SIZE,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
  empty: { flex: 1, justifyContent: 'center', gap: 2 },
  list: { flexShrink: 1 },
  strip: { marginBottom: SPACING.sm },
});
