import { startFakeServer } from '../../dev/fake-server/startFakeServer';
import { FakeDevice, type FakeDeviceOptions } from '../../dev/fakes/FakeDevice';

const cleanups: (() => Promise<void>)[] = [];

afterEach(async () => {
  for (const cleanup of cleanups.splice(0).reverse()) await cleanup();
});

/** The server is closed after the current test. */
export async function startTestServer() {
  const server = await startFakeServer();
  cleanups.push(() => server.close());
  return server;
}

/** The device's process is killed and its files are deleted after the current test. */
export function createTestDevice(options: FakeDeviceOptions = {}) {
  const device = new FakeDevice({ isFsyncEnabled: false, ...options });
  cleanups.push(() => device.dispose());
  return device;
}
