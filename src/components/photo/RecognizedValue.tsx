import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { TimecodeCandidates } from '../../domain/photo';
import { formatTimecode } from '../../domain/timecode';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useCalibrateTarget } from '../../hooks/useCalibrateTarget';
import { useLayout } from '../../hooks/useLayout';
import { useRejectionReason } from '../../hooks/useRejectionReason';
import { useTheme } from '../../hooks/useTheme';
import { RADII, SPACING } from '../../theme';
import { Banner, Icon, SectionHeader, SegmentedControl, Text, TimecodeText, Touchable } from '../ui';

interface RecognizedValueProps {
  candidates: TimecodeCandidates;
  timecodeText: string;
  onSelect: (timecodeText: string) => void;
  onEdit: () => void;
}

/** The value that Confirm applies, and the other values in the photo. */
export function RecognizedValue({
  candidates,
  timecodeText,
  onSelect,
  onEdit,
}: RecognizedValueProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { isShort } = useLayout();
  const { frameRate } = useCalibrateTarget().session;
  const labels = candidates.frameCounts.map((frameCount) => formatTimecode(frameCount, frameRate));
  // The rejected value may be the real timecode at another rate, and the valid one only a duration.
  const [rejectedValue] = candidates.rejectedValues;
  const reason = useRejectionReason(rejectedValue, frameRate);
  useAnnouncement(`${t('photo.valueInPhoto')}, ${timecodeText}`);

  return (
    <>
      <SectionHeader title={t('photo.valueInPhoto')} />
      <Touchable
        aria-label={t('photo.editValue', { timecode: timecodeText })}
        onPress={onEdit}
        style={[styles.field, { backgroundColor: colors.surface, borderColor: colors.accent.text }]}
      >
        <TimecodeText text={timecodeText} fontSize={isShort ? 26 : 34} />
        <Icon name="create-outline" size={22} tone="accent" />
      </Touchable>
      {labels.length > 1 && (
        <SegmentedControl
          label={t('photo.candidates')}
          options={labels.map((label) => ({ value: label, label }))}
          value={timecodeText}
          onChange={onSelect}
          columnCount={2}
        />
      )}
      {reason !== null && <Banner message={t('photo.alsoRejected', { value: rejectedValue, reason })} />}
      <Text variant="caption" tone="secondary" align="center">
        {t('photo.shutterNote')}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.lg,
    paddingVertical: 7,
    borderRadius: RADII.lg,
    borderWidth: 1,
  },
});
