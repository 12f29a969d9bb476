import { listTrackPoints } from '../../src/database/trackPointRepository';
import { loadRouteSummary } from '../../src/track/routeSummary';
import { createSignedInPhone, type TestPhoneOptions } from '../createTestPhone';

/** Returns a signed-in, offline phone with one draft project from 2026-09-01 to 2026-09-03. */
export async function createPhoneWithProject(options?: TestPhoneOptions) {
  const phone = await createSignedInPhone(options);
  await phone.setConnected(false);
  const project = await phone.createProject();
  const projectId = project.id;
  return Object.assign(phone, {
    project,
    projectId,
    startRecording: () => phone.user.recorder.start(projectId),
    pauseRecording: () => phone.user.recorder.pause(projectId),
    stopRecording: () => phone.user.recorder.stop(projectId),
    getRecorderState: () => phone.user.recorder.getState(),
    getStatus: async () => (await phone.user.projects.findProject(projectId))?.status,
    loadRoute: () => loadRouteSummary(phone.user.database, projectId),
    listPoints: () => listTrackPoints(phone.user.database, projectId, { limit: 100_000 }),
    getLocationUse: () => ({
      watcherCount: phone.device.location.watcherCount,
      isServiceRunning: phone.device.foregroundService.isRunning,
      hasNotification: phone.device.foregroundService.notification !== null,
    }),
    getNotificationBody: () => phone.device.foregroundService.notification?.body,
    listAlerts: () => [...phone.device.notifications.displayed.values()],
  });
}

export async function createRecordingPhone(options?: TestPhoneOptions) {
  const phone = await createPhoneWithProject(options);
  await phone.startRecording();
  await phone.device.waitUntilIdle();
  return phone;
}

export const LOCATION_ON = { watcherCount: 1, isServiceRunning: true, hasNotification: true };
export const LOCATION_OFF = { watcherCount: 0, isServiceRunning: false, hasNotification: false };
