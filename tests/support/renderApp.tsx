import { jest } from '@jest/globals';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import type { PropsWithChildren } from 'react';

import { createFakeViewfinder } from '../../dev/viewfinder.fake';
import { AppContext } from '../../src/contexts/AppContext';
import { createLauncher } from '../../src/services/launcher';
import type { TestApp } from './testApp';

/** Lets `durationMs` pass, with the timers, transactions and renders that fall in it. */
export async function advanceTime(durationMs = 0): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Presses the control with that accessible name, and waits for the work that it starts. */
export async function pressControl(name: string | RegExp, role = 'button'): Promise<void> {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}

/**
 * Relaunches `app` with its real routes at `initialUrl`. It has to be a relaunch, because `renderRouter`
 * replaces the fake timers, and with them every timer of the running services.
 */
export async function renderApp(app: TestApp, initialUrl = '/'): Promise<void> {
  app.kill();
  const adapters = { ...app.adapters, Viewfinder: createFakeViewfinder(app.adapters.camera) };
  const contextValue = { adapters, launcher: createLauncher(adapters) };
  contextValue.launcher.store.subscribe((state) => {
    if (state.status === 'ready') app.services = state.services;
  });

  function Wrapper({ children }: PropsWithChildren) {
    return <AppContext value={contextValue}>{children}</AppContext>;
  }

  renderRouter('./app', { initialUrl, wrapper: Wrapper });
  await act(contextValue.launcher.launch);
  await advanceTime();
  await advanceTime();
}

/** Returns the digits that a camera's running clock shows. */
export function readDisplayedClock(label = 'A'): string {
  const clock = screen.getAllByTestId(`clock-${label}`, { includeHiddenElements: true }).at(-1);
  const collectText = (node: typeof clock | string): string =>
    typeof node === 'string' ? node : (node?.children.map(collectText).join('') ?? '');
  return collectText(clock);
}
