import { LIVE_ACTIVITY_CONTENT } from '../../../tests/support/liveActivityContent';
import { createWidgetActivity } from './widgetActivity';

function createActivity(instanceCount) {
  const instances = Array.from({ length: instanceCount }, () => ({ update: jest.fn(), end: jest.fn() }));
  const factory = { start: jest.fn(), getInstances: () => instances };
  return { activity: createWidgetActivity(factory), factory, instances };
}

it('starts with the content and its deep link', async () => {
  const { activity, factory } = createActivity(0);

  await activity.start(LIVE_ACTIVITY_CONTENT);

  expect(factory.start).toHaveBeenCalledWith(LIVE_ACTIVITY_CONTENT, 'circletake://sessions/session-1');
});

it('rejects when the user has turned live activities off', async () => {
  const { activity, factory } = createActivity(0);
  factory.start.mockImplementation(() => {
    throw new Error('Live Activities are not supported');
  });

  await expect(activity.start(LIVE_ACTIVITY_CONTENT)).rejects.toThrow('not supported');
});

it('replaces the instance of an earlier launch', async () => {
  const { activity, instances } = createActivity(1);

  await activity.start(LIVE_ACTIVITY_CONTENT);

  expect(instances[0].end).toHaveBeenCalledWith('immediate');
});

it('updates the instance of an earlier launch', async () => {
  const { activity, instances } = createActivity(1);

  await activity.update(LIVE_ACTIVITY_CONTENT);

  expect(instances[0].update).toHaveBeenCalledWith(LIVE_ACTIVITY_CONTENT);
});

it('removes every instance from the lock screen at once', async () => {
  const { activity, instances } = createActivity(2);

  await activity.end();

  expect(instances.map((instance) => instance.end.mock.calls)).toEqual([[['immediate']], [['immediate']]]);
});

it.each([
  [0, false],
  [1, true],
])('reports visibility with %i instances as %s', (instanceCount, expectedVisibility) => {
  expect(createActivity(instanceCount).activity.isVisible()).toBe(expectedVisibility);
});
