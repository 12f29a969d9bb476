import type { CancelTimer, DeviceServices } from '../device';

/** Runs one cycle at a time. Requests made during a cycle coalesce into one following cycle. */
export class CycleScheduler {
  private isRequested = false;
  private isStopped = false;
  private activeRun: Promise<void> | null = null;
  private timer: { deadlineMs: number; cancel: CancelTimer } | null = null;

  /** `runCycle` must not reject. */
  constructor(
    private readonly device: Pick<DeviceServices, 'clock' | 'timers'>,
    private readonly runCycle: () => Promise<void>,
  ) {}

  isCycleRequested(): boolean {
    return this.isRequested;
  }

  /** Resolves when no cycle is running or requested. */
  requestCycle(): Promise<void> {
    this.isRequested = true;
    // Deferred, so that `activeRun` is set before a listener of the cycle can call this method.
    this.activeRun ??= Promise.resolve().then(() => this.runRequestedCycles());
    return this.activeRun;
  }

  /** Keeps an earlier deadline. */
  scheduleCycle(delayMs: number): void {
    const deadlineMs = this.device.clock.getMonotonicTimeMs() + delayMs;
    if (this.isStopped || deadlineMs >= (this.timer?.deadlineMs ?? Infinity)) return;
    this.cancelTimer();
    this.timer = {
      deadlineMs,
      cancel: this.device.timers.scheduleTimeout(() => void this.requestCycle(), delayMs),
    };
  }

  async stop(): Promise<void> {
    this.isStopped = true;
    this.cancelTimer();
    await this.activeRun;
  }

  private async runRequestedCycles(): Promise<void> {
    while (this.isRequested && !this.isStopped) {
      this.isRequested = false;
      this.cancelTimer();
      await this.runCycle();
    }
    this.activeRun = null;
  }

  private cancelTimer(): void {
    this.timer?.cancel();
    this.timer = null;
  }
}
