import { test as base } from '../support/fixtures';
import { BackendPage } from './BackendPage';

export const test = base.extend<{ office: BackendPage }>({
  /** The console in a browser of its own, signed in as a new administrator. */
  office: async ({ browser, server, monitorContext }, use) => {
    const context = await browser.newContext();
    monitorContext(context);
    const office = new BackendPage(await context.newPage(), server.apiUrl);
    await office.signIn(await server.createAdministrator());
    await use(office);
    await context.close();
  },
});

export { expect } from '../support/fixtures';
