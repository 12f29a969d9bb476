import path from 'node:path';
import { FakeDevice } from '../../dev/fakes/FakeDevice';
import { TestPhone } from '../../mobile/test/TestPhone';
import { Replica, type SimulatedUser } from './Replica';

const REQUEST_TIMEOUT_MS = 30_000;
const MAX_TIMEOUT_COUNT = 10;

/** A test phone whose process can be killed in the middle of any action. */
export class SimulatedPhone extends TestPhone {
  /** By user id. */
  readonly replicas = new Map<string, Replica>();
  /** The replica of the user who must be signed in. */
  expectedReplica: Replica | undefined;
  launchCount = 0;
  private hasLostTokens = false;

  /** `defaultUser` signs in when an operation finds the phone signed out. */
  constructor(
    apiUrl: string,
    private readonly users: SimulatedUser[],
    public defaultUser: SimulatedUser,
  ) {
    super(new FakeDevice({ apiUrl, isFsyncEnabled: false }));
    this.observeUserDatabases();
  }

  getNow() {
    return new Date(this.device.clock.getTimeMs()).toISOString();
  }

  getSignedInReplica() {
    const state = this.app.session.getState();
    return state.status === 'signed_in' ? this.replicas.get(state.user.id) : undefined;
  }

  /** Resolves to false if the process was killed before `action` finished. */
  async runAction(action: () => unknown) {
    if (!this.device.process) return false;
    let isSettled = false;
    const result = Promise.resolve(action());
    void Promise.allSettled([result]).then(() => (isSettled = true));
    await this.device.waitUntilIdle();
    for (let timeoutCount = 0; !isSettled && this.device.process; timeoutCount++) {
      if (timeoutCount === MAX_TIMEOUT_COUNT) throw new Error(`Deadlock in action ${action}`);
      await this.device.advanceTime(REQUEST_TIMEOUT_MS);
    }
    if (isSettled) await result;
    return isSettled;
  }

  async openApp() {
    await this.runAction(() => this.device.setForeground(true));
    await this.recoverFromKill();
  }

  reopenApp() {
    this.device.setForeground(false);
    return this.openApp();
  }

  /** The user first discards a draft that a kill has left. */
  override async editPin(...parameters: Parameters<TestPhone['editPin']>) {
    await this.user.pinDrafts.discardDraft(parameters[0]);
    return super.editPin(...parameters);
  }

  /** A fault can make the attempt fail. */
  async attemptSignIn(user: SimulatedUser) {
    this.defaultUser = user;
    if (this.expectedReplica?.user === user) return;
    await this.attemptSignOut();
    this.device.authorizationBrowser.login = user.account;
    await this.runAction(() => this.app.session.signIn());
    await this.recoverFromKill();
    const replica = this.getSignedInReplica();
    if (replica?.user === user) this.expectedReplica = replica;
  }

  /** Only a kill can make the attempt fail. */
  async attemptSignOut() {
    const isCompleted = await this.runAction(() => this.app.signOut());
    await this.recoverFromKill();
    this.expectSignOut({ isCompleted });
  }

  /** A kill between the keystore's delete and insert is the only fault that may end a session. */
  async recoverFromKill() {
    while (!this.device.process) {
      this.launchCount++;
      this.device.imagePicker.selections.length = 0;
      this.device.documentPicker.selections.length = 0;
      this.hasLostTokens ||= this.device.keystore.item === null;
      this.device.setForeground(true);
      const launch = this.launchApp();
      await this.runAction(() => launch);
    }
    if (this.hasLostTokens) this.expectSignOut({ isCompleted: false });
  }

  async dispose() {
    this.replicas.forEach(replica => replica.close());
    await this.device.dispose();
  }

  /** An incomplete sign-out may have done nothing, only paused the recording, or done everything. */
  private expectSignOut({ isCompleted }: { isCompleted: boolean }) {
    const replica = this.expectedReplica;
    const isSignedOut = isCompleted || !this.getSignedInReplica();
    if (replica && (isSignedOut || !replica.getStoredRecordingId()))
      replica.expectedRecordingId = null;
    if (!isSignedOut) return;
    this.expectedReplica = undefined;
    this.hasLostTokens = false;
  }

  private observeUserDatabases() {
    const { sqlite } = this.device;
    const openDatabase = sqlite.openDatabase.bind(sqlite);
    sqlite.openDatabase = fileName => {
      const connection = openDatabase(fileName);
      const user = this.users.find(({ account }) => fileName.includes(account.id));
      if (!user) return connection;
      const databasePath = path.join(sqlite.databaseDirectory, fileName);
      const replica = this.replicas.get(user.account.id) ?? new Replica(user, databasePath);
      this.replicas.set(user.account.id, replica);
      return {
        ...connection,
        execute: (statement, parameters) => {
          const execute = () => connection.execute(statement, parameters);
          return statement === 'COMMIT' ? replica.observeCommit(this.getNow(), execute) : execute();
        },
      };
    };
  }
}
