import { type BrowserContext, expect, test as base } from '@playwright/test';
import type { ControlPanel } from './ControlPanel';
import { PhoneApp } from './PhoneApp';
import { TestServer, type TestUser } from './TestServer';

interface Fixtures {
  server: TestServer;
  /** Overrides for `user`, set with `test.use`. */
  userFields: Partial<TestUser>;
  /** A new account that only this test uses. */
  user: TestUser;
  /** The app on its sign-in screen. */
  app: PhoneApp;
  panel: ControlPanel;
  /** The app on a second phone, on its sign-in screen. */
  secondApp: PhoneApp;
  /** Makes an uncaught error, or a request to another host, fail the test. */
  monitorContext: (context: BrowserContext) => void;
}

export const test = base.extend<Fixtures>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from the pattern.
  server: async ({}, use) => {
    const { previewUrl, apiUrl, databaseUrl } = JSON.parse(process.env.E2E_SERVER ?? '');
    await use(new TestServer(previewUrl, apiUrl, databaseUrl));
  },
  userFields: [{}, { option: true }],
  user: async ({ server, userFields }, use) => use(await server.createUser(userFields)),
  monitorContext: [
    async ({ context }, use) => {
      const problems: string[] = [];
      function monitorContext(monitoredContext: BrowserContext): void {
        monitoredContext.on('weberror', webError => {
          problems.push(webError.error().stack || webError.error().message);
        });
        monitoredContext.on('request', request => {
          const isRemote = /^https?:\/\/(?!localhost:|127\.0\.0\.1:)/.test(request.url());
          if (isRemote) problems.push(`Request to ${request.url()}`);
        });
      }
      monitorContext(context);
      await use(monitorContext);
      expect(problems).toEqual([]);
    },
    { auto: true },
  ],
  app: async ({ page, server }, use) => use(await PhoneApp.launch(page, server.previewUrl)),
  panel: ({ app }, use) => use(app.panel),
  secondApp: async ({ browser, server, monitorContext }, use) => {
    const context = await browser.newContext();
    monitorContext(context);
    await use(await PhoneApp.launch(await context.newPage(), server.previewUrl));
    await context.close();
  },
});

export { expect };
