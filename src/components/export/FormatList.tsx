import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EXPORT_FORMATS, FILE_TYPES, type ExportFormat } from '../../domain/export';
import type { FrameRate } from '../../domain/timecode';
import { useLayout } from '../../hooks/useLayout';
import { SPACING } from '../../theme';
import { CheckboxRow, IconButton, ListGroup } from '../ui';
import { ImportStepsSheet } from './ImportStepsSheet';

function getExtensionLabel(format: ExportFormat): string {
  return FILE_TYPES[format].extension.replace(/^.*\./, '').toUpperCase();
}

interface FormatListProps {
  selectedFormats: ExportFormat[];
  frameRate: FrameRate;
  isDisabled: boolean;
  onToggle: (format: ExportFormat) => void;
}

export function FormatList({ selectedFormats, frameRate, isDisabled, onToggle }: FormatListProps): ReactNode {
  const { t } = useTranslation();
  const { isCompact } = useLayout();
  // The sheet keeps its format while it fades out.
  const [sheet, setSheet] = useState<{ format: ExportFormat; isVisible: boolean }>({
    format: 'takeFile',
    isVisible: false,
  });

  return (
    <>
      <ListGroup>
        {EXPORT_FORMATS.map((format) => (
          <View key={format} style={styles.row}>
            <View style={styles.checkbox}>
              <CheckboxRow
                title={t(`exporting.formats.${format}.name`)}
                value={isCompact ? undefined : getExtensionLabel(format)}
                isChecked={selectedFormats.includes(format)}
                isDisabled={isDisabled}
                onChange={() => onToggle(format)}
              />
            </View>
            <IconButton
              icon="information-circle-outline"
              iconSize={22}
              label={t('exporting.importSteps', { format: t(`exporting.formats.${format}.name`) })}
              onPress={() => setSheet({ format, isVisible: true })}
            />
          </View>
        ))}
      </ListGroup>
      <ImportStepsSheet
        {...sheet}
        frameRate={frameRate}
        onClose={() => setSheet({ ...sheet, isVisible: false })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.xs },
  checkbox: { flex: 1, marginRight: -SPACING.md },
});
