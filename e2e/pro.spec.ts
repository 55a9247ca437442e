import type { Page } from '@playwright/test';

import { expect, openApp, test } from './support/fixtures';

/** Opens the Export screen of a sample session after five completed exports. */
async function openExportAtLimit(page: Page) {
  await openApp(page);
  await page.evaluate(async () => {
    const [sessionId] = (await circletake.loadSampleProject()).sessionIds;
    for (let exportCount = 0; exportCount < 5; exportCount += 1) {
      await circletake.services.exporting.exportSession(sessionId, ['takeFile']);
    }
    circletake.openRoute(`/sessions/${sessionId}/export`);
  });
  await expect(page.getByText('0 of 5 free exports left')).toBeVisible();
}

test('a purchase resumes the export and hides the counter', async ({ page }) => {
  await openExportAtLimit(page);
  await page.getByRole('button', { name: 'Export', exact: true }).click();
  await expect(page.getByText('$19.99')).toBeVisible();

  await page.getByRole('button', { name: 'Subscribe' }).click();

  await expect(page.getByText('Export shared.')).toBeVisible();
  await expect(page.getByText(/of 5 free exports left/)).toBeHidden();
  expect(await page.evaluate(() => circletake.fakes.shareSheet.sharedFiles.length)).toBe(6);
});

test('the paywall recovers from an unreachable store', async ({ page }) => {
  await openApp(page);
  await page.evaluate(() => {
    circletake.fakes.billing.setConnection('unreachable');
    circletake.openRoute('/pro');
  });
  await expect(page.getByText('Store unreachable, try later')).toBeVisible();

  await page.evaluate(() => circletake.fakes.billing.setConnection('online'));
  await page.getByRole('button', { name: 'Try again' }).click();

  await expect(page.getByRole('button', { name: 'Subscribe' })).toBeEnabled();
});

test('Pro bought from Settings shows its badge on the home screen, also after a reload', async ({ page }) => {
  await openApp(page, '/settings');
  await page.getByRole('button', { name: /^Pro/ }).click();
  await page.getByRole('button', { name: 'Subscribe' }).click();
  await expect(page.getByRole('button', { name: 'Manage subscription' })).toBeVisible();

  await openApp(page, '/');

  await expect(page.getByText('Pro', { exact: true })).toBeVisible();
});
