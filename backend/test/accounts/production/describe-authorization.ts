import type { Response } from 'supertest';
import { createJpeg } from '../../record-factories';
import { getPageText, openConsole, PageClient, t } from '../page-client';
import {
  getRoutePath,
  listRegisteredRoutes,
  listRoutes,
  ROUTE_TABLE,
  storeRouteFixture,
  type RouteFixture,
} from './route-table';
import type { ProductionContext } from './use-production';

interface Caller {
  accessToken?: string;
  client?: PageClient;
  csrfToken?: string;
}

function classifyResponse(response: Response): string {
  if (response.headers.location?.startsWith('/admin/sign-in')) return 'signInPage';
  if (response.status < 400) return 'accepted';
  const messageKey = ['forbidden', 'invalidCsrfToken', 'notFound'].find(key =>
    getPageText(response).includes(t(`errors.${key}`)),
  );
  return `${response.status} ${response.body.code ?? messageKey}`;
}

export function describeAuthorization(production: ProductionContext): void {
  const { backend } = production;
  let fixture: RouteFixture;
  let administrator: PageClient;
  let documentManager: PageClient;

  async function sendRequest(route: string, caller: Caller = {}): Promise<Response> {
    const {
      accessToken,
      client = new PageClient(production.server),
      csrfToken = client.csrfToken,
    } = caller;
    const { getBody, hasFile } = ROUTE_TABLE[route];
    const method = route.split(' ')[0].toLowerCase();
    const body = getBody?.(fixture) ?? {};
    const file = hasFile && (await createJpeg());
    const request = client.agent[method](getRoutePath(route, fixture));
    if (accessToken) request.auth(accessToken, { type: 'bearer' });
    if (file) return request.query({ csrfToken }).field(body).attach('file', file, 'scan.jpg');
    if (method === 'get') return request;
    return request.type(route.includes(' /admin') ? 'form' : 'json').send({ ...body, csrfToken });
  }

  async function getOutcome(route: string, caller?: Caller): Promise<string> {
    return classifyResponse(await sendRequest(route, caller));
  }

  function updateOwner(assignments: string): Promise<number> {
    return backend.database.execute(`UPDATE users SET ${assignments} WHERE id = $1`, [
      fixture.account.id,
    ]);
  }

  /** Uses the owner's own token, so that `accountState` is the only possible cause of a rejection. */
  async function getOwnerOutcome(route: string, accountState: string): Promise<string> {
    await updateOwner(accountState);
    const outcome = await getOutcome(route, fixture.account);
    await updateOwner("approved = true, disabled = false, role = 'staff'");
    return outcome;
  }

  async function getAppUserOutcomes(route: string): Promise<Record<string, string>> {
    return {
      noToken: await getOutcome(route),
      unapproved: await getOwnerOutcome(route, 'approved = false'),
      disabled: await getOwnerOutcome(route, 'disabled = true'),
      otherUser: await getOutcome(route, backend.client.account),
      guide: await getOwnerOutcome(route, "role = 'guide'"),
      staff: await getOutcome(route, fixture.account),
    };
  }

  beforeAll(async () => {
    administrator = await openConsole(backend, 'administrator', production.server);
    documentManager = await openConsole(backend, 'document_manager', production.server);
    fixture = await storeRouteFixture(backend);
  });

  test('the table lists every route of the application', () => {
    expect(new Set(Object.keys(ROUTE_TABLE))).toEqual(
      new Set(listRegisteredRoutes(backend.application)),
    );
  });

  test.each(listRoutes('public'))('%s answers every caller alike', async route => {
    const outcomes = new Set(Object.values(await getAppUserOutcomes(route)));
    expect([...outcomes]).toEqual([expect.not.stringMatching(/^5|token_invalid|signInPage/)]);
  });

  test.each(listRoutes('user'))('%s gives another user nothing of the owner’s', async route => {
    expect((await sendRequest(route, fixture.account)).text).toContain(fixture.account.id);
    expect((await sendRequest(route, backend.client.account)).text).not.toContain(
      fixture.account.id,
    );
  });

  test.each(listRoutes('user', 'owner', 'staffOwner'))(
    '%s checks the token, the account, the owner and the role',
    async route => {
      const { access } = ROUTE_TABLE[route];
      expect(await getOutcome(route, { client: administrator })).toBe('401 token_invalid');
      expect(await getAppUserOutcomes(route)).toEqual({
        noToken: '401 token_invalid',
        unapproved: '403 account_not_approved',
        disabled: '401 token_invalid',
        otherUser: access === 'user' ? 'accepted' : '403 record_forbidden',
        guide: access === 'staffOwner' ? '403 role_forbidden' : 'accepted',
        staff: 'accepted',
      });
    },
  );

  test.each(listRoutes('documentManager', 'administrator'))(
    '%s checks the console session, its role and the CSRF token',
    async route => {
      const { access, accountState } = ROUTE_TABLE[route];
      fixture = await storeRouteFixture(backend);
      expect(new Set(Object.values(await getAppUserOutcomes(route)))).toEqual(
        new Set(['signInPage']),
      );

      let client = access === 'administrator' ? administrator : documentManager;
      let expectedOutcome = route.includes('*') ? '404 notFound' : 'accepted';
      if (route === 'POST /admin/sign-out') {
        client = await openConsole(backend, 'document_manager', production.server);
        expectedOutcome = 'signInPage';
      }
      if (accountState) await updateOwner(accountState);
      if (access === 'administrator') {
        expect(await getOutcome(route, { client: documentManager })).toBe('403 forbidden');
      }
      if (route.startsWith('POST')) {
        expect(await getOutcome(route, { client, csrfToken: '' })).toBe('403 invalidCsrfToken');
      }
      expect(await getOutcome(route, { client })).toBe(expectedOutcome);
    },
  );
}
