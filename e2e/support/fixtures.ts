import { test as baseTest, expect, type Page } from '@playwright/test';

export { expect };

/** Every flow fails on a request that leaves the page's origin, and on a console warning or error. */
export const test = baseTest.extend({
  async page({ page, baseURL }, runTest) {
    const problems: string[] = [];
    const { origin } = new URL(baseURL ?? '');
    await page.context().route(
      (url) => url.origin !== origin,
      (route) => {
        problems.push(`Request to another origin: ${route.request().url()}`);
        return route.abort();
      },
    );
    // The only sockets are the development server's. Unanswered, they cannot reload a page in mid-flow.
    await page.routeWebSocket(/./, (socket) => {
      if (new URL(socket.url()).host !== new URL(origin).host) problems.push(`Socket to ${socket.url()}`);
    });
    page.on('pageerror', (error) => problems.push(`Uncaught: ${error.stack}`));
    page.on('console', (message) => {
      if (['warning', 'error'].includes(message.type())) problems.push(`Console: ${message.text()}`);
    });

    await runTest(page);

    expect(problems).toEqual([]);
  },
});

/** Loads the preview, and waits until `globalThis.circletake` (dev/devHandle.ts) is available. */
export async function openApp(page: Page, url = '/'): Promise<void> {
  await page.goto(url);
  await page.waitForFunction(() => 'circletake' in globalThis);
}
