import type { FakeLtcSignal } from '../../../dev/ltc.fake';
import type { Scene, SceneContext } from '../scene';

async function captureWhenShown({ page, captureState }: SceneContext, text: string, stateName: string) {
  await page.getByText(text).filter({ visible: true }).first().waitFor();
  await captureState(stateName);
}

function setSignal({ page }: SceneContext, signal: FakeLtcSignal) {
  return page.evaluate((value) => circletake.fakes.ltcInput.setSignal(value), signal);
}

export const scenes: Scene[] = [
  {
    name: 'ltc',
    async run(context) {
      const { page, t, sessionIds, openRoute, pressControl, captureState } = context;
      await openRoute(`/sessions/${sessionIds[0]}/calibrate/A/ltc`);
      await captureWhenShown(context, t('ltc.intro.title'), 'idle');

      await page.evaluate(() => circletake.fakes.ltcInput.setPluggedIn(false));
      await pressControl(t('ltc.start'));
      await captureWhenShown(context, t('ltc.problems.noInput'), 'no-cable');

      await setSignal(context, 'otherAudio');
      await page.evaluate(() => circletake.fakes.ltcInput.setPluggedIn(true));
      await captureState('locking');
      await captureWhenShown(context, t('ltc.problems.notLtc'), 'not-ltc');

      await setSignal(context, 'ltc');
      await page.getByTestId('ltc-rate').getByText('25 fps').waitFor();
      await captureState('locked');

      await page.evaluate(() => circletake.fakes.ltcInput.setRate('24'));
      await captureWhenShown(
        context,
        t('ltc.mismatch', { ltcRate: '24 fps', sessionRate: '25 fps' }),
        'mismatch',
      );

      await page.evaluate(() => circletake.fakes.ltcInput.setRate('25'));
      await setSignal(context, 'clipping');
      await captureWhenShown(context, t('ltc.problems.clipping'), 'clipping');

      await setSignal(context, 'tooQuiet');
      await captureWhenShown(context, t('ltc.problems.tooQuiet'), 'free-running-too-quiet');

      await page.evaluate(() => circletake.fakes.ltcInput.setFailing(true));
      await captureWhenShown(context, t('ltc.problems.failed'), 'failed');

      await page.evaluate(() => circletake.fakes.ltcInput.setInterrupted(true));
      await captureWhenShown(context, t('ltc.problems.interrupted'), 'call');
    },
  },
  {
    name: 'ltc-unavailable',
    async run(context) {
      const { page, t, sessionIds, openRoute, pressControl } = context;
      await page.evaluate(() => circletake.fakes.ltcInput.setPromptAnswer('denied'));
      await openRoute(`/sessions/${sessionIds[0]}/calibrate/A/ltc`);
      await pressControl(t('ltc.start'));
      await captureWhenShown(context, t('ltc.denied.title'), 'denied');

      await page.evaluate(
        (sessionId) => circletake.services.recording.startRecording(sessionId),
        sessionIds[1],
      );
      await openRoute('/');
      await openRoute(`/sessions/${sessionIds[0]}/calibrate/A/ltc`);
      await captureWhenShown(context, t('ltc.otherSession.open'), 'other-session');
    },
  },
  {
    name: 'ltc-dual',
    async run(context) {
      const { page, t, sessionIds, openRoute, pressControl } = context;
      const sessionUrl = `/sessions/${sessionIds[2]}`;
      await page.evaluate(() => circletake.fakes.ltcInput.setRate('23.976'));
      await openRoute(`${sessionUrl}/calibrate/A/ltc`);
      await pressControl(t('ltc.start'));
      await page.getByTestId('ltc-status').getByText(t('ltc.statuses.locked')).waitFor();

      await page.evaluate(() => circletake.fakes.ltcInput.jumpBySeconds(3600));
      await captureWhenShown(context, t('ltc.prompt.question'), 'question');

      await openRoute(sessionUrl);
      await captureWhenShown(context, t('ltc.prompt.question'), 'session-question');

      await openRoute(`${sessionUrl}/calibrate/B/ltc`);
      await captureWhenShown(context, t('ltc.intro.takeOver', { label: 'A' }), 'take-over');
    },
  },
];
