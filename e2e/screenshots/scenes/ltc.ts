import type { FakeLtcSignal } from '../../../dev/ltc.fake';
import type { Scene, SceneContext } from '../scene';

function setSignal({ page }: SceneContext, signal: FakeLtcSignal) {
  return page.evaluate((value) => circletake.fakes.ltcInput.setSignal(value), signal);
}

export const scenes: Scene[] = [
  {
    name: 'ltc',
    async run(context) {
      const { page, t, sessionIds, openRoute, pressControl, captureState } = context;
      await openRoute(`/sessions/${sessionIds[0]}/calibrate/A/ltc`);
      await captureState('idle', t('ltc.intro.title'));

      await page.evaluate(() => circletake.fakes.ltcInput.setPluggedIn(false));
      await pressControl(t('ltc.start'));
      await captureState('no-cable', t('ltc.problems.noInput'));

      await setSignal(context, 'otherAudio');
      await page.evaluate(() => circletake.fakes.ltcInput.setPluggedIn(true));
      await captureState('locking');
      await captureState('not-ltc', t('ltc.problems.notLtc'));

      await setSignal(context, 'ltc');
      await page.getByTestId('ltc-rate').getByText('25 fps').waitFor();
      await captureState('locked');

      await page.evaluate(() => circletake.fakes.ltcInput.setRate('24'));
      await captureState('mismatch', t('ltc.mismatch', { ltcRate: '24 fps', sessionRate: '25 fps' }));

      await page.evaluate(() => circletake.fakes.ltcInput.setRate('25'));
      await setSignal(context, 'clipping');
      await captureState('clipping', t('ltc.problems.clipping'));

      await setSignal(context, 'tooQuiet');
      await captureState('free-running-too-quiet', t('ltc.problems.tooQuiet'));

      await page.evaluate(() => circletake.fakes.ltcInput.setFailing(true));
      await captureState('failed', t('ltc.problems.failed'));

      await page.evaluate(() => circletake.fakes.ltcInput.setInterrupted(true));
      await captureState('call', t('ltc.problems.interrupted'));
    },
  },
  {
    name: 'ltc-unavailable',
    async run({ page, t, sessionIds, openRoute, pressControl, captureState }) {
      await page.evaluate(() => circletake.fakes.ltcInput.setPromptAnswer('denied'));
      await openRoute(`/sessions/${sessionIds[0]}/calibrate/A/ltc`);
      await pressControl(t('ltc.start'));
      await captureState('denied', t('ltc.denied.title'));

      await page.evaluate(
        (sessionId) => circletake.services.recording.startRecording(sessionId),
        sessionIds[1],
      );
      await openRoute('/');
      await openRoute(`/sessions/${sessionIds[0]}/calibrate/A/ltc`);
      await captureState('other-session', t('calibrate.openRecordingSession'));
    },
  },
  {
    name: 'ltc-dual',
    async run({ page, t, sessionIds, openRoute, pressControl, captureState }) {
      const sessionUrl = `/sessions/${sessionIds[2]}`;
      await page.evaluate(() => circletake.fakes.ltcInput.setRate('23.976'));
      await openRoute(`${sessionUrl}/calibrate/A/ltc`);
      await pressControl(t('ltc.start'));
      await page.getByTestId('ltc-status').getByText(t('ltc.statuses.locked')).waitFor();

      await page.evaluate(() => circletake.fakes.ltcInput.jumpBySeconds(3600));
      await captureState('question', t('ltc.prompt.question'));

      await openRoute(sessionUrl);
      await captureState('session-question', t('ltc.prompt.question'));

      await openRoute(`${sessionUrl}/calibrate/B/ltc`);
      await captureState('take-over', t('ltc.intro.takeOver', { label: 'A' }));
    },
  },
];
