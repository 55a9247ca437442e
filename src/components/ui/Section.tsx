import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme';
import { SectionHeader } from './SectionHeader';

interface SectionProps {
  title: string;
  children: ReactNode;
}

/** A titled group in a form or a settings list. */
export function Section({ title, children }: SectionProps): ReactNode {
  return (
    <View style={styles.section}>
      <SectionHeader title={title} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm, marginTop: SPACING.sm },
});
