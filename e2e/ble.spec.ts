import type { Page } from '@playwright/test';

import { expect, openApp, test } from './support/fixtures';

async function openBleTab(page: Page) {
  await openApp(page);
  await page.evaluate(async () => {
    const { sessionIds } = await circletake.loadSampleProject();
    circletake.openRoute(`/sessions/${sessionIds[0]}/calibrate/A/ble`);
  });
}

function getClock(page: Page) {
  return page.getByTestId('clock-A').filter({ visible: true });
}

test('follows only the selected Tentacle, through a loss and its return', async ({ page }) => {
  await openBleTab(page);
  await page.getByRole('button', { name: /^A cam/ }).click();
  await expect(getClock(page)).toHaveText(/^14:3/);

  await page.evaluate(() => circletake.fakes.ble.updateDevice('tentacle-1', { isPoweredOn: false }));
  await expect(page.getByTestId('selected-device')).toContainText('Lost · retrying', { timeout: 30_000 });
  await expect(getClock(page)).toHaveText(/^14:3/);

  await page.evaluate(() => circletake.fakes.ble.updateDevice('tentacle-1', { isPoweredOn: true }));
  await expect(page.getByTestId('device-timecode')).toHaveText(/^14:3/);
});

test('pairs with a Blackmagic camera, and follows it again after a reload', async ({ page }) => {
  await openBleTab(page);
  await page.evaluate(() => circletake.fakes.ble.updateDevice('blackmagic-1', { isBonded: false }));
  await page.getByRole('button', { name: /^B cam/ }).click();
  await expect(page.getByText(/Enter the 6-digit code/)).toBeVisible();

  await page.evaluate(() => circletake.fakes.ble.updateDevice('blackmagic-1', { isBonded: true }));
  await expect(getClock(page)).toHaveText(/^11:0/);

  await page.reload();
  await expect(page.getByTestId('device-timecode')).toHaveText(/^11:0/);
});
