import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';

export const DIVIDER_HEIGHT = 1;

export function Divider(): ReactNode {
  const { colors } = useTheme();
  return <View style={{ height: DIVIDER_HEIGHT, backgroundColor: colors.border }} />;
}
