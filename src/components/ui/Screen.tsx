import type { ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
  type StyleProp,
  type ViewProps,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../hooks/useTheme';
import { READABLE_WIDTH, SPACING } from '../../theme';
import { FAB_SIZE } from './Fab';

interface ScreenProps extends Pick<ViewProps, 'onTouchStart'> {
  header?: ReactNode;
  /**
   * - `scroll`: the children scroll when they overflow.
   * - `fixed`: the children share the available height.
   * - `list`: the child is a virtualized list that takes `useListContentStyle()`.
   */
  body?: 'scroll' | 'fixed' | 'list';
  /** Pinned below the body and above the keyboard. */
  footer?: ReactNode;
  fab?: ReactNode;
  /** Lifts the limit of a readable width. */
  isFullWidth?: boolean;
  contentStyle?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export function Screen({
  header,
  body = 'scroll',
  footer,
  fab,
  isFullWidth = false,
  contentStyle,
  onTouchStart,
  children,
}: ScreenProps): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const columnStyle = isFullWidth ? undefined : styles.column;
  // Scrolling content passes under the home indicator. Pinned content stays above it.
  const hasPinnedBottom = Boolean(footer) || body === 'fixed';
  const scrollPaddingBottom = SPACING.md + (hasPinnedBottom ? 0 : insets.bottom);

  return (
    <View
      onTouchStart={onTouchStart}
      style={[
        styles.fill,
        {
          backgroundColor: colors.page,
          paddingTop: insets.top,
          paddingLeft: insets.left,
          paddingRight: insets.right,
          paddingBottom: hasPinnedBottom ? Math.max(insets.bottom, footer ? SPACING.xs : SPACING.md) : 0,
        },
      ]}
    >
      {/* Edge-to-edge Android does not resize the window for the keyboard, so both platforms pad. */}
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {header ? <View style={columnStyle}>{header}</View> : null}
        {body === 'scroll' && (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[
              styles.scrollContent,
              styles.content,
              columnStyle,
              { paddingBottom: scrollPaddingBottom },
              contentStyle,
            ]}
          >
            {children}
          </ScrollView>
        )}
        {body === 'fixed' && (
          <View style={[styles.fill, styles.content, columnStyle, contentStyle]}>{children}</View>
        )}
        {body === 'list' && <View style={[styles.fill, contentStyle]}>{children}</View>}
        {footer ? <View style={[styles.footer, columnStyle]}>{footer}</View> : null}
        {fab ? (
          <View style={[styles.fabLayer, { bottom: insets.bottom + SPACING.lg }]}>
            <View style={[styles.fabColumn, columnStyle]}>{fab}</View>
          </View>
        ) : null}
      </KeyboardAvoidingView>
    </View>
  );
}

/** Returns the `contentContainerStyle` of a list in a `Screen`, clear of the home indicator and the FAB. */
export function useListContentStyle({ hasFab = false } = {}): StyleProp<ViewStyle> {
  const insets = useSafeAreaInsets();
  const paddingBottom = insets.bottom + SPACING.lg + (hasFab ? FAB_SIZE + SPACING.md : 0);
  return [styles.scrollContent, styles.column, { paddingHorizontal: SPACING.lg, paddingBottom }];
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { width: '100%', maxWidth: READABLE_WIDTH, alignSelf: 'center' },
  content: { paddingHorizontal: SPACING.lg, gap: SPACING.md },
  scrollContent: { flexGrow: 1, paddingTop: SPACING.xs },
  footer: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm, gap: SPACING.md },
  fabLayer: { position: 'absolute', left: 0, right: 0, pointerEvents: 'box-none' },
  fabColumn: { alignItems: 'flex-end', paddingHorizontal: SPACING.lg, pointerEvents: 'box-none' },
});
