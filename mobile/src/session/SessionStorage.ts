import { userSchema, type User } from '@ovoo/core';
import { Mutex } from 'async-mutex';
import { z } from 'zod';
import { parseJson, type TokenPair } from '../api';
import type { DeviceSettings } from '../database/DeviceSettings';
import type { TokenStorage } from '../device';

const SESSION_KEY = 'session';

const storedSessionSchema = z.object({ user: userSchema.nullable(), isExpired: z.boolean() });
type StoredSession = z.infer<typeof storedSessionSchema>;
const NO_SESSION: StoredSession = { user: null, isExpired: false };

const keystoreItemSchema = z.object({
  userId: z.string(),
  tokens: z.object({ accessToken: z.string(), refreshToken: z.string() }),
});

function parseTokens(item: string | null, userId: string): TokenPair | null {
  const parsedItem = parseJson(item ?? '', keystoreItemSchema);
  return parsedItem?.userId === userId ? parsedItem.tokens : null;
}

/**
 * The device settings hold the signed-in user and the keystore holds only the tokens, so the app
 * opens and records while the keystore is unavailable. Operations run in call order.
 */
export class SessionStorage {
  private readonly mutex = new Mutex();

  constructor(
    private readonly settings: DeviceSettings,
    private readonly keystore: TokenStorage,
  ) {}

  loadSession(): Promise<StoredSession> {
    return this.mutex.runExclusive(async () => {
      const value = await this.settings.getValue(SESSION_KEY);
      const session = parseJson(value ?? '', storedSessionSchema) ?? NO_SESSION;
      if (!session.user) {
        // An iOS keychain item survives an uninstall. After a failure, the next launch retries.
        await this.keystore.deleteItem().catch(() => undefined);
        return session;
      }
      const item = await this.keystore.readItem().catch(() => null);
      return item === null || parseTokens(item, session.user.id) ? session : NO_SESSION;
    });
  }

  saveUser(user: User): Promise<void> {
    return this.mutex.runExclusive(() => this.writeSession({ user, isExpired: false }));
  }

  /** Resolves to null unless the keystore holds tokens of `userId`. */
  loadTokens(userId: string): Promise<TokenPair | null> {
    return this.mutex.runExclusive(async () => parseTokens(await this.keystore.readItem(), userId));
  }

  saveTokens(userId: string, tokens: TokenPair): Promise<void> {
    return this.mutex.runExclusive(() =>
      this.keystore.writeItem(JSON.stringify({ userId, tokens })),
    );
  }

  /** Waits for `precondition` while it holds the mutex, so it cannot clear a later sign-in. */
  clearSession(
    { isExpired }: Pick<StoredSession, 'isExpired'>,
    precondition: Promise<void>,
  ): Promise<void> {
    return this.mutex.runExclusive(async () => {
      await precondition;
      try {
        await this.writeSession({ user: null, isExpired });
      } catch (error) {
        // The settings still name the user. An item of no user makes `loadSession` ignore them.
        await this.keystore.writeItem('{}');
        throw error;
      }
      await this.keystore.deleteItem();
    });
  }

  private writeSession(session: StoredSession): Promise<void> {
    return this.settings.setValue(SESSION_KEY, JSON.stringify(session));
  }
}
