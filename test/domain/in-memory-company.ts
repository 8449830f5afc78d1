import { randomUUID } from 'node:crypto';
import { createEnvelope, executeCommand, parseCommand } from '@courier/domain/commands/execution';
import { formatDocumentNumber } from '@courier/domain/numbers/document-number';
import { WorkingSet } from '@courier/domain/records/working-set';
import { createStep } from '@courier/domain/status/step';
import { RECEIPT_FIELDS } from '../support/receipt-fields';

function createBranch(records, code, city) {
  const id = randomUUID();
  const createUser = (role) => ({ id: randomUUID(), role, branchId: id, active: true });
  const users = {
    agent: createUser('agent'),
    courier: createUser('courier'),
    secondCourier: createUser('courier'),
    supervisor: createUser('supervisor'),
  };
  records.applyChanges({
    branch: [{ id, code, name: code, city, timeZone: 'WIB' }],
    coverage: [{ id: city, branchId: id }],
    user: Object.values(users),
  });
  return { id, code, ...users };
}

/** Three branches whose commands run on one in-memory record set, one minute apart. */
export function createInMemoryCompany() {
  const records = new WorkingSet();
  const jkt = createBranch(records, 'JKT', 'Kota Administrasi Jakarta Pusat');
  const bdo = createBranch(records, 'BDO', 'Kota Bandung');
  const sub = createBranch(records, 'SUB', 'Kota Surabaya');
  records.applyChanges({
    tariff: ['Kota Bandung', 'Kota Surabaya', 'Kota Medan'].map((destinationCity) => ({
      id: randomUUID(),
      originBranchId: jkt.id,
      destinationCity,
      service: 'regular',
      pricePerKg: 9000,
      minCharge: 10_000,
      etaDays: 2,
      retiredAt: null,
    })),
  });
  let nowMs = Date.parse('2027-01-04T01:00:00Z');
  let sequence = 0;

  const advanceTime = () => new Date((nowMs += 60_000)).toISOString();
  const getReceipt = (receiptId) => records.find('receipt', receiptId);
  const prepareStep = (receiptId) => createStep(getReceipt(receiptId), randomUUID(), advanceTime());
  const takeNumber = (kind, actor) =>
    formatDocumentNumber(kind, records.find('branch', actor.branchId).code, ++sequence);

  async function runCommand(actor, name, input) {
    const command = parseCommand(
      createEnvelope(name, input, { id: randomUUID(), at: advanceTime() }),
    );
    if (!command.ok) return command;
    const environment = { actor, receivedAt: null, lastReservedSequence: 500 };
    const result = await executeCommand(command, environment, records, async () => ({}));
    if (result.ok) records.applyChanges(result.changes);
    return result;
  }

  async function applyCommand(actor, name, input) {
    const result = await runCommand(actor, name, input);
    if (!result.ok) throw new Error(`${name} was refused: ${result.refusal.message}`);
    return result;
  }

  const getRefusalCode = async (actor, name, input) =>
    (await runCommand(actor, name, input)).refusal?.code;
  const applyStep = (actor, name, receiptId, input = {}) =>
    applyCommand(actor, name, { ...prepareStep(receiptId), ...input });

  function prepareReceipt({ fields = {}, ...input } = {}) {
    const number = takeNumber('receipt', jkt.agent);
    return {
      receiptId: randomUUID(),
      number,
      fields: { ...RECEIPT_FIELDS, ...fields },
      quote: {},
      ...input,
    };
  }

  async function createReceipt(overrides = {}, actor = jkt.agent) {
    const input = prepareReceipt(overrides);
    await applyCommand(actor, 'receipt.create', input);
    return input.receiptId;
  }

  async function createManifest(
    receiptIds,
    actor = jkt.agent,
    fields = { type: 'outbound', destinationBranchId: bdo.id },
  ) {
    const manifestId = randomUUID();
    await applyCommand(actor, 'manifest.create', {
      manifestId,
      code: takeNumber('manifest', actor),
      fields,
    });
    for (const receiptId of receiptIds)
      await applyStep(actor, 'manifest.addReceipt', receiptId, { manifestId });
    return manifestId;
  }

  async function createDepartedManifest(receiptIds, actor = jkt.agent, fields = undefined) {
    const manifestId = await createManifest(receiptIds, actor, fields);
    await applyCommand(actor, 'manifest.close', { manifestId });
    await applyCommand(actor, 'manifest.depart', {
      manifestId,
      parcels: receiptIds.map(prepareStep),
    });
    return manifestId;
  }

  async function createArrivedReceipt(overrides = {}) {
    const receiptId = await createReceipt(overrides);
    await createDepartedManifest([receiptId]);
    await applyStep(bdo.agent, 'manifest.scanArrival', receiptId);
    return receiptId;
  }

  return {
    records,
    jkt,
    bdo,
    sub,
    getReceipt,
    prepareStep,
    prepareReceipt,
    runCommand,
    applyCommand,
    applyStep,
    getRefusalCode,
    createReceipt,
    createManifest,
    createDepartedManifest,
    createArrivedReceipt,
  };
}
