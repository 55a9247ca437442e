import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLayout } from '../../hooks/useLayout';
import type { TimecodeEntryControls } from '../../hooks/useTimecodeEntry';
import { SPACING } from '../../theme';
import { TimecodeKeypad } from '../timecode/TimecodeKeypad';
import { CalibrateTab } from './CalibrateTab';
import { FreeRunHint } from './FreeRunHint';

interface KeypadTabProps {
  entry: TimecodeEntryControls;
  modeControl: ReactNode;
  field: ReactNode;
  nudgeButtons?: ReactNode;
  submitButton: ReactNode;
  errorMessage: string | null;
}

/** Lays out a timecode form. The keypad is pinned, so no message moves it under a finger. */
export function KeypadTab({
  entry,
  modeControl,
  field,
  nudgeButtons,
  submitButton,
  errorMessage,
}: KeypadTabProps): ReactNode {
  const { isLandscape } = useLayout();
  const footer = (
    <>
      <TimecodeKeypad entry={entry} />
      {submitButton}
    </>
  );
  return (
    <CalibrateTab errorMessage={errorMessage} footer={footer}>
      {isLandscape ? (
        <View style={styles.columns}>
          <View style={styles.column}>{field}</View>
          <View style={styles.column}>
            {modeControl}
            {nudgeButtons}
          </View>
        </View>
      ) : (
        <>
          {modeControl}
          {field}
          {nudgeButtons}
        </>
      )}
      <FreeRunHint />
    </CalibrateTab>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  // The basis is the width of an offset's digits. A narrower window stacks the columns.
  column: { flexGrow: 1, flexBasis: 200, gap: SPACING.sm },
});
