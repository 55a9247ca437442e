import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useTheme } from '../../hooks/useTheme';
import { RADII, SPACING, type Tone } from '../../theme';
import { Button, type ButtonAction } from './Button';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';

const ICONS: Record<Tone, IconName> = {
  accent: 'information-circle',
  ok: 'checkmark-circle',
  ng: 'alert-circle',
  keep: 'warning',
  range: 'information-circle',
  neutral: 'information-circle',
};

interface BannerProps {
  message: string;
  /** Screen readers announce an error ('ng') when it appears. */
  tone?: Tone;
  icon?: IconName;
  action?: ButtonAction;
  onDismiss?: () => void;
  style?: StyleProp<ViewStyle>;
}

export function Banner({
  message,
  tone = 'keep',
  icon = ICONS[tone],
  action,
  onDismiss,
  style,
}: BannerProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  useAnnouncement(tone === 'ng' ? message : null);
  return (
    <View style={[styles.banner, { backgroundColor: colors[tone].tint }, style]}>
      <View style={styles.icon}>
        <Icon name={icon} size={18} tone={tone} />
      </View>
      <View style={styles.body}>
        <Text role={tone === 'ng' ? 'alert' : undefined} variant="label" style={styles.message}>
          {message}
        </Text>
        {action && <Button {...action} variant="text" size="small" tone={tone} style={styles.action} />}
      </View>
      {onDismiss && <IconButton icon="close" iconSize={18} label={t('common.dismiss')} onPress={onDismiss} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', borderRadius: RADII.md },
  icon: { padding: SPACING.md, paddingRight: 10 },
  body: { flex: 1 },
  message: { fontWeight: '400', paddingVertical: SPACING.md, paddingRight: SPACING.md },
  action: { alignSelf: 'flex-start', marginTop: -SPACING.md, paddingHorizontal: 0 },
});
