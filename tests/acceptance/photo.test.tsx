import { screen } from 'expo-router/testing-library';

import { openPhotoTab, takePhoto } from '../support/photoTab';
import { advanceTime, pressControl, readDisplayedClock } from '../support/renderApp';

it('acceptance 4: a confirmed photo of 10:00:00:00 runs the clock from it, with the badge "Photo"', async () => {
  await openPhotoTab();

  await takePhoto();
  await advanceTime(4000);
  await pressControl('Confirm');
  await pressControl('Done');
  await advanceTime(1000);

  expect(readDisplayedClock()).toBe('10:00:06:00');
  expect(screen.getByRole('button', { name: /Camera A/ })).toHaveTextContent(/Photo/);
});

it('acceptance 5: a photo of blank paper gives "No timecode found", with retake and type options', async () => {
  await openPhotoTab(({ camera }) => camera.setSubject('blankPaper'));

  await takePhoto();

  expect(screen.getByText('No timecode found')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Retake' })).toBeEnabled();
  expect(screen.getByRole('button', { name: 'Type the value' })).toBeEnabled();
});
