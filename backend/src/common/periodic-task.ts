import { setTimeout as sleep } from 'node:timers/promises';
import {
  Logger,
  type BeforeApplicationShutdown,
  type OnApplicationBootstrap,
} from '@nestjs/common';

const INTERVAL_MS = 60_000;

/** Calls `runTask` at startup and then every minute. Runs never overlap, and shutdown awaits one. */
export abstract class PeriodicTask implements OnApplicationBootstrap, BeforeApplicationShutdown {
  protected readonly logger = new Logger(this.constructor.name);
  private readonly shutdown = new AbortController();
  private loop = Promise.resolve();

  abstract runTask(signal: AbortSignal): Promise<void>;

  onApplicationBootstrap(): void {
    this.loop = this.runLoop(this.shutdown.signal);
  }

  async beforeApplicationShutdown(): Promise<void> {
    this.shutdown.abort();
    await this.loop;
  }

  private async runLoop(signal: AbortSignal): Promise<void> {
    while (!signal.aborted) {
      await this.runTask(signal).catch((error: unknown) => {
        this.logger.warn({ err: error }, 'Periodic task failed');
      });
      await sleep(INTERVAL_MS, undefined, { signal, ref: false }).catch(() => undefined);
    }
  }
}
