// SQLite's SQLITE_FULL, POSIX's ENOSPC and Cocoa's NSFileWriteOutOfSpaceError (640).
const STORAGE_FULL_PATTERN =
  /SQLITE_FULL|disk is full|ENOSPC|No space left|NSCocoaErrorDomain\D*640/i;

export function isStorageFullError(error: unknown): boolean {
  const { code, message } = (error ?? {}) as { code?: string; message?: string };
  return STORAGE_FULL_PATTERN.test(`${code} ${message}`);
}
