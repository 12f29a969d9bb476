import { type Locale, OAUTH_CLIENT_ID, OAUTH_REDIRECT_URI } from '@ovoo/core';
import type { Locator, Page } from '@playwright/test';
import { translateKey } from '../../backend/src/pages/translate';
import type { Login } from '../../dev/fakes/submitSignInForm';

export const AUTHORIZATION_PATH = `/oauth/authorize?${new URLSearchParams({
  client_id: OAUTH_CLIENT_ID,
  response_type: 'code',
  redirect_uri: OAUTH_REDIRECT_URI,
  code_challenge: 'A'.repeat(43),
})}`;

/** Page object of the hosted pages and the admin console. */
export class BackendPage {
  constructor(
    readonly page: Page,
    private readonly apiUrl: string,
    private readonly locale: Locale = 'ko',
  ) {}

  t(key: string, values?: object): string {
    return translateKey(this.locale, key, values);
  }

  async openPath(path: string): Promise<void> {
    const url = new URL(path, this.apiUrl);
    url.searchParams.set('ui_locales', this.locale);
    await this.page.goto(url.href);
  }

  getField(labelKey: string): Locator {
    return this.page.getByLabel(this.t(labelKey), { exact: true });
  }

  /** Presses the button or link with this label and waits for the next page. */
  async pressControl(labelKey: string): Promise<void> {
    const options = { name: this.t(labelKey), exact: true };
    const control = this.page.getByRole('button', options).or(this.page.getByRole('link', options));
    await Promise.all([this.page.waitForEvent('load'), control.click()]);
  }

  async fillLogin({ email, password }: Login): Promise<void> {
    await this.getField('fields.email').fill(email);
    await this.getField('fields.password').fill(password);
  }

  async signIn(login: Login): Promise<void> {
    await this.openPath('/admin/sign-in');
    await this.fillLogin(login);
    await this.pressControl('signIn.submit');
  }

  async assignDocument(name: string, bytes: Uint8Array): Promise<void> {
    const file = { name, mimeType: 'application/pdf', buffer: Buffer.from(bytes) };
    await this.getField('documents.file').setInputFiles(file);
    await this.pressControl('documents.assign');
  }
}
