import type { Scene, SceneContext } from '../scene';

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
      await captureState('dual-just-marked');

      await page.evaluate(() => circletake.fakes.clock.sleepDevice(14_000));
      await page.getByRole('button', { name: t('session.undo') }).waitFor({ state: 'hidden' });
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
      await openRoute(`/sessions/${await createSession(context, 'Day 4', 'dual')}`);
      await captureState('reaction-time');

      await page.evaluate(() => circletake.fakes.clock.sleepDevice(3 * 3_600_000));
      await openRoute(`/sessions/${sessionIds[2]}`);
      await captureState('stale-calibration');

      await openRoute('/sessions/deleted');
      await captureState('deleted');
    },
  },
  {
    name: 'session-live',
    async run({ page, t, sessionIds, openRoute, pressControl, captureState }) {
      await openRoute(`/sessions/${sessionIds[2]}`);
      await page.evaluate(() => circletake.fakes.ltcInput.setRate('23.976'));
      await openRoute(`/sessions/${sessionIds[2]}/calibrate/A/ltc`);
      await pressControl(t('ltc.start'));
      await page.getByTestId('ltc-status').getByText(t('ltc.statuses.locked')).waitFor();
      await pressControl(t('common.done'));
      await openRoute(`/sessions/${sessionIds[2]}/calibrate/B/ble`);
      await pressControl(/^A cam/);
      await page.getByText(t('ble.deviceTimecode')).waitFor();
      await pressControl(t('common.done'));
      await page.evaluate(async () => {
        const { calibration, stores } = circletake.services;
        for (const { id } of stores.session.getState().activeSession!.cameras) {
          await calibration.applyOffset(id, -26);
        }
      });
      await captureState('offsets');

      await page.evaluate(() => {
        circletake.fakes.ltcInput.setPluggedIn(false);
        circletake.fakes.ble.setAllPoweredOn(false);
      });
      await captureState('signals-lost', t('session.status.retrying'));
    },
  },
  {
    name: 'session-jump',
    async run({ page, t, sessionIds, openRoute, pressControl, captureState }) {
      await openRoute(`/sessions/${sessionIds[0]}/calibrate/A/ltc`);
      await pressControl(t('ltc.start'));
      await page.getByTestId('ltc-status').getByText(t('ltc.statuses.locked')).waitFor();
      await openRoute(`/sessions/${sessionIds[0]}`);
      await page.evaluate(() => circletake.fakes.ltcInput.jumpBySeconds(3600));
      await captureState('notice', t('session.reviewJump'));
    },
  },
  {
    name: 'session-restart',
    async run({ page, t, sessionIds, openRoute, captureState }) {
      // The fake clock does not outlive the reload that a real restart would need.
      await page.evaluate(() => (circletake.services.clock.hasRestartedSince = () => true));
      await openRoute(`/sessions/${sessionIds[1]}`);
      await captureState('estimated', t('session.status.estimated'));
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
