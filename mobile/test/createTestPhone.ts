import type { UserRole } from '@ovoo/core';
import type { Account } from '../../dev/fake-server/AccountStore';
import type { FakeServer } from '../../dev/fake-server/startFakeServer';
import type { FakeDeviceOptions } from '../../dev/fakes/FakeDevice';
import { TestPhone } from './TestPhone';
import { createTestDevice, startTestServer } from './testResources';

export interface TestPhoneOptions extends Omit<FakeDeviceOptions, 'apiUrl'> {
  /** Defaults to a new server. */
  server?: FakeServer;
  /** Defaults to a new approved account with `role`. */
  account?: Account;
  role?: UserRole;
}

/** Launches the app, signed out. The phone and its server are disposed of after the current test. */
export async function createTestPhone(options: TestPhoneOptions = {}) {
  const server = options.server ?? (await startTestServer());
  const account =
    options.account ?? server.accounts.createAccount({ role: options.role ?? 'guide' });
  const phone = new TestPhone(createTestDevice({ ...options, apiUrl: server.url }));
  await phone.restart();
  return Object.assign(phone, { server, account });
}

/** For a second phone of the same user, pass the first phone as `options`. */
export async function createSignedInPhone(options: TestPhoneOptions = {}) {
  const phone = await createTestPhone(options);
  await phone.signIn(phone.account);
  return phone;
}
