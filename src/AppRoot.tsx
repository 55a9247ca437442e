import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { Fragment, type ComponentType, type PropsWithChildren, type ReactNode } from 'react';

import type { Adapters } from './adapters/types';
import { AppContext } from './contexts/AppContext';
import { createLauncher } from './services/launcher';

const routeContext = require.context('../app');

/** Starts the app on `adapters`. `Frame` wraps the routes and can use the app's hooks. */
export function registerApp(adapters: Adapters, Frame: ComponentType<PropsWithChildren> = Fragment): void {
  const app = { adapters, launcher: createLauncher(adapters) };
  void app.launcher.launch();

  function AppRoot(): ReactNode {
    return (
      <AppContext value={app}>
        <Frame>
          <ExpoRoot context={routeContext} />
        </Frame>
      </AppContext>
    );
  }

  registerRootComponent(AppRoot);
}
