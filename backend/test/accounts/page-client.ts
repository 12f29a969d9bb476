import { randomUUID } from 'node:crypto';
import { unescape } from 'es-toolkit';
import supertest, { type Response } from 'supertest';
import type { AdministratorRole } from '../../src/admin/administrators/administrators.repository';
import { AdministratorsService } from '../../src/admin/administrators/administrators.service';
import { translateKey } from '../../src/pages/translate';
import type { Credentials } from '../../src/security/credential.schemas';
import type { TestBackend } from '../start-test-backend';

export interface Endpoint {
  url: string;
  /** The self-signed certificate of an https: URL. */
  certificate?: Buffer;
}

export function t(key: string, values?: object): string {
  return translateKey('ko', key, values);
}

export function generateCredentials(): Credentials {
  return { email: `${randomUUID()}@example.test`, password: randomUUID() };
}

/** Returns the text of the page's main element, with white space collapsed. */
export function getPageText(response: Response): string {
  const markup = /<main[^]*<\/main>/.exec(response.text)?.[0] ?? '';
  const text = markup
    .replace(/<[^>]*>/g, ' ')
    .replace(/&#x(\w+);/g, (_entity, code) => String.fromCodePoint(parseInt(code, 16)));
  return unescape(text).replace(/\s+/g, ' ');
}

/** Keeps cookies and the latest page's CSRF token, as a browser does. Follows no redirect. */
export class PageClient {
  readonly agent;
  csrfToken = '';

  constructor({ url, certificate }: Endpoint) {
    this.agent = supertest.agent(url).ca(certificate);
  }

  async openPage(path: string): Promise<Response> {
    const response = await this.agent.get(path);
    this.csrfToken = /name="csrfToken" value="(\w+)"/.exec(response.text)?.[1] ?? this.csrfToken;
    return response;
  }

  async readPageText(path: string): Promise<string> {
    return getPageText(await this.openPage(path));
  }

  async submitForm(path: string, fields: object = {}): Promise<Response> {
    return this.agent
      .post(path)
      .type('form')
      .send({ csrfToken: this.csrfToken, ...fields });
  }

  async submitFile(path: string, file: Buffer, fileName: string, title = ''): Promise<Response> {
    return this.agent
      .post(path)
      .query({ csrfToken: this.csrfToken })
      .field({ title })
      .attach('file', file, fileName);
  }

  async signInToConsole(credentials: Credentials, query = ''): Promise<Response> {
    await this.openPage('/admin/sign-in');
    const response = await this.submitForm(`/admin/sign-in${query}`, credentials);
    await this.openPage('/admin/sign-in');
    return response;
  }
}

export async function createAdministrator(
  backend: TestBackend,
  role?: AdministratorRole,
): Promise<Credentials> {
  const credentials = generateCredentials();
  await backend.application.get(AdministratorsService).saveAdministrator({ ...credentials, role });
  return credentials;
}

/** Returns a client that is signed in to the console as a new administrator. */
export async function openConsole(
  backend: TestBackend,
  role?: AdministratorRole,
  endpoint: Endpoint = backend,
): Promise<PageClient> {
  const client = new PageClient(endpoint);
  await client.signInToConsole(await createAdministrator(backend, role));
  return client;
}
