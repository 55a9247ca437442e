import { router } from 'expo-router';
import { useEffect, useState, type ComponentType, type PropsWithChildren, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';

import { AppProviders } from '../../src/components/AppProviders';
import { Text, Touchable } from '../../src/components/ui';
import { useLaunchState } from '../../src/hooks/useServices';
import { useTheme } from '../../src/hooks/useTheme';
import { READABLE_WIDTH, SPACING } from '../../src/theme';
import type { DevHandle } from '../devHandle';
import type { FakeAdapters } from '../fakeAdapters';
import { loadSampleProject } from '../sampleProject';
import { BillingControls } from './BillingControls';
import { BleControls } from './BleControls';
import type { ControlsProps } from './controls';
import { DeviceControls } from './DeviceControls';
import { LiveActivityControls } from './LiveActivityControls';
import { LtcControls } from './LtcControls';
import { PhotoControls } from './PhotoControls';
import { WatchControls } from './WatchControls';

const SIDE_PANEL_MIN_WINDOW_WIDTH = 1100;

function publishDevHandle(handle: DevHandle): void {
  globalThis.circletake = handle;
}

interface DevPanelProps extends ControlsProps {
  isOpen: boolean;
  isBesideApp: boolean;
  onToggle: () => void;
}

/** A bar above the app. Its panel pushes the app aside when it opens, so it never covers a control. */
function DevPanel({ fakes, isOpen, isBesideApp, onToggle }: DevPanelProps): ReactNode {
  const { colors } = useTheme();
  const launchState = useLaunchState();
  const [hasOpened, setHasOpened] = useState(false);
  const [isBarVisible, setIsBarVisible] = useState(true);

  useEffect(() => {
    if (launchState.status !== 'ready') return;
    publishDevHandle({
      fakes,
      services: launchState.services,
      openRoute: router.push,
      loadSampleProject: () => loadSampleProject(launchState.services),
      setPanelBarVisible: setIsBarVisible,
    });
  }, [fakes, launchState]);

  function handleToggle(): void {
    onToggle();
    setHasOpened(true);
  }

  if (!isBarVisible) return null;
  return (
    <View
      style={[
        styles.panel,
        isBesideApp ? styles.sidePanel : styles.topPanel,
        { backgroundColor: colors.surface, borderColor: colors.border },
      ]}
    >
      <Touchable aria-label="Dev panel" aria-expanded={isOpen} onPress={handleToggle} style={styles.bar}>
        <Text variant="badge" tone="secondary">
          {isOpen ? 'Dev ▴' : 'Dev ▾'}
        </Text>
      </Touchable>
      {/* Once opened, the controls stay mounted, because they hold their selections. */}
      {hasOpened && (
        <ScrollView style={!isOpen && styles.hidden} contentContainerStyle={styles.content}>
          <DeviceControls fakes={fakes} />
          <WatchControls fakes={fakes} />
          <LtcControls fakes={fakes} />
          <BleControls fakes={fakes} />
          <PhotoControls fakes={fakes} />
          <BillingControls fakes={fakes} />
          <LiveActivityControls fakes={fakes} />
        </ScrollView>
      )}
    </View>
  );
}

export function createDevFrame(fakes: FakeAdapters): ComponentType<PropsWithChildren> {
  return function DevFrame({ children }: PropsWithChildren): ReactNode {
    const { width } = useWindowDimensions();
    const [isOpen, setIsOpen] = useState(false);
    const isBesideApp = isOpen && width >= SIDE_PANEL_MIN_WINDOW_WIDTH;
    return (
      <View style={[styles.fill, isBesideApp && styles.row]}>
        <AppProviders>
          <DevPanel
            fakes={fakes}
            isOpen={isOpen}
            isBesideApp={isBesideApp}
            onToggle={() => setIsOpen(!isOpen)}
          />
        </AppProviders>
        <View style={styles.fill}>{children}</View>
      </View>
    );
  };
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  panel: { paddingTop: initialWindowMetrics?.insets.top },
  topPanel: { maxHeight: '45%', borderBottomWidth: 1 },
  sidePanel: { width: 340, borderRightWidth: 1 },
  bar: { height: 24, alignItems: 'center', justifyContent: 'center' },
  content: {
    width: '100%',
    maxWidth: READABLE_WIDTH,
    alignSelf: 'center',
    padding: SPACING.lg,
    gap: SPACING.xl,
  },
  hidden: { display: 'none' },
});
