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
function rewindChecker(world, appliedCount) {
  const { history, server } = world;
  const appliedCommands = [...history.appliedCommands];
  history.appliedCommands = new Set(appliedCommands.slice(0, appliedCount));
  history.commandsLostInRestore = appliedCommands.slice(appliedCount);
  for (const { id } of server.branches.flatMap(({ users }) => users))
    history.revokedUserIds.add(id);
  world.model = new Model();
  for (const command of history.appliedCommands) world.model.applyCommand(command);
}

/** Takes a backup in the first half of the workload, and restores it in the second. */
export async function runBackupAndRestore(world, commandCount) {
  const { history, random, scheduler, server, trace } = world;
  async function waitForProgress(minPercent, maxPercent) {
    const targetCount = (commandCount * random.drawInteger(minPercent, maxPercent)) / 100;
    while (history.commands.length < targetCount) await scheduler.waitFor(10 * SECOND_MS);
  }

  await waitForProgress(10, 50);
  const { backup, appliedCount } = await scheduler.runTask(async () => ({
    backup: await server.createBackup(),
    appliedCount: history.appliedCommands.size,
  }));

  await waitForProgress(60, 100);
  await scheduler.runTask(async () => {
    trace.addFault('restore from backup');
    await server.restoreBackup(backup);
    await startNewEpoch(server.context);
    await redoUserChanges(world);
    rewindChecker(world, appliedCount);
  });
}
