import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createClient } from '@courier/client/client';
import { selectOutboxItems } from '@courier/client/outbox/outbox-item';
import { queryRecord, queryRecords } from '@courier/client/records/record-queries';
import { SYSTEM_CLOCK } from './clocks';
import { createDirectoryFileStore } from './file-store';
import { openSqliteConnection } from './sqlite-connection';
import { PASSWORD } from './test-company';

export function createObservableFlag(initialValue) {
  let currentValue = initialValue;
  const listeners = new Set();
  return {
    get: () => currentValue,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    set(value) {
      if (value === currentValue) return;
      currentValue = value;
      for (const listener of listeners) listener(value);
    },
  };
}

export function createSecretStore(values = new Map()) {
  return {
    get: async (key) => values.get(key) ?? null,
    set: async (key, value) => void values.set(key, value),
    delete: async (key) => void values.delete(key),
  };
}

/** The real client on SQLite files in a temporary directory. It starts in the background, without a long poll. */
export class HeadlessPhone {
  directory = mkdtempSync(join(tmpdir(), 'courier-phone-'));
  reportedErrors = [];
  /** Replace it to inject network faults. */
  interceptRequest = (_path, sendRequest) => sendRequest();

  constructor(server, portOverrides = {}) {
    this.ports = {
      apiUrl: server.url,
      openDatabase: async (name) => openSqliteConnection(join(this.directory, `${name}.db`)),
      fetch: async (url, init) => {
        if (!this.ports.isConnected.get()) throw new Error('The network is off.');
        return this.interceptRequest(new URL(url).pathname, () => fetch(url, init));
      },
      clock: SYSTEM_CLOCK,
      createId: randomUUID,
      secrets: createSecretStore(),
      files: createDirectoryFileStore(this.directory),
      isConnected: createObservableFlag(true),
      isForeground: createObservableFlag(false),
      reportError: (error) => this.reportedErrors.push(error),
      ...portOverrides,
    };
  }

  get account() {
    return this.client.account;
  }

  get syncStatus() {
    return this.account.syncStatus.getState();
  }

  /** Starts the app, closing it first when it is running. */
  async restart() {
    await this.client?.close();
    this.client = await createClient(this.ports);
  }

  async signIn(user, password = PASSWORD) {
    const result = await this.client.signIn({ email: user.authSubject, password });
    if (!result.ok) throw new Error(`Sign-in failed: ${JSON.stringify(result.failure)}`);
    await this.account?.sync();
  }

  sync() {
    return this.account.sync();
  }

  goOffline() {
    this.ports.isConnected.set(false);
  }

  /** Reconnects and waits for the sync that follows. */
  goOnline() {
    this.ports.isConnected.set(true);
    return this.sync();
  }

  /** Submits commands, throws when the phone refuses them, and waits for the sync cycle that follows. */
  async submit(build) {
    const result = await this.account.submit(build);
    if (!result.ok) throw new Error(`${result.refusal.code}: ${result.refusal.message}`);
    await this.sync();
    return result.changes;
  }

  findRecord(type, id) {
    return this.account.database.read(queryRecord(type, id));
  }

  listRecords(type) {
    return this.account.database.read(queryRecords(type));
  }

  listOutboxItems() {
    return this.account.database.read({ run: selectOutboxItems });
  }

  /** Throws the first error that the client reported and that the test left in `reportedErrors`. */
  async close() {
    await this.client.close();
    rmSync(this.directory, { recursive: true });
    if (this.reportedErrors.length > 0) throw this.reportedErrors[0];
  }
}

/** Opens a phone on which `user` has signed in and synced. */
export async function openHeadlessPhone(server, user, portOverrides = {}) {
  const phone = new HeadlessPhone(server, portOverrides);
  await phone.restart();
  await phone.signIn(user);
  return phone;
}
