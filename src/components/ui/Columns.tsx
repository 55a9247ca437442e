import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { SPACING } from '../../theme';

interface ColumnsProps {
  start: ReactNode;
  end: ReactNode;
}

/** Two groups of content: side by side on a phone in landscape, and stacked otherwise. */
export function Columns({ start, end }: ColumnsProps): ReactNode {
  const { isLandscape } = useLayout();
  const groupStyle = [styles.group, isLandscape && styles.column];
  return (
    <View style={[styles.group, isLandscape && styles.row]}>
      {start ? <View style={groupStyle}>{start}</View> : null}
      <View style={groupStyle}>{end}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACING.md },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
});
