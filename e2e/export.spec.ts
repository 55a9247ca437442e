import type { Page } from '@playwright/test';
import { strFromU8, unzipSync } from 'fflate';
import { readFile } from 'node:fs/promises';

import { formatTimecode, parseTimecode } from '../src/domain/timecode';
import { expect, openApp, test } from './support/fixtures';

async function pressButton(page: Page, name: string | RegExp) {
  await page.getByRole('button', { name, exact: true }).click();
}

/** Goes from a fresh install to the Session screen of "Day 1" in "Pilot", at 25 fps. */
async function createSession(page: Page) {
  await openApp(page);
  await pressButton(page, 'Create your first project');
  await page.getByRole('textbox', { name: 'Project name' }).fill('Pilot');
  await pressButton(page, 'Create');
  await pressButton(page, 'Create session');
}

async function typeCameraTimecode(page: Page, digits: string) {
  await pressButton(page, /^Camera A/);
  await page.getByRole('tab', { name: 'Offset' }).click();
  await page.getByRole('radio', { name: 'Type timecode' }).click();
  for (const digit of digits) await pressButton(page, digit);
  await pressButton(page, /^Tap at/);
  await expect(page.getByRole('heading', { name: 'Clock set' })).toBeVisible();
}

async function downloadExport(page: Page) {
  await expect(page.getByRole('heading', { name: 'Formats' })).toBeVisible();
  const [download] = await Promise.all([page.waitForEvent('download'), pressButton(page, 'Export')]);
  return { fileName: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}

/** Returns the timecode in the row of the only marker of that type. */
async function readRowTimecode(page: Page, type: string) {
  const label = await page.getByRole('button', { name: new RegExp(`^${type}, `) }).getAttribute('aria-label');
  return label!.split(', ')[1];
}

test('goes from a fresh install to a take file, with a reload in the middle', async ({ page }) => {
  await createSession(page);
  await typeCameraTimecode(page, '10000000');
  await pressButton(page, 'Close');
  await pressButton(page, 'OK');
  const okTimecode = await readRowTimecode(page, 'OK');
  await pressButton(page, /^OK, /);
  await page.getByRole('textbox', { name: 'Note' }).pressSequentially('Her pause');
  await expect(page.getByText('Saved', { exact: true })).toBeVisible();

  await page.reload();
  await expect(page.getByRole('textbox', { name: 'Note' })).toHaveValue('Her pause');
  await pressButton(page, 'Close');
  await pressButton(page, 'NG');
  const ngTimecode = await readRowTimecode(page, 'NG');
  await pressButton(page, 'Export');
  const { fileName, bytes } = await downloadExport(page);

  expect(fileName).toBe('Pilot - Day 1.take.json');
  expect(ngTimecode).toMatch(/^10:0[0-2]:/);
  expect(JSON.parse(bytes.toString())).toEqual({
    version: 1,
    project: 'Pilot',
    session: { name: 'Day 1', frameRate: '25', cameraMode: 'single' },
    cameras: [{ label: 'A' }],
    markers: [
      { type: 'OK', camera: 'A', start: okTimecode, end: null, note: 'Her pause' },
      { type: 'NG', camera: 'A', start: ngTimecode, end: null, note: '' },
    ],
  });
  await expect(page.getByText('4 of 5 free exports left')).toBeVisible();
});

test('corrects a calibration, and downloads a zip with the corrected timecode', async ({ page }) => {
  await createSession(page);
  await typeCameraTimecode(page, '10000000');
  await pressButton(page, 'Close');
  await pressButton(page, 'KEEP');
  const markedFrames = parseTimecode(await readRowTimecode(page, 'KEEP'), '25');

  await typeCameraTimecode(page, '14000000');
  await pressButton(page, /^Correct 1 marker/);
  const explanation = await page
    .getByRole('dialog')
    .getByText(/^The camera is/)
    .innerText();
  await pressButton(page, 'Correct');
  await pressButton(page, 'Close');
  await pressButton(page, 'Export');
  await page.getByRole('checkbox', { name: 'DaVinci Resolve' }).click();
  await page.getByRole('checkbox', { name: 'Spreadsheet' }).click();
  const { fileName, bytes } = await downloadExport(page);

  const differenceFrames = parseTimecode(explanation.match(/03:5\d:\d\d:\d\d/)![0], '25');
  const expectedTimecode = formatTimecode(markedFrames + differenceFrames, '25');
  const entries = Object.entries(unzipSync(bytes)).map(([name, content]) => [name, strFromU8(content)]);
  expect(fileName).toBe('Pilot - Day 1.zip');
  expect(Object.fromEntries(entries)).toEqual({
    'Pilot - Day 1.take.json': expect.stringContaining(`"start": "${expectedTimecode}"`),
    'Pilot - Day 1 - A.edl': expect.stringContaining(`C        ${expectedTimecode} `),
    'Pilot - Day 1.csv': expect.stringContaining(`,KEEP,${expectedTimecode},`),
  });
});
