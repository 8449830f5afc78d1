// Real commands on a headless phone, for arranging the state that a test starts from.
import { RECEIPT_FIELDS } from './receipt-fields';

export const DELIVERY_PROOF = { recipientReceivedBy: 'Siti Rahayu', relation: 'self' };

/** A valid JKT number in no reserved block. A phone accepts it and the server refuses it. */
export const UNRESERVED_NUMBER = 'WBJKT900000008';

export function getSequence(receiptNumber) {
  return Number(receiptNumber.slice(5, 13));
}

export async function buildCreateRequest({ createId, takeNumber }, fields = {}, input = {}) {
  return {
    name: 'receipt.create',
    input: {
      receiptId: createId(),
      number: await takeNumber('receipt'),
      fields: { ...RECEIPT_FIELDS, ...fields },
      quote: {},
      ...input,
    },
  };
}

export async function createReceipt(phone, fields = {}, input = {}) {
  const changes = await phone.submit((scope) => buildCreateRequest(scope, fields, input));
  return changes.receipt[0];
}

/** Saves `receiptCount` receipts in one transaction. The phone needs that many numbers. */
export async function createReceipts(phone, receiptCount, fields = {}) {
  const changes = await phone.submit(async (scope) => {
    const requests = [];
    while (requests.length < receiptCount) requests.push(await buildCreateRequest(scope, fields));
    return requests;
  });
  return changes.receipt;
}

/** Takes the phone offline and saves a receipt that the server will refuse. */
export function createUnreservedReceipt(phone, fields = {}) {
  phone.goOffline();
  return createReceipt(phone, fields, { number: UNRESERVED_NUMBER });
}

export async function editReceipt(phone, { id: receiptId }, fields) {
  const receipt = await phone.findRecord('receipt', receiptId);
  const base = { baseVersion: receipt.version, baseEditId: receipt.lastEditId };
  await phone.submit(() => ({
    name: 'receipt.edit',
    input: { receiptId, ...base, fields: { ...receipt, ...fields }, quote: {} },
  }));
}

/** Syncs, then submits the command `name` as a step of `receipt`. */
export async function submitStep(phone, name, { id }, input = {}) {
  await phone.sync();
  const receipt = await phone.findRecord('receipt', id);
  return phone.submit(({ createStep }) => ({ name, input: { ...createStep(receipt), ...input } }));
}

/** `target` is `{ destinationBranchId }` for an outbound manifest or `{ courierId }` for a delivery run. */
export async function createManifest(phone, target, receipts = []) {
  const fields = { type: target.courierId ? 'delivery_run' : 'outbound', ...target };
  const changes = await phone.submit(async ({ createId, takeNumber }) => ({
    name: 'manifest.create',
    input: { manifestId: createId(), code: await takeNumber('manifest'), fields },
  }));
  const [manifest] = changes.manifest;
  for (const receipt of receipts)
    await submitStep(phone, 'manifest.addReceipt', receipt, { manifestId: manifest.id });
  return manifest;
}

export function closeManifest(phone, manifestId) {
  return phone.submit(() => ({ name: 'manifest.close', input: { manifestId } }));
}

export function arriveManifest(phone, manifestId) {
  return phone.submit(() => ({ name: 'manifest.arrive', input: { manifestId } }));
}

export async function createDepartedManifest(phone, target, receipts) {
  const manifest = await createManifest(phone, target, receipts);
  const manifestId = manifest.id;
  const loadedReceipts = await Promise.all(
    receipts.map(({ id }) => phone.findRecord('receipt', id)),
  );
  await phone.submit(({ createStep }) => [
    { name: 'manifest.close', input: { manifestId } },
    { name: 'manifest.depart', input: { manifestId, parcels: loadedReceipts.map(createStep) } },
  ]);
  return manifest;
}

/** Creates a receipt on one agent's phone and takes it to `at_destination` on the other's. */
export async function createArrivedReceipt(originPhone, destinationPhone, fields = {}, input = {}) {
  const { id: destinationBranchId, city: destinationCity } = destinationPhone.account.branch;
  // Offline, so that the origin's commands take one request.
  originPhone.goOffline();
  const receipt = await createReceipt(originPhone, { destinationCity, ...fields }, input);
  const { id: manifestId } = await createDepartedManifest(originPhone, { destinationBranchId }, [
    receipt,
  ]);
  await originPhone.goOnline();

  await destinationPhone.sync();
  const departedReceipt = await destinationPhone.findRecord('receipt', receipt.id);
  await destinationPhone.submit(({ createStep }) => [
    { name: 'manifest.scanArrival', input: createStep(departedReceipt) },
    { name: 'manifest.arrive', input: { manifestId } },
  ]);
  return receipt;
}
