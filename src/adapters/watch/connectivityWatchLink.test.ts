import { createConnectivityWatchLink, REPLY_TIMEOUT_MS } from './connectivityWatchLink';

function createLink(session = {}) {
  const flags = { isPaired: true, isInstalled: true, isReachable: true, ...session };
  const callbacks = new Map();
  const library = {
    getIsPaired: async () => flags.isPaired,
    getIsWatchAppInstalled: async () => flags.isInstalled,
    getReachability: async () => flags.isReachable,
    sendMessage: jest.fn(),
    updateApplicationContext: jest.fn(),
    watchEvents: {
      addListener(eventName, callback) {
        callbacks.set(eventName, callback);
        return () => callbacks.delete(eventName);
      },
    },
  };
  const link = createConnectivityWatchLink(library);
  const listener = { onStatus: jest.fn(), onMessage: jest.fn() };
  const removeListener = link.addListener(listener);
  return { link, library, flags, callbacks, listener, removeListener };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it.each([
  [{ isPaired: false, isInstalled: false, isReachable: false }, 'notPaired'],
  [{ isInstalled: false, isReachable: false }, 'appNotInstalled'],
  [{ isReachable: false }, 'unreachable'],
  [{}, 'connected'],
])('maps %j to %s', async (session, expectedStatus) => {
  const { listener } = createLink(session);

  await jest.advanceTimersByTimeAsync(0);

  expect(listener.onStatus).toHaveBeenLastCalledWith(expectedStatus);
});

it.each(['paired', 'installed', 'reachability', 'message'])(
  'reads the status again on the %s event',
  async (eventName) => {
    const { listener, flags, callbacks } = createLink({ isReachable: false });

    flags.isReachable = true;
    callbacks.get(eventName)({});
    await jest.advanceTimersByTimeAsync(0);

    expect(listener.onStatus).toHaveBeenLastCalledWith('connected');
  },
);

it.each([
  [{ text: 'events', id: 'set by the library' }, 'events'],
  [{ text: 5 }, ''],
])('maps the payload %j to the text %j', (payload, expectedText) => {
  const { listener, callbacks } = createLink();

  callbacks.get('message')(payload);

  expect(listener.onMessage).toHaveBeenCalledWith(expectedText);
});

it('subscribes to messages first, because the library replays early events to its first listener', () => {
  expect([...createLink().callbacks.keys()][0]).toBe('message');
});

it('removes every subscription', () => {
  const { callbacks, removeListener } = createLink();

  removeListener();

  expect(callbacks.size).toBe(0);
});

it('resolves a message with the text of the reply', async () => {
  const { link, library } = createLink();
  library.sendMessage.mockImplementation(({ text }, onReply) => onReply({ text: `reply to ${text}` }));

  expect(await link.sendMessage('ping')).toBe('reply to ping');
});

it('resolves a message with null on an error', async () => {
  const { link, library } = createLink();
  library.sendMessage.mockImplementation((_, onReply, onError) => onError({ code: 'EWCERRORDOMAIN7007' }));

  expect(await link.sendMessage('ping')).toBeNull();
});

it('resolves a message with null after the timeout', async () => {
  const reply = createLink().link.sendMessage('ping');

  await jest.advanceTimersByTimeAsync(REPLY_TIMEOUT_MS);

  expect(await reply).toBeNull();
});

it('wraps the context in a property list', () => {
  const { link, library } = createLink();

  link.updateContext('state');

  expect(library.updateApplicationContext).toHaveBeenCalledWith({ text: 'state' });
});
