import { selectRecords } from '@courier/server/records/read-records';
import { sql } from 'kysely';
import { describe, expect } from 'vitest';
import { RecordFactory } from '../support/record-factory';
import { test as serverTest } from '../support/server-fixtures';
import { startServerProcess } from '../support/server-process';
import { startDatabaseProxy } from '../support/tcp-proxy';
import { createWriterBatch, FeedReader, openConnection } from './concurrent-clients';

const WRITER_COUNT = 32;
const BATCHES_PER_WRITER = 8;
const STAFF_MEMBERS = ['agent', 'courier', 'secondCourier', 'supervisor'];

/** Delays commits by up to 10 ms, as a busy disk does, so that they can finish out of order. */
const SLOW_COMMIT_TRIGGER = sql`
  create function delay_commit() returns trigger language plpgsql
    as 'begin perform pg_sleep(random() * 0.01); return null; end';
  create constraint trigger delay_commit after insert on receipts
    initially deferred for each row execute function delay_commit()`;

/** Writers cover every ordered pair of branches, so their transactions need the same locks in both orders. */
async function createWriters(server, branches, serverUrls) {
  const factories = branches.flatMap((origin) =>
    branches
      .filter((branch) => branch !== origin)
      .map((destination) => new RecordFactory(server, origin, destination)),
  );
  const sharedReceipts = await Promise.all(factories.map((factory) => factory.createReceipt()));
  const writers = [];
  for (let index = 0; index < WRITER_COUNT; index++) {
    const factory = factories[index % factories.length];
    const groupIndex = Math.floor(index / factories.length);
    const user = factory.origin[STAFF_MEMBERS[groupIndex % STAFF_MEMBERS.length]];
    const alternateOrder = (items) => (groupIndex % 2 === 0 ? items : items.toReversed());
    const visibleReceipts = sharedReceipts.filter(({ originBranchId, destinationBranchId }) =>
      [originBranchId, destinationBranchId].includes(user.branchId),
    );
    const batches = [];
    for (let batchIndex = 0; batchIndex < BATCHES_PER_WRITER; batchIndex++) {
      const hasNotes = (index + batchIndex) % 4 === 0;
      batches.push(
        await createWriterBatch(factory, hasNotes ? alternateOrder(visibleReceipts) : []),
      );
    }
    writers.push({
      batches,
      connection: await openConnection(server, user, alternateOrder(serverUrls)),
    });
  }
  return writers;
}

async function runWorkload(server, proxy, serverProcesses) {
  const branches = [server.jkt, server.bdo, server.sub];
  const serverUrls = serverProcesses.map(({ url }) => url);
  const writers = await createWriters(server, branches, serverUrls);
  const readersByBranchId = new Map();
  for (const { id, agent } of branches) {
    // The readers use a third server, so that no read waits for a connection behind the writers.
    readersByBranchId.set(id, new FeedReader(await openConnection(server, agent, [server.url])));
    await readersByBranchId.get(id).start();
  }

  const countFailures = () =>
    writers.reduce((sum, { connection }) => sum + connection.failureCount, 0);
  const cutConnections = () => {
    proxy.cutConnections();
    proxy.acceptConnections();
  };
  let failureCountBeforeFaults;
  const actionsByBatchCount = {
    96: () => (failureCountBeforeFaults = countFailures()),
    97: cutConnections,
    144: () => serverProcesses[0].stop('SIGKILL'),
    192: cutConnections,
  };
  const verdicts = [];
  let batchCount = 0;
  await Promise.all(
    writers.map(async ({ connection, batches }) => {
      for (const commands of batches) {
        verdicts.push(...(await connection.send('/sync/push', { commands })).verdicts);
        await actionsByBatchCount[++batchCount]?.();
      }
    }),
  );
  for (const reader of readersByBranchId.values()) await reader.stop();
  return {
    verdicts,
    readersByBranchId,
    failureCountBeforeFaults,
    failureCount: countFailures(),
    receipts: await selectRecords(server.context.database, 'receipt'),
    balances: await selectRecords(server.context.database, 'cashBalance'),
  };
}

const test = serverTest.extend('workload', { scope: 'file' }, async ({ server }, { onCleanup }) => {
  await SLOW_COMMIT_TRIGGER.execute(server.context.database);
  const proxy = await startDatabaseProxy(server.context.databaseUrl);
  const settings = {
    DATABASE_URL: proxy.url,
    DATABASE_POOL_SIZE: '6',
    PHOTO_DIRECTORY: server.photoDirectory,
  };
  const serverProcesses = await Promise.all([
    startServerProcess(settings),
    startServerProcess(settings),
  ]);
  onCleanup(async () => {
    await Promise.all(serverProcesses.map(({ stop }) => stop('SIGKILL')));
    await proxy.close();
  });
  return runWorkload(server, proxy, serverProcesses);
});

describe(
  '32 writers on two processes, through a SIGKILL and two cuts of the database connections',
  { timeout: 180_000 },
  () => {
    test('see no deadlock or other failure before the first fault', ({ workload }) => {
      expect(workload.failureCountBeforeFaults).toBe(0);
    });

    test('get every command applied by retrying', ({ workload }) => {
      expect(workload.failureCount).toBeGreaterThan(0);
      expect(workload.verdicts).toEqual(Array(768).fill({ outcome: 'applied' }));
    });

    test('leave every acknowledged write stored exactly once', ({
      workload: { receipts, balances },
    }) => {
      expect(receipts.filter(({ paidAtOrigin }) => paidAtOrigin === 27_000)).toHaveLength(256);
      expect(receipts.flatMap(({ remarks }) => remarks)).toHaveLength(256);
      expect(balances.reduce((sum, { cashInHand }) => sum + cashInHand, 0)).toBe(6_912_000);
    });

    test('make no feed skip a change', ({ workload }) => {
      const skippedReceipts = workload.receipts.filter(
        ({ id, revision, originBranchId, destinationBranchId }) =>
          [originBranchId, destinationBranchId].some(
            (branchId) =>
              workload.readersByBranchId.get(branchId).revisionsByReceiptId[id] !== revision,
          ),
      );

      expect(skippedReceipts.length, 'receipts that a feed skipped').toBe(0);
    });
  },
);
