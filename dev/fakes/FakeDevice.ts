import { OAUTH_REDIRECT_URI } from '@ovoo/core';
import type { Configuration } from '../../mobile/src/device';
import { ActivityTracker } from './ActivityTracker';
import { FakeAuthorizationBrowser } from './FakeAuthorizationBrowser';
import { FakeClock } from './FakeClock';
import { FakeCrashReporter } from './FakeCrashReporter';
import { FakeDisk } from './FakeDisk';
import { FakeFileSystem } from './FakeFileSystem';
import { FakeForegroundService } from './FakeForegroundService';
import { FakeKeystore } from './FakeKeystore';
import { FakeLocation, type FixInput } from './FakeLocation';
import { FakeNetwork } from './FakeNetwork';
import { FakeNotifications } from './FakeNotifications';
import { FakePermissions } from './FakePermissions';
import { FakeDocumentPicker, FakeImagePicker } from './FakePickers';
import { FakeProcess } from './FakeProcess';
import { FakeRenderer } from './FakeRenderer';
import { FakeShareSheet } from './FakeShareSheet';
import { FakeSqlite } from './FakeSqlite';
import { ObservableFlag } from './ObservableFlag';

export interface FakeDeviceOptions {
  /** Without it, the device starts offline. */
  apiUrl?: string;
  timeMs?: number;
  timeZone?: string;
  languageCode?: string;
  /** `false` skips SQLite's fsync calls, which no simulated kill depends on. */
  isFsyncEnabled?: boolean;
}

/** A phone's hardware and operating system. Its state outlives each process of the app. */
export class FakeDevice {
  readonly activity = new ActivityTracker();
  readonly foreground = new ObservableFlag(true);
  readonly disk = new FakeDisk();
  readonly fileSystem = new FakeFileSystem(this.disk);
  readonly keystore = new FakeKeystore(this.disk);
  readonly permissions = new FakePermissions();
  readonly foregroundService = new FakeForegroundService(this.permissions, this.foreground);
  readonly imagePicker = new FakeImagePicker(this.fileSystem, this.activity);
  readonly documentPicker = new FakeDocumentPicker(this.fileSystem);
  readonly renderer = new FakeRenderer(this.fileSystem);
  readonly shareSheet = new FakeShareSheet(this.fileSystem);
  readonly crashReporter = new FakeCrashReporter();
  readonly configuration: Configuration;
  readonly clock: FakeClock;
  readonly sqlite: FakeSqlite;
  readonly location: FakeLocation;
  readonly notifications: FakeNotifications;
  readonly network: FakeNetwork;
  readonly authorizationBrowser: FakeAuthorizationBrowser;
  languageCode: string;
  /** Null before the first launch and after a kill. */
  process: FakeProcess | null = null;

  constructor({ apiUrl = '', languageCode = 'ko', ...options }: FakeDeviceOptions = {}) {
    this.configuration = { apiUrl, oauthRedirectUri: OAUTH_REDIRECT_URI, appVersion: '1.0.0' };
    this.languageCode = languageCode;
    this.clock = new FakeClock(options.timeMs, options.timeZone);
    this.sqlite = new FakeSqlite(this.disk, options.isFsyncEnabled);
    this.location = new FakeLocation(this.clock, this.permissions);
    this.notifications = new FakeNotifications(this.clock);
    this.network = new FakeNetwork(this.clock, this.activity);
    this.network.setConnected(apiUrl !== '');
    this.authorizationBrowser = new FakeAuthorizationBrowser(this.network.connection);
  }

  waitUntilIdle(): Promise<void> {
    return this.advanceTime(0);
  }

  /** Fires each due timer and waits for the work that it starts. */
  advanceTime(durationMs: number): Promise<void> {
    return this.clock.advanceTime(durationMs, () => this.activity.waitUntilIdle());
  }

  /** Advances the clock by `intervalMs` before each fix. */
  async emitFixes(fixes: Iterable<FixInput>, intervalMs = 30_000): Promise<void> {
    for (const fix of fixes) {
      await this.advanceTime(intervalMs);
      this.location.emitFix(fix);
    }
    await this.waitUntilIdle();
  }

  setForeground(isForeground: boolean): void {
    this.foreground.setValue(isForeground);
  }

  startProcess(): FakeProcess {
    this.killProcess();
    this.process = new FakeProcess(this.activity);
    return this.process;
  }

  /** Rolls back open transactions and removes the process's timers, watchers and service. */
  killProcess(): void {
    this.process?.kill();
    this.process = null;
    this.foregroundService.isRunning = false;
  }

  /** Kills the process before the write that follows the next `writeCount` durable writes. */
  killAfterWrites(writeCount: number): void {
    this.disk.scheduleInterruption(writeCount, () => this.killProcess());
  }

  async dispose(): Promise<void> {
    this.killProcess();
    await this.activity.waitUntilIdle();
    this.disk.dispose();
  }
}
