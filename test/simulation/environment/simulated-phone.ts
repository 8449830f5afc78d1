import { createSecretStore } from '../../support/headless-phone';
import { PASSWORD } from '../../support/test-company';
import { AppProcess } from './app-process';
import { createMemoryFileStore, PhoneDatabase } from './phone-storage';

/** A device: the storage, clock and network link that persist across runs of the app. */
export class SimulatedPhone {
  databases = new Map();
  secrets = createSecretStore();
  files = createMemoryFileStore();
  clockErrorMs = 0;
  isConnected = true;
  /** The name of a network fault that every request meets. */
  persistentFault = null;

  /** `user` is the person who holds the phone. */
  constructor(world, name, branch, user) {
    Object.assign(this, { world, name, branch, user });
  }

  get account() {
    return this.app?.isRunning ? this.app.client?.account : undefined;
  }

  openDatabase(name) {
    if (!this.databases.has(name)) {
      const user = this.branch.users.find(({ id }) => name === `user-${id}`);
      const onCommandSaved = (envelope) => this.world.history.recordCommand(envelope, this, user);
      this.databases.set(name, new PhoneDatabase(onCommandSaved));
    }
    return this.databases.get(name);
  }

  /** Lists the database of each user who has signed in on this phone. */
  listReplicas() {
    return this.branch.users.flatMap((user) => {
      const sqlite = this.databases.get(`user-${user.id}`)?.sqlite;
      return sqlite ? [{ phoneName: this.name, user, sqlite }] : [];
    });
  }

  setConnected(isConnected) {
    this.isConnected = isConnected;
    this.app?.isConnected.set(isConnected);
  }

  /** Starts the app and signs `user` in, as far as either is needed. A fault can prevent both. */
  async openApp() {
    if (!this.app?.isRunning) {
      this.app = new AppProcess(this, this.world);
      await this.app.start();
    }
    const { app, account, user } = this;
    const isSignedIn =
      account?.actor.id === user.id && !account.syncStatus.getState().accessProblem;
    if (isSignedIn || !app.isRunning) return;
    await app.runUntilKilled(app.client.signIn({ email: user.authSubject, password: PASSWORD }));
  }
}
