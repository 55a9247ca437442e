import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { RADII } from '../../theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export const FAB_SIZE = 56;

interface FabProps {
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
}

/** The floating button that adds an item. It goes in the `fab` slot of `Screen`. */
export function Fab({ label, onPress }: FabProps): ReactNode {
  const { fill, onFill } = useTheme().colors.accent;
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.fab, { backgroundColor: fill, boxShadow: `0 6px 18px ${fill}59` }]}
    >
      <Icon name="add" size={30} color={onFill} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  fab: {
    width: FAB_SIZE,
    height: FAB_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.full,
  },
});
