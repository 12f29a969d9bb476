import type { ErrorEvent, Exception, StackFrame } from '@sentry/react-native';
import { pick } from 'es-toolkit';

const EVENT_KEYS = [
  'type',
  'event_id',
  'timestamp',
  'level',
  'platform',
  'release',
  'dist',
  'environment',
  'sdk',
  'debug_meta',
] as const;
const CONTEXT_KEYS = ['app', 'device', 'os'];
const BUNDLE_FILE_NAME_PATTERN = /^app:\/\/\/(index\.android\.bundle|main\.jsbundle)$/;

/** The stack parser also turns lines of a multi-line message into frames. */
function isCodeFrame({ filename = '', platform }: StackFrame): boolean {
  return platform === 'java' || platform === 'cocoa' || BUNDLE_FILE_NAME_PATTERN.test(filename);
}

/** Omits `value`: a message can quote a memo, a coordinate or a token, in any format. */
function sanitizeException({ type, mechanism, stacktrace }: Exception): Exception {
  return {
    type,
    mechanism: mechanism && pick(mechanism, ['type', 'handled']),
    stacktrace: stacktrace && { frames: stacktrace.frames?.filter(isCodeFrame) },
  };
}

/** Copies an allowlist of fields, so a field that a later SDK version adds is not sent. */
export function sanitizeCrashEvent(event: ErrorEvent): ErrorEvent {
  return {
    ...pick(event, EVENT_KEYS),
    user: event.user && pick(event.user, ['id']),
    contexts: event.contexts && pick(event.contexts, CONTEXT_KEYS),
    exception: { values: event.exception?.values?.map(sanitizeException) },
  };
}
