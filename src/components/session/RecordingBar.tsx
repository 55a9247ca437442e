import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Session } from '../../domain/sessions/types';
import { formatDuration } from '../../domain/timecode';
import type { Action } from '../../hooks/useAction';
import { useLayout } from '../../hooks/useLayout';
import { useRecordingSession } from '../../hooks/useLiveSession';
import { useServices } from '../../hooks/useServices';
import { useTheme } from '../../hooks/useTheme';
import { useElapsedMs } from '../../hooks/useTicker';
import { CONTROL_MAX_FONT_SCALE, SPACING } from '../../theme';
import { Button, Card, Dialog, Text } from '../ui';

const SINGLE_LINE = { numberOfLines: 1, maxFontSizeMultiplier: CONTROL_MAX_FONT_SCALE };

function RecordingTime({ sinceMs }: { sinceMs: number }): ReactNode {
  return (
    <Text {...SINGLE_LINE} aria-hidden variant="monoSmall" tone="secondary">
      {formatDuration(useElapsedMs(sinceMs))}
    </Text>
  );
}

interface RecordingBarProps {
  session: Session;
  isDense: boolean;
  action: Action;
}

export function RecordingBar({ session, isDense, action }: RecordingBarProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { isLandscape } = useLayout();
  const { recording } = useServices();
  const recordingSession = useRecordingSession();
  const [interruptedName, setInterruptedName] = useState<string | null>(null);
  const { recordingSinceMs } = session;
  const isRecording = recordingSinceMs !== null;

  function startRecording(): void {
    setInterruptedName(null);
    void action.run(() => recording.startRecording(session.id));
  }

  function handleToggle(): void {
    if (isRecording) void action.run(() => recording.stopRecording(session.id));
    else if (recordingSession !== null) setInterruptedName(recordingSession.name);
    else startRecording();
  }

  return (
    <Card
      isPadded={false}
      tone={isRecording ? 'ng' : undefined}
      style={[styles.bar, isDense && styles.denseBar, isLandscape && styles.landscapeBar]}
    >
      <View style={styles.state}>
        <View
          style={[styles.dot, { backgroundColor: isRecording ? colors.ng.text : colors.secondaryText }]}
        />
        <Text {...SINGLE_LINE} variant="bodyStrong" style={styles.label}>
          {t(isRecording ? 'session.recording' : 'session.notRecording')}
        </Text>
        {isRecording && <RecordingTime sinceMs={recordingSinceMs} />}
      </View>
      <Button
        size="small"
        variant={isRecording ? 'secondary' : 'primary'}
        icon={isRecording ? 'stop' : 'radio-button-on'}
        label={t(isRecording ? 'session.stop' : 'session.record')}
        onPress={handleToggle}
        style={isDense && styles.denseButton}
      />
      <Dialog
        isVisible={interruptedName !== null}
        title={t('session.switchTitle', { name: interruptedName })}
        message={t('session.switchMessage')}
        confirmLabel={t('session.switchConfirm')}
        onConfirm={startRecording}
        onCancel={() => setInterruptedName(null)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SPACING.xs,
    paddingLeft: SPACING.lg,
  },
  denseBar: { padding: 0, paddingLeft: SPACING.md },
  // The marker buttons are on the right, and Stop stays away from them.
  landscapeBar: { flexDirection: 'row-reverse', paddingLeft: 0, gap: SPACING.lg },
  denseButton: { borderRadius: 0, borderWidth: 0, paddingHorizontal: SPACING.lg },
  dot: { width: 12, height: 12, borderRadius: 6 },
  state: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  label: { flexShrink: 1 },
});
