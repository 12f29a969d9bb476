import {
  hasErrorCode,
  HttpError,
  throwNetworkError,
  type Credentials,
  type OAuthApi,
  type TokenPair,
} from '../api';
import type { SessionStorage } from './SessionStorage';

interface UserCredentialsOptions {
  userId: string;
  storage: SessionStorage;
  oauthApi: OAuthApi;
  onExpired: () => void;
  onWriteError: (error: unknown) => void;
}

/** The tokens of one sign-in. After `close`, it neither returns nor stores a token. */
export class UserCredentials implements Credentials {
  private tokens: TokenPair | null = null;
  private pendingRefresh: Promise<string> | null = null;
  private isClosed = false;

  constructor(private readonly options: UserCredentialsOptions) {}

  /**
   * A keychain write deletes and then inserts, so a kill between the two loses the item. The empty
   * token then defers the sign-out to the first 401, when the user is able to sign in again.
   */
  readonly getAccessToken = async (): Promise<string> => {
    this.assertOpen();
    if (!this.tokens) {
      const storedTokens = await this.options.storage.loadTokens(this.options.userId);
      this.assertOpen();
      this.tokens ??= storedTokens;
    }
    return this.tokens?.accessToken ?? '';
  };

  readonly refreshAccessToken = async (rejectedToken: string): Promise<string> => {
    await this.getAccessToken();
    if (this.tokens && this.tokens.accessToken !== rejectedToken) return this.tokens.accessToken;
    this.pendingRefresh ??= this.rotateTokens().finally(() => {
      this.pendingRefresh = null;
    });
    return this.pendingRefresh;
  };

  close(): void {
    this.isClosed = true;
  }

  private async rotateTokens(): Promise<string> {
    const { userId, storage, oauthApi, onWriteError } = this.options;
    const { refreshToken } = this.tokens ?? this.expireSession();
    const newTokens = await oauthApi
      .refreshTokens(refreshToken)
      .catch((error: unknown) =>
        hasErrorCode(error, 'invalid_grant') ? this.expireSession() : throwNetworkError(error),
      );
    this.assertOpen();
    try {
      await storage.saveTokens(userId, newTokens);
      this.tokens = newTokens;
    } catch (error) {
      onWriteError(error);
      // Using the unstored refresh token would invalidate the stored one, which a restart loads.
      this.tokens = { accessToken: newTokens.accessToken, refreshToken };
    }
    this.assertOpen();
    return newTokens.accessToken;
  }

  private expireSession(): never {
    if (!this.isClosed) this.options.onExpired();
    throw this.createSessionEndedError();
  }

  private assertOpen(): void {
    if (this.isClosed) throw this.createSessionEndedError();
  }

  private createSessionEndedError(): HttpError {
    const message = `The session of user ${this.options.userId} has ended`;
    return new HttpError({ status: 401, code: 'token_invalid', message });
  }
}
