import { createClient } from '@courier/client/client';
import { createObservableFlag } from '../../support/headless-phone';

/** One run of the app. After a kill its ports never answer, so none of its code has an effect. */
export class AppProcess {
  isRunning = true;
  storageCallsUntilKill = Infinity;
  isForeground = createObservableFlag(false);

  constructor(phone, world) {
    this.phone = phone;
    this.world = world;
    this.isConnected = createObservableFlag(phone.isConnected);
    this.termination = new Promise((resolve) => (this.resolveTermination = resolve));
  }

  async start() {
    this.client = await this.runUntilKilled(createClient(this.createPorts()));
  }

  /** Resolves to undefined when the app is killed before `promise` settles. */
  runUntilKilled(promise) {
    return Promise.race([promise, this.termination]);
  }

  kill() {
    const databases = [...this.phone.databases.values()];
    const isWriting = databases.some(({ sqlite }) => sqlite.inTransaction);
    this.world.trace.addFault(
      isWriting ? 'app killed in a transaction' : 'app killed',
      this.phone.name,
    );
    this.isRunning = false;
    for (const database of databases) database.rollBackOpenTransaction();
    this.resolveTermination();
  }

  /** Makes each method of `storage` a point at which the app can be killed. */
  addKillPoints(storage) {
    const addKillPoint =
      (method) =>
      (...parameters) => {
        if (this.isRunning && --this.storageCallsUntilKill === 0) this.kill();
        return this.isRunning ? method(...parameters) : new Promise(() => undefined);
      };
    return Object.fromEntries(
      Object.entries(storage).map(([name, method]) => [name, addKillPoint(method)]),
    );
  }

  openConnection(name) {
    const database = this.phone.openDatabase(name);
    let isOpen = true;
    return this.addKillPoints({
      async execute(sql, parameters) {
        if (!isOpen) throw new Error(`Database ${name} is closed: ${sql}`);
        return database.executeStatement(sql, parameters);
      },
      close: async () => void (isOpen = false),
    });
  }

  createPorts() {
    const { phone } = this;
    const { scheduler, network, random, clientErrors } = this.world;
    return {
      apiUrl: '',
      openDatabase: async (name) => this.openConnection(name),
      fetch: (path, init) =>
        this.isRunning
          ? network.sendRequest(phone, path, init, () => this.isRunning)
          : new Promise(() => undefined),
      clock: {
        getTime: () => scheduler.timeMs + phone.clockErrorMs,
        setTimer: (callback, delayMs) =>
          scheduler.scheduleTask(delayMs, () => {
            if (this.isRunning) callback();
          }),
      },
      createId: () => random.drawId(),
      secrets: this.addKillPoints(phone.secrets),
      files: this.addKillPoints(phone.files),
      isConnected: this.isConnected,
      isForeground: this.isForeground,
      reportError: (error) => clientErrors.push(`${phone.name}: ${error.stack}`),
    };
  }
}
