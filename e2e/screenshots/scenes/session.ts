import type { Scene, SceneContext } from '../scene';

const LONG_NAME = 'Day 14, second unit, exterior of the harbour warehouse at night in the heavy rain'.slice(
  0,
  80,
);

function createSession({ page, projectId }: SceneContext, name: string, cameraMode: 'single' | 'dual') {
  return page.evaluate(
    (draft) =>
      circletake.services.sessions.createSession(draft.projectId, {
        ...draft,
        cameraLabel: 'A',
        frameRate: '25',
      }),
    { projectId, name, cameraMode },
  );
}

async function pressKeys({ pressControl }: SceneContext, keys: Iterable<string>) {
  for (const key of keys) await pressControl(key);
}

export const scenes: Scene[] = [
  {
    name: 'session',
    async run(context) {
      const { page, t, sessionIds, openRoute, pressControl, captureState } = context;
      await openRoute(`/sessions/${await createSession(context, 'Day 4', 'single')}`);
      await captureState('first-visit');

      await openRoute(`/sessions/${sessionIds[0]}`);
      await pressKeys(context, [t('session.record'), 'OK']);
      await captureState('just-marked');

      await openRoute(`/sessions/${sessionIds[1]}`);
      await pressControl(t('session.record'));
      await captureState('other-recording');

      await pressKeys(context, [t('session.switchConfirm'), 'RANGE']);
      await page.evaluate(() => {
        circletake.fakes.clock.sleepDevice(14_000);
        circletake.services.marking.store.setState({ lastAction: null });
      });
      await page.waitForTimeout(1000);
      await captureState('dual-open-range');

      await page.evaluate(() => circletake.fakes.database.setFault('diskFull'));
      await pressControl('NG');
      await captureState('disk-full');
    },
  },
  {
    name: 'session-edge',
    async run(context) {
      const { page, sessionIds, openRoute, captureState } = context;
      await page.evaluate(() => circletake.services.settings.updateSettings({ reactionTimeSeconds: 2 }));
      await openRoute(`/sessions/${await createSession(context, LONG_NAME, 'dual')}`);
      await captureState('long-name');

      await page.evaluate(() => circletake.fakes.clock.sleepDevice(3 * 3_600_000));
      await openRoute(`/sessions/${sessionIds[2]}`);
      await captureState('stale-calibration');

      await openRoute('/sessions/deleted');
      await captureState('deleted');
    },
  },
  {
    name: 'offset',
    async run(context) {
      const { t, sessionIds, openRoute, pressControl, captureState } = context;
      await openRoute(`/sessions/${sessionIds[0]}/calibrate/A/offset`);
      await pressKeys(context, '100');
      await captureState('preview');

      await pressKeys(context, ['9', '9', t('calibrate.applyOffset')]);
      await captureState('out-of-range');

      await pressControl(t('calibrate.modes.typed'), 'radio');
      await pressKeys(context, '14330000');
      await captureState('typed');

      await pressControl(t('calibrate.setAt', { timecode: '14:33:00:00' }));
      await captureState('correction-offer');

      await pressControl(t('calibrate.correction.review', { count: 24 }));
      await captureState('correction-dialog');

      await pressControl(t('calibrate.correction.confirm'));
      await captureState('corrected');
    },
  },
];
