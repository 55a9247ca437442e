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
  {
    name: 'dev-watch',
    async run({ page, sessionIds, openRoute, pressControl, captureState }) {
      await page.evaluate((id) => circletake.services.recording.startRecording(id), sessionIds[0]);
      await openRoute(`/sessions/${sessionIds[0]}`);
      await page.evaluate(() => circletake.setPanelBarVisible(true));
      await pressControl('Dev panel');
      await pressControl('Watch KEEP');
      await page.getByRole('group', { name: 'Simulated watch' }).scrollIntoViewIfNeeded();
      await captureState('marked');
    },
  },
];
