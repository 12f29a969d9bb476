import type { Locator, Page } from '@playwright/test';
import type { LocationFix } from '../../mobile/src/device';

/** Page object of the preview's control panel and of the frame around the app. */
export class ControlPanel {
  readonly root: Locator;
  readonly locationIndicator: Locator;
  /** Visible on the lock screen. */
  readonly notifications: Locator;

  constructor(page: Page) {
    this.root = page.getByRole('complementary', { name: 'Control panel' });
    this.locationIndicator = page.getByRole('img', { name: 'Location in use' });
    this.notifications = page.getByRole('list', { name: 'Notifications' }).getByRole('listitem');
  }

  getButton(name: string): Locator {
    return this.root.getByRole('button', { name, exact: true });
  }

  setSwitch(name: string, isChecked: boolean): Promise<void> {
    return this.root.getByRole('switch', { name }).setChecked(isChecked);
  }

  async selectOption(name: string, label: string): Promise<void> {
    await this.root.getByRole('combobox', { name }).selectOption({ label });
  }

  setOffline(isOffline: boolean): Promise<void> {
    return this.setSwitch('Offline', isOffline);
  }

  setScreenLocked(isLocked: boolean): Promise<void> {
    return this.setSwitch('Background', isLocked);
  }

  async loadTrackFile(name: string, text: string): Promise<void> {
    const file = { name, mimeType: 'text/plain', buffer: Buffer.from(text) };
    await this.root.locator('input[type=file]').setInputFiles(file);
    const loadedOption = this.root.getByRole('option', { name });
    await loadedOption.or(this.root.getByText(`${name}: `)).waitFor({ state: 'attached' });
  }

  /** Moves the phone and its clock to the first fix. */
  loadFixes(fixes: readonly LocationFix[]): Promise<void> {
    const rows = fixes.map(({ timeMs, lat, lng, accuracyM, speedMps }) =>
      [new Date(timeMs).toISOString(), lat, lng, accuracyM, speedMps].join(),
    );
    const header = 'timestamp,lat,lng,accuracyM,speedMps';
    return this.loadTrackFile('track.csv', [header, ...rows].join('\n'));
  }

  /** Plays a built-in track, or else the selected one, until the app has committed every fix. */
  async playTrack(trackLabel?: string): Promise<void> {
    if (trackLabel) await this.selectOption('Track', trackLabel);
    await this.selectOption('Playback speed', '6000×');
    await this.getButton('Play').click();
    await this.root.getByText(/^([\d,]+) of \1 fixes played$/).waitFor({ timeout: 0 });
    await this.root.page().waitForFunction('simulator.pendingStatementCount === 0');
  }

  /** While recording, a stationary phone adds a point every 30 s, which raises the pending count. */
  stopFixes(): Promise<void> {
    return this.selectOption('Signal', 'None');
  }
}
