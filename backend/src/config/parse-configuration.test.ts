import { randomBytes } from 'node:crypto';
import path from 'node:path';
import { OAUTH_REDIRECT_URI } from '@ovoo/core';
import { parseConfiguration } from './parse-configuration';

const ENVIRONMENT = {
  DATABASE_URL: 'postgres://ovoo@database.test/ovoo',
  PUBLIC_URL: 'https://ovoo.test',
  MEDIA_DIRECTORY: 'media',
  JWT_SECRET: randomBytes(32).toString('hex'),
  SESSION_SECRET: randomBytes(32).toString('base64'),
};

const parseWith = variables => parseConfiguration({ ...ENVIRONMENT, ...variables });

test('unset and empty optional variables take their defaults', () => {
  expect(parseWith({ PORT: '', TLS_CERT_FILE: ' ' })).toMatchObject({
    port: 3001,
    mediaDirectory: path.resolve('media'),
    oauthRedirectUris: [OAUTH_REDIRECT_URI],
    tls: null,
    trustedProxies: [],
    logLevel: 'info',
  });
});

test('a trailing slash, letter case and spaces in a list are normalized', () => {
  expect(
    parseWith({
      PUBLIC_URL: ' https://Ovoo.test:8443/ ',
      TRUST_PROXY: 'loopback, 10.0.0.0/8,',
      LOG_LEVEL: 'WARN',
    }),
  ).toMatchObject({
    publicUrl: 'https://ovoo.test:8443',
    trustedProxies: ['loopback', '10.0.0.0/8'],
    logLevel: 'warn',
  });
});

test.each(Object.keys(ENVIRONMENT))('an empty environment reports %s as required', name => {
  expect(() => parseConfiguration({})).toThrow(`${name}: is required`);
});

test.each([
  ['DATABASE_URL', 'mysql://database.test/ovoo'],
  ['PUBLIC_URL', 'http://localhost:3001'],
  ['PUBLIC_URL', 'ovoo.test'],
  ['PUBLIC_URL', 'https://ovoo.test/api'],
  ['PORT', '65536'],
  ['PORT', 'https'],
  ['OAUTH_REDIRECT_URIS', '/oauth/callback'],
  ['TRUST_PROXY', 'true'],
  ['CONSOLE_TIME_ZONE', 'Gobi'],
  ['LOG_LEVEL', 'verbose'],
  ['TLS_KEY_FILE', 'missing.pem'],
])('%s=%s is rejected by name', (name, value) => {
  expect(() => parseWith({ [name]: value })).toThrow(`${name}: `);
});

test.each([
  'f3a9c07e51d8b264',
  'ab'.repeat(32),
  'gobi-tour-2026!'.repeat(3),
  'change-me-to-a-long-random-string-of-text',
])('the weak secret %s is rejected and not printed', secret => {
  for (const name of ['JWT_SECRET', 'SESSION_SECRET']) {
    expect(() => parseWith({ [name]: secret })).toThrow(`${name}: must be at least 32 random`);
    expect(() => parseWith({ [name]: secret })).not.toThrow(secret);
  }
});

test('the two secrets must differ', () => {
  expect(() => parseWith({ SESSION_SECRET: ENVIRONMENT.JWT_SECRET })).toThrow('must differ');
});

test('TLS needs both files, in PEM format', () => {
  expect(() => parseWith({ TLS_CERT_FILE: __filename })).toThrow('together with TLS_KEY_FILE');
  expect(() => parseWith({ TLS_CERT_FILE: __filename, TLS_KEY_FILE: __filename })).toThrow(
    'TLS_CERT_FILE, TLS_KEY_FILE: must be a PEM certificate',
  );
});
