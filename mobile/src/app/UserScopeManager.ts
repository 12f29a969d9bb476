import { Mutex } from 'async-mutex';
import { EventEmitter } from 'eventemitter3';
import type { AppServices } from '../store/services';
import { createUserScope, type UserScope } from './createUserScope';

interface UserScopeEvents {
  change: [];
  /** The signed-in user's database could not be opened. */
  failure: [error: unknown];
}

/** Keeps exactly one user scope while the session is signed in, and none otherwise. */
export class UserScopeManager {
  readonly events = new EventEmitter<UserScopeEvents>();
  private readonly mutex = new Mutex();
  private userScope: UserScope | null = null;

  constructor(private readonly app: Pick<AppServices, 'device' | 'i18n' | 'session'>) {}

  getUserScope(): UserScope | null {
    return this.userScope;
  }

  /** Rejects if the restored session's scope cannot be created. */
  async start(): Promise<void> {
    const { device, session } = this.app;
    await session.restore();
    session.events.on('change', ({ status }) => {
      const applyChange = (): Promise<void> =>
        status === 'signed_in'
          ? this.openScope().catch((error: unknown) => void this.events.emit('failure', error))
          : this.closeScope().catch((error: unknown) => device.crashReporter.reportError(error));
      void this.mutex.runExclusive(applyChange);
    });
    await this.mutex.runExclusive(() => this.openScope());
  }

  /** Resolves when every session change so far has been applied. */
  waitUntilSettled(): Promise<void> {
    return this.mutex.runExclusive(() => undefined);
  }

  dispose(): Promise<void> {
    return this.mutex.runExclusive(() => this.closeScope());
  }

  private async openScope(): Promise<void> {
    const sessionState = this.app.session.getState();
    if (sessionState.status !== 'signed_in') return;
    if (this.userScope) return this.userScope.updateUser(sessionState.user);
    this.userScope = await createUserScope(this.app, sessionState.user);
    this.events.emit('change');
  }

  private async closeScope(): Promise<void> {
    const { userScope } = this;
    if (!userScope) return;
    this.userScope = null;
    this.events.emit('change');
    await userScope.dispose();
  }
}
