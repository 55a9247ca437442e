import type { Page } from '@playwright/test';
import path from 'node:path';

import { createI18n, resolveLanguage } from '../../src/i18n';
import { openApp, test } from '../support/fixtures';
import { SCENES } from './scenes';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../screenshots');
/** Longer than the transitions of screens and dialogs. */
const TRANSITION_MS = 450;

/** Sets the store directly, so that it also works on a full disk. After a failed launch there is no setting. */
async function setTheme(page: Page, themeMode: 'dark' | 'light') {
  await page.evaluate(
    (mode) => globalThis.circletake?.services.stores.settings.setState({ themeMode: mode }),
    themeMode,
  );
}

for (const scene of SCENES) {
  test(scene.name, async ({ page, locale }, { project }) => {
    await openApp(page);
    await page.evaluate(() => circletake.setPanelBarVisible(false));
    const sampleProject = await page.evaluate(() => circletake.loadSampleProject());

    await scene.run({
      ...sampleProject,
      page,
      t: createI18n(resolveLanguage('system', [locale ?? 'en'])).t,
      async openRoute(href) {
        await page.evaluate((route) => circletake.openRoute(route), href);
        await page.waitForTimeout(TRANSITION_MS);
      },
      pressControl: (name, role = 'button') =>
        page.getByRole(role, { name, exact: true }).filter({ visible: true }).last().click(),
      async captureState(stateName, expectedText) {
        if (expectedText) await page.getByText(expectedText).filter({ visible: true }).first().waitFor();
        await page.waitForTimeout(TRANSITION_MS);
        for (const themeMode of ['light', 'dark'] as const) {
          await setTheme(page, themeMode);
          const fileName = `${scene.name}-${stateName}.png`;
          await page.screenshot({
            path: path.join(OUTPUT_DIRECTORY, `${project.name}-${themeMode}`, fileName),
          });
        }
      },
    });
  });
}
