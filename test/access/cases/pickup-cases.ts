import { PICKUP_FIELDS } from '../../support/pickup-actions';
import { ALL_STAFF, ORIGIN_AGENTS, ORIGIN_AGENTS_AND_COURIER } from '../user-groups';

export const PICKUP_CASES = {
  'pickup.request': {
    permitted: ALL_STAFF,
    prepareInput: (factory) => ({ pickupId: factory.createId(), fields: PICKUP_FIELDS }),
  },
  'pickup.edit': {
    permitted: ORIGIN_AGENTS_AND_COURIER,
    prepareInput: async (factory) => ({
      pickupId: await factory.createPickup(),
      baseFields: PICKUP_FIELDS,
      fields: { ...PICKUP_FIELDS, estPieces: 5 },
    }),
  },
  'pickup.assign': {
    permitted: ORIGIN_AGENTS,
    prepareInput: async (factory) => ({
      pickupId: await factory.createPickup(),
      courierId: factory.origin.secondCourier.id,
    }),
  },
  'pickup.start': {
    permitted: ORIGIN_AGENTS_AND_COURIER,
    prepareInput: async (factory) => ({ pickupId: await factory.createPickup() }),
  },
  'pickup.attachReceipt': {
    permitted: ORIGIN_AGENTS_AND_COURIER,
    prepareInput: async (factory) => ({
      pickupId: await factory.createPickup(),
      receiptId: (await factory.createReceipt()).id,
    }),
  },
  'pickup.detachReceipt': {
    permitted: ORIGIN_AGENTS_AND_COURIER,
    async prepareInput(factory) {
      const { id: receiptId } = await factory.createReceipt();
      return { pickupId: await factory.createPickup([receiptId]), receiptId };
    },
  },
  'pickup.complete': {
    permitted: ORIGIN_AGENTS_AND_COURIER,
    async prepareInput(factory) {
      const step = await factory.createReceiptStep();
      return { pickupId: await factory.createPickup([step.receiptId]), parcels: [step] };
    },
  },
  'pickup.cancel': {
    permitted: ORIGIN_AGENTS_AND_COURIER,
    prepareInput: async (factory) => ({
      pickupId: await factory.createPickup(),
      cancelReason: 'Toko tutup',
    }),
  },
};
