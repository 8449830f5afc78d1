import { AssertionError } from 'node:assert';
import { parseRecord } from '@courier/domain/records/record-codec';
import { checkInvariants, checkWallets } from './checker/check-invariants';
import { checkRecoveredCommands, checkRecoveredRows } from './checker/check-recovery';
import { checkReplica } from './checker/check-replicas';
import { checkWrites } from './checker/check-writes';
import { readServerState } from './checker/server-state';
import { runConvergencePhase, runIdleRestore } from './convergence';
import { runWorkload } from './workload';
import { World } from './world';

/** A run takes about 10 scheduler tasks per command. */
const MAX_TASKS_PER_COMMAND = 200;

async function checkFinalState({ server, phones, history, model, wallets, trace, getCurrentUser }) {
  const state = await readServerState(server.selectRows);
  trace.addEntry(`Final server state: ${JSON.stringify(state)}`);
  const replicas = phones.flatMap((phone) => phone.listReplicas());
  checkWrites(state, { history, model, replicas, storedImages: server.images });
  checkInvariants(state, history);
  checkWallets(state, model, wallets);
  for (const replica of replicas)
    checkReplica(state, { ...replica, user: getCurrentUser(replica.user.id) }, parseRecord);
}

function countRecoveredCommands({ history, trace }) {
  for (const command of history.commandsLostInRestore) {
    const result = history.appliedCommands.has(command)
      ? 'applied again'
      : `not applied again: ${command.name}`;
    trace.addCountedEntry('recoveries', result, command.label);
  }
}

/** Runs one seed on `server`. The result has `failure` when a check fails or anything throws. */
export async function runSeed(server, seed, { commandCount, ...options }) {
  const world = new World(server, seed, options);
  const { scheduler, random, trace, history } = world;
  const maxTaskCount = MAX_TASKS_PER_COMMAND * (commandCount + world.phones.length);
  let failure;
  try {
    await server.startSeed(scheduler, random);
    await scheduler.runUntilSettled(runWorkload(world, commandCount), maxTaskCount);
    await scheduler.runUntilSettled(runConvergencePhase(world), maxTaskCount);
    if (world.restoreMode === 'idle') {
      const formerCommandCount = history.commands.length;
      const formerState = await readServerState(server.selectRows);
      await scheduler.runUntilSettled(runIdleRestore(world), maxTaskCount);
      checkRecoveredCommands(history);
      await scheduler.runUntilSettled(runConvergencePhase(world), maxTaskCount);
      // A waiting scan can become applicable while its parcel's history is being replayed.
      if (history.commands.length === formerCommandCount)
        checkRecoveredRows(await readServerState(server.selectRows), formerState);
    }
    countRecoveredCommands(world);
    world.checkNoErrors();
    await checkFinalState(world);
  } catch (error) {
    failure = error instanceof AssertionError ? error.message : error.stack;
  }
  world.closeDatabases();
  const { counts } = trace;
  return {
    seed,
    failure,
    counts,
    commandCount: history.commands.length,
    digest: trace.getDigest(),
  };
}
