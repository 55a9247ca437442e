import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLayout } from '../../hooks/useLayout';
import { useTheme } from '../../hooks/useTheme';
import { RADII, SPACING } from '../../theme';
import { Touchable } from './Touchable';

interface OverlayProps {
  isVisible: boolean;
  /** Names the overlay for screen readers. */
  label: string;
  /** A tablet centers both kinds. */
  placement: 'center' | 'bottom';
  /** False while the overlay holds typed text, which a stray tap must not discard. */
  isBackdropDismissible?: boolean;
  onClose: () => void;
  children: ReactNode;
}

/**
 * A modal panel over a scrim. It only fades, which also suits reduced motion.
 *
 * iOS cannot present a modal while another is dismissing. A flow of several steps therefore keeps one
 * `Overlay` visible and replaces its children.
 */
export function Overlay({
  isVisible,
  label,
  placement,
  isBackdropDismissible = true,
  onClose,
  children,
}: OverlayProps): ReactNode {
  const { colors } = useTheme();
  const { isWide } = useLayout();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      visible={isVisible}
      aria-label={label}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        // Touch events bubble through the React tree, and would reach the screen below.
        onTouchStart={(event) => event.stopPropagation()}
        style={[styles.fill, { backgroundColor: colors.scrim }]}
      >
        {isBackdropDismissible && (
          <Touchable
            aria-hidden
            accessible={false}
            tabIndex={-1}
            onPress={onClose}
            style={StyleSheet.absoluteFill}
          />
        )}
        <View
          style={[
            styles.frame,
            placement === 'bottom' && !isWide && styles.bottomFrame,
            { paddingTop: insets.top + SPACING.md, paddingBottom: Math.max(insets.bottom, SPACING.md) },
          ]}
        >
          <View
            onAccessibilityEscape={onClose}
            style={[styles.panel, { backgroundColor: colors.surface, borderColor: colors.border }]}
          >
            <ScrollView keyboardShouldPersistTaps="handled" alwaysBounceVertical={false}>
              {children}
            </ScrollView>
          </View>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  frame: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    pointerEvents: 'box-none',
  },
  bottomFrame: { justifyContent: 'flex-end' },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 420,
    borderRadius: RADII.xl,
    borderWidth: 1,
    overflow: 'hidden',
  },
});
