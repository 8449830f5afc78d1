import type { Database } from '../database/database';
import { openDatabase, type Migrations } from '../database/open-database';
import { defineSetting, SETTINGS_TABLE } from '../database/settings';
import { TaskQueue } from '../database/task-queue';
import { HttpClient } from '../http/http-client';
import { ServerClock } from '../http/server-clock';
import type { ClientPorts } from '../ports';

const DEVICE_MIGRATIONS: Migrations = [[SETTINGS_TABLE]];
const CLOCK_OFFSET_MS = defineSetting<number>('clockOffsetMs');
const INSTALL_ID_KEY = 'installId';

/** What all the users of one phone share. */
export interface Device {
  database: Database;
  serverClock: ServerClock;
  http: HttpClient;
  /** The id lives in the secret store, which a backup does not carry to another phone. */
  getInstallId: () => Promise<string>;
}

async function readOrCreateInstallId({ secrets, createId }: ClientPorts): Promise<string> {
  const storedId = await secrets.get(INSTALL_ID_KEY);
  if (storedId) return storedId;
  const installId = createId();
  await secrets.set(INSTALL_ID_KEY, installId);
  return installId;
}

export async function openDevice(ports: ClientPorts): Promise<Device> {
  const database = await openDatabase(ports, 'device', DEVICE_MIGRATIONS);
  const serverClock = new ServerClock(
    ports.clock,
    (await database.read(CLOCK_OFFSET_MS)) ?? 0,
    (offsetMs) => {
      database
        .write((transaction) => CLOCK_OFFSET_MS.write(transaction, offsetMs))
        .catch(ports.reportError);
    },
  );
  const installIdQueue = new TaskQueue();
  let installId: string | undefined;
  return {
    database,
    serverClock,
    http: new HttpClient(ports, serverClock),
    getInstallId: () =>
      installIdQueue.run(async () => (installId ??= await readOrCreateInstallId(ports))),
  };
}
