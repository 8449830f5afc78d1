import {
  buildDepartRequest,
  buildSameCityRequests,
} from '@courier/client/manifests/manifest-requests';
import { listManifestActions } from '@courier/domain/manifests/manifest-actions';
import { selectReceiptsOffering } from './receipt-actions';
import { AGENTS } from './roles';

const RECENT_LABEL_COUNT = 8;

function selectManifestsOffering(actionName) {
  return (session) =>
    session.listRecords('manifest', (manifest) =>
      listManifestActions(session.actor, manifest).includes(actionName),
    );
}

function defineButtonAction(weight, actionName) {
  return {
    weight,
    listTargets: selectManifestsOffering(actionName),
    perform: (session, { id }) =>
      session.submitCommand(`manifest.${actionName}`, { manifestId: id }),
  };
}

/** Returns undefined when the phone refuses a new manifest. */
async function findOrCreateManifest(session, fields) {
  const openManifests = await selectManifestsOffering('load')(session);
  const manifest = session.random.drawItem(
    openManifests.filter(
      ({ destinationBranchId }) => destinationBranchId === fields.destinationBranchId,
    ),
  );
  if (manifest && session.random.drawBoolean(0.9)) return manifest;
  const result = await session.submitCommands(async ({ createId, takeNumber }) => ({
    name: 'manifest.create',
    input: { manifestId: createId(), code: await takeNumber('manifest'), fields },
  }));
  return result.changes?.manifest[0];
}

/** Scans `requiredReceipt` and most of `loadableReceipts` into a manifest with `fields`. */
async function loadManifest(session, fields, requiredReceipt, loadableReceipts) {
  const manifest = await findOrCreateManifest(session, fields);
  if (!manifest) return;
  for (const { id, number } of loadableReceipts) {
    if (id === requiredReceipt.id || session.random.drawBoolean(0.7))
      await session.scanLabel({ kind: 'load', manifestId: manifest.id }, number);
  }
}

async function loadOutboundManifest(session, receipt) {
  const { destinationBranchId } = receipt;
  const receipts = await selectReceiptsOffering('addToManifest')(session);
  await loadManifest(
    session,
    { type: 'outbound', destinationBranchId },
    receipt,
    receipts.filter((other) => other.destinationBranchId === destinationBranchId),
  );
}

async function loadDeliveryRun(session, receipt) {
  const courier = await session.drawCourier();
  const fields = { type: 'delivery_run', destinationBranchId: null, courierId: courier.id };
  const receipts = await selectReceiptsOffering('addToDeliveryRun')(session);
  await loadManifest(session, fields, receipt, receipts);
}

async function listLoadedReceipts(session, manifest) {
  const items = await session.listRecords(
    'manifestItem',
    ({ manifestId, exit }) => manifestId === manifest.id && exit === null,
  );
  return session.listRecords('receipt', ({ id }) => items.some((item) => item.receiptId === id));
}

async function removeReceipt(session, manifest) {
  const receipt = session.random.drawItem(await listLoadedReceipts(session, manifest));
  if (receipt)
    await session.submitStep('manifest.removeReceipt', receipt, { manifestId: manifest.id });
}

async function scanArrival(session, { number }) {
  const outcome = await session.scanLabel({ kind: 'arrival' }, number);
  if (outcome.refusal?.code === 'unlisted_arrival')
    await session.scanLabel({ kind: 'arrival' }, number, { acceptUnlisted: true });
}

/** A parcel can reach a user before its receipt or its manifest reaches their phone. */
function selectRecentLabels(branchField) {
  return ({ world, actor }) =>
    world.labels
      .slice(-RECENT_LABEL_COUNT)
      .filter((label) => label[branchField] === actor.branchId);
}

export const MANIFEST_ACTIONS = [
  {
    weight: 8,
    listTargets: selectReceiptsOffering('addToManifest'),
    perform: loadOutboundManifest,
  },
  { weight: 4, listTargets: selectReceiptsOffering('addToDeliveryRun'), perform: loadDeliveryRun },
  { weight: 3, listTargets: selectManifestsOffering('load'), perform: removeReceipt },
  defineButtonAction(14, 'close'),
  defineButtonAction(3, 'reopen'),
  defineButtonAction(2, 'delete'),
  defineButtonAction(3, 'arrive'),
  {
    weight: 25,
    listTargets: selectManifestsOffering('depart'),
    perform: (session, { id }) => session.submitCommands((scope) => buildDepartRequest(scope, id)),
  },
  {
    weight: 14,
    listTargets: selectManifestsOffering('completeSameCity'),
    perform: (session, { id }) =>
      session.submitCommands((scope) => buildSameCityRequests(scope, id)),
  },
  { weight: 25, listTargets: selectReceiptsOffering('recordArrival'), perform: scanArrival },
  {
    weight: 4,
    roles: AGENTS,
    listTargets: selectRecentLabels('destinationBranchId'),
    perform: scanArrival,
  },
  {
    weight: 1,
    roles: AGENTS,
    listTargets: selectRecentLabels('originBranchId'),
    perform: (session, { number }) => session.scanLabel({ kind: 'receive' }, number),
  },
  {
    weight: 0.3,
    listTargets: (session) => session.listRecords('manifest', ({ deletedAt }) => !deletedAt),
    perform: (session, { id }) => session.submitCommand('print.recordSheet', { manifestId: id }),
  },
];
