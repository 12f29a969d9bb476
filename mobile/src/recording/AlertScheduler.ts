import { differenceBy, differenceWith, isEqual } from 'es-toolkit';
import type { DeviceServices, NotificationContent } from '../device';

/** iOS keeps at most 64 scheduled notifications for an app. */
const MAX_ALERT_COUNT = 60;

export interface ScheduledAlert {
  id: string;
  content: NotificationContent;
  timeMs: number;
}

/** Schedules alerts with the system, so they appear after the process has exited. */
export class AlertScheduler {
  /** Null while unknown: a previous process or a failed attempt can have scheduled any set. */
  private scheduledAlerts: ScheduledAlert[] | null = null;

  constructor(private readonly dependencies: Pick<DeviceServices, 'clock' | 'notifications'>) {}

  /** Makes the system's schedule equal to the future `alerts`, which are in order of priority. */
  async replaceAlerts(alerts: readonly ScheduledAlert[]): Promise<void> {
    const { clock, notifications } = this.dependencies;
    const nowMs = clock.getTimeMs();
    const nextAlerts = alerts.filter(alert => alert.timeMs > nowMs).slice(0, MAX_ALERT_COUNT);
    // The system can deliver an alert late, so its time passing must not cause a cancellation.
    let pendingAlerts = this.scheduledAlerts?.filter(alert => alert.timeMs > nowMs);
    this.scheduledAlerts = null;
    if (!pendingAlerts || differenceBy(pendingAlerts, nextAlerts, alert => alert.id).length > 0) {
      await this.cancelAlerts();
      pendingAlerts = [];
    }
    for (const { id, content, timeMs } of differenceWith(nextAlerts, pendingAlerts, isEqual)) {
      await notifications.scheduleNotification(id, content, timeMs);
    }
    this.scheduledAlerts = nextAlerts;
  }

  cancelAlerts(): Promise<void> {
    this.scheduledAlerts = null;
    return this.dependencies.notifications.cancelScheduledNotifications();
  }
}
