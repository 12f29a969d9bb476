// The child process of startBackendProcess.
import type { AddressInfo } from 'node:net';
import { devNull } from 'node:os';
import { destination } from 'pino';
import type { Configuration } from '../src/config/configuration';
import { createApplication } from '../src/create-application';

process.once('disconnect', () => process.exit());
process.once('message', async (configuration: Configuration) => {
  const application = await createApplication(configuration, destination(devNull));
  const server = await application.listen(0, configuration.host);
  process.on('message', () => process.send?.(process.memoryUsage.rss()));
  process.send?.((server.address() as AddressInfo).port);
});
