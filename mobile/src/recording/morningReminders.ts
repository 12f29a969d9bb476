import type { Project } from '@ovoo/core';
import { range } from 'es-toolkit';
import { listProjectsByStatus } from '../database/projectRepository';
import type { Clock } from '../device';
import { getLocalDate } from '../records/localDate';
import type { ScheduledAlert } from './AlertScheduler';
import { createAlertNotification, type ReminderKind } from './notificationContent';
import type { RecorderDependencies } from './recorderDependencies';

const HOUR_MS = 60 * 60_000;
const REMINDER_HOUR = 8;
const SCHEDULED_DAY_COUNT = 14;

function listReminderTimesMs(clock: Clock): number[] {
  const todayUtcMs = Date.parse(getLocalDate(clock, clock.getTimeMs()));
  return range(SCHEDULED_DAY_COUNT)
    .map(dayIndex => todayUtcMs + (dayIndex * 24 + REMINDER_HOUR) * HOUR_MS)
    .map(wallTimeMs => wallTimeMs - clock.getUtcOffsetMinutes(wallTimeMs) * 60_000);
}

/** Returns the reminders from today on, in time order. This device records `recordingProject`. */
export async function listMorningReminders(
  { clock, database, t }: RecorderDependencies,
  recordingProject: Project | undefined,
): Promise<ScheduledAlert[]> {
  const pausedProjects = await listProjectsByStatus(database, 'paused');
  return listReminderTimesMs(clock).flatMap(timeMs => {
    const localDate = getLocalDate(clock, timeMs);
    const createReminder = (project: Project, kind: ReminderKind): ScheduledAlert => ({
      id: `reminder-${project.id}-${localDate}`,
      content: createAlertNotification(t, project.name, `reminder.${kind}`),
      timeMs,
    });
    const reminders = pausedProjects
      .filter(project => project.startDate <= localDate && localDate <= project.endDate)
      .map(project => createReminder(project, 'paused'));
    if (recordingProject && localDate > recordingProject.endDate) {
      reminders.push(createReminder(recordingProject, 'overdue'));
    }
    return reminders;
  });
}
