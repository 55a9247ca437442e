import type { StoreConnection } from '../../../dev/billing.fake';
import type { Scene, SceneContext } from '../scene';

function setConnection({ page }: SceneContext, connection: StoreConnection) {
  return page.evaluate((value) => circletake.fakes.billing.setConnection(value), connection);
}

export const scenes: Scene[] = [
  {
    name: 'paywall',
    async run(context) {
      const { page, t, openRoute, pressControl, captureState } = context;
      await setConnection(context, 'unreachable');
      await openRoute('/pro');
      await captureState('unreachable');

      await setConnection(context, 'online');
      await pressControl(t('common.retry'));
      await captureState('exports-left');

      await page.evaluate(() => circletake.services.stores.entitlement.setState({ freeExportsUsed: 5 }));
      await captureState('exports-used');

      await pressControl(t('pro.restore'));
      await captureState('nothing-to-restore');

      await page.evaluate(() => circletake.fakes.billing.setPurchaseOutcome('pending'));
      await pressControl(t('pro.subscribe'));
      await captureState('pending');

      await page.evaluate(() => circletake.fakes.billing.setPurchaseOutcome('purchased'));
      await pressControl(t('pro.subscribe'));
      await captureState('active');

      await pressControl(t('common.close'));
      await captureState('pro-badge');
    },
  },
  {
    name: 'paywall-slow-store',
    async run(context) {
      await setConnection(context, 'slow');
      await context.openRoute('/pro');
      await context.captureState('loading');
    },
  },
];
