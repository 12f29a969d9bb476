import path from 'node:path';
import { createSecureContext } from 'node:tls';
import type { Configuration } from './configuration';
import { environmentSchema } from './environment.schema';

export type Environment = Readonly<Record<string, string | undefined>>;

/** Its message names each invalid variable and never contains a secret. */
export class ConfigurationError extends Error {
  constructor(problems: string[]) {
    super(['Invalid configuration:', ...problems].join('\n  '));
    this.name = 'ConfigurationError';
  }
}

function validateTls(cert: Buffer, key: Buffer): Configuration['tls'] {
  try {
    createSecureContext({ cert, key });
  } catch (error) {
    throw new ConfigurationError([
      `TLS_CERT_FILE, TLS_KEY_FILE: must be a PEM certificate and its key (${(error as Error).message})`,
    ]);
  }
  return { cert, key };
}

/** An empty variable counts as unset. */
export function parseConfiguration(environment: Environment): Configuration {
  const { data: variables, error } = environmentSchema.safeParse(
    Object.fromEntries(
      Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined]),
    ),
  );
  if (error) {
    throw new ConfigurationError(
      error.issues.map(issue => `${String(issue.path[0])}: ${issue.message}`),
    );
  }
  const { TLS_CERT_FILE: cert, TLS_KEY_FILE: key } = variables;
  return {
    databaseUrl: variables.DATABASE_URL,
    databasePoolSize: variables.DATABASE_POOL_SIZE,
    host: variables.HOST,
    port: variables.PORT,
    publicUrl: new URL(variables.PUBLIC_URL).origin,
    mediaDirectory: path.resolve(variables.MEDIA_DIRECTORY),
    jwtSecret: variables.JWT_SECRET,
    sessionSecret: variables.SESSION_SECRET,
    oauthRedirectUris: variables.OAUTH_REDIRECT_URIS,
    tls: cert && key ? validateTls(cert, key) : null,
    trustedProxies: variables.TRUST_PROXY,
    consoleTimeZone: variables.CONSOLE_TIME_ZONE,
    logLevel: variables.LOG_LEVEL,
  };
}
