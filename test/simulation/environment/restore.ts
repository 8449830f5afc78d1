import { startNewEpoch } from '@courier/server/restore/epoch';
import { updateUser } from '@courier/server/users/update-user';
import { Model } from '../checker/model';
import { SECOND_MS } from './scheduler';

/** The operator redoes the account edits, which no phone can bring back. */
async function redoUserChanges({ server, getCurrentUser }) {
  for (const user of server.branches.flatMap(({ phoneOwners }) => phoneOwners)) {
    const { role, active } = getCurrentUser(user.id);
    await updateUser(server.context, user, { role, active });
  }
}

/** The checker forgets every command that the server applied after the backup. */
function rewindChecker(world, effectiveIds) {
  const { history, server, backup } = world;
  const appliedCommands = [...history.appliedCommands];
  history.appliedCommands = new Set(appliedCommands.slice(0, backup.appliedCount));
  for (const command of appliedCommands.slice(backup.appliedCount)) {
    if (effectiveIds.has(command.id)) history.commandsLostInRestore.push(command);
    else command.isRedundant = true;
  }
  for (const { id } of server.branches.flatMap(({ users }) => users))
    history.revokedUserIds.add(id);
  world.model = new Model();
  for (const command of history.appliedCommands) world.model.applyCommand(command);
}

async function waitForProgress(
  { history, random, scheduler },
  commandCount,
  [minPercent, maxPercent],
) {
  const targetCount = (commandCount * random.drawInteger(minPercent, maxPercent)) / 100;
  while (history.commands.length < targetCount) await scheduler.waitFor(10 * SECOND_MS);
}

export function restoreBackup(world) {
  const { scheduler, server, trace } = world;
  return scheduler.runTask(async () => {
    trace.addFault('restore from backup');
    const effectiveRows = await server.selectRows(
      'select id from "appliedCommands" where "baseRevisions" is not null',
    );
    await server.restoreBackup(world.backup.contents);
    await startNewEpoch(server.context);
    await redoUserChanges(world);
    rewindChecker(world, new Set(effectiveRows.map(({ id }) => id)));
  });
}

/** Takes a backup in the first half of the workload. In the `busy` mode, it is restored in the second. */
export async function runBackupSchedule(world, commandCount) {
  const { history, scheduler, server } = world;
  await waitForProgress(world, commandCount, [10, 50]);
  world.backup = await scheduler.runTask(async () => ({
    contents: await server.createBackup(),
    appliedCount: history.appliedCommands.size,
  }));
  if (world.restoreMode !== 'busy') return;
  await waitForProgress(world, commandCount, [60, 100]);
  await restoreBackup(world);
}
