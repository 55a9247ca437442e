import { router } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Clock } from '../../src/adapters/clock/types';
import type { LiveActivityContent } from '../../src/adapters/liveActivity/types';
import { MARKER_APPEARANCE } from '../../src/components/markers/markerAppearance';
import { Badge, Card, Icon, Logo, Text, Touchable } from '../../src/components/ui';
import { formatDuration } from '../../src/domain/timecode';
import { SPACING } from '../../src/theme';

const REDRAW_INTERVAL_MS = 200;

interface LiveActivityPreviewProps {
  content: LiveActivityContent;
  clock: Clock;
}

/** Draws `content` like the lock screen, which counts up from the origin without the app's help. */
export function LiveActivityPreview({ content, clock }: LiveActivityPreviewProps): ReactNode {
  const [wallClockMs, setWallClockMs] = useState(clock.getWallClockMs);
  const { lastMarker } = content;

  useEffect(() => {
    const timer = setInterval(() => setWallClockMs(clock.getWallClockMs()), REDRAW_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [clock]);

  return (
    <Touchable
      aria-label="Live activity preview"
      onPress={() => router.navigate(content.url.replace('circletake:/', ''))}
    >
      <Card>
        <View style={styles.row}>
          <Logo size={22} />
          <Text variant="label" numberOfLines={1} style={styles.fill}>
            {content.title}
          </Text>
          <Badge label={content.stateLabel} tone="ng" icon="ellipse" />
        </View>
        <View style={styles.row}>
          {content.cameraLabel !== null && (
            <Text variant="heading" tone="secondary">
              {content.cameraLabel}
            </Text>
          )}
          <Text variant="mono" style={styles.timecode}>
            {formatDuration(wallClockMs - content.timecodeOriginAt)}
          </Text>
        </View>
        <View style={styles.row}>
          {lastMarker !== null && (
            <>
              <Icon
                name={MARKER_APPEARANCE[lastMarker.type].icon}
                tone={MARKER_APPEARANCE[lastMarker.type].tone}
                size={14}
              />
              <Text variant="badge" tone={MARKER_APPEARANCE[lastMarker.type].tone}>
                {lastMarker.type}
              </Text>
              <Text variant="monoSmall">{lastMarker.timecode}</Text>
            </>
          )}
          <Text variant="caption" tone="secondary" align="right" style={styles.fill}>
            {content.markerCountLabel}
          </Text>
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  fill: { flex: 1 },
  timecode: { fontSize: 40, lineHeight: 48 },
});
