import type { Locale, User } from '@ovoo/core';
import { isEqual, once } from 'es-toolkit';
import { EventEmitter } from 'eventemitter3';
import type { TFunction } from 'i18next';
import {
  createApiClient,
  createOAuthApi,
  hasErrorCode,
  HttpError,
  NetworkError,
  type Credentials,
  type OAuthApi,
} from '../api';
import type { DeviceSettings } from '../database/DeviceSettings';
import type { DeviceServices } from '../device';
import {
  authorizeUser,
  getSignInNotice,
  revokeInBackground,
  type AuthorizationDevice,
} from './authorizeUser';
import { createSignedOutState, type SessionState } from './sessionState';
import { SessionStorage } from './SessionStorage';
import { UserCredentials } from './UserCredentials';

const SIGN_OUT_NOTIFICATION_ID = 'session-expired';

export interface SessionOptions {
  device: AuthorizationDevice &
    Pick<DeviceServices, 'crashReporter' | 'notifications' | 'tokenStorage'>;
  settings: DeviceSettings;
  t: TFunction;
  getLocale: () => Locale;
  /** Resolves when the listeners of `change` have paused the recording after a sign-out. */
  waitUntilSettled: () => Promise<void>;
}

/** Holds who is signed in. Only `restore` rejects, when the device settings cannot be read. */
export class Session {
  readonly events = new EventEmitter<{ change: [state: SessionState] }>();
  private readonly disposal = new AbortController();
  private readonly storage: SessionStorage;
  private readonly oauthApi: OAuthApi;
  private state: SessionState = { status: 'restoring' };
  private credentials: UserCredentials | null = null;

  constructor(private readonly options: SessionOptions) {
    this.storage = new SessionStorage(options.settings, options.device.tokenStorage);
    this.oauthApi = createOAuthApi(options.device, this.disposal.signal);
  }

  getState(): SessionState {
    return this.state;
  }

  /** The result is bound to the current sign-in and never yields a later sign-in's token. */
  getCredentials(): Credentials {
    if (!this.credentials) throw new Error(`No credentials in session status ${this.state.status}`);
    const { getAccessToken, refreshAccessToken } = this.credentials;
    return { getAccessToken, refreshAccessToken };
  }

  /** Sends no request, so a launch works offline and with an expired access token. */
  async restore(): Promise<void> {
    const { user, isExpired } = await this.storage.loadSession();
    if (user) this.startSession(user);
    else this.setState(createSignedOutState(isExpired ? 'session_expired' : null));
  }

  async signIn(): Promise<void> {
    const initialState = this.state;
    if (initialState.status !== 'signed_out' || initialState.isSigningIn) return;
    this.setState({ ...initialState, isSigningIn: true });
    try {
      const { device, getLocale } = this.options;
      const authorization = await authorizeUser(device, this.oauthApi, getLocale());
      if (!authorization) return this.setState(initialState);
      await this.storage.saveTokens(authorization.user.id, authorization.tokens);
      await this.storage.saveUser(authorization.user);
      this.startSession(authorization.user);
    } catch (error) {
      this.reportUnexpectedError(error);
      this.setState(createSignedOutState(getSignInNotice(error)));
    }
  }

  async signOut(): Promise<void> {
    if (this.state.status !== 'signed_in') return;
    const [tokens] = await Promise.all([
      this.storage.loadTokens(this.state.user.id).catch(this.reportUnexpectedError),
      this.endSession({ isExpired: false }),
    ]);
    if (tokens) revokeInBackground(this.oauthApi, tokens);
  }

  /** Fetches the user's name, role and approval, and uploads the language if it has changed. */
  async refreshProfile(): Promise<void> {
    const { state, credentials } = this;
    if (state.status !== 'signed_in') return;
    try {
      const user = await this.fetchProfile(state.user);
      if (credentials !== this.credentials || isEqual(user, state.user)) return;
      this.setState({ status: 'signed_in', user });
      await this.storage.saveUser(user);
    } catch (error) {
      this.reportUnexpectedError(error);
    }
  }

  /** Keeps the stored session for the next launch. */
  dispose(): void {
    this.events.removeAllListeners();
    this.disposal.abort();
    this.credentials?.close();
  }

  private async fetchProfile(storedUser: User): Promise<User> {
    const { signal } = this.disposal;
    const api = createApiClient({ ...this.options.device, ...this.getCredentials() });
    const locale = this.options.getLocale();
    try {
      return await (locale === storedUser.locale
        ? api.getCurrentUser(signal)
        : api.updateLocale(locale, signal));
    } catch (error) {
      if (hasErrorCode(error, 'account_not_approved')) return { ...storedUser, approved: false };
      throw error;
    }
  }

  private startSession(user: User): void {
    this.credentials = new UserCredentials({
      userId: user.id,
      storage: this.storage,
      oauthApi: this.oauthApi,
      onExpired: () => void this.endSession({ isExpired: true }),
      onWriteError: once(this.reportUnexpectedError),
    });
    this.setState({ status: 'signed_in', user });
  }

  /**
   * The state changes first, so location stops even if storage is full. The stored session is
   * cleared last, so a kill cannot leave a recording that the next sign-in would resume.
   */
  private async endSession({ isExpired }: { isExpired: boolean }): Promise<void> {
    this.credentials?.close();
    this.credentials = null;
    this.setState(createSignedOutState(isExpired ? 'session_expired' : null));
    await Promise.all([
      this.storage
        .clearSession({ isExpired }, this.options.waitUntilSettled())
        .catch(this.reportUnexpectedError),
      this.replaceNotifications({ isExpired }).catch(this.reportUnexpectedError),
    ]);
  }

  /** Displayed alerts name this user's projects, which the phone's next user must not see. */
  private async replaceNotifications({ isExpired }: { isExpired: boolean }): Promise<void> {
    const { device, t } = this.options;
    await device.notifications.dismissDisplayedNotifications();
    if (!isExpired) return;
    await device.notifications.displayNotification(SIGN_OUT_NOTIFICATION_ID, {
      title: t('session.notification.title'),
      body: t('session.notification.body'),
      channelName: t('recording.alertChannel'),
    });
  }

  private setState(state: SessionState): void {
    this.state = state;
    this.events.emit('change', state);
  }

  private readonly reportUnexpectedError = (error: unknown): void => {
    const isExpected = error instanceof NetworkError || error instanceof HttpError;
    if (!isExpected) this.options.device.crashReporter.reportError(error);
  };
}
