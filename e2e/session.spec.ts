import type { Page } from '@playwright/test';

import { expect, openApp, test } from './support/fixtures';

const MARKER_BUTTONS = ['OK', 'NG', 'KEEP', 'RANGE'];

function getButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true });
}

function measureMarkerButtons(page: Page) {
  return Promise.all(MARKER_BUTTONS.map((name) => getButton(page, name).boundingBox()));
}

async function openDualSession(page: Page) {
  await openApp(page);
  const { sessionIds } = await page.evaluate(() => circletake.loadSampleProject());
  await page.evaluate((sessionId) => {
    circletake.setPanelBarVisible(false);
    circletake.openRoute(`/sessions/${sessionId}`);
  }, sessionIds[1]);
  await expect(getButton(page, 'All markers, 68')).toBeVisible();
}

async function openOffsetTab(page: Page) {
  await openDualSession(page);
  await page.getByRole('button', { name: /^Camera B/ }).click();
  await page.getByRole('tab', { name: 'Offset' }).click();
}

test('a click, a held press and the keyboard give one marker each', async ({ page }) => {
  await openDualSession(page);

  await getButton(page, 'OK').click();
  await getButton(page, 'NG').click({ delay: 900 });
  await getButton(page, 'KEEP').press('Enter');

  await expect(getButton(page, 'All markers, 71')).toBeVisible();
});

test('a hardware keyboard types a timecode', async ({ page }) => {
  await openOffsetTab(page);
  await page.getByRole('radio', { name: 'Type timecode' }).click();

  await page.getByRole('textbox').pressSequentially('9:30:15:19');
  await page.keyboard.press('Backspace');
  await page.keyboard.press('2');

  await expect(getButton(page, 'Tap at 09:30:15;12')).toBeVisible();
});

test('a second finger marks while the first rests on a button', async ({ page }) => {
  await openDualSession(page);
  const [okPoint, ngPoint] = (await measureMarkerButtons(page)).map((box, id) => ({
    id,
    x: box!.x + 40,
    y: box!.y + 40,
  }));
  const devTools = await page.context().newCDPSession(page);

  await devTools.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [okPoint!] });
  await expect(getButton(page, 'All markers, 69')).toBeVisible();
  await devTools.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [okPoint!, ngPoint!] });
  await devTools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });

  await expect(getButton(page, 'All markers, 70')).toBeVisible();
});

test('the release of a held "Tap at" presses nothing on the next step', async ({ page }) => {
  await openOffsetTab(page);
  await page.getByRole('radio', { name: 'Type timecode' }).click();
  await getButton(page, '1').click();

  await getButton(page, 'Tap at 00:00:00;01').click({ delay: 900, position: { x: 300, y: 20 } });

  await expect(getButton(page, 'Done')).toBeVisible();
});

test('an error does not move the keypad', async ({ page }) => {
  await openOffsetTab(page);
  const boxBefore = await getButton(page, '9').boundingBox();

  await getButton(page, '9').dblclick();
  await getButton(page, 'Apply offset').click();

  await expect(page.getByRole('alert')).toBeVisible();
  expect(await getButton(page, '9').boundingBox()).toEqual(boxBefore);
});

for (const [width, height, minButtonHeight] of [
  [320, 568, 72],
  [390, 844, 96],
  [844, 390, 72],
  [1180, 820, 96],
] as const) {
  test.describe(`a dual session at ${width}x${height}`, () => {
    test.use({ viewport: { width, height } });

    test(`shows both clocks and four buttons at least ${minButtonHeight} pt high`, async ({ page }) => {
      await openDualSession(page);

      const controls = MARKER_BUTTONS.map((name) => getButton(page, name));
      for (const element of [page.getByTestId('clock-A'), page.getByTestId('clock-B'), ...controls]) {
        await expect(element).toBeInViewport({ ratio: 1 });
      }
      for (const box of await measureMarkerButtons(page)) {
        expect(box?.height).toBeGreaterThanOrEqual(minButtonHeight);
      }
    });

    test('keeps the buttons still and uncovered while the toast shows', async ({ page }) => {
      await openDualSession(page);
      const boxesBefore = await measureMarkerButtons(page);

      await getButton(page, 'OK').click();
      const undoBox = (await getButton(page, 'Undo').boundingBox())!;

      expect(await measureMarkerButtons(page)).toEqual(boxesBefore);
      const coveredBoxes = boxesBefore.filter(
        (box) =>
          undoBox.y < box!.y + box!.height &&
          undoBox.x < box!.x + box!.width &&
          box!.x < undoBox.x + undoBox.width,
      );
      expect(coveredBoxes).toEqual([]);
    });
  });
}
