import type { TFunction } from 'i18next';
import type { Clock, NotificationContent, RecordingNotification } from '../device';
import { getLocalTime } from '../track/localTime';
import type { RecorderState } from './recorderState';

export type InterruptionCause = 'ended' | 'deleted' | 'permission_revoked' | 'process_killed';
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
