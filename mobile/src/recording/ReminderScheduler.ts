import type { Project } from '@ovoo/core';
import { isEqual, range } from 'es-toolkit';
import { listProjectsByStatus } from '../database/projectRepository';
import type { Clock, NotificationContent } from '../device';
import { getLocalDate } from '../records/localDate';
import { createAlertNotification, type ReminderKind } from './notificationContent';
import type { RecorderDependencies } from './recorderDependencies';

const HOUR_MS = 60 * 60_000;
const REMINDER_HOUR = 8;
const SCHEDULED_DAY_COUNT = 14;
/** iOS keeps at most 64 scheduled notifications for an app. */
const MAX_REMINDER_COUNT = 60;

interface Morning {
  localDate: string;
  timeMs: number;
}

interface Reminder {
  id: string;
  content: NotificationContent;
  timeMs: number;
}

function listFutureMornings(clock: Clock, nowMs: number): Morning[] {
  const todayUtcMs = Date.parse(getLocalDate(clock, nowMs));
  return range(SCHEDULED_DAY_COUNT)
    .map(dayIndex => todayUtcMs + (dayIndex * 24 + REMINDER_HOUR) * HOUR_MS)
    .map(wallTimeMs => wallTimeMs - clock.getUtcOffsetMinutes(wallTimeMs) * 60_000)
    .filter(timeMs => timeMs > nowMs)
    .map(timeMs => ({ localDate: getLocalDate(clock, timeMs), timeMs }));
}

/** Schedules the morning reminders with the system, so they appear after the app has exited. */
export class ReminderScheduler {
  /** Null while unknown: a previous process or a failed attempt can have scheduled any set. */
  private scheduledReminders: Reminder[] | null = null;

  constructor(private readonly dependencies: RecorderDependencies) {}

  /** `recordingProject` is the project that this device records. */
  async updateReminders(recordingProject: Project | null): Promise<void> {
    const { clock, database, notifications } = this.dependencies;
    const pausedProjects = await listProjectsByStatus(database, 'paused');
    const nowMs = clock.getTimeMs();
    const reminders = listFutureMornings(clock, nowMs)
      .flatMap(morning => this.createReminders(morning, pausedProjects, recordingProject))
      .slice(0, MAX_REMINDER_COUNT);
    // The system can deliver a reminder late, so its time passing must not cause a cancellation.
    const futureReminders = this.scheduledReminders?.filter(reminder => reminder.timeMs > nowMs);
    if (isEqual(reminders, futureReminders)) return;

    await this.cancelReminders();
    for (const { id, content, timeMs } of reminders) {
      await notifications.scheduleNotification(id, content, timeMs);
    }
    this.scheduledReminders = reminders;
  }

  cancelReminders(): Promise<void> {
    this.scheduledReminders = null;
    return this.dependencies.notifications.cancelScheduledNotifications();
  }

  private createReminders(
    { localDate, timeMs }: Morning,
    pausedProjects: readonly Project[],
    recordingProject: Project | null,
  ): Reminder[] {
    const createReminder = (project: Project, kind: ReminderKind): Reminder => ({
      id: `reminder-${project.id}-${localDate}`,
      content: createAlertNotification(this.dependencies.t, project.name, `reminder.${kind}`),
      timeMs,
    });
    const reminders = pausedProjects
      .filter(project => project.startDate <= localDate && localDate <= project.endDate)
      .map(project => createReminder(project, 'paused'));
    if (recordingProject && localDate > recordingProject.endDate) {
      reminders.push(createReminder(recordingProject, 'overdue'));
    }
    return reminders;
  }
}
