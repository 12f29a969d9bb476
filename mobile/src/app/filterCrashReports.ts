import { DatabaseClosedError } from '../database/Database';
import { isStorageFullError } from '../database/storageErrors';
import type { DeviceServices } from '../device';

/** Drops the errors that are not defects: full storage, and a statement that follows sign-out. */
export function filterCrashReports(device: DeviceServices): DeviceServices {
  return {
    ...device,
    crashReporter: {
      setUserId: userId => device.crashReporter.setUserId(userId),
      reportError: error => {
        if (error instanceof DatabaseClosedError || isStorageFullError(error)) return;
        device.crashReporter.reportError(error);
      },
    },
  };
}
