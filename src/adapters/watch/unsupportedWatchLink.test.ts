import { createUnsupportedWatchLink } from './unsupportedWatchLink';

it('reports the status unsupported', () => {
  const onStatus = jest.fn();

  createUnsupportedWatchLink().addListener({ onStatus, onMessage: jest.fn() });

  expect(onStatus).toHaveBeenCalledWith('unsupported');
});
