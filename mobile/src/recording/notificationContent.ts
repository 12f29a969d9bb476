import type { TFunction } from 'i18next';
import type { Clock, NotificationContent, RecordingNotification } from '../device';
import { getLocalTime } from '../records/localDate';
import type { RecorderState } from './recorderState';

/** Shared by all interruption causes, so the latest alert replaces the previous one. */
export const INTERRUPTION_NOTIFICATION_ID = 'recording-interrupted';

export type InterruptionCause =
  'ended' | 'deleted' | 'permission_revoked' | 'process_killed' | 'no_points';
export type ReminderKind = 'paused' | 'overdue';

function getStatusText(t: TFunction, clock: Clock, state: RecorderState): string {
  const { locationProblem, stall, storageLevel } = state;
  if (locationProblem) return t('recording.status.services_disabled');
  if (stall) {
    const status = t(`recording.status.${stall.cause}`);
    if (stall.lastFixTimeMs === null) return status;
    const time = getLocalTime(clock, stall.lastFixTimeMs);
    return t('recording.statusWithLastFix', { status, time });
  }
  if (storageLevel === 'sufficient') return t('recording.status.recording');
  return t(`recording.status.storage_${storageLevel}`);
}

export function createRecordingNotification(
  { t, clock }: { t: TFunction; clock: Clock },
  projectName: string,
  state: RecorderState,
): RecordingNotification {
  return {
    title: projectName,
    body: getStatusText(t, clock, state),
    channelName: t('recording.serviceChannel'),
    pauseActionLabel: t('recording.pauseAction'),
  };
}

export function createAlertNotification(
  t: TFunction,
  projectName: string,
  bodyKey: `interrupted.${InterruptionCause}` | `reminder.${ReminderKind}`,
): NotificationContent {
  return {
    title: projectName,
    body: t(`recording.${bodyKey}`),
    channelName: t('recording.alertChannel'),
  };
}
