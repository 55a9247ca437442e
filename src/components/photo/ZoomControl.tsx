import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import { RADII, SPACING } from '../../theme';
import { Icon, IconButton } from '../ui';

export const MAX_ZOOM_LEVEL = 5;

interface ZoomControlProps {
  /** From 0 to `MAX_ZOOM_LEVEL`. */
  zoomLevel: number;
  onChange: (zoomLevel: number) => void;
}

/** Floats in the corner of the viewfinder. Buttons, because the other hand is rarely free for a pinch. */
export function ZoomControl({ zoomLevel, onChange }: ZoomControlProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={[styles.control, { backgroundColor: colors.control }]}>
      <IconButton
        icon="remove"
        tone="primary"
        label={t('photo.zoomOut')}
        isDisabled={zoomLevel === 0}
        onPress={() => onChange(zoomLevel - 1)}
      />
      <Icon name="search" size={16} />
      <IconButton
        icon="add"
        tone="primary"
        label={t('photo.zoomIn')}
        isDisabled={zoomLevel === MAX_ZOOM_LEVEL}
        onPress={() => onChange(zoomLevel + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  control: {
    position: 'absolute',
    right: SPACING.sm,
    bottom: SPACING.sm,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADII.full,
  },
});
