import type { TestPhoneOptions } from '../createTestPhone';
import { createTestDevice, startTestServer } from '../testResources';
import { ScreenPhone } from './ScreenPhone';

const phones: ScreenPhone[] = [];

afterEach(() => phones.splice(0).forEach(phone => phone.unmount()));

interface ScreenPhoneOptions extends TestPhoneOptions {
  isSignedIn?: boolean;
}

/** Launches the app's services. A test stores its records and then calls `render`. */
export async function createScreenPhone({
  isSignedIn = true,
  role = 'guide',
  ...options
}: ScreenPhoneOptions = {}) {
  const server = options.server ?? (await startTestServer());
  const account = options.account ?? server.accounts.createAccount({ role });
  const phone = new ScreenPhone(createTestDevice({ ...options, apiUrl: server.url }));
  phones.push(phone);
  await phone.restart();
  if (isSignedIn) await phone.signIn(account);
  return Object.assign(phone, { server, account });
}

export async function renderScreenPhone(options?: ScreenPhoneOptions) {
  const phone = await createScreenPhone(options);
  await phone.render();
  return phone;
}
