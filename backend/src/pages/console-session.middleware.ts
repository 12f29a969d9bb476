import type { Locale } from '@ovoo/core';
import connectPgSimple from 'connect-pg-simple';
import type { RequestHandler } from 'express';
import session from 'express-session';
import type { Configuration } from '../config/configuration';
import type { DatabaseService } from '../database/database.service';
import { isServedOverHttps } from '../security/configure-security';
import { PageError } from './page.error';

declare module 'express-session' {
  interface SessionData {
    administratorId: string;
    /** The administrator's `sessionVersion` at sign-in. */
    sessionVersion: string;
    locale: Locale;
    /** The key of the message that the next page shows once. */
    flashKey: string;
  }
}

export const CONSOLE_PATH = '/admin';
const IDLE_TIMEOUT_MS = 8 * 60 * 60_000;

export function createConsoleSession(
  configuration: Configuration,
  database: DatabaseService,
): RequestHandler {
  const secure = isServedOverHttps(configuration);
  const PostgresStore = connectPgSimple(session);
  const loadSession = session({
    name: secure ? '__Host-ovoo-console' : 'ovoo-console',
    secret: configuration.sessionSecret,
    resave: false,
    saveUninitialized: false,
    rolling: true,
    cookie: { secure, httpOnly: true, sameSite: 'lax', maxAge: IDLE_TIMEOUT_MS },
    store: new PostgresStore({
      tableName: 'console_sessions',
      pgPromise: { any: (text: string, values: unknown[]) => database.queryRows(text, values) },
      // The console's sign-in page deletes expired rows; a timer would outlive the pool.
      pruneSessionInterval: false,
    }),
  });
  return (request, response, next) => {
    response.locals.isConsole = true;
    // express-session would omit the cookie silently, and every form would fail its CSRF check.
    if (secure && !request.secure) next(new PageError(403, 'insecureConnection'));
    else void loadSession(request, response, next);
  };
}
