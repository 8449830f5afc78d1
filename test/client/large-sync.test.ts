import { reserveNumberBlock } from '@courier/client/numbers/number-blocks';
import { expect } from 'vitest';
import { createManualClock } from '../support/clocks';
import { createManifest } from '../support/parcel-actions';
import { fillManifest } from '../support/scanner';
import { test } from '../support/server-fixtures';

/** Each parcel takes two commands and two records. */
async function queueBacklog(phone, destination, parcelCount) {
  await reserveNumberBlock(phone.account);
  const { id } = await createManifest(phone, { destinationBranchId: destination.id });
  phone.goOffline();
  await fillManifest(phone, id, parcelCount);
}

function createFetchThatFailsOnce(path, failingRequestNumber) {
  let requestCount = 0;
  return (url, init) =>
    url.includes(path) && ++requestCount === failingRequestNumber
      ? Promise.reject(new Error('The request was lost.'))
      : fetch(url, init);
}

test('a first sync continues after a lost page and misses no record', async ({
  server,
  openPhone,
}) => {
  const writer = await openPhone(server.sub.agent);
  await queueBacklog(writer, server.bdo, 600);
  await writer.goOnline();

  const reader = await openPhone(server.sub.courier, {
    fetch: createFetchThatFailsOnce('/sync/backfill', 2),
  });
  expect(reader.syncStatus.loadingPhase).toBe('open_work');
  await reader.sync();

  expect(await reader.listRecords('receipt')).toHaveLength(600);
  expect(await reader.listRecords('manifestItem')).toHaveLength(600);
});

test('a pull continues after a lost page and misses no record', async ({ server, openPhone }) => {
  const reader = await openPhone(server.bdo.courier);
  const initialCount = (await reader.listRecords('receipt')).length;
  const writer = await openPhone(server.sub.agent);
  await queueBacklog(writer, server.bdo, 300);
  await writer.goOnline();

  reader.ports.fetch = createFetchThatFailsOnce('/sync/pull', 2);
  await reader.sync();
  expect((await reader.listRecords('receipt')).length).toBeLessThan(initialCount + 300);
  await reader.sync();

  expect(await reader.listRecords('receipt')).toHaveLength(initialCount + 300);
});

test('when the second push of a backlog fails, the first is still retired', async ({
  server,
  openPhone,
}) => {
  const phone = await openPhone(server.jkt.agent, { clock: createManualClock() });
  await queueBacklog(phone, server.bdo, 300);

  phone.ports.fetch = createFetchThatFailsOnce('/sync/push', 2);
  await phone.sync();

  expect(await phone.listOutboxItems()).toHaveLength(100);
});
