import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme';
import { AlertText } from './AlertText';
import { Button, type ButtonProps } from './Button';
import { Overlay } from './Overlay';
import { Text } from './Text';

interface DialogContentProps {
  title: string;
  message?: string;
  errorMessage?: string | null;
  confirmLabel: string;
  cancelLabel?: string;
  /** The filled button, which comes last. */
  defaultButton?: 'confirm' | 'cancel';
  isDestructive?: boolean;
  isBusy?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
  children?: ReactNode;
}

/** The inside of a `Dialog`, for a flow that shows several steps in one `Overlay`. */
export function DialogContent({
  title,
  message,
  errorMessage,
  confirmLabel,
  cancelLabel,
  defaultButton = 'confirm',
  isDestructive = false,
  isBusy,
  onConfirm,
  onCancel,
  children,
}: DialogContentProps): ReactNode {
  const { t } = useTranslation();
  const cancelProps: ButtonProps = { label: cancelLabel ?? t('common.cancel'), onPress: onCancel };
  const confirmProps: ButtonProps = {
    label: confirmLabel,
    tone: isDestructive ? 'ng' : 'accent',
    isBusy,
    onPress: onConfirm,
  };
  const [otherProps, defaultProps] =
    defaultButton === 'confirm' ? [cancelProps, confirmProps] : [confirmProps, cancelProps];
  return (
    <View style={styles.content}>
      <Text role="heading" variant="title">
        {title}
      </Text>
      {message ? (
        <Text variant="callout" tone="secondary">
          {message}
        </Text>
      ) : null}
      {children}
      {errorMessage ? <AlertText message={errorMessage} /> : null}
      <View style={styles.buttons}>
        <Button {...otherProps} variant="secondary" style={styles.button} />
        <Button {...defaultProps} style={styles.button} />
      </View>
    </View>
  );
}

interface DialogProps extends DialogContentProps {
  isVisible: boolean;
}

export function Dialog({ isVisible, ...contentProps }: DialogProps): ReactNode {
  return (
    <Overlay
      isVisible={isVisible}
      label={contentProps.title}
      placement="center"
      onClose={contentProps.onCancel}
    >
      <DialogContent {...contentProps} />
    </Overlay>
  );
}

const styles = StyleSheet.create({
  content: { padding: 20, gap: SPACING.md },
  // Labels that do not fit side by side stack, with the default button on top.
  buttons: { flexDirection: 'row', flexWrap: 'wrap-reverse', gap: SPACING.sm, marginTop: SPACING.sm },
  button: { flexGrow: 1, minWidth: '40%', maxWidth: '100%' },
});
