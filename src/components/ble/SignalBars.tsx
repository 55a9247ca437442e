import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../hooks/useTheme';

/** The lowest signal, in dBm, that fills each bar. */
const BAR_THRESHOLDS_DBM = [-100, -80, -70, -62];

/** Decorative: the row states the signal as a number. */
export function SignalBars({ rssi }: { rssi: number | null }): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.bars}>
      {BAR_THRESHOLDS_DBM.map((thresholdDbm, index) => {
        const isFilled = rssi !== null && rssi >= thresholdDbm;
        const backgroundColor = isFilled ? colors.secondaryText : colors.border;
        return <View key={thresholdDbm} style={[styles.bar, { height: 5 + index * 3, backgroundColor }]} />;
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bars: { flexDirection: 'row', alignItems: 'flex-end', gap: 2 },
  bar: { width: 3, borderRadius: 1 },
});
