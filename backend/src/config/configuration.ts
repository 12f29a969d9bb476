import type { LevelWithSilent } from 'pino';

/** The validated settings. A class, so that it is also the injection token. */
export abstract class Configuration {
  abstract readonly databaseUrl: string;
  abstract readonly databasePoolSize: number;
  abstract readonly host: string;
  abstract readonly port: number;
  /** An origin: no path and no trailing slash. */
  abstract readonly publicUrl: string;
  /** An absolute path. */
  abstract readonly mediaDirectory: string;
  abstract readonly jwtSecret: string;
  abstract readonly sessionSecret: string;
  abstract readonly oauthRedirectUris: readonly string[];
  /** PEM contents; null when a proxy terminates TLS. */
  abstract readonly tls: { cert: Buffer; key: Buffer } | null;
  /** The addresses and subnets whose `X-Forwarded-*` headers are trusted. */
  abstract readonly trustedProxies: readonly string[];
  abstract readonly consoleTimeZone: string;
  abstract readonly logLevel: LevelWithSilent;
}
