import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isRecording } from '../../domain/sessions';
import type { SessionSummary } from '../../domain/sessions/types';
import { useFormatters } from '../../hooks/useFormatters';
import { useTheme } from '../../hooks/useTheme';
import { SPACING } from '../../theme';
import { MarkerCounts } from '../markers/MarkerCounts';
import { MarkerStrip } from '../markers/MarkerStrip';
import { Badge, Card, IconButton, Text, Touchable } from '../ui';
import { MoreButton } from './MoreButton';

/** Keeps content clear of the buttons in the card's corners. */
const CORNER_BUTTON_CLEARANCE = SPACING.xxl;

interface SessionCardProps {
  session: SessionSummary;
  onPress: () => void;
  onOpenMenu: () => void;
  onExport: () => void;
}

export function SessionCard({ session, onPress, onOpenMenu, onExport }: SessionCardProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDateTime } = useFormatters();
  const { name, markerCount } = session;
  const details = [
    formatDateTime(session.createdAt),
    t(`projects.cameraMode.${session.cameraMode}`),
    t('common.markerCount', { count: markerCount }),
  ].join(' · ');
  const title = isRecording(session) ? t('projects.recording', { name }) : name;

  return (
    <Card isPadded={false}>
      <Touchable
        aria-label={`${title}, ${details}`}
        onPress={onPress}
        style={styles.content}
        pressedStyle={{ backgroundColor: colors.control }}
      >
        <View style={styles.besideButton}>
          <View style={styles.titleRow}>
            <Text variant="heading" numberOfLines={2} style={styles.title}>
              {name}
            </Text>
            {isRecording(session) && <Badge tone="ng" icon="ellipse" label={t('projects.recordingBadge')} />}
          </View>
          <Text variant="caption" tone="secondary">
            {details}
          </Text>
        </View>
        {markerCount > 0 && (
          <>
            <MarkerStrip markers={session.stripMarkers} />
            <View style={styles.besideButton}>
              <MarkerCounts countsByType={session.countsByType} />
            </View>
          </>
        )}
      </Touchable>
      <MoreButton name={name} onPress={onOpenMenu} style={styles.moreButton} />
      {markerCount > 0 && (
        <IconButton
          icon="share-outline"
          iconSize={22}
          tone="accent"
          label={t('projects.exportSession', { name })}
          onPress={onExport}
          style={styles.exportButton}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { gap: 10, paddingHorizontal: SPACING.lg, paddingVertical: 14 },
  besideButton: { paddingRight: CORNER_BUTTON_CLEARANCE },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, minHeight: 26 },
  title: { flex: 1 },
  moreButton: { position: 'absolute', top: 5, right: SPACING.xs },
  exportButton: { position: 'absolute', bottom: 5, right: SPACING.xs },
});
