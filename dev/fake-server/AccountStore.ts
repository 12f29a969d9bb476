import { ApiError, DEFAULT_LOCALE, type TokenResponse, type User } from '@ovoo/core';
import { attempt } from 'es-toolkit';
import jwt from 'jsonwebtoken';
import { generateKeySync, randomUUID, type KeyObject } from 'node:crypto';

const ACCESS_TOKEN_LIFETIME_S = 15 * 60;

export interface Account extends User {
  email: string;
  password: string;
  isDisabled: boolean;
}

interface Session {
  account: Account;
  highestUsedGeneration: number;
}

interface TokenClaims {
  sessionId: string;
  generation: number;
}

function createSigningKey(): KeyObject {
  return generateKeySync('hmac', { length: 256 });
}

/** Accounts and their sessions. A change to a returned `Account` applies to the next request. */
export class AccountStore {
  private readonly accounts: Account[] = [];
  private readonly sessions = new Map<string, Session>();
  private readonly refreshKey = createSigningKey();
  private accessKey = createSigningKey();

  /** Defaults to an approved guide with a generated login. */
  createAccount(fields: Partial<Account> = {}): Account {
    const id = randomUUID();
    const account: Account = {
      id,
      email: `${id}@example.com`,
      password: randomUUID(),
      displayName: 'Бат',
      role: 'guide',
      locale: DEFAULT_LOCALE,
      approved: true,
      isDisabled: false,
      ...fields,
    };
    this.accounts.push(account);
    return account;
  }

  findEnabledAccount(email: string, password: string): Account | undefined {
    return this.accounts.find(
      account =>
        account.email.toLowerCase() === email.trim().toLowerCase() &&
        account.password === password &&
        !account.isDisabled,
    );
  }

  startSession(account: Account): TokenResponse {
    const sessionId = randomUUID();
    this.sessions.set(sessionId, { account, highestUsedGeneration: 0 });
    return this.signTokens(account, { sessionId, generation: 0 });
  }

  /** Returns null for `invalid_grant`. A generation below the highest used revokes the session. */
  refreshSession(refreshToken: string): TokenResponse | null {
    const verified = this.verifyToken(refreshToken, this.refreshKey);
    if (!verified) return null;
    const { session, sessionId, generation } = verified;
    if (generation < session.highestUsedGeneration) {
      this.sessions.delete(sessionId);
      return null;
    }
    session.highestUsedGeneration = generation;
    return this.signTokens(session.account, { sessionId, generation: generation + 1 });
  }

  revokeSession(refreshToken: string): void {
    const verified = this.verifyToken(refreshToken, this.refreshKey);
    if (verified) this.sessions.delete(verified.sessionId);
  }

  expireAccessTokens(): void {
    this.accessKey = createSigningKey();
  }

  authenticateRequest(authorizationHeader = ''): Account {
    const accessToken = /^Bearer (.+)$/i.exec(authorizationHeader)?.[1] ?? '';
    const account = this.verifyToken(accessToken, this.accessKey)?.session.account;
    if (!account) throw new ApiError('token_invalid', 'The access token is missing or invalid');
    if (!account.approved)
      throw new ApiError('account_not_approved', 'The account is not approved');
    return account;
  }

  private verifyToken(token: string, key: KeyObject): (TokenClaims & { session: Session }) | null {
    const [, claims] = attempt(() => jwt.verify(token, key) as TokenClaims);
    const session = claims && this.sessions.get(claims.sessionId);
    return session && !session.account.isDisabled ? { ...claims, session } : null;
  }

  private signTokens({ id, role, approved }: Account, claims: TokenClaims): TokenResponse {
    const accessClaims = { sub: id, role, approved, sessionId: claims.sessionId };
    return {
      access_token: jwt.sign(accessClaims, this.accessKey, { expiresIn: ACCESS_TOKEN_LIFETIME_S }),
      refresh_token: jwt.sign(claims, this.refreshKey, { expiresIn: '90d' }),
      token_type: 'Bearer',
      expires_in: ACCESS_TOKEN_LIFETIME_S,
    };
  }
}
