import type { Scene } from '../scene';

export const scenes: Scene[] = [
  {
    name: 'photo',
    async run({ page, t, sessionIds, openRoute, pressControl, captureState }) {
      async function photographText(recognizedText: string | null): Promise<void> {
        await page.evaluate(
          (text) => circletake.fakes.textRecognition.setRecognizedText(text),
          recognizedText,
        );
        await pressControl(t('photo.takePhoto'));
        await page.getByText(t('photo.recognizing')).waitFor();
        await page.getByText(t('photo.recognizing')).waitFor({ state: 'hidden' });
      }

      await openRoute(`/sessions/${sessionIds[0]}/calibrate/A/photo`);
      await page.evaluate(() => circletake.fakes.textRecognition.setDurationMs(1500));
      await captureState('viewfinder');

      await photographText('');
      await captureState('not-found');
      await pressControl(t('photo.typeValue'));
      await captureState('typing');

      await pressControl(t('photo.retake'));
      await photographText('10:00:00:59');
      await captureState('rejected');

      await pressControl(t('photo.retake'));
      await photographText('TC 10:00:00:00\nDUR 00:00:12:03');
      await captureState('candidates');

      await pressControl(t('photo.retake'));
      await photographText(null);
      await captureState('confirm');
      await pressControl(t('common.confirm'));
      await captureState('calibrated');

      await page.evaluate(() => {
        circletake.fakes.camera.setPermissionStatus('denied');
        return circletake.services.photo.refreshPermission();
      });
      await captureState('denied');
    },
  },
];
