import { defineConfig } from '@playwright/test';

import { PREVIEW_CONFIG } from '../support/previewConfig';

const VIEWPORTS = [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
  { width: 844, height: 390 },
  { width: 1180, height: 820 },
];
const LOCALES = { en: 'en-GB', ja: 'ja-JP' };

export default defineConfig({
  ...PREVIEW_CONFIG,
  testDir: '.',
  outputDir: '../../test-results/screenshots',
  fullyParallel: true,
  projects: VIEWPORTS.flatMap((viewport) =>
    Object.entries(LOCALES).map(([language, locale]) => ({
      name: `${viewport.width}x${viewport.height}-${language}`,
      use: { viewport, locale, actionTimeout: 20_000 },
    })),
  ),
});
