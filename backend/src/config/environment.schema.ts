import { readFileSync } from 'node:fs';
import { OAUTH_REDIRECT_URI } from '@ovoo/core';
import { z } from 'zod';

const MIN_SECRET_LENGTH = 32;
const MIN_DISTINCT_CHARACTER_COUNT = 8;
const PLACEHOLDER_PATTERN =
  /change.?(me|this)|replace|example|password|secret|0123456789|abcdefgh/i;
const REPETITION_PATTERN = /^(.{8,})\1/;

function isStrongSecret(secret: string): boolean {
  return (
    secret.length >= MIN_SECRET_LENGTH &&
    new Set(secret).size >= MIN_DISTINCT_CHARACTER_COUNT &&
    !PLACEHOLDER_PATTERN.test(secret) &&
    !REPETITION_PATTERN.test(secret)
  );
}

function isOrigin(value: string): boolean {
  const url = new URL(value);
  return url.href === `${url.origin}/`;
}

function isTimeZone(timeZone: string): boolean {
  try {
    Intl.DateTimeFormat('en', { timeZone });
    return true;
  } catch {
    return false;
  }
}

const requiredSchema = z.string('is required');

const listSchema = z.string().transform(value => value.split(/[\s,]+/).filter(Boolean));

const secretSchema = requiredSchema.refine(
  isStrongSecret,
  `must be at least ${MIN_SECRET_LENGTH} random characters; generate it with "openssl rand -hex 32"`,
);

const fileContentSchema = z.string().transform((filePath, context) => {
  try {
    return readFileSync(filePath);
  } catch (error) {
    context.addIssue(`must name a readable file (${(error as Error).message})`);
    return z.NEVER;
  }
});

const proxySchema = z.union(
  [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.enum(['loopback', 'linklocal', 'uniquelocal'])],
  'must list IP addresses, CIDR subnets, "loopback", "linklocal" or "uniquelocal"',
);

function createIntegerSchema(minimum: number, maximum: number): z.ZodCoercedNumber {
  const message = `must be an integer from ${minimum} to ${maximum}`;
  return z.coerce.number(message).int(message).min(minimum, message).max(maximum, message);
}

export const environmentSchema = z
  .object({
    DATABASE_URL: requiredSchema.regex(/^postgres(ql)?:\/\//, 'must be a postgres:// URL'),
    DATABASE_POOL_SIZE: createIntegerSchema(2, 1_000).default(10),
    HOST: z.string().default('0.0.0.0'),
    PORT: createIntegerSchema(0, 65_535).default(3001),
    PUBLIC_URL: requiredSchema.pipe(
      z
        .url({ protocol: /^https$/, error: 'must be an https:// URL', abort: true })
        .refine(isOrigin, 'must not have a path, query or credentials'),
    ),
    MEDIA_DIRECTORY: requiredSchema,
    JWT_SECRET: secretSchema,
    SESSION_SECRET: secretSchema,
    OAUTH_REDIRECT_URIS: listSchema
      .pipe(z.array(z.url('must list absolute URIs')))
      .default([OAUTH_REDIRECT_URI]),
    TLS_CERT_FILE: fileContentSchema.optional(),
    TLS_KEY_FILE: fileContentSchema.optional(),
    TRUST_PROXY: listSchema.pipe(z.array(proxySchema)).default([]),
    CONSOLE_TIME_ZONE: z
      .string()
      .refine(isTimeZone, 'must be an IANA time zone, such as Asia/Seoul')
      .default('Asia/Ulaanbaatar'),
    LOG_LEVEL: z
      .string()
      .toLowerCase()
      .pipe(z.enum(['silent', 'fatal', 'error', 'warn', 'info', 'debug', 'trace']))
      .default('info'),
  })
  .refine(variables => variables.JWT_SECRET !== variables.SESSION_SECRET, {
    path: ['SESSION_SECRET'],
    error: 'must differ from JWT_SECRET',
  })
  .refine(variables => !variables.TLS_CERT_FILE === !variables.TLS_KEY_FILE, {
    path: ['TLS_CERT_FILE'],
    error: 'must be set together with TLS_KEY_FILE',
  });
