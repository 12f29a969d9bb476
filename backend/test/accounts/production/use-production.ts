import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { mapValues } from 'es-toolkit';
import { environmentSchema } from '../../../src/config/environment.schema';
import type { Environment } from '../../../src/config/parse-configuration';
import { useTestBackend, type BackendContext } from '../../use-test-backend';
import type { Endpoint } from '../page-client';
import { runCommand, startProductionProcess, type ProductionProcess } from './production-process';

const BUILD_TIMEOUT_MS = 300_000;

export interface ProductionContext {
  /** An in-process backend on the same storage and secrets, through which tests store their data. */
  backend: BackendContext;
  /** The production build, serving TLS. */
  server: Endpoint;
  environment: Environment;
  temporaryDirectory: string;
  /** Starts another production process, which is stopped after the last test. */
  startServer(overrides?: Environment): Promise<ProductionProcess & Endpoint>;
}

function createCertificate(certificatePath: string, keyPath: string): Promise<string> {
  const command =
    'openssl req -x509 -newkey rsa:2048 -nodes -subj /CN=ovoo -addext subjectAltName=IP:127.0.0.1';
  return runCommand([...command.split(' '), '-out', certificatePath, '-keyout', keyPath]);
}

/** Registers the Jest hooks that build the backend and run it with `npm start`. */
export function useProduction(): ProductionContext {
  const context = { backend: useTestBackend() } as ProductionContext;
  const processes: ProductionProcess[] = [];

  beforeAll(async () => {
    const { configuration } = context.backend;
    context.temporaryDirectory = await mkdtemp(path.join(tmpdir(), 'ovoo-production-'));
    const certificatePath = path.join(context.temporaryDirectory, 'certificate.pem');
    const keyPath = path.join(context.temporaryDirectory, 'key.pem');
    await Promise.all([
      runCommand(['npm', 'run', 'build']),
      createCertificate(certificatePath, keyPath),
    ]);
    const certificate = await readFile(certificatePath);
    context.environment = {
      // An empty variable counts as unset, and takes precedence over a developer's .env file.
      ...mapValues(environmentSchema.shape, () => ''),
      DATABASE_URL: configuration.databaseUrl,
      MEDIA_DIRECTORY: configuration.mediaDirectory,
      JWT_SECRET: configuration.jwtSecret,
      SESSION_SECRET: configuration.sessionSecret,
      PUBLIC_URL: 'https://127.0.0.1',
      HOST: '127.0.0.1',
      PORT: '0',
      TLS_CERT_FILE: certificatePath,
      TLS_KEY_FILE: keyPath,
    };
    context.startServer = async overrides => {
      const server = await startProductionProcess({ ...context.environment, ...overrides });
      processes.push(server);
      return { ...server, certificate };
    };
    context.server = await context.startServer();
  }, BUILD_TIMEOUT_MS);

  afterAll(async () => {
    await Promise.all(processes.map(server => server.stop()));
    await rm(context.temporaryDirectory, { recursive: true });
  });
  return context;
}
