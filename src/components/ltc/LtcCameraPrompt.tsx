import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Camera } from '../../domain/sessions/types';
import { useAction } from '../../hooks/useAction';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useServices } from '../../hooks/useServices';
import { useTheme } from '../../hooks/useTheme';
import { CONTROL_MAX_FONT_SCALE, RADII, SPACING } from '../../theme';
import { Button, IconButton, Text } from '../ui';

/** Asks which camera an unexpected signal belongs to. One row, so that it fits below the marker buttons. */
export function LtcCameraPrompt({ cameras }: { cameras: Camera[] }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { ltc } = useServices();
  const action = useAction();
  const message = action.errorMessage ?? t('ltc.prompt.question');
  useAnnouncement(message);

  const choices = [
    ...cameras.map(({ id, label }) => ({
      label,
      name: t('ltc.prompt.fromCamera', { label }),
      cameraIds: [id],
    })),
    { label: t('ltc.prompt.both'), name: t('ltc.prompt.fromBoth'), cameraIds: cameras.map(({ id }) => id) },
  ];

  return (
    <View
      testID="ltc-camera-prompt"
      style={[styles.prompt, { backgroundColor: colors.surface, borderColor: colors.keep.border }]}
    >
      <Text variant="caption" maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE} style={styles.message}>
        {message}
      </Text>
      {choices.map(({ label, name, cameraIds }) => (
        <Button
          key={label}
          label={label}
          aria-label={name}
          variant="secondary"
          size="small"
          style={styles.choice}
          onPress={() => action.run(() => ltc.assignInput(cameraIds))}
        />
      ))}
      <IconButton icon="close" iconSize={18} label={t('ltc.prompt.ignore')} onPress={ltc.ignoreSignal} />
    </View>
  );
}

const styles = StyleSheet.create({
  prompt: { flexDirection: 'row', alignItems: 'center', borderRadius: RADII.md, borderWidth: 1 },
  message: { flex: 1, paddingVertical: SPACING.xs, paddingLeft: SPACING.md },
  choice: { marginLeft: SPACING.xs, marginVertical: SPACING.xs, paddingHorizontal: SPACING.xs },
});
