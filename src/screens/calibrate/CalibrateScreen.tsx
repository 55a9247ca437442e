import { useLocalSearchParams } from 'expo-router';
import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CalibrateClock } from '../../components/calibrate/CalibrateClock';
import { CorrectionOffer } from '../../components/calibrate/CorrectionOffer';
import { FreeRunHint } from '../../components/calibrate/FreeRunHint';
import { SessionUnavailable } from '../../components/session/SessionUnavailable';
import { Screen, ScreenHeader, SegmentedControl } from '../../components/ui';
import { CalibrateContext } from '../../contexts/CalibrateContext';
import { useLayout } from '../../hooks/useLayout';
import { useActiveSession, useOpenedSession } from '../../hooks/useLiveSession';
import { formatFrameRate } from '../../i18n/formatters';
import { SPACING } from '../../theme';
import { NotFoundScreen } from '../NotFoundScreen';

const TAB_NAMES = ['photo', 'offset', 'ltc', 'ble'] as const;

function TabBar({ state, navigation }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  return (
    <SegmentedControl<string>
      role="tablist"
      label={t('calibrate.method')}
      options={TAB_NAMES.map((name) => ({ value: name, label: t(`session.kinds.${name}`) }))}
      value={state.routes[state.index]?.name ?? ''}
      onChange={(name) => navigation.navigate(name, state.routes[state.index]?.params)}
    />
  );
}

export function CalibrateScreen(): ReactNode {
  const { t } = useTranslation();
  const { isShort, isLandscape } = useLayout();
  const { sessionId, cameraLabel } = useLocalSearchParams<{ sessionId: string; cameraLabel: string }>();
  const { session, failure, retry } = useOpenedSession(sessionId);
  const isActiveSession = useActiveSession()?.id === sessionId;
  if (session === null) return <SessionUnavailable failure={failure} onRetry={retry} />;

  const camera = session.cameras.find(({ label }) => label === cameraLabel);
  if (camera === undefined) return <NotFoundScreen />;

  return (
    <Screen
      body="fixed"
      isFullWidth={isLandscape}
      contentStyle={[isShort && styles.shortBody, isLandscape && styles.columns]}
      header={
        <ScreenHeader
          navigation="close"
          title={t('calibrate.title', { label: camera.label })}
          subtitle={`${formatFrameRate(session.frameRate)} · ${session.name}`}
          fallbackHref={`/sessions/${sessionId}`}
        />
      }
    >
      <View style={[styles.summary, isLandscape && styles.summaryColumn]}>
        <CalibrateClock camera={camera} frameRate={session.frameRate} />
        <CorrectionOffer camera={camera} frameRate={session.frameRate} />
        <FreeRunHint placement="clock" />
      </View>
      <View style={styles.tabs}>
        <CalibrateContext value={{ session, camera, isActiveSession }}>
          <Tabs
            backBehavior="none"
            tabBar={(props) => <TabBar {...props} />}
            screenOptions={{ headerShown: false, tabBarPosition: 'top' }}
          />
        </CalibrateContext>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  shortBody: { gap: SPACING.sm },
  columns: { flexDirection: 'row' },
  summary: { gap: SPACING.sm },
  summaryColumn: { width: '40%', minWidth: 282 },
  tabs: { flex: 1 },
});
