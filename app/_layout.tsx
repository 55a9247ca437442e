import { SplashScreen, type ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';

import { AppProviders } from '../src/components/AppProviders';
import { ErrorScreen } from '../src/screens/ErrorScreen';
import { RootNavigator } from '../src/screens/RootNavigator';

void SplashScreen.preventAutoHideAsync();

/** Replaces the layout after a render error, so it needs the providers again. */
export function ErrorBoundary(props: ErrorBoundaryProps): ReactNode {
  return (
    <AppProviders>
      <ErrorScreen {...props} />
    </AppProviders>
  );
}

export default function RootLayout(): ReactNode {
  return (
    <AppProviders>
      <RootNavigator />
    </AppProviders>
  );
}
