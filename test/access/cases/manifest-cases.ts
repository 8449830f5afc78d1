import { DESTINATION_AGENTS, ORIGIN_AGENTS, ROUTE_STAFF } from '../user-groups';

async function createManifestReference(factory, state) {
  const { manifestId } = await factory.createManifest(state);
  return { manifestId };
}

export const MANIFEST_CASES = {
  'manifest.create': {
    permitted: ORIGIN_AGENTS,
    prepareInput: (factory) => factory.createManifestInput(),
  },
  'manifest.addReceipt': {
    permitted: ORIGIN_AGENTS,
    prepareInput: async (factory) => ({
      ...(await factory.createReceiptStep()),
      ...(await createManifestReference(factory, 'empty')),
      pieces: [1],
    }),
  },
  'manifest.removeReceipt': {
    permitted: ORIGIN_AGENTS,
    async prepareInput(factory) {
      const { manifestId, receipt } = await factory.createManifest('open');
      return { manifestId, ...factory.createStep(receipt) };
    },
  },
  'manifest.close': {
    permitted: ORIGIN_AGENTS,
    prepareInput: (factory) => createManifestReference(factory, 'open'),
  },
  'manifest.reopen': {
    permitted: ORIGIN_AGENTS,
    prepareInput: (factory) => createManifestReference(factory, 'closed'),
  },
  'manifest.delete': {
    permitted: ORIGIN_AGENTS,
    prepareInput: (factory) => createManifestReference(factory, 'empty'),
  },
  'manifest.depart': {
    permitted: ORIGIN_AGENTS,
    async prepareInput(factory) {
      const { manifestId, receipt } = await factory.createManifest('closed');
      return { manifestId, parcels: [factory.createStep(receipt)] };
    },
  },
  'manifest.scanArrival': {
    permitted: DESTINATION_AGENTS,
    async prepareInput(factory) {
      const { receipt } = await factory.createManifest('departed');
      return { ...factory.createStep(receipt), pieces: [1] };
    },
  },
  'manifest.arrive': {
    permitted: DESTINATION_AGENTS,
    prepareInput: (factory) => createManifestReference(factory, 'departed'),
  },
  'print.recordSheet': {
    permitted: ROUTE_STAFF,
    prepareInput: (factory) => createManifestReference(factory, 'empty'),
  },
};
