import type { Scene } from '../scene';

export const scenes: Scene[] = [
  {
    name: 'settings',
    async run({ page, t, openRoute, pressControl, captureState }) {
      await openRoute('/settings');
      await captureState('list');
      await page.evaluate(() => circletake.fakes.watch.setStatus('appNotInstalled'));
      await captureState('watch-app-not-installed');
      await pressControl(new RegExp(t('settings.reactionTime')));
      await captureState('reaction-time');
    },
  },
  {
    name: 'info',
    async run({ openRoute, pressControl, captureState }) {
      for (const pageName of ['help', 'about', 'privacy', 'terms', 'licenses']) {
        await openRoute(`/settings/${pageName}`);
        await captureState(pageName);
      }
      await pressControl('abort-controller');
      await captureState('license-text');
    },
  },
];
