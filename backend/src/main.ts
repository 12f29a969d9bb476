import type { NestExpressApplication } from '@nestjs/platform-express';
import { once } from 'es-toolkit';
import { Logger } from 'nestjs-pino';
import { ConfigurationError, parseConfiguration } from './config/parse-configuration';
import { createApplication } from './create-application';

// Below the 30 s that compose.yaml and the documented systemd unit allow before SIGKILL.
const DRAIN_TIMEOUT_MS = 25_000;
const IDLE_CHECK_INTERVAL_MS = 100;

/** Stops accepting connections, waits for running requests, and then closes the database pool. */
async function drainApplication(application: NestExpressApplication): Promise<void> {
  const server = application.getHttpServer();
  application.get(Logger).log('Draining requests');
  // server.close() would wait for the keep-alive timeout of each connection that is busy now.
  const idleCheck = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
  const deadline = setTimeout(() => server.closeAllConnections(), DRAIN_TIMEOUT_MS);
  await application.close();
  clearInterval(idleCheck);
  clearTimeout(deadline);
}

async function startServer(): Promise<void> {
  const configuration = parseConfiguration(process.env);
  if (!configuration.tls && configuration.trustedProxies.length === 0) {
    throw new ConfigurationError([
      'TLS_CERT_FILE, TLS_KEY_FILE: are required unless TRUST_PROXY names a proxy that serves HTTPS',
    ]);
  }
  const application = await createApplication(configuration);
  await application.init();
  await application.listen(configuration.port, configuration.host).catch((error: Error) => {
    throw new ConfigurationError([`HOST, PORT: ${error.message}`]);
  });
  // A terminal and npm each deliver the same signal.
  const handleSignal = once(() => void drainApplication(application));
  process.on('SIGTERM', handleSignal).on('SIGINT', handleSignal);
  application.get(Logger).log(`Listening on ${await application.getUrl()}`);
}

startServer().catch((error: unknown) => {
  console.error(error instanceof ConfigurationError ? error.message : error);
  process.exit(1);
});
