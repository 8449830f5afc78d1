import { RECEIPT_FIELDS } from '../support/receipt-fields';

const JAKARTA = { code: 'JKT', name: 'Jakarta', timeZone: 'WIB' };
const BANDUNG = { code: 'BDO', name: 'Bandung', timeZone: 'WIB' };
export const SERVER_URL = 'https://kurir.example.co.id';
export const ORIGINAL = { language: 'en', isCopy: false };

export function createShipment(fields = {}) {
  const receipt = {
    ...RECEIPT_FIELDS,
    number: 'WBJKT000001237',
    chargeableKg: 3,
    etaDays: 2,
    shippingCost: 27_000,
    insuranceCost: 0,
    totalCost: 27_000,
    shippingPayment: 'cash',
    codAmount: 0,
    trackingKey: '7c9e6679-7425-40de-944b-e07fc1f90ae7',
    returnOfReceiptId: null,
    remarks: [],
    createdAt: '2027-01-07T02:52:00.000Z',
    ...fields,
  };
  return { receipt, originBranch: JAKARTA, destinationBranch: BANDUNG };
}

/** A manifest of two receipts: a COD parcel, and three pieces of which two were loaded. */
export function createHandover(type = 'outbound') {
  const codReceipt = createShipment({ codAmount: 158_000 }).receipt;
  const shortReceipt = createShipment({
    number: 'WBJKT000001229',
    pieces: 3,
    chargeableKg: 12,
  }).receipt;
  return {
    manifest: {
      code: 'MFJKT000001237',
      type,
      vehicleNote: 'B 9123 KXA',
      createdAt: '2027-01-07T10:00:00.000Z',
      departedAt: null,
    },
    originBranch: JAKARTA,
    receiverName: type === 'outbound' ? 'Bandung' : 'Agus Pratama',
    parcels: [
      { receipt: codReceipt, loadedPieceCount: 1 },
      { receipt: shortReceipt, loadedPieceCount: 2 },
    ],
  };
}
