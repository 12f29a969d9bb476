import { OAuthClient } from '../oauth-client';
import { getPageText, PageClient, t } from '../page-client';
import type { ProductionContext } from './use-production';

const SECURE_COOKIE_PATTERN =
  /^__Host-ovoo-console=[^;]+; Path=\/; .*HttpOnly; Secure; SameSite=Lax$/;

export function describeTransport(production: ProductionContext): void {
  test('serves TLS with HSTS and a secure cookie', async () => {
    const { headers } = await new PageClient(production.server).openPage('/admin/sign-in');
    expect(production.server.url).toMatch(/^https:/);
    expect(headers['strict-transport-security']).toContain('max-age=31536000');
    expect(headers['set-cookie']).toEqual([expect.stringMatching(SECURE_COOKIE_PATTERN)]);
  });

  test('signs a user in, and serves the pages’ own styles and fonts', async () => {
    const client = new OAuthClient(production.server);
    const account = await production.backend.createAccount();
    expect((await client.getUser((await client.signIn(account)).access_token)).body.id).toBe(
      account.id,
    );
    for (const assetPath of [
      'styles/base.css',
      'fonts/Pretendard-Regular.woff2',
      'fonts/LICENSE.txt',
    ]) {
      expect((await client.agent.head(`/assets/${assetPath}`)).status).toBe(200);
    }
  });

  test('behind a configured proxy, serves the console only to requests that arrived over HTTPS', async () => {
    const server = await production.startServer({
      TLS_CERT_FILE: '',
      TLS_KEY_FILE: '',
      TRUST_PROXY: 'loopback',
    });
    const { agent } = new PageClient(server);

    const { headers } = await agent.get('/admin/sign-in').set('X-Forwarded-Proto', 'https');
    expect(headers['set-cookie']).toEqual([expect.stringMatching(SECURE_COOKIE_PATTERN)]);
    expect(headers['strict-transport-security']).toBeDefined();
    expect(getPageText(await agent.get('/admin/sign-in'))).toContain(
      t('errors.insecureConnection'),
    );
  });
}
