import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { SPACING, type Tone } from '../../theme';
import { Button, type ButtonAction } from './Button';
import { ButtonRow } from './ButtonRow';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message?: string;
  primaryAction?: ButtonAction;
  secondaryAction?: ButtonAction;
}

/** An empty, denied or failed state: the explanation in the middle, and the next steps at the bottom. */
export function EmptyState({
  icon,
  tone,
  title,
  message,
  primaryAction,
  secondaryAction,
}: EmptyStateProps): ReactNode {
  const { isShort, isLandscape } = useLayout();
  const primaryButton = primaryAction && <Button {...primaryAction} />;
  const secondaryButton = secondaryAction && <Button {...secondaryAction} variant="secondary" />;
  return (
    <View style={styles.state}>
      <View style={styles.explanation}>
        <IconTile icon={icon} tone={tone} size={isShort ? 48 : 72} />
        <Text role="heading" variant="title" align="center" style={styles.title}>
          {title}
        </Text>
        {message ? (
          <Text variant="callout" tone="secondary" align="center" style={styles.message}>
            {message}
          </Text>
        ) : null}
      </View>
      {isLandscape ? (
        <ButtonRow>
          {secondaryButton}
          {primaryButton}
        </ButtonRow>
      ) : (
        <>
          {primaryButton}
          {secondaryButton}
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, gap: SPACING.md },
  explanation: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.sm,
  },
  title: { marginTop: SPACING.xs },
  message: { maxWidth: 400 },
});
