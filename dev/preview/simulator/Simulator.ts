import { omit } from 'es-toolkit';
import { EventEmitter } from 'eventemitter3';
import type {
  LocationFix,
  NotificationContent,
  RecordingNotification,
  Unsubscribe,
} from '../../../mobile/src/device';
import type { PreviewEnvironment } from '../previewEnvironment';
import { ObservableState } from './ObservableState';
import type { SettingsState } from './settings';
import { SimulatedClock } from './SimulatedClock';
import { TrackPlayer } from './TrackPlayer';

export const TICK_INTERVAL_MS = 50;

declare global {
  interface Window {
    /** Set on the top-level page. The app's iframe reads it through `window.parent`. */
    simulator?: Simulator;
  }
}

export interface SystemState {
  foregroundScreen: 'app' | 'lockScreen' | 'settings';
  /** Identifies the app's process. A new value restarts the app; null means that it is not running. */
  processId: number | null;
  isLocationInUse: boolean;
  recordingNotification: RecordingNotification | null;
  notifications: Record<string, NotificationContent>;
}

interface AppEvents {
  /** The settings or the system state changed. */
  change: [];
  tick: [];
  fix: [fix: LocationFix];
  pauseAction: [];
}

/** The phone's hardware and operating system. It lives in the top-level page and outlives the app. */
export class Simulator {
  readonly clock: SimulatedClock;
  readonly trackPlayer: TrackPlayer;
  readonly system = new ObservableState<SystemState>({
    foregroundScreen: 'app',
    processId: 0,
    isLocationInUse: false,
    recordingNotification: null,
    notifications: {},
  });
  readonly scheduledNotifications = new Map<string, NotificationContent & { timeMs: number }>();
  /** Playback waits for the app's SQLite statements, so no speed outruns the recorder. */
  pendingStatementCount = 0;
  /** Playback runs at real speed during a file transfer, so the app's timeout does not abort it. */
  pendingTransferCount = 0;
  private readonly appEvents = new EventEmitter<AppEvents>();
  private lastTickMs = performance.now();

  constructor(
    readonly environment: PreviewEnvironment,
    readonly settings: SettingsState,
  ) {
    this.clock = new SimulatedClock(settings);
    this.trackPlayer = new TrackPlayer(settings, this.clock, fix =>
      this.appEvents.emit('fix', fix),
    );
    for (const state of [settings, this.system]) {
      state.subscribe(() => this.appEvents.emit('change'));
    }
  }

  /** The listener is removed when the app's process ends. */
  addAppListener<Name extends keyof AppEvents>(
    name: Name,
    listener: EventEmitter.EventListener<AppEvents, Name>,
  ): Unsubscribe {
    this.appEvents.on(name, listener);
    return () => this.appEvents.off(name, listener);
  }

  /** Calls `listener` when a change of the settings or system state changes `getValue()`. */
  watchValue<Value>(getValue: () => Value, listener: (value: Value) => void): Unsubscribe {
    let previousValue = getValue();
    return this.addAppListener('change', () => {
      if (getValue() === previousValue) return;
      previousValue = getValue();
      listener(previousValue);
    });
  }

  processTick(): void {
    if (this.pendingStatementCount === 0) {
      const elapsedMs = performance.now() - this.lastTickMs;
      this.lastTickMs += elapsedMs;
      this.trackPlayer.processTick(this.pendingTransferCount === 0 ? elapsedMs : 0);
    }
    for (const [id, notification] of this.scheduledNotifications) {
      if (notification.timeMs <= this.clock.getTimeMs()) this.displayNotification(id, notification);
    }
    this.appEvents.emit('tick');
  }

  displayNotification(id: string, content: NotificationContent): void {
    this.scheduledNotifications.delete(id);
    if (!this.settings.getState().areNotificationsAllowed) return;
    const { notifications } = this.system.getState();
    this.system.updateState({ notifications: { ...notifications, [id]: content } });
  }

  dismissNotification(id: string): void {
    this.system.updateState({ notifications: omit(this.system.getState().notifications, [id]) });
  }

  pressPauseAction(): void {
    this.appEvents.emit('pauseAction');
  }

  /** Kills the app without notice, as the operating system does, and launches it again. */
  restartApp(): void {
    this.system.updateState({ processId: performance.now(), foregroundScreen: 'app' });
  }

  /** Releases everything that the app's process held. */
  detachApp(): void {
    this.appEvents.removeAllListeners();
    this.pendingStatementCount = 0;
    this.pendingTransferCount = 0;
    this.system.updateState({ isLocationInUse: false, recordingNotification: null });
  }
}
