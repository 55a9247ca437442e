import { router } from 'expo-router';
import { useImperativeHandle, useRef, useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import type { Marker } from '../../domain/markers/types';
import { findNearestMarkerIndex } from '../../domain/review';
import type { Session } from '../../domain/sessions/types';
import { useTheme } from '../../hooks/useTheme';
import { RADII } from '../../theme';
import { getMarkerRowHeight, MarkerRow } from '../markers/MarkerRow';
import { DIVIDER_HEIGHT, useListContentStyle } from '../ui';

export interface MarkerListHandle {
  /** Scrolls to the marker nearest to `monotonicMs`, and highlights it. */
  seekToTime(monotonicMs: number): void;
}

/** With every row's position known, the list jumps to any row without rendering those before it. */
function getRowLayouts(rows: Marker[]): { index: number; offset: number; length: number }[] {
  let nextOffset = 0;
  return rows.map((marker, index) => {
    const layout = { index, offset: nextOffset, length: getMarkerRowHeight(marker) + DIVIDER_HEIGHT };
    nextOffset += layout.length;
    return layout;
  });
}

interface MarkerListProps {
  /** In tap order. The list shows the newest first. */
  markers: Marker[];
  session: Session;
  emptyState: ReactElement;
  /** Renders a control beside each row. */
  renderAction?: (marker: Marker) => ReactNode;
  ref?: Ref<MarkerListHandle>;
}

export function MarkerList({ markers, session, emptyState, renderAction, ref }: MarkerListProps): ReactNode {
  const { colors } = useTheme();
  const contentStyle = useListContentStyle();
  const listRef = useRef<FlatList<Marker>>(null);
  const [highlightedId, setHighlightedId] = useState<string | null>(null);
  const rows = [...markers].reverse();
  const rowLayouts = getRowLayouts(rows);

  useImperativeHandle(ref, () => ({
    seekToTime(monotonicMs) {
      const index = findNearestMarkerIndex(rows, monotonicMs);
      const marker = rows[index];
      if (marker === undefined) return;
      setHighlightedId(marker.id);
      listRef.current?.scrollToIndex({ index, viewPosition: 0.5, animated: false });
    },
  }));

  return (
    <FlatList
      ref={listRef}
      data={rows}
      getItemLayout={(_rows, index) => rowLayouts[index] ?? { index, offset: 0, length: 0 }}
      initialNumToRender={16}
      windowSize={7}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={contentStyle}
      ListEmptyComponent={emptyState}
      renderItem={({ item: marker, index }) => (
        <View
          style={[
            styles.row,
            index === 0 && styles.firstRow,
            index === rows.length - 1 && styles.lastRow,
            {
              borderColor: colors.border,
              backgroundColor: marker.id === highlightedId ? colors.accent.tint : colors.surface,
            },
          ]}
        >
          <View style={styles.marker}>
            <MarkerRow
              marker={marker}
              frameRate={session.frameRate}
              hasCameraLabels={session.cameraMode === 'dual'}
              isNarrow={renderAction !== undefined}
              onPress={() => router.navigate(`/markers/${marker.id}`)}
            />
          </View>
          {renderAction?.(marker)}
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: DIVIDER_HEIGHT,
    borderBottomWidth: 0,
    overflow: 'hidden',
  },
  firstRow: { borderTopLeftRadius: RADII.lg, borderTopRightRadius: RADII.lg },
  lastRow: {
    borderBottomWidth: DIVIDER_HEIGHT,
    borderBottomLeftRadius: RADII.lg,
    borderBottomRightRadius: RADII.lg,
  },
  marker: { flex: 1 },
});
