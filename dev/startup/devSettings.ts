import path from 'node:path';
import { z } from 'zod';

export const LOOPBACK_HOST = '127.0.0.1';
export const REPOSITORY_DIRECTORY = path.join(__dirname, '../..');

const portSchema = z.coerce.number().int().min(0).max(65_535);
const environmentSchema = z.object({
  PORT: portSchema.default(3001),
  PREVIEW_PORT: portSchema.default(3000),
  DATABASE_URL: z.string().default('postgres://postgres:postgres@localhost:5432/ovoo_dev'),
});

/** A port of 0 selects a free one. */
export interface DevSettings {
  port: number;
  previewPort: number;
  databaseUrl: string;
}

/** A mistake in the developer's set-up. The commands print its message without a stack trace. */
export class StartupError extends Error {}

/** Instances that run at the same time must not share pre-bundled dependencies. */
export function getViteCacheDirectory(previewPort: number): string {
  return path.join(REPOSITORY_DIRECTORY, 'node_modules/.vite', String(previewPort));
}

export function readDevSettings(): DevSettings {
  const variables = Object.entries(process.env).filter(([, value]) => value !== '');
  const { data, error } = environmentSchema.safeParse(Object.fromEntries(variables));
  if (error) throw new StartupError(z.prettifyError(error));
  return { port: data.PORT, previewPort: data.PREVIEW_PORT, databaseUrl: data.DATABASE_URL };
}
