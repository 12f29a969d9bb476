import type { Permissions } from '../device';
import type { LocationProblem, LocationProblemCause } from './recorderState';

export function createLocationProblem(
  projectId: string,
  cause: LocationProblemCause,
): LocationProblem {
  return { projectId, cause, settingsPage: cause === 'services_disabled' ? 'location' : 'app' };
}

/** Returns the first setting that prevents recording. Shows no prompt. */
export async function findLocationProblemCause(
  permissions: Permissions,
): Promise<LocationProblemCause | null> {
  const access = await permissions.checkLocationAccess();
  // First, because iOS reports every permission as denied while location services are off.
  if (!access.areServicesEnabled) return 'services_disabled';
  if (!access.isForegroundGranted) return 'foreground_denied';
  if (!access.isBackgroundGranted) return 'background_denied';
  return access.isPrecise ? null : 'approximate_only';
}

/** Shows the permission prompts. A denied notification permission does not prevent recording. */
export async function requestRecordingPermissions(
  permissions: Permissions,
): Promise<LocationProblemCause | null> {
  if (await permissions.requestForegroundLocation()) await permissions.requestBackgroundLocation();
  const cause = await findLocationProblemCause(permissions);
  if (cause === null) await permissions.requestNotifications();
  return cause;
}
