import type { Scene } from '../scene';

export const scenes: Scene[] = [
  {
    name: 'watch-notice',
    async run({ page, sessionIds, openRoute, captureState }) {
      await openRoute(`/sessions/${sessionIds[2]}`);
      await page.evaluate(() =>
        circletake.fakes.watch.deliverText('{"version":1,"type":"events","events":[{"eventId":"damaged"}]}'),
      );
      await captureState('discarded');
      await page.evaluate(() => circletake.fakes.watch.deliverText('{"version":2}'));
      await captureState('newer-version');
    },
  },
];
