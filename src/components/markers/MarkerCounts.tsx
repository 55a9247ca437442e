import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MARKER_TYPES, type MarkerType } from '../../domain/markers/types';
import { Badge } from '../ui';
import { MARKER_APPEARANCE } from './markerAppearance';

interface MarkerCountsProps {
  countsByType: Record<MarkerType, number>;
}

export function MarkerCounts({ countsByType }: MarkerCountsProps): ReactNode {
  const label = MARKER_TYPES.map((type) => `${type} ${countsByType[type]}`).join(', ');
  return (
    <View accessible role="img" aria-label={label} style={styles.counts}>
      {MARKER_TYPES.map((type) => (
        <Badge key={type} {...MARKER_APPEARANCE[type]} label={String(countsByType[type])} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  counts: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
