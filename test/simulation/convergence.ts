import { queryWaitingScanCounts } from '@courier/client/scanning/waiting-scans';
import { updateUser } from '@courier/server/users/update-user';
import { listFailedItems, resolveItem } from './actions/sync-log-actions';
import { UserSession } from './actions/user-session';
import { MAX_FAULT_DURATION_MS } from './environment/faults';
import { restoreBackup } from './environment/restore';
import { DAY_MS, MINUTE_MS } from './environment/scheduler';

const MAX_RETRY_DELAY_MS = 10 * MINUTE_MS;
const MAX_ROUND_COUNT = 10;
/** A user stops retrying an item that the former role does not help, such as one of another branch. */
const MAX_ROLE_RETRY_COUNT = 6;

/** From the fewest permissions to the most. */
const ROLES = ['courier', 'agent', 'supervisor'];

function hasVerdict({ state }) {
  return state === 'refused' || state === 'partial';
}

function needsFormerRole({ lastError, operation, payload }) {
  const isRequired = operation === 'create' || payload.name.startsWith('cash.');
  return isRequired && lastError?.refusal?.code === 'not_permitted';
}

async function endFaults({ network, phones, scheduler }, skippedDurationMs) {
  network.faultProbability = 0;
  for (const phone of phones) {
    phone.persistentFault = null;
    phone.app.storageCallsUntilKill = Infinity;
    phone.app.isForeground.set(false);
  }
  // Delivers the delayed requests, and reverts the changes to users.
  scheduler.skipTime(skippedDurationMs);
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
  await scheduler.waitFor(0);
}

/** Cash or a creation that a demotion refused is accepted once the user has their former role again. */
async function retryWithFormerRole(world, phone, item) {
  const { history, scheduler, server, changedUsers } = world;
  const command = history.commandsById.get(item.id);
  command.roleRetryCount = (command.roleRetryCount ?? 0) + 1;
  if (command.roleRetryCount > MAX_ROLE_RETRY_COUNT) return;
  const { user, roleOnPhone } = command;
  if (ROLES.indexOf(roleOnPhone) > ROLES.indexOf(world.getCurrentUser(user.id).role)) {
    const updateRole = () => updateUser(server.context, user, { role: roleOnPhone });
    changedUsers.set(user, await scheduler.runTask(updateRole));
  }
  const account = await openSyncedAccount(world, phone);
  await resolveItem({ account, world }, item, { action: 'retry' });
  await openSyncedAccount(world, phone);
}

/** The user does only what the sync log asks: Sync now after five failures, and Retry after a demotion. */
async function drainOutbox(world, phone) {
  await waitForRetries(world, await openSyncedAccount(world, phone));
  const failedItems = await listFailedItems(new UserSession(world, phone));
  if (phone.account.syncStatus.getState().failedCount > failedItems.filter(hasVerdict).length)
    await phone.account.syncNow();
  for (const item of failedItems.filter(needsFormerRole))
    await retryWithFormerRole(world, phone, item);
  // A waiting scan is applied only after the reply to a lookup that is in flight.
  const { waitingCount } = await phone.account.database.read(queryWaitingScanCounts());
  await world.scheduler.waitFor(waitingCount > 0 ? MINUTE_MS : 0);
  await phone.account.photoUploader.run();
}

/** Drains the outbox of every user who has a database on `phone`, starting with the current one. */
async function drainPhone(world, phone) {
  const users = new Set([phone.user, ...phone.listReplicas().map(({ user }) => user)]);
  for (const user of users) {
    phone.user = user;
    await drainOutbox(world, phone);
  }
}

/** Lets a restored server stop waiting: for missing work after a day, and for anything after seven. */
async function completeRecovery(world) {
  const { history, phones } = world;
  for (const dayCount of [1, 6]) {
    let appliedCount;
    do {
      appliedCount = history.appliedCommands.size;
      await Promise.all(phones.map((phone) => drainPhone(world, phone)));
    } while (history.appliedCommands.size > appliedCount);
    for (const phone of phones) phone.setConnected(false);
    await endFaults(world, dayCount * DAY_MS);
  }
}

/** Restores the backup, after which each phone comes back once, in a random order. */
export async function runIdleRestore(world) {
  const { phones, random } = world;
  for (const phone of phones) phone.setConnected(false);
  await restoreBackup(world);
  const absentPhones = new Set(phones);
  while (absentPhones.size > 0) {
    const phone = random.drawItem([...absentPhones]);
    absentPhones.delete(phone);
    phone.setConnected(true);
    await drainPhone(world, phone);
    phone.setConnected(false);
  }
}

/** Ends every fault and syncs all phones until a whole round saves no command and writes nothing to the server. */
export async function runConvergencePhase(world) {
  await endFaults(world, MAX_FAULT_DURATION_MS);
  if (world.restoreMode === 'busy') await completeRecovery(world);
  for (let round = 1; round <= MAX_ROUND_COUNT; round++) {
    const { writeCount } = world.network;
    const commandCount = world.history.commands.length;
    await Promise.all(world.phones.map((phone) => drainPhone(world, phone)));
    if (world.network.writeCount === writeCount && world.history.commands.length === commandCount)
      return;
  }
  throw new Error(`The phones still write after ${MAX_ROUND_COUNT} rounds without faults.`);
}
