import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { CameraLabel } from '../../domain/sessions/types';
import { useTheme } from '../../hooks/useTheme';
import { RADII } from '../../theme';
import { Text } from './Text';

interface CameraTagProps {
  label: CameraLabel;
}

export function CameraTag({ label }: CameraTagProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View
      accessible
      role="img"
      aria-label={t('common.camera', { label })}
      style={[styles.tag, { backgroundColor: colors.control }]}
    >
      <Text variant="label" allowFontScaling={false}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: { width: 26, height: 26, alignItems: 'center', justifyContent: 'center', borderRadius: RADII.sm },
});
