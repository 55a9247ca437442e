import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Camera, Session } from '../../domain/sessions/types';
import { useClockAccessibility } from '../../hooks/useClockAccessibility';
import { useLayout } from '../../hooks/useLayout';
import { useTheme } from '../../hooks/useTheme';
import { SPACING } from '../../theme';
import { getCalibrateHref } from '../calibrate/calibrateHref';
import { CameraClock } from '../timecode/CameraClock';
import { getTimecodeFontSize, ListGroup, Touchable } from '../ui';
import type { SessionMetrics } from './sessionMetrics';

/** The clock's side padding and the card's border. */
const CARD_INSET = 2 * (SPACING.lg + 1);

interface ClockButtonProps {
  session: Session;
  camera: Camera;
  fontSize: number;
  isDense: boolean;
}

function ClockButton({ session, camera, ...clockProps }: ClockButtonProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const accessibilityProps = useClockAccessibility(camera, session.frameRate);
  return (
    <Touchable
      {...accessibilityProps}
      accessibilityHint={t('session.calibrateHint')}
      onPress={() => router.navigate(getCalibrateHref(session.id, camera))}
      pressedStyle={{ backgroundColor: colors.control }}
    >
      <CameraClock {...clockProps} camera={camera} frameRate={session.frameRate} isPressable />
    </Touchable>
  );
}

interface ClockCardProps {
  session: Session;
  metrics: SessionMetrics;
}

export function ClockCard({ session, metrics }: ClockCardProps): ReactNode {
  const { width } = useLayout();
  const [measuredWidth, setMeasuredWidth] = useState<number | null>(null);
  const cardWidth = measuredWidth ?? width - 2 * SPACING.lg;
  const fontSize = Math.min(metrics.maxClockFontSize, getTimecodeFontSize(cardWidth - CARD_INSET));

  return (
    <ListGroup onLayout={(event) => setMeasuredWidth(event.nativeEvent.layout.width)}>
      {session.cameras.map((camera) => (
        <ClockButton
          key={camera.id}
          session={session}
          camera={camera}
          fontSize={fontSize}
          isDense={metrics.isDense}
        />
      ))}
    </ListGroup>
  );
}
