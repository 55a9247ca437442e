import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, type AccessibilityProps } from 'react-native';

import type { Camera } from '../domain/sessions/types';
import { formatTimecode, type FrameRate } from '../domain/timecode';
import { formatShortOffset, formatSyncState, getSyncState } from '../i18n/syncStatus';
import { useServices } from './useServices';

/**
 * Returns the screen reader props of a camera's clock. The label holds nothing that ticks, because each
 * change would be spoken. An action speaks the timecode and the age of the calibration on request.
 */
export function useClockAccessibility(camera: Camera, frameRate: FrameRate): AccessibilityProps {
  const { t } = useTranslation();
  const { clock, cameraClocks } = useServices();
  const { source } = camera;
  const state = getSyncState(camera, clock.hasRestartedSince);
  const labelParts = [
    t('common.camera', { label: camera.label }),
    t(`session.kinds.${source.kind}`),
    formatShortOffset(source, frameRate),
    t(`session.status.${state}`),
  ];

  function announceTimecode(): void {
    const nowMs = clock.getNowMs();
    const timecode = formatTimecode(cameraClocks.getFrames(source, frameRate, nowMs), frameRate);
    const stateText = formatSyncState(t, state, nowMs - (source.lastLockMs ?? nowMs));
    AccessibilityInfo.announceForAccessibility(`${timecode}, ${stateText}`);
  }

  return {
    'aria-label': labelParts.filter(Boolean).join(', '),
    accessibilityActions: [{ name: 'readTimecode', label: t('session.readTimecode') }],
    onAccessibilityAction: announceTimecode,
  };
}
