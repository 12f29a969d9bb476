import type { Project } from '@ovoo/core';
import { noop } from 'es-toolkit';
import type { RoutePoint } from '../database/trackPointRepository';
import type { CancelTimer } from '../device';
import { LocationWatch, type LocationWatchListener } from './LocationWatch';
import type { RecorderDependencies } from './recorderDependencies';
import { StallDetector } from './StallDetector';

const CHECK_INTERVAL_MS = 60_000;

export interface RecordingSessionListener extends LocationWatchListener {
  /** Called periodically and at the start of a stall. */
  onCheckDue(): void;
}

/** One recording, from Start or Resume to Pause or Stop: its watch and its periodic check. */
export class RecordingSession {
  readonly watch: LocationWatch;
  readonly stallDetector: StallDetector;
  private cancelCheck: CancelTimer = noop;

  constructor(
    private readonly dependencies: RecorderDependencies,
    /** The last version that was read. It names the project in a notification after a deletion. */
    public project: Project,
    lastPoint: RoutePoint | undefined,
    private readonly listener: RecordingSessionListener,
  ) {
    this.stallDetector = new StallDetector(dependencies.clock);
    this.watch = new LocationWatch(dependencies, project.id, lastPoint, {
      ...listener,
      onFix: fix => {
        this.stallDetector.recordFix();
        listener.onFix(fix);
      },
    });
    this.scheduleCheck();
  }

  /** Synchronous and idempotent. */
  close(): void {
    this.cancelCheck();
    this.watch.stopWatcher();
  }

  private scheduleCheck(): void {
    const timeUntilStallMs = this.stallDetector.getTimeUntilStallMs();
    const delayMs = Math.min(CHECK_INTERVAL_MS, timeUntilStallMs > 0 ? timeUntilStallMs : Infinity);
    this.cancelCheck = this.dependencies.timers.scheduleTimeout(() => {
      this.scheduleCheck();
      this.listener.onCheckDue();
    }, Math.ceil(delayMs));
  }
}
