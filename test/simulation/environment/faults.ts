// The faults that outlast one request. Those of a single request are in network.ts.
import { updateUser } from '@courier/server/users/update-user';
import { DAY_MS, HOUR_MS, MINUTE_MS } from './scheduler';

/** Keeps a run within the 60 days after which an idle session expires. */
const MAX_SKIPPED_DAY_COUNT = 40;
export const MAX_FAULT_DURATION_MS = 40 * MINUTE_MS;

function drawDurationMs({ random }) {
  return random.drawInteger(MINUTE_MS, MAX_FAULT_DURATION_MS / random.drawItem([1, 4, 8]));
}

function disconnectPhone(world, phone) {
  world.trace.addFault('phone offline', phone.name);
  phone.setConnected(false);
  world.scheduler.scheduleTask(drawDurationMs(world), () => phone.setConnected(true));
}

/** The platform still reports a connection, so the outbox spends its attempts. */
function degradeLink(world, phone) {
  world.trace.addFault('link failing for minutes', phone.name);
  phone.persistentFault = world.random.drawItem([
    'request lost',
    'reply lost',
    'captive portal page',
    'database error',
  ]);
  world.scheduler.scheduleTask(drawDurationMs(world), () => (phone.persistentFault = null));
}

function scheduleKill({ random }, { app }) {
  if (app) app.storageCallsUntilKill = random.drawInteger(1, 150);
}

function changeClock({ random, trace }, phone) {
  const [unit, unitMs] = random.drawItem([
    ['hours', HOUR_MS],
    ['years', 365 * DAY_MS],
  ]);
  phone.clockErrorMs = random.drawItem([-1, 1]) * random.drawInteger(1, 12) * unitMs;
  trace.addFault(`clock wrong by ${unit}`, `${phone.name} ${phone.clockErrorMs}`);
}

function swapUser({ random, trace }, phone) {
  phone.user = random.drawItem(phone.branch.users.filter((user) => user !== phone.user));
  trace.addFault('user swapped', `${phone.name} ${phone.user.authSubject}`);
}

function expireTokens({ random, scheduler, trace }) {
  trace.addFault('access tokens expired');
  scheduler.skipTime(random.drawInteger(16 * MINUTE_MS, 3 * HOUR_MS));
}

/** `phone` stays offline from before the skipped days until after them. */
function skipDays(world, phone) {
  // Recovery from a restore is guaranteed only for phones that return within seven days.
  if (world.restoreMode) return;
  const dayCount = world.random.drawInteger(1, 9);
  if (world.skippedDayCount + dayCount > MAX_SKIPPED_DAY_COUNT) return;
  world.skippedDayCount += dayCount;
  world.trace.addFault('days offline', `${phone.name} ${dayCount}`);
  world.scheduler.skipTime(dayCount * DAY_MS);
  disconnectPhone(world, phone);
}

/** Applies `changes` to a user of the phone's branch, and reverts them later. */
async function changeUserTemporarily(world, phone, faultName, getChanges) {
  const { random, scheduler, server, trace, changedUsers } = world;
  const user = random.drawItem(phone.branch.phoneOwners);
  if (changedUsers.has(user)) return;
  const changes = getChanges(user);
  trace.addFault(faultName, `${user.authSubject} ${JSON.stringify(changes)}`);
  changedUsers.set(user, await updateUser(server.context, user, changes));
  scheduler.scheduleTask(drawDurationMs(world), async () => {
    await updateUser(server.context, user, { active: true, role: user.role });
    changedUsers.delete(user);
  });
}

function deactivateUser(world, phone) {
  return changeUserTemporarily(world, phone, 'user deactivated', (user) => {
    world.history.revokedUserIds.add(user.id);
    return { active: false };
  });
}

function changeRole(world, phone) {
  // A restore loses role changes, so work that needed a temporary role would not come back.
  if (world.restoreMode === 'idle') return;
  const roles = ['courier', 'agent', 'supervisor'];
  return changeUserTemporarily(world, phone, 'role changed', (user) => ({
    role: world.random.drawItem(roles.filter((role) => role !== user.role)),
  }));
}

export const FAULTS = [
  { weight: 12, inject: disconnectPhone },
  { weight: 4, inject: degradeLink },
  { weight: 10, inject: scheduleKill },
  { weight: 6, inject: changeClock },
  { weight: 3, inject: swapUser },
  { weight: 0.7, inject: expireTokens },
  { weight: 1.3, inject: skipDays },
  { weight: 1.5, inject: deactivateUser },
  { weight: 2, inject: changeRole },
];
