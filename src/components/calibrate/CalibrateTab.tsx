import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useLayout } from '../../hooks/useLayout';
import { SPACING } from '../../theme';

interface CalibrateTabProps {
  /** Pinned below the scrolling children. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The frame of a tab's content. The Calibrate screen supplies the header, the clock and the margins. */
export function CalibrateTab({ footer, children }: CalibrateTabProps): ReactNode {
  const { isCompact, isLandscape } = useLayout();
  const gap = isCompact || isLandscape ? SPACING.sm : SPACING.md;
  return (
    <View style={[styles.tab, { gap, paddingTop: gap }]}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={[styles.content, { gap }]}>
        {children}
      </ScrollView>
      {footer ? <View style={{ gap }}>{footer}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  tab: { flex: 1 },
  content: { flexGrow: 1 },
});
