import { createFakeDeviceServices } from '../../dev/fakes/createFakeDeviceServices';
import type { FakeDevice } from '../../dev/fakes/FakeDevice';
import { createApiClient } from '../src/api';
import { DEVICE_MIGRATIONS, DeviceSettings } from '../src/database/DeviceSettings';
import { openDatabase } from '../src/database/openDatabase';
import { createI18n, getLocale } from '../src/i18n/createI18n';
import { Session } from '../src/session/Session';
import { createTestDevice, startTestServer } from './testResources';

/** Starts a process that has a `Session` and no sync engine, so only the test sends requests. */
export async function launchSession(device: FakeDevice) {
  const services = createFakeDeviceServices(device);
  const database = await openDatabase(services.sqlite, 'device.sqlite', DEVICE_MIGRATIONS);
  const i18n = createI18n('ko');
  const session = new Session({
    device: services,
    settings: new DeviceSettings(database),
    t: i18n.t,
    getLocale: () => getLocale(i18n),
    waitUntilSettled: () => Promise.resolve(),
  });
  await session.restore();
  const createApi = () => createApiClient({ ...services, ...session.getCredentials() });
  return { session, i18n, createApi };
}

/** The authorization browser holds the login of an approved staff account. */
export async function createSignedOutSession() {
  const server = await startTestServer();
  const account = server.accounts.createAccount({ role: 'staff' });
  const device = createTestDevice({ apiUrl: server.url });
  device.authorizationBrowser.login = account;
  return { server, account, device, network: device.network, ...(await launchSession(device)) };
}

/** The request log starts empty. */
export async function createSignedInSession() {
  const context = await createSignedOutSession();
  await context.session.signIn();
  context.network.requests.length = 0;
  return { ...context, api: context.createApi() };
}
