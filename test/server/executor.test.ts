import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { expect } from 'vitest';
import {
  createCommand,
  prepareUpsertBody,
  pushCommands,
  toCreateCommand,
  upsertReceipt,
} from '../support/api-requests';
import { test as serverTest } from '../support/server-fixtures';

const test = serverTest.extend('sendRequest', ({ server }) =>
  server.createRequester(server.jkt.agent),
);

const createReceiveCommand = ({ id }) =>
  createCommand('receipt.receive', { receiptId: id, eventId: randomUUID() });
const listOutcomes = ({ verdicts }) => verdicts.map(({ outcome }) => outcome);

test('a batch sent four times at once is applied once', async ({ server, sendRequest }) => {
  const body = await prepareUpsertBody(sendRequest);
  const commands = [toCreateCommand(body), createReceiveCommand(body)];
  const replies = await Promise.all([1, 2, 3, 4].map(() => pushCommands(sendRequest, commands)));
  expect(replies.flatMap(listOutcomes)).toEqual(Array(8).fill('applied'));
  expect(await server.findRecord('receipt', body.id)).toMatchObject({
    revision: 2,
    events: [{}, {}],
  });
});

test('the reply to a repeated command carries its record', async ({ sendRequest }) => {
  const commands = [createReceiveCommand(await upsertReceipt(sendRequest))];
  const firstReply = await pushCommands(sendRequest, commands);
  expect(await pushCommands(sendRequest, commands)).toEqual(firstReply);
});

test('a refused command is evaluated again when it is resent', async ({ sendRequest }) => {
  const body = await prepareUpsertBody(sendRequest);
  const receive = createReceiveCommand(body);
  expect(listOutcomes(await pushCommands(sendRequest, [receive, toCreateCommand(body)]))).toEqual([
    'refused',
    'applied',
  ]);
  expect(listOutcomes(await pushCommands(sendRequest, [receive]))).toEqual(['applied']);
});

test('a malformed command fails no other', async ({ sendRequest }) => {
  const valid = toCreateCommand(await prepareUpsertBody(sendRequest));
  const reply = await pushCommands(sendRequest, [null, { ...valid, name: 'constructor' }, valid]);
  expect(listOutcomes(reply)).toEqual(['refused', 'refused', 'applied']);
});

test('a database error postpones its command and those on the same record only', async ({
  server,
  sendRequest,
  onTestFinished,
}) => {
  onTestFinished(server.muteLog());
  await sql`alter table receipts add check (description <> 'Rejected')`.execute(
    server.context.database,
  );
  const failing = await prepareUpsertBody(sendRequest, { description: 'Rejected' });
  const commands = [
    toCreateCommand(failing),
    createReceiveCommand(failing),
    toCreateCommand(await prepareUpsertBody(sendRequest)),
  ];
  expect(listOutcomes(await pushCommands(sendRequest, commands))).toEqual([
    'try_again',
    'try_again',
    'applied',
  ]);
});
