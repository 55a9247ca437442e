import { act, screen } from 'expo-router/testing-library';

import { openPhotoTab, takePhoto } from '../../../tests/support/photoTab';
import { advanceTime, pressControl } from '../../../tests/support/renderApp';

async function typeDigits(digits) {
  for (const digit of digits) await pressControl(digit);
}

function openWithRecognizedText(recognizedText) {
  return openPhotoTab(({ textRecognition }) => textRecognition.setRecognizedText(recognizedText));
}

describe('permission', () => {
  it('prompts only after an explanation', async () => {
    await openPhotoTab(({ camera }) => camera.setPermissionStatus('undetermined'));

    await pressControl('Use the camera');

    expect(screen.getByRole('button', { name: 'Take photo' })).toBeEnabled();
  });

  it('links to the system settings when denied', async () => {
    const { device } = await openPhotoTab(({ camera }) => camera.setPermissionStatus('denied'));
    const openSystemSettings = jest.spyOn(device, 'openSystemSettings');

    await pressControl(/Open settings/i);

    expect(openSystemSettings).toHaveBeenCalledTimes(1);
  });

  it('shows the viewfinder on returning from the system settings', async () => {
    const { camera, lifecycle } = await openPhotoTab((fakes) => fakes.camera.setPermissionStatus('denied'));

    await act(async () => lifecycle.setForeground(false));
    camera.setPermissionStatus('granted');
    await act(async () => lifecycle.setForeground(true));

    expect(screen.getByRole('button', { name: 'Take photo' })).toBeEnabled();
  });

  it('sets the clock from a typed value when denied', async () => {
    const { readClock } = await openPhotoTab(({ camera }) => camera.setPermissionStatus('denied'));

    await pressControl('Type the value');
    await typeDigits('14320817');
    await pressControl('Tap at 14:32:08:17');

    expect(await readClock()).toBe('14:32:08:17');
  });
});

describe('camera', () => {
  it('recovers from being unavailable', async () => {
    const { camera } = await openPhotoTab((fakes) => fakes.camera.setCondition('unavailable'));
    expect(screen.getByText('Camera unavailable')).toBeOnTheScreen();

    camera.setCondition('working');
    await pressControl(/Try again|Retry/);

    expect(screen.getByRole('button', { name: 'Take photo' })).toBeEnabled();
  });

  it('says when the photo was not taken', async () => {
    await openPhotoTab(({ camera }) => camera.setCondition('failing'));

    await takePhoto();

    expect(screen.getByText('The photo was not taken')).toBeOnTheScreen();
  });

  it('stops zooming at the closest level', async () => {
    await openPhotoTab();

    for (let level = 0; level < 5; level++) await pressControl('Zoom in');

    expect(screen.getByRole('button', { name: 'Zoom in' })).toBeDisabled();
  });
});

describe('recognition', () => {
  it('shows the frozen photo while it runs', async () => {
    await openPhotoTab(({ textRecognition }) => textRecognition.setDurationMs(5000));

    await takePhoto();

    expect(screen.getByText('Reading the timecode…')).toBeOnTheScreen();
    expect(screen.getByLabelText('Your photo of the timecode display')).toBeOnTheScreen();
  });

  it('says when it failed', async () => {
    await openPhotoTab(({ textRecognition }) => textRecognition.setFailing(true));

    await takePhoto();

    expect(screen.getByText('The photo could not be read')).toBeOnTheScreen();
  });

  it('explains frames that are too high for the rate', async () => {
    await openWithRecognizedText('10:00:00:27');

    await takePhoto();

    expect(screen.getByText('10:00:00:27 does not fit 25 fps')).toBeOnTheScreen();
    expect(screen.getByText(/Frames go up to 24 at this frame rate, not 27/)).toBeOnTheScreen();
  });

  it('warns of a rejected value beside a valid one', async () => {
    await openWithRecognizedText('TC 10:00:00:27 DUR 00:00:12:03');

    await takePhoto();

    expect(screen.getByText(/also shows 10:00:00:27/)).toBeOnTheScreen();
  });
});

describe('confirmation', () => {
  it('applies the candidate that the user chooses', async () => {
    const { readClock } = await openWithRecognizedText('10:00:00:00\n11:00:00:00');
    await takePhoto();

    await pressControl('11:00:00:00', 'radio');
    await pressControl('Confirm');

    expect(await readClock()).toBe('11:00:01:00');
  });

  it('applies an edited value at the shutter time', async () => {
    const { readClock } = await openPhotoTab();
    await takePhoto();

    await pressControl('Edit 10:00:00:00');
    await typeDigits('18000000');
    await pressControl('Confirm');

    expect(await readClock()).toBe('18:00:01:00');
  });

  it('is disabled until a value is typed', async () => {
    await openWithRecognizedText('');
    await takePhoto();

    await pressControl('Type the value');

    expect(screen.getByRole('button', { name: 'Confirm' })).toBeDisabled();
  });

  it('names the field of a typed value that is out of range', async () => {
    await openWithRecognizedText('');
    await takePhoto();

    await pressControl('Type the value');
    await typeDigits('10610000');
    await pressControl('Confirm');

    expect(screen.getByText('Minutes go up to 59, not 61.')).toBeOnTheScreen();
  });

  it('shows a failed write and keeps the value', async () => {
    const { app } = await openPhotoTab();
    await takePhoto();

    app.adapters.database.setFault('diskFull');
    await pressControl('Confirm');

    expect(screen.getByText(/out of storage/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Edit 10:00:00:00' })).toBeOnTheScreen();
  });

  it('is followed by a one-frame adjustment', async () => {
    const { readClock } = await openPhotoTab();
    await takePhoto();
    await pressControl('Confirm');

    await pressControl('+1 frame');

    expect(await readClock()).toBe('10:00:01:01');
  });
});

it.each([
  ['Retake', 'button'],
  ['Offset', 'tab'],
  ['Close', 'button'],
])('deletes the photo on %s', async (name, role) => {
  const { camera } = await openPhotoTab();
  await takePhoto();
  expect(camera.getStoredPhotoCount()).toBe(1);

  await pressControl(name, role);
  await advanceTime(1000);

  expect(camera.getStoredPhotoCount()).toBe(0);
});
