import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';
import { type DevSettings, LOOPBACK_HOST, StartupError } from './devSettings';

export async function resolvePort(port: number, variableName: string): Promise<number> {
  const server = createServer().listen(port, LOOPBACK_HOST);
  await once(server, 'listening').catch((error: NodeJS.ErrnoException) => {
    throw new StartupError(
      `Cannot listen on port ${port} (${error.code}). Set ${variableName} to a free port.`,
    );
  });
  const address = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return address.port;
}

/**
 * Checks that both ports are free and replaces 0 with a free port. The API server and the preview
 * each need the other's address before they listen.
 */
export async function resolvePorts(settings: DevSettings): Promise<DevSettings> {
  const [port, previewPort] = await Promise.all([
    resolvePort(settings.port, 'PORT'),
    resolvePort(settings.previewPort, 'PREVIEW_PORT'),
  ]);
  return { ...settings, port, previewPort };
}
