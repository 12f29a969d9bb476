import { range } from 'es-toolkit';
import {
  MAX_FAILURES_PER_CLIENT,
  MAX_HOURLY_SESSIONS_PER_ADDRESS,
  ThrottleService,
} from '../../src/security/throttle.service';
import { OAuthClient } from './oauth-client';
import { createAdministrator, getPageText, PageClient, t } from './page-client';
import { useConsole } from './use-console';

const backend = useConsole();

test('failed sign-ins block that account only, and neither its sync nor its refresh', async () => {
  const account = await backend.createAccount();
  for (const index of range(MAX_FAILURES_PER_CLIENT)) {
    // Without TRUST_PROXY, this header must not count as another address.
    const client = new OAuthClient(backend);
    client.agent.set('X-Forwarded-For', `192.0.2.${index}`);
    await client.submitCredentials({ email: account.email.toUpperCase(), password: 'incorrect' });
  }

  const response = await backend.oauth.submitCredentials(account);
  expect([response.status, response.headers['retry-after']]).toEqual([429, '900']);
  expect(getPageText(response)).toContain(t('errors.rateLimited', { minutes: 15 }));
  expect((await backend.oauth.submitCredentials(await backend.createAccount())).status).toBe(303);
  expect((await backend.oauth.getUser(account.accessToken)).status).toBe(200);
  expect((await backend.oauth.refreshTokens(account.refreshToken)).status).toBe(200);
});

test('the console limits failed sign-ins too', async () => {
  const credentials = await createAdministrator(backend);
  const client = new PageClient(backend);
  for (const index of range(MAX_FAILURES_PER_CLIENT)) {
    await client.signInToConsole({ ...credentials, password: `incorrect ${index}` });
  }
  expect((await client.signInToConsole(credentials)).status).toBe(429);
});

test('an address cannot store anonymous console sessions without bound', async () => {
  const throttle = backend.application.get(ThrottleService);
  await Promise.allSettled(
    range(MAX_HOURLY_SESSIONS_PER_ADDRESS).map(() => throttle.limitAnonymousSession('127.0.0.1')),
  );

  const { status, headers } = await new PageClient(backend).openPage('/admin/sign-in');

  expect([status, headers['set-cookie']]).toEqual([429, undefined]);
  expect((await backend.office.openPage('/admin/accounts')).status).toBe(200);
});
