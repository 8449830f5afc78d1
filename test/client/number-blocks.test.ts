import { queryNumbersLeft, reserveNumberBlock } from '@courier/client/numbers/number-blocks';
import { expect } from 'vitest';
import { injectFault, loseReply } from '../support/network-faults';
import { createManifest, createReceipt } from '../support/parcel-actions';
import { test as serverTest } from '../support/server-fixtures';

const test = serverTest.extend('phone', ({ server, openPhone }) => openPhone(server.jkt.agent));

const countNumbersLeft = ({ account }) =>
  account.database.read(queryNumbersLeft(account.branch.id));

function takeNumbers(phone, numberCount) {
  return phone.submit(async ({ takeNumber }) => {
    for (let index = 0; index < numberCount; index++) await takeNumber('receipt');
    return [];
  });
}

test('the first sync reserves 500 numbers', async ({ phone }) => {
  expect(await countNumbersLeft(phone)).toBe(500);
});

test('another block is reserved only below 20 numbers', async ({ phone }) => {
  await takeNumbers(phone, 480);
  expect(await countNumbersLeft(phone)).toBe(20);
  await createReceipt(phone);
  expect(await countNumbersLeft(phone)).toBe(519);
});

test('a receipt is refused offline when no number is left', async ({ phone }) => {
  phone.goOffline();
  await takeNumbers(phone, 500);
  await expect(createReceipt(phone)).rejects.toThrow('numbers_exhausted');
});

test('a manifest has its own refusal when no number is left', async ({ server, phone }) => {
  phone.goOffline();
  await takeNumbers(phone, 500);
  await expect(createManifest(phone, { destinationBranchId: server.bdo.id })).rejects.toThrow(
    'manifest_codes_exhausted',
  );
});

test('a refused receipt uses no number', async ({ phone }) => {
  await expect(createReceipt(phone, { weightKg: 0 })).rejects.toThrow('invalid_input');
  expect(await countNumbersLeft(phone)).toBe(500);
});

test('a lost reply wastes no block', async ({ phone }) => {
  const { body: previousBlock } = await reserveNumberBlock(phone.account);
  const removeFault = injectFault(phone, '/number-blocks/reserve', loseReply);
  await reserveNumberBlock(phone.account);
  removeFault();
  const { body: block } = await reserveNumberBlock(phone.account);
  expect(block.first).toBe(previousBlock.last + 1);
});

test('a database restored onto another phone does not reuse its blocks', async ({ phone }) => {
  phone.goOffline();
  await phone.ports.secrets.delete('installId');
  await phone.restart();
  await expect(createReceipt(phone)).rejects.toThrow('numbers_exhausted');
});
