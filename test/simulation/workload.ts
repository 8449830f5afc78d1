import { performAction } from './actions/perform-action';
import { runBackupSchedule } from './environment/restore';
import { MINUTE_MS, SECOND_MS } from './environment/scheduler';

/** The user opens the app, does a few things without waiting for sync, and usually leaves it. */
async function runAppVisit(world, phone) {
  const { random, scheduler } = world;
  await phone.openApp();
  const { app } = phone;
  app.isForeground.set(true);
  await scheduler.waitFor(random.drawInteger(SECOND_MS, 30 * SECOND_MS));
  const actionCount = random.drawInteger(1, phone.user.role === 'courier' ? 7 : 14);
  for (let index = 0; index < actionCount && phone.account; index++) {
    // The app shows no screen until it has the reference data.
    if (phone.account.syncStatus.getState().loadingPhase === 'reference') break;
    await app.runUntilKilled(performAction(world, phone));
    await scheduler.waitFor(random.drawInteger(100, SECOND_MS));
  }
  app.isForeground.set(random.drawBoolean(0.03));
}

async function runUser(world, phone, isFinished) {
  const { random, scheduler } = world;
  await phone.openApp();
  for (;;) {
    await scheduler.waitFor(random.drawInteger(10 * SECOND_MS, 6 * MINUTE_MS));
    if (isFinished()) return;
    await runAppVisit(world, phone);
  }
}

function scheduleFaults(world, maxIntervalMs, isFinished) {
  const { random, scheduler, faults, phones } = world;
  scheduler.scheduleTask(random.drawInteger(0, maxIntervalMs), async () => {
    if (isFinished()) return;
    await random.drawWeightedItem(faults).inject(world, random.drawItem(phones));
    scheduleFaults(world, maxIntervalMs, isFinished);
  });
}

/** Lets every user work under faults until the phones have saved `commandCount` commands. */
export async function runWorkload(world, commandCount) {
  const { random, network, history, phones } = world;
  const isFinished = () => history.commands.length >= commandCount;
  network.faultProbability = random.drawItem([0.03, 0.1, 0.25]);
  scheduleFaults(world, random.drawItem([40, 80, 160]) * SECOND_MS, isFinished);
  const activities = phones.map((phone) => runUser(world, phone, isFinished));
  if (world.restoreMode) activities.push(runBackupSchedule(world, commandCount));
  await Promise.all(activities);
}
