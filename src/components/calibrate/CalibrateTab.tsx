import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useLayout } from '../../hooks/useLayout';
import { SPACING } from '../../theme';
import { AlertText } from '../ui';

interface CalibrateTabProps {
  /** Pinned below the scrolling children. */
  footer?: ReactNode;
  /** Why the last action failed. It appears above the footer, so no control moves. */
  errorMessage?: string | null;
  children: ReactNode;
}

/** The frame of a tab's content. The Calibrate screen supplies the header, the clock and the margins. */
export function CalibrateTab({ footer, errorMessage, children }: CalibrateTabProps): ReactNode {
  const gap = useLayout().isShort ? SPACING.sm : SPACING.md;
  return (
    <View style={[styles.tab, { gap, paddingTop: gap }]}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={[styles.content, { gap }]}>
        {children}
      </ScrollView>
      {errorMessage ? <AlertText message={errorMessage} /> : null}
      {footer}
    </View>
  );
}

const styles = StyleSheet.create({
  tab: { flex: 1 },
  content: { flexGrow: 1 },
});
