import type { Page } from '@playwright/test';

import { expect, openApp, test } from './support/fixtures';

async function openSessionWithWatch(page: Page): Promise<void> {
  await openApp(page);
  await page.evaluate(async () => {
    const { projects, sessions } = circletake.services;
    const sessionId = await sessions.createSession(await projects.createProject('Pilot'), {
      name: 'Day 1',
      cameraMode: 'single',
      cameraLabel: 'A',
      frameRate: '25',
    });
    circletake.openRoute(`/sessions/${sessionId}`);
  });
  await page.getByRole('button', { name: 'Dev panel' }).click();
}

test('a tap made out of range is queued, and appears on the phone after reconnecting', async ({ page }) => {
  await openSessionWithWatch(page);
  const watch = page.getByRole('group', { name: 'Simulated watch' });
  const statusChoice = page.getByRole('radiogroup', { name: 'Watch status' });
  await expect(watch).toContainText('Day 1');

  await statusChoice.getByRole('radio', { name: 'Out of range' }).click();
  await watch.getByRole('button', { name: 'Watch OK' }).click();
  await expect(watch).toContainText('1 queued');
  await statusChoice.getByRole('radio', { name: 'In range' }).click();
  await expect(watch).not.toContainText('queued');
  await page.getByRole('button', { name: 'Dev panel' }).click();

  await expect(page.getByRole('button', { name: /^OK, / })).toHaveCount(1);
});

test('a range started on the watch is ended on the phone', async ({ page }) => {
  await openSessionWithWatch(page);

  await page.getByRole('button', { name: 'Watch RANGE' }).click();
  await expect(page.getByRole('button', { name: 'Watch end range' })).toBeVisible();
  await page.getByRole('button', { name: 'Dev panel' }).click();
  await page.getByRole('button', { name: /END RANGE/ }).click();
  await page.getByRole('button', { name: 'Dev panel' }).click();

  await expect(page.getByRole('button', { name: 'Watch RANGE' })).toBeVisible();
});
