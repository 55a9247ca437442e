import type { LiveActivityFactory } from 'expo-widgets';

import type { LiveActivity, LiveActivityContent } from './types';

export type ActivityFactory = Pick<LiveActivityFactory<LiveActivityContent>, 'start' | 'getInstances'>;

/** The iOS live activity. It keeps no reference to an instance, so it also finds those of an earlier launch. */
export function createWidgetActivity(factory: ActivityFactory): LiveActivity {
  async function endInstances(): Promise<void> {
    await Promise.all(factory.getInstances().map((instance) => instance.end('immediate')));
  }

  return {
    isVisible: () => factory.getInstances().length > 0,
    async start(content) {
      await endInstances();
      factory.start(content, content.url);
    },
    async update(content) {
      await Promise.all(factory.getInstances().map((instance) => instance.update(content)));
    },
    end: endInstances,
  };
}
