import { readdir } from 'node:fs/promises';
import { errorResponseSchema } from '@ovoo/core';
import fc from 'fast-check';
import { createAdministrator, PageClient } from '../accounts/page-client';
import { listRegisteredRoutes } from '../accounts/production/route-table';
import { useConsole } from '../accounts/use-console';
import { ApiClient } from '../api-client';
import { getTableVersions, listMediaFiles, listReferencedFiles } from '../inspect-storage';
import { storeTour } from '../store-records';
import { waitUntil } from '../wait-until';
import { mutationArbitrary } from './mutations';
import { REQUEST_TEMPLATES } from './request-templates';
import { sendMutatedRequest } from './send-mutated-request';

const SEED = Number(process.env.FUZZ_SEED || 20_260_901);
const RUN_COUNT = Number(process.env.FUZZ_RUN_COUNT || 12);
// These routes have the most fields.
const RECORD_WRITE_PATTERN = /^POST \/(sync|media|projects|deletion-requests)/;
const RECORD_WRITE_RUN_FACTOR = 8;
const RUN_TIMEOUT_MS = 5_000;

const backend = useConsole({ configuration: { trustedProxies: ['loopback'] } });
let fixture;
let consoleSession;
let requestCount = 0;

beforeAll(async () => {
  const client = new ApiClient(backend.url, await backend.createAccount({ role: 'staff' }));
  const administrator = await createAdministrator(backend);
  fixture = { backend, client, administrator, ...(await storeTour(client)) };
});

async function startConsoleSession() {
  const browser = new PageClient(backend);
  await browser.signInToConsole(fixture.administrator);
  const { headers } = await browser.openPage('/admin/sign-in');
  return { cookie: headers['set-cookie'][0].split(';')[0], csrfToken: browser.csrfToken };
}

async function prepareRequest(route) {
  const template = await REQUEST_TEMPLATES[route](fixture);
  const credentials = {
    Authorization: `Bearer ${fixture.client.account.accessToken}`,
    // Each request has its own client address, so the per-address throttle rejects none.
    'X-Forwarded-For': `2001:db8:${(requestCount++ % 0xffff).toString(16)}::1`,
  };
  if (route.includes('/admin')) {
    consoleSession ??= await startConsoleSession();
    credentials.Cookie = consoleSession.cookie;
    const part = template.file ? 'query' : 'form';
    template[part] = route.startsWith('GET')
      ? {}
      : { ...template[part], csrfToken: consoleSession.csrfToken };
  }
  return { url: backend.url, route, template, credentials };
}

/** Sends one request and checks the invariants. Returns its status. */
async function checkRequest(route, mutation) {
  const request = await prepareRequest(route);
  // Every console request extends its session, and a periodic task caches lengths in route_days.
  const { console_sessions, route_days, ...expectedVersions } = await getTableVersions(
    backend.database,
  );

  const { status, contentType, text } = await sendMutatedRequest(request, mutation);

  if (route.startsWith('POST /admin/sign-') && status === 303) consoleSession = undefined;
  expect(status).toBeLessThan(500);
  if (status >= 400) {
    expect(await getTableVersions(backend.database)).toMatchObject(expectedVersions);
    if (!route.includes('/oauth') && contentType.includes('json')) {
      expect(errorResponseSchema.parse(JSON.parse(text)).statusCode).toBe(status);
    }
  }
  if (request.template.file) {
    const { mediaDirectory } = backend.configuration;
    // The console redirects before the upload's marker is removed.
    await waitUntil(async () => (await readdir(`${mediaDirectory}/uncommitted`)).length === 0);
    expect(await listMediaFiles(mediaDirectory)).toEqual(
      await listReferencedFiles(backend.database),
    );
  }
  return status;
}

test('every route other than the static Swagger files has a request template', () => {
  expect(Object.keys(REQUEST_TEMPLATES).sort()).toEqual(
    listRegisteredRoutes(backend.application)
      .filter(route => !route.startsWith('GET /api'))
      .sort(),
  );
});

test.each(Object.keys(REQUEST_TEMPLATES).map((route, index) => [route, SEED + index]))(
  '%s answers malformed input without a 5xx, a timeout or a partial write (seed %i)',
  async (route, seed) => {
    expect(await checkRequest(route)).toBeLessThan(400);

    await fc.assert(
      fc.asyncProperty(
        mutationArbitrary,
        async mutation => void (await checkRequest(route, mutation)),
      ),
      {
        seed,
        numRuns: RUN_COUNT * (RECORD_WRITE_PATTERN.test(route) ? RECORD_WRITE_RUN_FACTOR : 1),
        endOnFailure: true,
      },
    );
  },
  RUN_COUNT * RUN_TIMEOUT_MS,
);
