import { NetworkError } from '../api';
import { isStorageFullError } from '../database/storageErrors';
import type { CrashReporter } from '../device';
import { ko as errorMessages } from '../i18n/resources/errors';

/** A code that has a translated message at `errors.<code>`. */
export type MessageErrorCode = keyof typeof errorMessages;

export interface SerializedAppError {
  code: MessageErrorCode;
}

const MESSAGE_CODES = new Map<unknown, MessageErrorCode>([
  ...(Object.keys(errorMessages) as MessageErrorCode[]).map(code => [code, code] as const),
  ['file_type_unsupported', 'media_type_unsupported'],
  ['internal_error', 'server_error'],
  ['record_deleted', 'record_not_found'],
]);

export function parseErrorCode(code: unknown): MessageErrorCode {
  return MESSAGE_CODES.get(code) ?? 'unexpected';
}

export function getErrorCode(error: unknown): MessageErrorCode {
  if (isStorageFullError(error)) return 'storage_full';
  if (error instanceof NetworkError) return 'network_error';
  return parseErrorCode((error as { code?: unknown } | null | undefined)?.code);
}

/** Serializes `error`, and sends it to the crash reporter if it has no known cause. */
export function captureError(error: unknown, crashReporter: CrashReporter): SerializedAppError {
  const code = getErrorCode(error);
  if (code === 'unexpected') crashReporter.reportError(error);
  return { code };
}
