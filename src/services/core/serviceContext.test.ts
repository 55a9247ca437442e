import { createTestSession, launchTestApp } from '../../../tests/support/testApp';

it('does not repeat a committed tap when a store listener throws', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const app = await launchTestApp();
  const session = await createTestSession(app);
  const removeListener = app.services.stores.session.subscribe(() => {
    throw new Error('A native call failed');
  });
  await session.tapButton('RANGE');
  removeListener();

  await app.services.marking.retryFailedTaps();

  expect(await session.describeMarkers()).toEqual(['RANGE A 09:00:00:00']);
});
