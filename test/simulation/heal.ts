import { listFailedItems, resolveItem } from './actions/sync-log-actions';
import { UserSession } from './actions/user-session';
import { MAX_FAULT_DURATION_MS } from './environment/faults';
import { MINUTE_MS } from './environment/scheduler';

const MAX_RETRY_DELAY_MS = 10 * MINUTE_MS;
const MAX_ROUND_COUNT = 10;

async function endFaults({ network, phones, scheduler }) {
  network.faultProbability = 0;
  for (const phone of phones) {
    phone.persistentFault = null;
    phone.app.storageCallsUntilKill = Infinity;
    phone.app.isForeground.set(false);
  }
  // Delivers the delayed requests, and reverts the changes to users.
  scheduler.skipTime(MAX_FAULT_DURATION_MS);
  await scheduler.waitFor(0);
  for (const phone of phones) phone.setConnected(true);
  await scheduler.waitFor(MINUTE_MS);
}

/** A sync can find that the session has ended or the role has changed, which replaces the account. */
async function openSyncedAccount({ scheduler }, phone) {
  for (;;) {
    await phone.openApp();
    const { account } = phone;
    await account.sync();
    await scheduler.waitFor(0);
    if (phone.account === account && !account.syncStatus.getState().accessProblem) return account;
  }
}

async function waitForRetries({ scheduler }, account) {
  const sql = `select max(nextAttemptAt) as timeMs from (
    select state, nextAttemptAt from outbox union all select state, nextAttemptAt from localPhotos
  ) where state = 'pending'`;
  const [{ timeMs }] = await account.database.read({ run: (reader) => reader.select(sql) });
  const delayMs = timeMs - account.ports.clock.getTime();
  if (delayMs <= 0) return;
  await scheduler.waitFor(Math.min(delayMs, MAX_RETRY_DELAY_MS));
  await account.sync();
}

/** The user does only what the sync log asks: Sync now after five failures, and Retry after a role is restored. */
async function drainOutbox(world, phone) {
  const account = await openSyncedAccount(world, phone);
  const session = new UserSession(world, phone);
  await waitForRetries(world, account);
  if (account.syncStatus.getState().failedCount > 0) await account.syncNow();
  for (const item of await listFailedItems(session)) {
    const command = world.history.commandsById.get(item.id);
    if (item.lastError?.refusal?.code !== 'not_permitted' || command.isRetriedAfterFaults) continue;
    command.isRetriedAfterFaults = true;
    await resolveItem(session, item, { action: 'retry' });
    await account.sync();
  }
  await account.photoUploader.run();
}

/** Drains the outbox of every user who has a database on `phone`, starting with the current one. */
async function drainPhone(world, phone) {
  const users = new Set([phone.user, ...phone.listReplicas().map(({ user }) => user)]);
  for (const user of users) {
    phone.user = user;
    await drainOutbox(world, phone);
  }
}

/** Ends every fault and syncs all phones until a whole round writes nothing to the server. */
export async function healWorld(world) {
  await endFaults(world);
  for (let round = 1; round <= MAX_ROUND_COUNT; round++) {
    const { writeCount } = world.network;
    await Promise.all(world.phones.map((phone) => drainPhone(world, phone)));
    if (world.network.writeCount === writeCount) return;
  }
  throw new Error(`The phones still write after ${MAX_ROUND_COUNT} rounds without faults.`);
}
