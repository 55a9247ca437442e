import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Icon, IconTile, Text, TimecodeText, type IconName } from '../../src/components/ui';
import { ThemeProvider } from '../../src/contexts/ThemeContext';
import type { WatchSession } from '../../src/domain/watch/state';
import { COLORS, SPACING } from '../../src/theme';
import type { FakeWatch } from '../watch.fake';
import { WatchButton } from './WatchButton';
import { formatWatchTimecode, getOpenRanges, getPhoneMs } from './watchDisplay';

const REFRESH_INTERVAL_MS = 40;

interface WatchProps {
  watch: FakeWatch;
}

function StatusRow({ watch, session }: WatchProps & { session: WatchSession }): ReactNode {
  const { status, outbox } = useStore(watch.store);
  const isOffline = status !== 'connected';
  const idleText = isOffline ? 'Offline' : session.name;
  const dotColor = session.isRecording ? COLORS.dark.ng.text : COLORS.dark.secondaryText;

  return (
    <View style={styles.statusRow}>
      <View style={[styles.dot, { backgroundColor: dotColor }]} />
      <Text variant="badge" tone={session.isRecording ? 'primary' : 'secondary'}>
        {session.isRecording ? 'REC' : 'Standby'}
      </Text>
      {session.cameraTarget !== null && (
        <Text variant="badge" tone="accent">
          {session.cameraTarget === 'both' ? 'A+B' : session.cameraTarget}
        </Text>
      )}
      <Text
        variant="badge"
        tone={isOffline || outbox.length > 0 ? 'keep' : 'secondary'}
        align="right"
        numberOfLines={1}
        style={styles.fill}
      >
        {outbox.length > 0 ? `${outbox.length} queued` : idleText}
      </Text>
      {isOffline && <Icon name="unlink" size={12} tone="keep" />}
    </View>
  );
}

function Message({ icon, title, detail }: { icon: IconName; title: string; detail: string }): ReactNode {
  return (
    <View style={styles.message}>
      <IconTile icon={icon} tone="accent" size={48} />
      <Text variant="bodyStrong">{title}</Text>
      <Text variant="caption" tone="secondary" align="center">
        {detail}
      </Text>
    </View>
  );
}

function WatchScreen({ watch }: WatchProps): ReactNode {
  const { status, state, outbox } = useStore(watch.store);
  const [now, setNow] = useState(watch.readTime);

  useEffect(() => {
    const timer = setInterval(() => setNow(watch.readTime()), REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [watch]);

  if (!state?.session) {
    return status === 'connected' ? (
      <Message icon="film-outline" title="No session" detail="Open a session in Circletake on your iPhone." />
    ) : (
      <Message
        icon="phone-portrait-outline"
        title="iPhone out of reach"
        detail="Move closer to your iPhone and open a session."
      />
    );
  }
  return (
    <>
      <StatusRow watch={watch} session={state.session} />
      <TimecodeText
        testID="watch-clock"
        text={formatWatchTimecode(state.session, getPhoneMs(state.offset, now))}
        fontSize={26}
        style={styles.timecode}
      />
      <View style={styles.buttonRow}>
        <WatchButton type="OK" onTap={watch.tapButton} />
        <WatchButton type="NG" onTap={watch.tapButton} />
      </View>
      <View style={styles.buttonRow}>
        <WatchButton type="KEEP" onTap={watch.tapButton} />
        <WatchButton
          type="RANGE"
          rangeElapsedMs={getOpenRanges({ state, outbox }, now)?.elapsedMs}
          onTap={watch.tapButton}
        />
      </View>
    </>
  );
}

/** Draws what targets/watch shows, from the fake watch's own state and clock. */
export function WatchFace({ watch }: WatchProps): ReactNode {
  return (
    <ThemeProvider mode="dark">
      <View role="group" aria-label="Simulated watch" style={styles.face}>
        <WatchScreen watch={watch} />
      </View>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  face: {
    width: 208,
    height: 248,
    alignSelf: 'center',
    padding: 10,
    paddingTop: 14,
    borderRadius: 42,
    backgroundColor: 'black',
  },
  fill: { flex: 1 },
  statusRow: { flexDirection: 'row', alignItems: 'center', gap: 5, paddingHorizontal: SPACING.sm },
  dot: { width: 8, height: 8, borderRadius: 4 },
  timecode: { alignSelf: 'center' },
  buttonRow: { flex: 1, flexDirection: 'row', gap: 6, marginTop: 6 },
  message: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.sm },
});
