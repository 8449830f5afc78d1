import { execFileSync } from 'node:child_process';
import { readdirSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { DAY_MS, HOUR_MS } from '@courier/domain/time/branch-time';
import { startNewEpoch } from '@courier/server/restore/epoch';
import sharp from 'sharp';
import { expect } from 'vitest';
import { createDeliveredCodReceipt, payOut } from '../support/cash-actions';
import { deliverWithPhoto, openDeliveryPhones, uploadPhotos } from '../support/delivery-actions';
import { createArrivedReceipt, createReceipt, submitStep } from '../support/parcel-actions';
import { runAdmin } from '../support/server-process';
import { takeBackup } from '../support/table-backup';
import { recoverPhones, test } from './restore-fixtures';

test('after pg_restore, after-restore ends the sign-ins, says what to redo and lets the work come back', async ({
  server,
  openPhone,
}) => {
  const { databaseUrl } = server.context;
  const dump = execFileSync('pg_dump', ['--format=custom', databaseUrl]);
  const phone = await openPhone(server.jkt.agent);
  const { id, number } = await createReceipt(phone);
  const restoreArguments = ['--clean', '--single-transaction', `--dbname=${databaseUrl}`];
  execFileSync('pg_restore', restoreArguments, { input: dump });

  const { exitCode, stdout } = await runAdmin(databaseUrl, ['after-restore']);

  expect(exitCode).toBe(0);
  expect(stdout).toMatch(
    /number sequence by \d{6}.*within 7 days.*accounts added.*tariff imports.*Make no COD payout/s,
  );
  await phone.sync();
  expect(phone.syncStatus.accessProblem).toBe('unauthenticated');
  await recoverPhones([phone]);
  expect(await server.findRecord('receipt', id)).toMatchObject({ number });
});

test('a photo that the backup lacks comes back from the phone that took it', async ({
  server,
  openPhone,
  restoreBackup,
}) => {
  const { origin, agent, courier } = await openDeliveryPhones(server, openPhone);
  const photoId = await deliverWithPhoto(courier, await createArrivedReceipt(origin, agent));

  await restoreBackup();
  for (const name of readdirSync(server.photoDirectory))
    rmSync(join(server.photoDirectory, name), { recursive: true });
  await recoverPhones([courier, agent, origin]);
  await uploadPhotos(courier);

  await origin.sync();
  const jpeg = await origin.account.photoFiles.loadBytes(photoId);
  expect(await sharp(jpeg).metadata()).toMatchObject({ width: 64, height: 48 });
});

test.for([
  ['just under 7 days', 7 * DAY_MS - HOUR_MS, true],
  ['just over 7 days', 7 * DAY_MS + HOUR_MS, false],
])(
  'a phone keeps an acknowledged command for 7 days: %s',
  async ([, ageMs, isResent], { server, openPhone, restoreBackup }) => {
    const phone = await openPhone(server.jkt.agent);
    const { id } = await createReceipt(phone);
    server.advanceTime(ageMs);
    await createReceipt(phone);

    await restoreBackup();
    await recoverPhones([phone]);

    expect((await server.findRecord('receipt', id)) !== undefined).toBe(isResent);
  },
);

test.for([
  ['waits on the seventh day', 7 * DAY_MS - HOUR_MS, { kind: 'waiting' }],
  [
    'is refused in the sync log after 7 days',
    7 * DAY_MS,
    { refusal: { code: 'receipt_not_found' } },
  ],
])(
  'a step whose receipt has not come back %s',
  async ([, elapsedMs, lastError], { server, openPhone, restoreBackup }) => {
    const phone = await openPhone(server.jkt.agent);
    await submitStep(
      phone,
      'receipt.receive',
      await createReceipt(await openPhone(server.jkt.courier)),
    );
    await restoreBackup();
    await recoverPhones([phone]);

    server.advanceTime(elapsedMs);
    await phone.account.syncNow();

    expect(await phone.listOutboxItems()).toMatchObject([{ lastError }]);
  },
);

test('a phone that returns after more than 7 days still resends its receipts', async ({
  server,
  openPhone,
  restoreBackup,
}) => {
  const phone = await openPhone(server.jkt.agent);
  const { id, number } = await createReceipt(phone);
  await restoreBackup();

  server.advanceTime(10 * DAY_MS);
  await recoverPhones([phone]);

  expect(await server.findRecord('receipt', id)).toMatchObject({ number });
});

test('a second restore of one backup skips the blocks that were reserved after the first', async ({
  server,
  openPhone,
}) => {
  const { agent, courier, secondCourier, supervisor } = server.jkt;
  await createReceipt(await openPhone(agent));
  const loadBackup = await takeBackup(server);
  await startNewEpoch(server.context);
  await openPhone(courier);
  await openPhone(secondCourier);
  const lostReceipt = await createReceipt(await openPhone(agent));

  server.advanceTime(3 * 60_000);
  await loadBackup();
  await startNewEpoch(server.context);
  const newReceipt = await createReceipt(await openPhone(supervisor));

  expect(newReceipt.number > lostReceipt.number).toBe(true);
});

test('a second restore queues a payout once', async ({ server, openPhone, restoreBackup }) => {
  const { origin, agent, courier } = await openDeliveryPhones(server, openPhone);
  const payoutId = await payOut(origin, [await createDeliveredCodReceipt(origin, agent, courier)]);
  await origin.sync();
  await restoreBackup();
  await recoverPhones([origin, agent, courier]);

  await restoreBackup();
  await recoverPhones([origin]);

  const items = await origin.listOutboxItems();
  expect(items.filter(({ id }) => id === payoutId)).toHaveLength(1);
});
