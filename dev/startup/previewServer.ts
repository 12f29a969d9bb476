import express from 'express';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer, type Server } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { build, createServer as createViteServer } from 'vite';
import {
  CALLBACK_PATH,
  ENVIRONMENT_PATH,
  PDF_ASSETS_PATH,
  type PreviewEnvironment,
} from '../preview/previewEnvironment';
import { LOOPBACK_HOST, REPOSITORY_DIRECTORY } from './devSettings';

const VITE_CONFIG_FILE = path.join(REPOSITORY_DIRECTORY, 'dev/preview/vite.config.mts');

export interface RunningServer {
  url: string;
  close(): Promise<void>;
}

export interface PreviewOptions {
  port: number;
  environment: PreviewEnvironment;
  /** Serves a production build instead of the reloading development server. */
  isStatic: boolean;
}

interface PageSource {
  handleRequest: express.RequestHandler;
  close(): Promise<void>;
}

/** Returns what an API server must allow for the preview to call it. */
export function getPreviewClient(port: number): { corsOrigins: string[]; redirectUris: string[] } {
  const corsOrigins = ['localhost', LOOPBACK_HOST].map(host => `http://${host}:${port}`);
  return { corsOrigins, redirectUris: corsOrigins.map(origin => `${origin}${CALLBACK_PATH}`) };
}

async function buildPages(): Promise<PageSource> {
  const outDir = await mkdtemp(path.join(tmpdir(), 'ovoo-preview-'));
  await build({
    configFile: VITE_CONFIG_FILE,
    logLevel: 'warn',
    build: { outDir, emptyOutDir: false },
  });
  return { handleRequest: express.static(outDir), close: () => rm(outDir, { recursive: true }) };
}

async function watchPages(server: Server, port: number): Promise<PageSource> {
  const vite = await createViteServer({
    configFile: VITE_CONFIG_FILE,
    clearScreen: false,
    // Instances that run at the same time must not share pre-bundled dependencies.
    cacheDir: path.join(REPOSITORY_DIRECTORY, 'node_modules/.vite', String(port)),
    server: { middlewareMode: true, hmr: { server } },
  });
  return { handleRequest: vite.middlewares, close: () => vite.close() };
}

export async function startPreview(options: PreviewOptions): Promise<RunningServer> {
  const application = express();
  const server = createServer(application);
  const pages = await (options.isStatic ? buildPages() : watchPages(server, options.port));
  const pdfDirectory = path.dirname(require.resolve('pdfjs-dist/package.json'));
  application.get(ENVIRONMENT_PATH, (_request, response) => response.json(options.environment));
  application.use(PDF_ASSETS_PATH, express.static(pdfDirectory));
  application.use(pages.handleRequest);
  await once(server.listen(options.port, LOOPBACK_HOST), 'listening');

  return {
    url: `http://localhost:${options.port}`,
    async close() {
      await pages.close();
      server.close().closeAllConnections();
    },
  };
}
