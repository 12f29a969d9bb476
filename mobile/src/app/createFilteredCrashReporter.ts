import { DatabaseClosedError } from '../database/Database';
import { isStorageFullError } from '../database/storageErrors';
import type { CrashReporter } from '../device';

/** Drops the errors that are not defects: full storage, and a statement that follows sign-out. */
export function createFilteredCrashReporter(crashReporter: CrashReporter): CrashReporter {
  return {
    setUserId: userId => crashReporter.setUserId(userId),
    reportError: error => {
      if (!(error instanceof DatabaseClosedError) && !isStorageFullError(error))
        crashReporter.reportError(error);
    },
  };
}
