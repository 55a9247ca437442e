import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';

import { advanceTime, pressControl, renderApp } from '../../tests/support/renderApp';
import { createTestSession, launchTestApp } from '../../tests/support/testApp';
import { CONTENT_MAX_FONT_SCALE, CONTROL_MAX_FONT_SCALE } from '../theme';

/** Fills the parameters of `route` from a dual session with one marker. */
async function renderRoute(route) {
  const app = await launchTestApp();
  const { sessionId, tapButton } = await createTestSession(app, { cameraMode: 'dual' });
  await tapButton('RANGE');
  const [project] = await app.services.projects.listProjects();
  const [marker] = await app.services.markers.listMarkers(sessionId);
  const url = route
    .replace(':project', project.id)
    .replace(':session', sessionId)
    .replace(':marker', marker.id);
  await renderApp(app, url);
}

/** Phones draw no string outside a Text, while the browser draws it without a word. */
function findStringsOutsideText() {
  return screen.UNSAFE_root.findAll(({ type }) => typeof type === 'string' && type !== 'Text')
    .flatMap(({ children }) => children)
    .filter((child) => typeof child === 'string');
}

function getLargestFontScale() {
  const texts = screen.UNSAFE_root.findAll(({ type }) => type === 'Text' || type === 'TextInput', {
    deep: false,
  });
  return Math.max(
    ...texts.map(({ props }) =>
      props.allowFontScaling === false ? 1 : (props.maxFontSizeMultiplier ?? Infinity),
    ),
  );
}

describe.each([
  '/',
  '/projects/:project',
  '/projects/:project/new-session',
  '/sessions/:session',
  ...['photo', 'offset', 'ltc', 'ble'].map((tabName) => `/sessions/:session/calibrate/A/${tabName}`),
  ...['edit', 'markers', 'deleted', 'export'].map((name) => `/sessions/:session/${name}`),
  '/markers/:marker',
  '/pro',
  ...['', '/help', '/about', '/privacy', '/terms'].map((name) => `/settings${name}`),
])('%s', (route) => {
  beforeEach(() => renderRoute(route));

  it('has every string inside a Text', () => {
    expect(findStringsOutsideText()).toEqual([]);
  });

  it('limits the system text size', () => {
    expect(getLargestFontScale()).toBeLessThanOrEqual(CONTENT_MAX_FONT_SCALE);
  });
});

it('limits the text of Session further, because it does not scroll', async () => {
  await renderRoute('/sessions/:session');

  expect(getLargestFontScale()).toBeLessThanOrEqual(CONTROL_MAX_FONT_SCALE);
});

describe('a double tap', () => {
  async function pressTwice(name) {
    const { onClick } = screen.getByRole('button', { name }).props;
    // The second tap lands while the screen leaves, when the testing library would refuse it.
    for (let tapIndex = 0; tapIndex < 2; tapIndex++) {
      act(() => onClick({ nativeEvent: {} }));
      await advanceTime();
    }
  }

  it.each([
    ['/', /^Pilot/],
    ['/sessions/:session', /^RANGE, /],
    ['/sessions/:session', /^Camera A/],
  ])('on %s opens %s once', async (route, name) => {
    await renderRoute(route);
    await pressTwice(name);

    act(() => router.back());
    await advanceTime();

    expect(router.canGoBack()).toBe(false);
  });

  it('on Back leaves one screen', async () => {
    await renderRoute('/');
    await pressControl('Settings');
    await pressControl(/^Help/);

    await pressTwice('Back');

    expect(screen).toHavePathname('/settings');
  });
});
