import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useTheme } from '../../hooks/useTheme';
import { CONTROL_MAX_FONT_SCALE, MIN_TARGET_SIZE, RADII, SPACING, type Tone } from '../../theme';
import { Button, type ButtonAction } from './Button';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface NoticeBarProps {
  message: string;
  tone: Tone;
  action?: ButtonAction;
  onDismiss?: () => void;
}

/** A banner with its action beside the message, for screens whose controls leave room for one row. */
export function NoticeBar({ message, tone, action, onDismiss }: NoticeBarProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  useAnnouncement(message);
  return (
    <View style={[styles.bar, { backgroundColor: colors.surface, borderColor: colors[tone].border }]}>
      <Text
        role={tone === 'ng' ? 'alert' : undefined}
        variant="caption"
        maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}
        style={styles.message}
      >
        {message}
      </Text>
      {action && <Button {...action} variant="text" size="small" tone={tone} style={styles.action} />}
      {onDismiss && <IconButton icon="close" iconSize={18} label={t('common.dismiss')} onPress={onDismiss} />}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: MIN_TARGET_SIZE,
    borderRadius: RADII.md,
    borderWidth: 1,
  },
  message: { flex: 1, paddingVertical: SPACING.xs, paddingLeft: SPACING.md, paddingRight: SPACING.xs },
  action: { maxWidth: '45%', paddingHorizontal: SPACING.sm },
});
