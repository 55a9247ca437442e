import type { Page } from '@playwright/test';

import { expect, openApp, test } from './support/fixtures';

async function openPhotoTab(page: Page): Promise<void> {
  await openApp(page);
  await page.evaluate(async () => {
    const { projects, sessions } = circletake.services;
    const draft = { name: 'Day 1', cameraMode: 'single', cameraLabel: 'A', frameRate: '25' } as const;
    const sessionId = await sessions.createSession(await projects.createProject('Pilot'), draft);
    circletake.fakes.camera.setSlateTimecode('10:00:00:00', '25');
    circletake.openRoute(`/sessions/${sessionId}/calibrate/A/photo`);
  });
}

test('a photo of the slate sets a clock that survives a reload', async ({ page }) => {
  await openPhotoTab(page);

  await page.getByRole('button', { name: 'Take photo' }).click();
  await page.getByRole('button', { name: 'Confirm' }).click();
  await page.getByRole('button', { name: 'Done' }).waitFor();
  await page.reload();

  await expect(page.getByTestId('clock-A').last()).toHaveText(/^10:0\d:\d\d:\d\d$/);
});

test('a display that cannot be read is typed beside its photo', async ({ page }) => {
  await openPhotoTab(page);
  await page.evaluate(() => circletake.fakes.textRecognition.setRecognizedText(''));

  await page.getByRole('button', { name: 'Take photo' }).click();
  await page.getByRole('button', { name: 'Type the value' }).click();
  await expect(page.getByRole('img', { name: /Your photo/ }).first()).toBeVisible();
  await page.getByRole('textbox', { name: /Timecode in the photo/ }).pressSequentially('14300000');
  await page.getByRole('button', { name: 'Confirm' }).click();

  await expect(page.getByTestId('clock-A').last()).toHaveText(/^14:3\d:\d\d:\d\d$/);
});
