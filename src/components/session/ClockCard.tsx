import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Camera, Session } from '../../domain/sessions/types';
import { useLayout } from '../../hooks/useLayout';
import { useTheme } from '../../hooks/useTheme';
import { SPACING } from '../../theme';
import { CameraClock } from '../timecode/CameraClock';
import { getTimecodeFontSize, ListGroup, Touchable } from '../ui';
import type { SessionMetrics } from './sessionMetrics';

/** The clock's side padding and the card's border. */
const CARD_INSET = 2 * (SPACING.lg + 1);

/** Calibrate opens on the method in use. An uncalibrated camera starts on Offset, which needs no permission. */
function getCalibrateTab({ input, source }: Camera): string {
  return input?.kind ?? (source.kind === 'none' ? 'offset' : source.kind);
}

interface ClockCardProps {
  session: Session;
  metrics: SessionMetrics;
}

export function ClockCard({ session, metrics }: ClockCardProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { width } = useLayout();
  const [measuredWidth, setMeasuredWidth] = useState<number | null>(null);
  const cardWidth = measuredWidth ?? width - 2 * SPACING.lg;
  const fontSize = Math.min(metrics.maxClockFontSize, getTimecodeFontSize(cardWidth - CARD_INSET));

  return (
    <ListGroup onLayout={(event) => setMeasuredWidth(event.nativeEvent.layout.width)}>
      {session.cameras.map((camera) => (
        <Touchable
          key={camera.id}
          aria-label={`${t('common.camera', { label: camera.label })}, ${t(`session.kinds.${camera.source.kind}`)}`}
          accessibilityHint={t('session.calibrateHint')}
          onPress={() =>
            router.push(`/sessions/${session.id}/calibrate/${camera.label}/${getCalibrateTab(camera)}`)
          }
          pressedStyle={{ backgroundColor: colors.control }}
        >
          <CameraClock
            camera={camera}
            frameRate={session.frameRate}
            fontSize={fontSize}
            isDense={metrics.isDense}
            isPressable
          />
        </Touchable>
      ))}
    </ListGroup>
  );
}
