import { setImmediate } from 'node:timers/promises';

/** Counts the device's running operations, so that a test can wait for the app without sleeping. */
export class ActivityTracker {
  private runningCount = 0;
  private idleCallbacks: (() => void)[] = [];

  async trackOperation<Result>(operation: () => Result | Promise<Result>): Promise<Result> {
    this.changeRunningCount(1);
    try {
      return await operation();
    } finally {
      this.changeRunningCount(-1);
    }
  }

  /** Called by a tracked operation that waits for the test or for the fake clock. */
  async suspendOperation<Result>(condition: Promise<Result>): Promise<Result> {
    this.changeRunningCount(-1);
    try {
      return await condition;
    } finally {
      this.changeRunningCount(1);
    }
  }

  /** Resolves once no operation is running and the microtask queue is empty. */
  async waitUntilIdle(): Promise<void> {
    await setImmediate();
    while (this.runningCount > 0) {
      await new Promise<void>(resolve => this.idleCallbacks.push(resolve));
      await setImmediate();
    }
  }

  private changeRunningCount(delta: number): void {
    this.runningCount += delta;
    if (this.runningCount === 0) this.idleCallbacks.splice(0).forEach(callback => callback());
  }
}
