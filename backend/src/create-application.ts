import { NestFactory } from '@nestjs/core';
import type { NestExpressApplication } from '@nestjs/platform-express';
import compression from 'compression';
import type { RequestHandler } from 'express';
import { Logger } from 'nestjs-pino';
import type { DestinationStream } from 'pino';
import { AppModule } from './app.module';
import { configureSwagger } from './common/configure-swagger';
import { createLogger, createRequestLogger } from './common/logging';
import type { Configuration } from './config/configuration';
import { migrateDatabase } from './database/migrate-database';
import { configurePages } from './pages/configure-pages';
import { configureSecurity } from './security/configure-security';

// A 20 MiB upload takes 11 minutes at 256 kbit/s, and Node's default request timeout is 5.
const REQUEST_TIMEOUT_MS = 60 * 60_000;
const SOCKET_IDLE_TIMEOUT_MS = 3 * 60_000;
// Longer than the 2 minutes between the sync cycles of a recording phone.
const KEEP_ALIVE_TIMEOUT_MS = 130_000;

// A phone's HTTP cache is shared by its users and outlives a sign-out.
const disableCaching: RequestHandler = (_request, response, next) => {
  response.set('Cache-Control', 'no-store');
  next();
};

/** Migrates the database and returns an application that is neither initialized nor listening. */
export async function createApplication(
  configuration: Configuration,
  logDestination?: DestinationStream,
): Promise<NestExpressApplication> {
  const logger = createLogger(configuration.logLevel, logDestination);
  const migrations = await migrateDatabase(configuration.databaseUrl);
  if (migrations.length > 0) logger.info({ migrations }, 'Database migrated');

  const application = await NestFactory.create<NestExpressApplication>(
    AppModule.forRoot(configuration, logger),
    {
      abortOnError: false,
      bodyParser: false,
      httpsOptions: configuration.tls ?? undefined,
      logger: false,
    },
  );
  application.useLogger(application.get(Logger));
  application.set('trust proxy', configuration.trustedProxies);
  application.set('etag', false);
  application.use(createRequestLogger(logger));
  configureSecurity(application);
  configurePages(application);
  application.use(disableCaching);
  // Pages are not compressed: they hold CSRF tokens beside reflected input (BREACH).
  application.use(['/projects', '/sync', '/deletion-requests'], compression());
  configureSwagger(application);

  const server = application.getHttpServer();
  server.requestTimeout = REQUEST_TIMEOUT_MS;
  server.timeout = SOCKET_IDLE_TIMEOUT_MS;
  server.keepAliveTimeout = KEEP_ALIVE_TIMEOUT_MS;
  return application;
}
