import { isStorageFullError } from '../database/storageErrors';
import type { CrashReporter } from '../device';
import { ko as errorMessages } from '../i18n/resources/errors';

/** A code that has a translated message at `errors.<code>`. */
export type MessageErrorCode = keyof typeof errorMessages;

export interface SerializedAppError {
  code: MessageErrorCode;
}

export function parseErrorCode(code: unknown): MessageErrorCode {
  return typeof code === 'string' && Object.hasOwn(errorMessages, code)
    ? (code as MessageErrorCode)
    : 'unexpected';
}

export function getErrorCode(error: unknown): MessageErrorCode {
  if (isStorageFullError(error)) return 'storage_full';
  return parseErrorCode((error as { code?: unknown } | null | undefined)?.code);
}

/** Serializes `error`, and sends it to the crash reporter if it has no known cause. */
export function captureError(error: unknown, crashReporter: CrashReporter): SerializedAppError {
  const code = getErrorCode(error);
  if (code === 'unexpected') crashReporter.reportError(error);
  return { code };
}
