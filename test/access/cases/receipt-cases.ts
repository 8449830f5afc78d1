import { DELIVERY_PROOF } from '../../support/parcel-actions';
import { FAILURE } from '../../support/record-factory';
import {
  DESTINATION_AGENTS,
  DESTINATION_AGENTS_AND_COURIER,
  DESTINATION_STAFF,
  ORIGIN_AGENTS,
  ORIGIN_AGENTS_AND_COURIER,
  ORIGIN_STAFF,
  ROUTE_AGENTS,
  ROUTE_STAFF,
  ROUTE_SUPERVISORS,
} from '../user-groups';

export const RECEIPT_CASES = {
  'receipt.create': {
    permitted: ORIGIN_STAFF,
    prepareInput: (factory) => factory.createReceiptInput(),
  },
  'receipt.createReturn': {
    permitted: DESTINATION_AGENTS,
    prepareInput: async (factory) => ({
      receiptId: factory.createId(),
      originalReceiptId: (await factory.createReceipt('returned')).id,
      number: await factory.takeNumber('receipt', factory.destination),
      charge: 0,
    }),
  },
  'receipt.edit': {
    permitted: ORIGIN_AGENTS_AND_COURIER,
    prepareInput: async (factory) => ({
      receiptId: (await factory.createReceipt()).id,
      baseVersion: 1,
      fields: { ...factory.receiptFields, weightKg: 4 },
      quote: {},
    }),
  },
  'receipt.cancel': {
    permitted: ORIGIN_AGENTS_AND_COURIER,
    prepareInput: async (factory) => ({
      ...(await factory.createReceiptStep()),
      note: 'Salah input',
    }),
  },
  'receipt.pickUp': {
    permitted: ['origin.courier', 'origin.secondCourier'],
    prepareInput: (factory) => factory.createReceiptStep(),
  },
  'receipt.receive': {
    permitted: ORIGIN_AGENTS,
    prepareInput: (factory) => factory.createReceiptStep(),
  },
  'delivery.start': {
    permitted: DESTINATION_STAFF,
    prepareInput: (factory) => factory.createReceiptStep('at_destination'),
  },
  'delivery.deliver': {
    permitted: DESTINATION_AGENTS_AND_COURIER,
    prepareInput: async (factory) => ({
      ...(await factory.createReceiptStep('out_for_delivery')),
      ...DELIVERY_PROOF,
      signature: 'M10 10l0 0 40 25',
      position: { latitude: -6.9, longitude: 107.6, accuracyMeters: 12 },
      photoIds: [],
    }),
  },
  'delivery.fail': {
    permitted: DESTINATION_AGENTS_AND_COURIER,
    prepareInput: async (factory) => ({
      ...(await factory.createReceiptStep('out_for_delivery')),
      ...FAILURE,
    }),
  },
  'delivery.return': {
    permitted: DESTINATION_AGENTS_AND_COURIER,
    prepareInput: (factory) => factory.createReceiptStep('failed_attempt'),
  },
  'remark.addNote': {
    permitted: ROUTE_STAFF,
    prepareInput: async (factory) => ({
      ...(await factory.createReceiptStep('at_destination')),
      text: 'Nomor baru',
      correctedPhone: '081300000009',
    }),
  },
  'remark.markParcel': {
    permitted: ROUTE_SUPERVISORS,
    prepareInput: async (factory) => ({
      ...(await factory.createReceiptStep('at_destination')),
      kind: 'lost',
      text: 'Tidak ada di rak',
    }),
  },
  'remark.reinstateParcel': {
    permitted: ROUTE_AGENTS,
    async prepareInput(factory) {
      const { receiptId, afterEventId } = await factory.createReceiptStep('at_destination');
      const mark = { receiptId, kind: 'lost', text: 'Tidak ada di rak' };
      await factory.submit(factory.destination.supervisor, ['remark.markParcel', mark]);
      return { receiptId, afterEventId, text: 'Ditemukan' };
    },
  },
  'remark.recordFollowUp': {
    permitted: ROUTE_AGENTS,
    prepareInput: async (factory) => ({
      ...(await factory.createReceiptStep('at_destination')),
      text: 'Sudah ditelepon',
    }),
  },
  'remark.voidOutcome': {
    permitted: ['destination.supervisor'],
    async prepareInput(factory) {
      const step = await factory.createReceiptStep('delivered');
      return { ...step, voidedEventId: step.afterEventId, text: 'Salah paket' };
    },
  },
  'print.recordLabel': {
    permitted: ROUTE_STAFF,
    prepareInput: async (factory) => ({ receiptId: (await factory.createReceipt()).id, piece: 1 }),
  },
  'print.recordReceipt': {
    permitted: ROUTE_STAFF,
    prepareInput: async (factory) => ({ receiptId: (await factory.createReceipt()).id }),
  },
};
