import * as Sentry from '@sentry/react-native';
import { noop } from 'es-toolkit';
import type { CrashReporter } from '../system';
import { sanitizeCrashEvent } from './sanitizeCrashEvent';

/** The native SDKs store events on disk and send them when a connection returns. */
export function createCrashReporter(dsn: string | null): CrashReporter {
  if (dsn === null) return { setUserId: noop, reportError: noop };
  Sentry.init({
    dsn,
    // `beforeSend` does not see native crashes, so these options keep content out of those events.
    sendDefaultPii: false,
    maxBreadcrumbs: 0,
    attachScreenshot: false,
    attachViewHierarchy: false,
    enableCaptureFailedRequests: false,
    enableAutoSessionTracking: false,
    // A tour is offline for days; the default queue holds 30 events.
    maxCacheItems: 100,
    beforeSend: sanitizeCrashEvent,
  });
  return {
    setUserId: userId => Sentry.setUser(userId === null ? null : { id: userId }),
    reportError: error => void Sentry.captureException(error),
  };
}
