import { CameraView } from 'expo-camera';
import { useImperativeHandle, useRef, type ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';

import type { CapturedPhoto, ViewfinderProps } from './types';

/**
 * expo-camera's zoom is an exponent of the maximum factor on iOS, which exceeds 100 on recent phones,
 * and a fraction of it on Android. These limits give about 5x on both.
 */
const MAX_ZOOM = Platform.OS === 'ios' ? 0.35 : 0.7;
/** A preset on iOS; Android takes the nearest size. Small photos encode and recognize quickly. */
const PICTURE_SIZE = '1920x1080';

async function takePhoto(cameraView: CameraView | null): Promise<CapturedPhoto> {
  if (cameraView === null) throw new Error('takePhoto was called after the viewfinder unmounted');
  const { uri, exif } = await cameraView.takePictureAsync({ exif: true, shutterSound: false, quality: 0.8 });
  return { uri, exif: exif ?? {} };
}

export function DeviceViewfinder({ ref, zoom, onReady, onUnavailable }: ViewfinderProps): ReactNode {
  const cameraViewRef = useRef<CameraView>(null);
  useImperativeHandle(ref, () => ({ takePhoto: () => takePhoto(cameraViewRef.current) }));

  return (
    <CameraView
      ref={cameraViewRef}
      style={StyleSheet.absoluteFill}
      facing="back"
      flash="off"
      animateShutter={false}
      pictureSize={PICTURE_SIZE}
      zoom={zoom * MAX_ZOOM}
      onCameraReady={onReady}
      onMountError={onUnavailable}
    />
  );
}
