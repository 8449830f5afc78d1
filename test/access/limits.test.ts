import { expect } from 'vitest';
import { createCommand } from '../support/api-requests';
import { createImage, createJpeg } from '../support/delivery-actions';
import { DELIVERY_PROOF } from '../support/parcel-actions';
import { test } from './access-fixtures';
import { COMMAND_CASES } from './cases/command-cases';
import { ROUTE_CASES } from './cases/route-cases';

// The limits of an imported file are tested in server/tariffs/import-limits.test.ts.

const MEGABYTE = 1024 * 1024;

function getOutcome(response) {
  return response.statusCode === 200 ? 'accepted' : response.json().message;
}

test.for([
  [2 * MEGABYTE, 'accepted'],
  [2 * MEGABYTE + 1, 'The request exceeds the limit of 2 MB.'],
])('a JSON body of %i bytes: %s', async ([byteCount, expected], { callRoute }) => {
  const input = {
    body: Buffer.from('{"commands":[]}'.padEnd(byteCount)),
    contentType: 'application/json',
  };

  expect(getOutcome(await callRoute('origin.agent', 'POST /sync/push', input))).toBe(expected);
});

test.for([
  [500, 'accepted'],
  [501, 'The request exceeds the limit of 500 commands.'],
])('a push of %i commands: %s', async ([length, expected], { factory, callRoute }) => {
  const commands = Array.from({ length }, () =>
    createCommand('pickup.request', COMMAND_CASES['pickup.request'].prepareInput(factory)),
  );

  expect(
    getOutcome(await callRoute('origin.agent', 'POST /sync/push', { body: { commands } })),
  ).toBe(expected);
});

test.for([
  [5 * MEGABYTE, 'accepted'],
  [5 * MEGABYTE + 1, 'The request exceeds the limit of 5 MB.'],
])('a photo of %i bytes: %s', async ([byteCount, expected], { factory, callRoute }) => {
  const { query } = await ROUTE_CASES['PUT /photos'].prepareInput(factory);
  const body = Buffer.concat([await createJpeg()], byteCount);

  expect(getOutcome(await callRoute('destination.courier', 'PUT /photos', { query, body }))).toBe(
    expected,
  );
});

test.for([
  [5000, 'accepted'],
  [5001, 'The request exceeds the limit of 25 megapixels.'],
])('a photo of 5000×%i pixels: %s', async ([height, expected], { factory, callRoute }) => {
  const { query } = await ROUTE_CASES['PUT /photos'].prepareInput(factory);
  const body = await createImage({ width: 5000, height })
    .jpeg({ optimiseCoding: false })
    .toBuffer();

  expect(getOutcome(await callRoute('destination.courier', 'PUT /photos', { query, body }))).toBe(
    expected,
  );
});

test.for([
  ['senderAddress', 'a'.repeat(300), 'a'.repeat(301), 'address_too_long'],
  ['description', 'a'.repeat(500), 'a'.repeat(501), 'text_too_long'],
  ['senderName', 'a'.repeat(60), 'a'.repeat(61), 'name_length'],
  ['declaredValue', 10_000_000_000, 10_000_000_001, 'amount_range'],
  ['codAmount', 10_000_000_000, 10_000_000_001, 'amount_range'],
  ['weightKg', 150, 150.001, 'weight_range'],
  ['lengthCm', 300, 301, 'dimension_range'],
  ['pieces', 50, 51, 'pieces_range'],
])(
  '%s is stored at its limit and refused past it',
  async ([field, limit, excess, code], { factory, callRoute }) => {
    async function upsertReceipt(value) {
      const { body } = await ROUTE_CASES['POST /receipts/upsert'].prepareInput(factory);
      const input = { body: { ...body, [field]: value } };
      return (await callRoute('origin.agent', 'POST /receipts/upsert', input)).json();
    }

    expect(await upsertReceipt(limit)).toMatchObject({ [field]: limit });
    expect(await upsertReceipt(excess)).toMatchObject({ fieldErrors: { [field]: code } });
  },
);

test.for([
  [3, { outcome: 'applied' }],
  [4, { refusal: { fieldErrors: { photoIds: 'too_many_photos' } } }],
])('an outcome with %i photos gets %j', async ([length, expected], { factory, push }) => {
  const photoIds = Array.from({ length }, () => factory.createId());
  const input = {
    ...(await factory.createReceiptStep('out_for_delivery')),
    ...DELIVERY_PROOF,
    photoIds,
  };

  const { verdicts } = await push('destination.courier', [
    createCommand('delivery.deliver', input),
  ]);

  expect(verdicts).toMatchObject([expected]);
});

test('a manifest takes 2,000 of the largest parcels and refuses the next', async ({
  server,
  factory,
  push,
}) => {
  const { manifestId } = await factory.createManifest('empty');
  const fields = {
    ...factory.receiptFields,
    pieces: 50,
    lengthCm: 300,
    widthCm: 300,
    heightCm: 300,
  };
  const commands = [];
  for (let index = 0; index < 2000; index++) {
    const input = { ...(await factory.createReceiptInput()), fields };
    const step = { manifestId, receiptId: input.receiptId, eventId: factory.createId() };
    commands.push(['receipt.create', input], ['manifest.addReceipt', step]);
  }
  await factory.submit(factory.origin.agent, ...commands);
  const input = { manifestId, ...(await factory.createReceiptStep()) };

  const { verdicts } = await push('origin.agent', [createCommand('manifest.addReceipt', input)]);

  expect(verdicts).toMatchObject([{ refusal: { code: 'manifest_full' } }]);
  expect(await server.findRecord('manifest', manifestId)).toMatchObject({
    receiptCount: 2000,
    pieceCount: 100_000,
    chargeableKg: 9_000_000,
  });
});

test('a parcel can be delivered after an event at the latest accepted time', async ({
  server,
  factory,
  push,
}) => {
  const step = {
    ...(await factory.createReceiptStep('at_destination')),
    at: '2999-12-31T23:59:59.999Z',
  };
  await factory.submit(factory.destination.courier, ['delivery.start', step]);
  const input = {
    ...factory.createStep(await server.findRecord('receipt', step.receiptId)),
    ...DELIVERY_PROOF,
  };

  const { verdicts } = await push('destination.courier', [
    createCommand('delivery.deliver', input),
  ]);

  expect(verdicts).toEqual([{ outcome: 'applied' }]);
});
