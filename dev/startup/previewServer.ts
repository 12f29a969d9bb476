import express from 'express';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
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
import { getViteCacheDirectory, LOOPBACK_HOST, REPOSITORY_DIRECTORY } from './devSettings';

const VITE_CONFIG_FILE = path.join(REPOSITORY_DIRECTORY, 'dev/preview/vite.config.mts');

export interface PreviewOptions {
  port: number;
  environment: PreviewEnvironment;
  /** Serves a production build instead of the reloading development server. */
  isStatic: boolean;
}

/** Returns what an API server must allow for the preview to call it. */
export function getPreviewClient(port: number): { corsOrigins: string[]; redirectUris: string[] } {
  const corsOrigins = ['localhost', LOOPBACK_HOST].map(host => `http://${host}:${port}`);
  return { corsOrigins, redirectUris: corsOrigins.map(origin => `${origin}${CALLBACK_PATH}`) };
}

async function buildPages(): Promise<express.RequestHandler> {
  const outDir = mkdtempSync(path.join(tmpdir(), 'ovoo-preview-'));
  process.once('exit', () => rmSync(outDir, { recursive: true, force: true }));
  await build({
    configFile: VITE_CONFIG_FILE,
    logLevel: 'warn',
    build: { outDir, emptyOutDir: false },
  });
  return express.static(outDir);
}

async function watchPages(server: Server, port: number): Promise<express.RequestHandler> {
  const vite = await createViteServer({
    configFile: VITE_CONFIG_FILE,
    clearScreen: false,
    cacheDir: getViteCacheDirectory(port),
    server: { middlewareMode: true, hmr: { server } },
  });
  return vite.middlewares;
}

/** Resolves to the preview's URL. */
export async function startPreview(options: PreviewOptions): Promise<string> {
  const application = express();
  const server = createServer(application);
  const servePages = await (options.isStatic ? buildPages() : watchPages(server, options.port));
  const pdfDirectory = path.dirname(require.resolve('pdfjs-dist/package.json'));
  application.get(ENVIRONMENT_PATH, (_request, response) => response.json(options.environment));
  application.use(PDF_ASSETS_PATH, express.static(pdfDirectory));
  application.use(servePages);
  await once(server.listen(options.port, LOOPBACK_HOST), 'listening');
  return `http://localhost:${options.port}`;
}
