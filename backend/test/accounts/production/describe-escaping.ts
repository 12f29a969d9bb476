import { parse as parseContentDisposition } from 'content-disposition';
import { parse as parseCsv } from 'csv-parse/sync';
import type { Response } from 'supertest';
import { ApiClient } from '../../api-client';
import { createPdf, getTimestamp } from '../../record-factories';
import { OAuthClient } from '../oauth-client';
import { openConsole, t, type PageClient } from '../page-client';
import { getRoutePath, listRoutes, storeRouteFixture, type RouteFixture } from './route-table';
import type { ProductionContext } from './use-production';

const HTML_NAME = `"'></title><injected a="1">{{locale}} $t(signIn.title) &amp;`;
const TITLE = `"확정서"; <injected>\r\nX-Injected: 1`;

function expectEscapedPage(response: Response): void {
  expect(response.type).toBe('text/html');
  expect(response.text).toContain('&lt;injected');
  expect(response.text).not.toMatch(/<injected|"'>/);
}

export function describeEscaping(production: ProductionContext): void {
  const { backend } = production;
  let fixture: RouteFixture;
  let office: PageClient;

  beforeAll(async () => {
    // The lists show one page, so earlier suites' accounts would hide this one.
    await backend.database.execute('DELETE FROM users');
    fixture = await storeRouteFixture(backend);
    office = await openConsole(backend, 'administrator', production.server);
    const client = new ApiClient(backend.url, fixture.account);
    const project = {
      ...fixture.project,
      name: HTML_NAME,
      status: 'recording',
      updatedAt: getTimestamp(1),
    };
    await client.post('/sync/projects', { projects: [project] });
    await backend.database.execute('UPDATE users SET display_name = $1', [HTML_NAME]);
    await office.submitFile(`/admin/projects/${project.id}`, createPdf(), 'scan.pdf', TITLE);
    const { documents } = (await client.get(`/projects/${project.id}/documents`)).body;
    fixture.document = documents.find(document => document.title === TITLE);
  });

  const pageRoutes = listRoutes('documentManager', 'administrator').filter(route =>
    /^GET \/admin\/[^*.]+$/.test(route),
  );

  test.each(pageRoutes)('%s keeps a name made of HTML as text', async route => {
    expectEscapedPage(await office.openPage(getRoutePath(route, fixture)));
  });

  test('a name inside a translated sentence is neither interpolated nor escaped twice', async () => {
    const text = await office.readPageText(`/admin/deletion-requests/${fixture.deletionRequestId}`);
    expect(text).toContain(`‘${HTML_NAME}’`);
  });

  test('forms and searches keep submitted HTML as text', async () => {
    const fields = { displayName: HTML_NAME, email: HTML_NAME, name: HTML_NAME };
    const formPaths = [
      new OAuthClient(production.server).getAuthorizationPath({ state: HTML_NAME }),
      '/account/register',
      '/admin/sign-in',
      '/admin/projects/new',
      `/admin/accounts/${fixture.account.id}/password-link`,
    ];
    for (const path of formPaths) expectEscapedPage(await office.submitForm(path, fields));
    expectEscapedPage(
      await office.openPage(`/admin/accounts?search=${encodeURIComponent(HTML_NAME)}`),
    );
  });

  test('a title with quotes and a line break stays inside the file name header', async () => {
    const { status, headers } = await office.agent
      .get(`/media/${fixture.document.id}`)
      .auth(fixture.account.accessToken, { type: 'bearer' });
    expect(status).toBe(200);
    expect(headers['x-injected']).toBeUndefined();
    expect(parseContentDisposition(headers['content-disposition']).parameters).toEqual({
      filename: '"확정서"; <injected> X-Injected: 1.pdf',
    });
  });

  test('the CSV file keeps a name with quotes in one cell', async () => {
    const rows = parseCsv((await office.openPage('/admin/projects.csv')).text, {
      bom: true,
      columns: true,
    });
    expect(rows).toMatchObject([
      { [t('projects.name')]: HTML_NAME, [t('projects.owner')]: HTML_NAME },
    ]);
  });
}
