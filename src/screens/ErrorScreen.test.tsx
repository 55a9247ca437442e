import { Stack } from 'expo-router';
import { renderRouter, screen } from 'expo-router/testing-library';
import { I18nextProvider } from 'react-i18next';
import { Text } from 'react-native';

import { pressControl } from '../../tests/support/renderApp';
import { createI18n } from '../i18n';
import { ErrorScreen } from './ErrorScreen';

/** Renders routes of which `/faulty` throws until `repairRoute` is called. */
function renderFaultyRoute() {
  let isFaulty = true;
  const i18n = createI18n('en');
  function FaultyRoute() {
    if (isFaulty) throw new TypeError('session is undefined');
    return <Text>Repaired</Text>;
  }
  renderRouter(
    {
      _layout: { default: () => <Stack />, ErrorBoundary: ErrorScreen },
      index: () => <Text>Home</Text>,
      faulty: FaultyRoute,
    },
    {
      initialUrl: '/faulty',
      wrapper: ({ children }) => <I18nextProvider i18n={i18n}>{children}</I18nextProvider>,
    },
  );
  return { repairRoute: () => (isFaulty = false) };
}

// React logs every error that a boundary catches.
beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => {}));
afterEach(() => jest.restoreAllMocks());

it('shows a message for users in place of the raw error', () => {
  renderFaultyRoute();

  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  expect(screen.queryByText(/session is undefined/)).toBeNull();
});

it('renders the route again on retry', async () => {
  renderFaultyRoute().repairRoute();

  await pressControl('Try again');

  expect(screen.getByText('Repaired')).toBeOnTheScreen();
});

it('leads home while the route keeps throwing', async () => {
  renderFaultyRoute();

  await pressControl('Go to Projects');

  expect(screen.getByText('Home')).toBeOnTheScreen();
});
