import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLayout } from '../../hooks/useLayout';
import { SPACING } from '../../theme';
import { FrozenPhoto } from './PhotoFrame';

/** Keeps the photo in view while the user checks or types its value: above `children`, or beside them. */
export function PhotoWithControls({
  photoUri,
  children,
}: PropsWithChildren<{ photoUri: string }>): ReactNode {
  const { isShort, isLandscape } = useLayout();
  const gap = isShort ? SPACING.sm : SPACING.md;
  return (
    <View style={[styles.layout, isLandscape && styles.columns, { gap }]}>
      <FrozenPhoto photoUri={photoUri} />
      <View style={[isLandscape && styles.controlColumn, { gap }]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  layout: { flexGrow: 1 },
  columns: { flexDirection: 'row', flexWrap: 'wrap', alignContent: 'stretch' },
  // Six keys of 44 pt.
  controlColumn: { width: 288 },
});
