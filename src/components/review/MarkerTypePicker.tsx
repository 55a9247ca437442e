import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MARKER_TYPES, type Marker, type MarkerType } from '../../domain/markers/types';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';
import { useTheme } from '../../hooks/useTheme';
import { CONTROL_MAX_FONT_SCALE, RADII, SPACING } from '../../theme';
import { MARKER_APPEARANCE } from '../markers/markerAppearance';
import { Banner, Dialog, Icon, SectionHeader, Text, Touchable } from '../ui';

interface TypeTileProps {
  type: MarkerType;
  isSelected: boolean;
  onPress: () => void;
}

function TypeTile({ type, isSelected, onPress }: TypeTileProps): ReactNode {
  const { icon, tone } = MARKER_APPEARANCE[type];
  const { fill, onFill, tint, border, text } = useTheme().colors[tone];
  const color = isSelected ? onFill : text;
  return (
    <Touchable
      role="radio"
      aria-label={type}
      aria-checked={isSelected}
      onPress={onPress}
      style={[
        styles.tile,
        { backgroundColor: isSelected ? fill : tint, borderColor: isSelected ? fill : border },
      ]}
    >
      <Icon name={icon} size={22} color={color} />
      <Text
        variant="label"
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}
        style={styles.tileLabel}
      >
        {type}
      </Text>
    </Touchable>
  );
}

interface MarkerTypePickerProps {
  marker: Marker;
}

export function MarkerTypePicker({ marker }: MarkerTypePickerProps): ReactNode {
  const { t } = useTranslation();
  const { markers } = useServices();
  const action = useAction();
  const [requestedType, setRequestedType] = useState(marker.type);
  const [isConfirming, setIsConfirming] = useState(false);

  function changeType(type: MarkerType): void {
    setIsConfirming(false);
    void action.run(() => markers.changeType(marker.id, type));
  }

  function handlePress(type: MarkerType): void {
    if (type === marker.type) return;
    setRequestedType(type);
    if (marker.type === 'RANGE') setIsConfirming(true);
    else changeType(type);
  }

  return (
    <View style={styles.section}>
      <SectionHeader title={t('markers.type')} />
      <View role="radiogroup" aria-label={t('markers.type')} style={styles.tiles}>
        {MARKER_TYPES.map((type) => (
          <TypeTile
            key={type}
            type={type}
            isSelected={type === marker.type}
            onPress={() => handlePress(type)}
          />
        ))}
      </View>
      {action.errorMessage !== null && <Banner tone="ng" message={action.errorMessage} />}
      <Dialog
        isVisible={isConfirming}
        title={t('markers.changeTypeTitle', { type: requestedType })}
        message={t('markers.changeTypeMessage')}
        confirmLabel={t('markers.changeType')}
        onConfirm={() => changeType(requestedType)}
        onCancel={() => setIsConfirming(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm },
  tiles: { flexDirection: 'row', gap: SPACING.sm },
  tile: {
    flex: 1,
    minHeight: 72,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: RADII.md,
    borderWidth: 1,
  },
  tileLabel: { fontWeight: '700', letterSpacing: 0.5 },
});
