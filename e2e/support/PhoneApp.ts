import { type CategoryId, getCategoryLabel } from '@ovoo/core';
import type { FileChooser, FrameLocator, Locator, Page } from '@playwright/test';
import { escapeRegExp } from 'es-toolkit';
import { buffer } from 'node:stream/consumers';
import type { Login } from '../../dev/fakes/submitSignInForm';
import { createI18n, getLocale } from '../../mobile/src/i18n/createI18n';
import { ControlPanel } from './ControlPanel';

type InputFiles = Parameters<FileChooser['setFiles']>[0];

/** Page object of the app. `t` is Korean until a test calls `i18n.changeLanguage`. */
export class PhoneApp {
  readonly i18n = createI18n('ko');
  readonly t = this.i18n.t;
  readonly screen: FrameLocator;
  readonly panel: ControlPanel;
  /** The map of the top screen, once its camera has been positioned. */
  readonly map: Locator;
  /** Visible on Project detail once the recorder has a fix. */
  readonly fixAccuracy: Locator;

  private constructor(readonly page: Page) {
    this.screen = page.frameLocator('iframe');
    this.panel = new ControlPanel(page);
    this.map = this.screen.locator('[data-zoom]:visible');
    this.fixAccuracy = this.getText(/^±\d+/);
  }

  static async launch(page: Page, previewUrl: string): Promise<PhoneApp> {
    await page.goto(previewUrl);
    return new PhoneApp(page);
  }

  getButton(name: string): Locator {
    return this.screen.getByRole('button', { name, exact: true });
  }

  getDialogButton(name: string): Locator {
    return this.screen.getByRole('dialog').getByRole('button', { name, exact: true });
  }

  /** Finds a list row or field by one of the comma-separated parts of its accessibility label. */
  getRow(labelPart: string): Locator {
    const name = new RegExp(`(^|, )${escapeRegExp(labelPart)}(,|$)`);
    return this.screen.getByRole('button', { name });
  }

  getRadio(name: string): Locator {
    return this.screen.getByRole('radio', { name, exact: true });
  }

  getTab(name: string): Locator {
    return this.screen.getByRole('tab', { name, exact: true });
  }

  /** Ignores the screens and tabs that stay mounted under the top one. */
  getText(text: string | RegExp): Locator {
    const exposedElements = this.screen.locator(':visible:not([aria-hidden=true] *)');
    return this.screen.getByText(text, { exact: true }).and(exposedElements);
  }

  /** Finds a labelled figure, such as the route length or the pending count. */
  getFigure(label: string, value: string): Locator {
    return this.screen.getByRole('group', { name: `${label}: ${value}`, exact: true });
  }

  /** Signs in on the hosted page and does not wait for the result. */
  async submitLogin({ email, password }: Login): Promise<void> {
    const popupPromise = this.page.context().waitForEvent('page');
    await this.getButton(this.t('signIn.submit')).click();
    const popup = await popupPromise;
    await popup.locator('input[name=email]').fill(email);
    await popup.locator('input[name=password]').fill(password);
    // The popup can close itself before a click would return, which Playwright reports as an error.
    await popup.locator('form').evaluate((form: HTMLFormElement) => form.requestSubmit());
  }

  async signIn(login: Login): Promise<void> {
    await this.submitLogin(login);
    await this.getButton(this.t('projects.add')).waitFor();
  }

  goBack(): Promise<void> {
    return this.getButton(this.t('common.back')).click();
  }

  openHomeTab(name: 'projects' | 'pins' | 'settings'): Promise<void> {
    return this.getTab(this.t(`common.tabs.${name}`)).click();
  }

  openProjectTab(name: 'route' | 'pins' | 'documents'): Promise<void> {
    return this.getTab(this.t(`projectDetail.tabs.${name}`)).click();
  }

  async openProject(name: string): Promise<void> {
    await this.getRow(name).first().click();
    await this.map.waitFor();
  }

  async selectProjectMenuItem(name: 'summary' | 'edit' | 'export' | 'delete'): Promise<void> {
    await this.getButton(this.t('projectDetail.menu.title')).click();
    await this.getDialogButton(this.t(`projectDetail.menu.${name}`)).click();
  }

  /** Starts and ends on the project list. */
  async createProject(name: string, dates?: { startDate: string; endDate: string }): Promise<void> {
    await this.getButton(this.t('projects.add')).click();
    await this.screen.getByRole('textbox', { name: this.t('projects.form.name') }).fill(name);
    for (const field of ['startDate', 'endDate'] as const) {
      if (!dates) break;
      await this.getRow(this.t(`projects.form.${field}`)).click();
      await this.screen.locator('input[type=date]').fill(dates[field]);
      await this.getDialogButton(this.t('common.confirm')).click();
    }
    await this.getButton(this.t('common.save')).click();
    await this.getRow(name).waitFor();
  }

  /** Creates a project from the project list, opens it and starts recording. */
  async recordNewProject(name: string): Promise<void> {
    await this.createProject(name);
    await this.openProject(name);
    await this.getButton(this.t('projectDetail.controls.start')).click();
    await this.panel.locationIndicator.waitFor();
  }

  async stopRecording(): Promise<void> {
    await this.getButton(this.t('projectDetail.controls.stop')).click();
    await this.getDialogButton(this.t('projectDetail.controls.stop')).click();
    await this.getText(this.t('common.status.ended')).waitFor();
  }

  /** Starts and ends on Project detail. The project must be recording. */
  async addPin(
    categoryId: CategoryId,
    memo: string,
    { photos }: { photos?: InputFiles } = {},
  ): Promise<void> {
    await this.fixAccuracy.waitFor();
    await this.getButton(this.t('pins.addPin')).click();
    await this.getRadio(getCategoryLabel(categoryId, getLocale(this.i18n))).click();
    await this.screen.getByRole('textbox', { name: this.t('pins.memo.label') }).fill(memo);
    if (photos) {
      await this.pickFiles(this.t('pins.photos.gallery'), photos);
      const photoNumber = [photos].flat().length;
      await this.getButton(this.t('pins.photos.remove', { photoNumber })).waitFor();
    }
    await this.getButton(this.t('common.save')).click();
    await this.getButton(this.t('projectDetail.menu.title')).waitFor();
  }

  async pickFiles(buttonName: string, files: InputFiles): Promise<void> {
    const chooserPromise = this.page.waitForEvent('filechooser');
    await this.getButton(buttonName).click();
    await (await chooserPromise).setFiles(files);
  }

  /** Presses a button that opens the share sheet, and returns the shared file. */
  async readSharedFile(buttonName: string): Promise<{ fileName: string; bytes: Buffer }> {
    const downloadPromise = this.page.waitForEvent('download');
    await this.getButton(buttonName).click();
    const download = await downloadPromise;
    const bytes = await buffer(await download.createReadStream());
    return { fileName: download.suggestedFilename(), bytes };
  }

  /** Opens Settings from a home tab and waits until it reports that every record is on the server. */
  async waitUntilSynced(): Promise<void> {
    await this.openHomeTab('settings');
    await this.getText(this.t('settings.sync.upToDate')).waitFor({ timeout: 0 });
  }

  /** Presses "Sync now" in Settings and waits for the end of that cycle. */
  async syncNow(): Promise<void> {
    await this.openHomeTab('settings');
    const pullPromise = this.page.waitForResponse(/:\d+\/projects$/);
    await this.getButton(this.t('settings.sync.syncNow')).click();
    await pullPromise;
    await this.waitUntilSynced();
  }

  async saveScreenshot(path: string): Promise<void> {
    await this.page.getByRole('main', { name: 'Phone' }).screenshot({ path });
  }
}
