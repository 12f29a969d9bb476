import { DEFAULT_LOCALE, localeSchema, OAUTH_CLIENT_ID, type TokenResponse } from '@ovoo/core';
import { Router, urlencoded } from 'express';
import { createHash, randomUUID } from 'node:crypto';
import { z } from 'zod';
import type { Account, AccountStore } from './AccountStore';
import { parseInput } from './parseInput';
import { renderSignInPage } from './signInPage';

const loginSchema = z.object({ email: z.string(), password: z.string() });
const revocationSchema = z.object({ token: z.string() });
const codeGrantSchema = z.object({
  grant_type: z.literal('authorization_code'),
  code: z.string(),
  code_verifier: z.string(),
  redirect_uri: z.string(),
});
const grantSchema = z.discriminatedUnion('grant_type', [
  codeGrantSchema,
  z.object({ grant_type: z.literal('refresh_token'), refresh_token: z.string() }),
]);

interface AuthorizationCode {
  account: Account;
  codeChallenge: string;
  redirectUri: string;
}

export function createOAuthRoutes(accounts: AccountStore, redirectUris: string[]): Router {
  const codes = new Map<string, AuthorizationCode>();
  const authorizationQuerySchema = z.object({
    client_id: z.literal(OAUTH_CLIENT_ID),
    response_type: z.literal('code'),
    redirect_uri: z.enum(redirectUris),
    state: z.string().min(1),
    code_challenge: z.string().min(1),
    code_challenge_method: z.literal('S256'),
    ui_locales: localeSchema.catch(DEFAULT_LOCALE),
  });

  function exchangeCode(grant: z.infer<typeof codeGrantSchema>): TokenResponse | null {
    const code = codes.get(grant.code);
    codes.delete(grant.code);
    const codeChallenge = createHash('sha256').update(grant.code_verifier).digest('base64url');
    const isValid =
      code?.codeChallenge === codeChallenge && code.redirectUri === grant.redirect_uri;
    return isValid ? accounts.startSession(code.account) : null;
  }

  return Router()
    .use(urlencoded())
    .get('/authorize', (request, response) => {
      const query = parseInput(authorizationQuerySchema, request.query);
      response.send(renderSignInPage(query.ui_locales));
    })
    .post('/authorize', (request, response) => {
      const query = parseInput(authorizationQuerySchema, request.query);
      const { email, password } = parseInput(loginSchema, request.body);
      const account = accounts.findEnabledAccount(email, password);
      if (!account) {
        response.status(401).send(renderSignInPage(query.ui_locales, { isRejected: true }));
        return;
      }
      const { state, code_challenge: codeChallenge, redirect_uri: redirectUri } = query;
      const code = randomUUID();
      codes.set(code, { account, codeChallenge, redirectUri });
      response.redirect(303, `${redirectUri}?${new URLSearchParams({ code, state }).toString()}`);
    })
    .post('/token', (request, response) => {
      const grant = grantSchema.safeParse(request.body).data;
      const tokens =
        grant?.grant_type === 'refresh_token'
          ? accounts.refreshSession(grant.refresh_token)
          : grant && exchangeCode(grant);
      response.set('Cache-Control', 'no-store');
      if (tokens) response.json(tokens);
      else response.status(400).json({ error: grant ? 'invalid_grant' : 'invalid_request' });
    })
    .post('/revoke', (request, response) => {
      accounts.revokeSession(parseInput(revocationSchema, request.body).token);
      response.json({});
    });
}
