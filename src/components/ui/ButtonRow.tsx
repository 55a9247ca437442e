import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme';

interface ButtonRowProps {
  children: ReactNode;
}

/** Lays buttons out side by side at equal widths. */
export function ButtonRow({ children }: ButtonRowProps): ReactNode {
  return (
    <View style={styles.row}>
      {Children.map(children, (button) => button && <View style={styles.cell}>{button}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  cell: { flex: 1 },
});
