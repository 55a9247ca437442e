import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Session } from '../../domain/sessions/types';
import { useTheme } from '../../hooks/useTheme';
import { SPACING } from '../../theme';
import { RunningTimecode } from '../timecode/RunningTimecode';
import { Card, Icon, Text, Touchable } from '../ui';

interface RecordingCardProps {
  session: Session;
}

/** Leads back to the session that is recording. */
export function RecordingCard({ session }: RecordingCardProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const title = t('projects.recording', { name: session.name });
  const [camera] = session.cameras;
  return (
    <Card tone="ng" isPadded={false}>
      <Touchable
        aria-label={title}
        onPress={() => router.navigate(`/sessions/${session.id}`)}
        style={styles.content}
        pressedStyle={{ backgroundColor: colors.control }}
      >
        <View style={styles.titleRow}>
          <Icon name="ellipse" size={14} tone="ng" />
          <Text variant="bodyStrong" numberOfLines={1} style={styles.title}>
            {title}
          </Text>
          <Icon name="chevron-forward" size={16} />
        </View>
        {camera && (
          <RunningTimecode
            source={camera.source}
            frameRate={session.frameRate}
            fontSize={32}
            testID="recording-clock"
          />
        )}
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { gap: 2, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  title: { flex: 1 },
});
