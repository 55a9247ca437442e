import { AxeBuilder } from '@axe-core/playwright';

import { expect, openApp, test } from './support/fixtures';

/** These rules are about the browser's page, which a phone app does not have. */
const PAGE_RULES = ['document-title', 'scrollable-region-focusable'];

for (const themeMode of ['dark', 'light'] as const) {
  test(`no screen has a WCAG AA violation in the ${themeMode} theme`, async ({ page }) => {
    await openApp(page);
    const routes = await page.evaluate(async (mode) => {
      const { services, loadSampleProject, setPanelBarVisible } = circletake;
      setPanelBarVisible(false);
      await services.settings.updateSettings({ themeMode: mode });
      const { projectId, sessionIds } = await loadSampleProject();
      const session = `/sessions/${sessionIds[1]}`;
      const markers = await services.markers.listMarkers(sessionIds[1]!);
      return [
        '/',
        `/projects/${projectId}`,
        `/projects/${projectId}/new-session`,
        session,
        ...['photo', 'offset', 'ltc', 'ble'].map((tab) => `${session}/calibrate/A/${tab}`),
        `${session}/markers`,
        `/markers/${markers.find(({ type }) => type === 'RANGE')?.id}`,
        `${session}/export`,
        '/pro',
        ...['', '/help', '/about', '/privacy', '/terms', '/licenses'].map((name) => `/settings${name}`),
      ];
    }, themeMode);

    const violations: string[] = [];
    for (const route of routes) {
      await page.evaluate((href) => circletake.openRoute(href), route);
      await page.waitForTimeout(500);
      const results = await new AxeBuilder({ page })
        .withTags(['wcag2a', 'wcag2aa'])
        .disableRules(PAGE_RULES)
        .setLegacyMode()
        .analyze();
      for (const { id, nodes } of results.violations) violations.push(`${route}: ${id}: ${nodes[0]?.html}`);
    }

    expect(violations).toEqual([]);
  });
}
