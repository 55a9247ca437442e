import { useEffect, useEffectEvent, useImperativeHandle, useState, type ReactNode } from 'react';
import { Platform, StyleSheet, Text, View } from 'react-native';

import type { ViewfinderComponent, ViewfinderProps } from '../src/adapters/camera/types';
import { SLATE_COLORS, type FakeCamera } from './camera.fake';

const PREVIEW_INTERVAL_MS = 80;

function FakeViewfinder({
  camera,
  ref,
  zoom,
  onReady,
  onUnavailable,
}: ViewfinderProps & { camera: FakeCamera }): ReactNode {
  const [visibleText, setVisibleText] = useState(camera.getVisibleText);
  useImperativeHandle(ref, () => ({ takePhoto: camera.takePhoto }));

  const reportStart = useEffectEvent(() => {
    if (camera.getCondition() === 'unavailable') onUnavailable();
    else onReady();
  });

  useEffect(() => {
    reportStart();
    const timer = setInterval(() => setVisibleText(camera.getVisibleText()), PREVIEW_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [camera]);

  if (visibleText === '') return <View style={[styles.room, styles.paper]} />;
  return (
    <View aria-hidden style={styles.room}>
      <View style={[styles.slate, { transform: [{ scale: 1 + zoom }] }]}>
        <Text allowFontScaling={false} style={styles.digits}>
          {visibleText}
        </Text>
      </View>
    </View>
  );
}

/** Returns a viewfinder that draws what `camera` is pointed at. */
export function createFakeViewfinder(camera: FakeCamera): ViewfinderComponent {
  return function BoundFakeViewfinder(props: ViewfinderProps): ReactNode {
    return <FakeViewfinder camera={camera} {...props} />;
  };
}

const styles = StyleSheet.create({
  room: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: SLATE_COLORS.room },
  paper: { backgroundColor: SLATE_COLORS.paper },
  slate: { paddingHorizontal: 14, paddingVertical: 10, borderRadius: 8, backgroundColor: SLATE_COLORS.body },
  digits: {
    color: SLATE_COLORS.digits,
    fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }),
    fontSize: 28,
    fontWeight: 'bold',
  },
});
