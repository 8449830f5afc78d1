import { randomUUID } from 'node:crypto';
import { describe, expect } from 'vitest';
import {
  createCommand,
  prepareUpsertBody,
  pushCommands,
  toCreateCommand,
  upsertReceipt,
} from '../support/api-requests';
import { DELIVERY_PROOF } from '../support/parcel-actions';
import { test } from '../support/server-fixtures';

describe.for([
  {
    title: 'a tampered price',
    overrides: { totalCost: 1000 },
    status: 422,
    code: 'price_mismatch',
  },
  {
    title: 'an unreserved number',
    overrides: { number: 'WBJKT900000008' },
    status: 422,
    code: 'number_not_reserved',
  },
  {
    title: 'a route without a tariff',
    overrides: { destinationCity: 'Kota Ambon' },
    status: 422,
    code: 'no_tariff',
  },
  {
    title: 'an invalid field',
    overrides: { senderPhone: '123' },
    status: 400,
    code: 'invalid_input',
  },
])('$title', ({ overrides, status, code }) => {
  test('is refused by /receipts/upsert', async ({ server }) => {
    const sendRequest = await server.createRequester(server.jkt.agent);
    const body = await prepareUpsertBody(sendRequest, overrides);
    expect(await sendRequest('POST', '/receipts/upsert', body)).toMatchObject({
      status,
      body: { code },
    });
  });

  test('is refused by /sync/push', async ({ server }) => {
    const sendRequest = await server.createRequester(server.jkt.agent);
    const { verdicts } = await pushCommands(sendRequest, [
      toCreateCommand(await prepareUpsertBody(sendRequest, overrides)),
    ]);
    expect(verdicts).toMatchObject([{ outcome: 'refused', status, refusal: { code } }]);
  });
});

const RECEIVE = { command: 'receipt.receive', receiptStatus: 'at_origin' };
const DELIVER = { command: 'delivery.deliver', receiptStatus: 'delivered' };

describe.for([
  {
    title: 'a wrong role',
    branch: 'jkt',
    role: 'courier',
    ...RECEIVE,
    status: 403,
    code: 'not_permitted',
  },
  {
    title: "another branch's receipt",
    branch: 'sub',
    role: 'agent',
    ...RECEIVE,
    status: 403,
    code: 'other_branch',
  },
  {
    title: 'an illegal step',
    branch: 'bdo',
    role: 'agent',
    ...DELIVER,
    status: 409,
    code: 'illegal_step',
  },
])('$title', ({ branch, role, command, receiptStatus, status, code }) => {
  async function prepareStep(server) {
    const receipt = await upsertReceipt(await server.createRequester(server.jkt.agent));
    return {
      sendRequest: await server.createRequester(server[branch][role]),
      input: { receiptId: receipt.id, ...DELIVERY_PROOF },
    };
  }

  test('is refused by /status-events', async ({ server }) => {
    const { sendRequest, input } = await prepareStep(server);
    const reply = await sendRequest('POST', '/status-events', {
      id: randomUUID(),
      status: receiptStatus,
      ...input,
    });
    expect(reply).toMatchObject({ status, body: { code } });
  });

  test('is refused by /sync/push', async ({ server }) => {
    const { sendRequest, input } = await prepareStep(server);
    const { verdicts } = await pushCommands(sendRequest, [
      createCommand(command, { eventId: randomUUID(), ...input }),
    ]);
    expect(verdicts).toMatchObject([{ outcome: 'refused', status, refusal: { code } }]);
  });
});
