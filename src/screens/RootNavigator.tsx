import { DarkTheme, DefaultTheme, SplashScreen, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ErrorState, Screen } from '../components/ui';
import { useAppFonts } from '../hooks/useAppFonts';
import { useReducedMotion } from '../hooks/useReducedMotion';
import { useApp, useLaunchState } from '../hooks/useServices';
import { useTheme } from '../hooks/useTheme';

/** Routes that have a close button, and so come up from the bottom. */
const SHEET_ROUTES = [
  'markers/[markerId]',
  'pro',
  'projects/[projectId]/new-session',
  'sessions/[sessionId]/calibrate/[cameraLabel]',
  'sessions/[sessionId]/edit',
  'sessions/[sessionId]/export',
];

function RouteStack(): ReactNode {
  const { scheme, colors } = useTheme();
  const sheetAnimation = useReducedMotion() ? 'fade' : 'slide_from_bottom';
  const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
  return (
    <ThemeProvider value={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.page } }}>
      <Stack
        screenOptions={({ route }) => ({
          headerShown: false,
          animation: SHEET_ROUTES.includes(route.name) ? sheetAnimation : 'default',
          // On iOS, swiping back closes a sheet with the reverse of the animation that opened it.
          animationMatchesGesture: SHEET_ROUTES.includes(route.name),
          // Swiping back starts at the edge only. Anywhere else, the touch could be a marker.
          fullScreenGestureEnabled: false,
        })}
      />
    </ThemeProvider>
  );
}

/** Shows the routes once the database and the fonts are ready, or says why the database did not open. */
export function RootNavigator(): ReactNode {
  const { launcher } = useApp();
  const launchState = useLaunchState();
  const { scheme, colors } = useTheme();
  const isStarting = !useAppFonts() || launchState.status === 'starting';

  useEffect(() => {
    if (!isStarting) SplashScreen.hide();
  }, [isStarting]);

  useEffect(() => {
    // The window shows through during rotation.
    void setBackgroundColorAsync(colors.page);
  }, [colors.page]);

  return (
    <View style={[styles.root, { backgroundColor: colors.page }]}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      {!isStarting && launchState.status === 'ready' && <RouteStack />}
      {!isStarting && launchState.status === 'failed' && (
        <Screen>
          <ErrorState error={launchState.error} onRetry={launcher.launch} canGoHome={false} />
        </Screen>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
