import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ViewfinderHandle } from '../../adapters/camera/types';
import { useCalibrateTarget } from '../../hooks/useCalibrateTarget';
import { useLayout } from '../../hooks/useLayout';
import { useAdapters, useServices } from '../../hooks/useServices';
import { useTheme } from '../../hooks/useTheme';
import { RADII, SPACING } from '../../theme';
import { CalibrateTab } from '../calibrate/CalibrateTab';
import { Button, IconButton, Text } from '../ui';
import { PhotoFrame } from './PhotoFrame';

const MAX_ZOOM_LEVEL = 5;
/** A camera that another app holds reports neither success nor failure. */
const CAMERA_START_TIMEOUT_MS = 10_000;

export function ViewfinderStep({ isCapturing }: { isCapturing: boolean }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { isLandscape } = useLayout();
  const { Viewfinder } = useAdapters();
  const { photo } = useServices();
  const { session } = useCalibrateTarget();
  const viewfinderRef = useRef<ViewfinderHandle>(null);
  const [isReady, setIsReady] = useState(false);
  const [zoomLevel, setZoomLevel] = useState(0);

  useEffect(() => {
    if (isReady) return;
    const timer = setTimeout(photo.reportCameraUnavailable, CAMERA_START_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isReady, photo]);

  function handleShutter(): void {
    if (viewfinderRef.current) void photo.readDisplay(viewfinderRef.current, session.frameRate);
  }

  const zoomButtonStyle = [
    styles.zoomButton,
    { backgroundColor: colors.control, borderColor: colors.border },
  ];
  return (
    <CalibrateTab
      footer={
        <View style={styles.controls}>
          <IconButton
            icon="remove"
            tone="primary"
            label={t('photo.zoomOut')}
            isDisabled={zoomLevel === 0}
            onPress={() => setZoomLevel(zoomLevel - 1)}
            style={zoomButtonStyle}
          />
          <Button
            label={t('photo.takePhoto')}
            icon="camera-outline"
            isDisabled={!isReady}
            isBusy={isCapturing}
            onPress={handleShutter}
            style={styles.shutter}
          />
          <IconButton
            icon="add"
            tone="primary"
            label={t('photo.zoomIn')}
            isDisabled={zoomLevel === MAX_ZOOM_LEVEL}
            onPress={() => setZoomLevel(zoomLevel + 1)}
            style={zoomButtonStyle}
          />
        </View>
      }
    >
      <PhotoFrame>
        <Viewfinder
          ref={viewfinderRef}
          zoom={zoomLevel / MAX_ZOOM_LEVEL}
          onReady={() => setIsReady(true)}
          onUnavailable={photo.reportCameraUnavailable}
        />
        <View style={[StyleSheet.absoluteFill, styles.guideLayer]}>
          <View style={styles.guide} />
        </View>
      </PhotoFrame>
      <Text variant="caption" tone="secondary">
        {t('photo.aimInstructions')} {!isLandscape && t('calibrate.freeRun')}
      </Text>
    </CalibrateTab>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  shutter: { flex: 1 },
  zoomButton: { width: 52, height: 52, borderRadius: RADII.md, borderWidth: 1 },
  guideLayer: { alignItems: 'center', justifyContent: 'center' },
  // White with the surroundings dimmed, so that it shows on any subject in both themes.
  guide: {
    width: '82%',
    aspectRatio: 3.6,
    borderWidth: 2,
    borderColor: '#ffffff',
    borderRadius: RADII.md,
    boxShadow: '0 0 0 600px rgba(0, 0, 0, 0.4)',
  },
});
