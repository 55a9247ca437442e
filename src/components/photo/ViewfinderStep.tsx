import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ViewfinderHandle } from '../../adapters/camera/types';
import { useCalibrateTarget } from '../../hooks/useCalibrateTarget';
import { useAdapters, useServices } from '../../hooks/useServices';
import { RADII } from '../../theme';
import { CalibrateTab } from '../calibrate/CalibrateTab';
import { FreeRunHint } from '../calibrate/FreeRunHint';
import { Button, Text } from '../ui';
import { PhotoFrame } from './PhotoFrame';
import { MAX_ZOOM_LEVEL, ZoomControl } from './ZoomControl';

/** A camera that another app holds reports neither success nor failure. */
const CAMERA_START_TIMEOUT_MS = 10_000;

export function ViewfinderStep({ isCapturing }: { isCapturing: boolean }): ReactNode {
  const { t } = useTranslation();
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

  return (
    <CalibrateTab
      footer={
        <Button
          label={t('photo.takePhoto')}
          icon="camera-outline"
          isDisabled={!isReady}
          isBusy={isCapturing}
          onPress={handleShutter}
        />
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
        <ZoomControl zoomLevel={zoomLevel} onChange={setZoomLevel} />
      </PhotoFrame>
      <Text variant="caption" tone="secondary" align="center">
        {t('photo.aimInstructions')}
      </Text>
      <FreeRunHint />
    </CalibrateTab>
  );
}

const styles = StyleSheet.create({
  guideLayer: { alignItems: 'center', justifyContent: 'center' },
  // White with the surroundings dimmed, so that it shows on any subject in both themes.
  guide: {
    width: '82%',
    maxWidth: 320,
    height: 80,
    borderWidth: 2,
    borderColor: '#ffffff',
    borderRadius: RADII.md,
    boxShadow: '0 0 0 600px rgba(0, 0, 0, 0.4)',
  },
});
