import type { Page } from '@playwright/test';

import { expect, openApp, test } from './support/fixtures';

/** Locks camera A of a new 25 fps session from the LTC tab. */
async function lockCameraA(page: Page, cameraMode: 'single' | 'dual') {
  await openApp(page);
  await page.evaluate(async (mode) => {
    const { projects, sessions } = circletake.services;
    const draft = { name: 'Day 1', cameraMode: mode, cameraLabel: 'A', frameRate: '25' } as const;
    const sessionId = await sessions.createSession(await projects.createProject('Pilot'), draft);
    circletake.fakes.ltcInput.setTimecode('14:00:00:00');
    circletake.openRoute(`/sessions/${sessionId}`);
  }, cameraMode);
  await page.getByRole('button', { name: /Camera A/ }).click();
  await page.getByRole('tab', { name: 'LTC' }).click();
  await page.getByRole('button', { name: 'Start listening' }).click();
  await expect(page.getByTestId('ltc-status')).toContainText('Locked');
}

const getClock = (page: Page, label: string) => page.getByTestId(`clock-${label}`).filter({ visible: true });

test('runs free on unplug, and relocks on replug', async ({ page }) => {
  await lockCameraA(page, 'single');

  await page.evaluate(() => circletake.fakes.ltcInput.setPluggedIn(false));
  await expect(page.getByTestId('ltc-status')).toContainText('Free-running');
  await expect(getClock(page, 'A')).not.toHaveText(await getClock(page, 'A').innerText());

  await page.evaluate(() => circletake.fakes.ltcInput.setPluggedIn(true));
  await expect(page.getByTestId('ltc-status')).toContainText('Locked');
});

test('keeps following the signal after Calibrate closes', async ({ page }) => {
  await lockCameraA(page, 'single');
  await page.getByRole('button', { name: 'Close' }).click();

  await page.evaluate(() => circletake.fakes.ltcInput.setTimecode('02:00:00:00'));

  await expect(getClock(page, 'A')).toContainText('02:00:');
});

test('asks about a moved cable without moving or covering the marker buttons', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await lockCameraA(page, 'dual');
  await page.getByRole('button', { name: 'Close' }).click();
  const rangeButton = page.getByRole('button', { name: 'RANGE', exact: true });
  const buttonBox = await rangeButton.boundingBox();

  await page.evaluate(() => circletake.fakes.ltcInput.setTimecode('02:00:00:00'));

  const prompt = page.getByTestId('ltc-camera-prompt');
  expect((await prompt.boundingBox())!.y).toBeGreaterThanOrEqual(buttonBox!.y + buttonBox!.height);
  expect(await rangeButton.boundingBox()).toEqual(buttonBox);
  await prompt.getByRole('button', { name: 'From camera B' }).click();
  await expect(getClock(page, 'B')).toContainText('02:00:');
  await expect(getClock(page, 'A')).toContainText('14:00:');
});
