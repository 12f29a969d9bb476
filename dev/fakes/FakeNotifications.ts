import type { CancelTimer, NotificationContent, Notifications } from '../../mobile/src/device';
import type { FakeClock } from './FakeClock';
import type { Synchronous } from './FakeProcess';

export class FakeNotifications implements Synchronous<Notifications> {
  readonly displayed = new Map<string, NotificationContent>();
  readonly scheduled = new Map<string, NotificationContent & { timeMs: number }>();
  private readonly timers = new Map<string, CancelTimer>();

  constructor(private readonly clock: FakeClock) {}

  displayNotification(id: string, content: NotificationContent): void {
    this.cancelNotification(id);
    this.displayed.set(id, content);
  }

  scheduleNotification(id: string, content: NotificationContent, timeMs: number): void {
    const delayMs = timeMs - this.clock.getTimeMs();
    if (delayMs <= 0)
      throw new Error(`timeMs ${timeMs} of notification ${id} is not in the future`);
    this.cancelNotification(id);
    this.scheduled.set(id, { ...content, timeMs });
    this.timers.set(
      id,
      this.clock.scheduleTimeout(() => this.displayNotification(id, content), delayMs),
    );
  }

  cancelScheduledNotifications(): void {
    for (const id of this.scheduled.keys()) this.cancelNotification(id);
  }

  dismissDisplayedNotifications(): void {
    this.displayed.clear();
  }

  private cancelNotification(id: string): void {
    this.timers.get(id)?.();
    this.timers.delete(id);
    this.scheduled.delete(id);
  }
}
