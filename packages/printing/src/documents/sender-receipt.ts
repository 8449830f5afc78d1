import { formatRupiah } from '@courier/domain/money/format-rupiah';
import { getAmountToCollect } from '@courier/domain/receipts/amount-to-collect';
import type { Receipt } from '@courier/domain/receipts/receipt';
import { createTrackingLink } from '@courier/domain/receipts/tracking-link';
import type { Language } from '@courier/domain/users/user';
import {
  createQrCode,
  createRow,
  createSpace,
  createText,
  RULE,
  type Block,
  type PrintDocument,
} from '../layout/blocks';
import {
  formatPrintedTime,
  layOutBarcode,
  layOutCopyMark,
  layOutTitle,
  type DocumentOptions,
} from '../layout/sections';
import { getServiceName, layOutRecipient, layOutSender, type Shipment } from './shipment';

const ENGLISH = {
  title: 'RECEIPT',
  contents: 'Contents',
  service: 'Service',
  formatDays: (dayCount: number): string => (dayCount === 1 ? '1 day' : `${dayCount} days`),
  decimalSeparator: '.',
  pieces: 'Pieces',
  actualWeight: 'Actual weight',
  size: 'Size',
  chargeableWeight: 'Chargeable weight',
  declaredValue: 'Declared value',
  shipping: 'Shipping cost',
  insurance: 'Insurance',
  total: 'TOTAL',
  payments: {
    cash: 'Paid in cash',
    transfer: 'Paid by transfer',
    qris: 'Paid by QRIS',
    recipient: 'To be paid by the recipient',
  },
  cod: 'COD for the goods',
  collect: 'Collect on delivery',
  track: 'Scan to track your parcel',
};

const TEXT: Record<Language, typeof ENGLISH> = {
  en: ENGLISH,
  id: {
    title: 'RESI',
    contents: 'Isi paket',
    service: 'Layanan',
    formatDays: (dayCount) => `${dayCount} hari`,
    decimalSeparator: ',',
    pieces: 'Koli',
    actualWeight: 'Berat aktual',
    size: 'Ukuran',
    chargeableWeight: 'Berat ditagih',
    declaredValue: 'Nilai barang',
    shipping: 'Ongkir',
    insurance: 'Asuransi',
    total: 'TOTAL',
    payments: {
      cash: 'Dibayar tunai',
      transfer: 'Dibayar lewat transfer',
      qris: 'Dibayar lewat QRIS',
      recipient: 'Akan dibayar penerima',
    },
    cod: 'COD barang',
    collect: 'Tagih ke penerima',
    track: 'Pindai untuk melacak paket',
  },
};

/** Returns no row for an amount of 0. */
function layOutOptionalAmount(caption: string, amount: number, language: Language): Block[] {
  return amount === 0 ? [] : [createRow(caption, formatRupiah(amount, language))];
}

function layOutPackage(receipt: Receipt, language: Language): Block[] {
  const text = TEXT[language];
  const leadTime = receipt.etaDays ? ` (${text.formatDays(receipt.etaDays)})` : '';
  const weight = String(receipt.weightKg).replace('.', text.decimalSeparator);
  return [
    createText(`${text.contents}: ${receipt.description}`),
    createRow(text.service, getServiceName(receipt, language) + leadTime),
    createRow(text.pieces, String(receipt.pieces)),
    createRow(text.size, `${receipt.lengthCm} x ${receipt.widthCm} x ${receipt.heightCm} cm`),
    createRow(text.actualWeight, `${weight} kg`),
    createRow(text.chargeableWeight, `${receipt.chargeableKg} kg`),
    ...layOutOptionalAmount(text.declaredValue, receipt.declaredValue, language),
  ];
}

function layOutCosts(receipt: Receipt, language: Language): Block[] {
  const text = TEXT[language];
  return [
    createRow(text.shipping, formatRupiah(receipt.shippingCost, language)),
    ...layOutOptionalAmount(text.insurance, receipt.insuranceCost, language),
    createRow(text.total, formatRupiah(receipt.totalCost, language), { scale: 2, isBold: true }),
    createText(text.payments[receipt.shippingPayment]),
  ];
}

function layOutCollection(receipt: Receipt, language: Language): Block[] {
  const text = TEXT[language];
  const amount = getAmountToCollect(receipt);
  if (amount === 0) return [];
  return [
    RULE,
    ...layOutOptionalAmount(text.cod, receipt.codAmount, language),
    createRow(text.collect, formatRupiah(amount, language), { isBold: true }),
  ];
}

/** Lays out the sender's copy. Its QR code links to the tracking page on `serverUrl`. */
export function layOutSenderReceipt(
  { receipt, originBranch }: Shipment,
  serverUrl: string,
  { language, isCopy }: DocumentOptions,
): PrintDocument {
  const text = TEXT[language];
  return {
    language,
    blocks: [
      ...layOutCopyMark(isCopy),
      ...layOutTitle(
        text.title,
        `${originBranch.name} (${originBranch.code})`,
        formatPrintedTime(receipt.createdAt, originBranch.timeZone, language),
      ),
      createSpace(),
      ...layOutBarcode(receipt.number),
      RULE,
      ...layOutSender(receipt, language),
      RULE,
      ...layOutRecipient(receipt, language),
      RULE,
      ...layOutPackage(receipt, language),
      RULE,
      ...layOutCosts(receipt, language),
      ...layOutCollection(receipt, language),
      createQrCode(createTrackingLink(serverUrl, receipt)),
      createText(text.track, { align: 'center' }),
    ],
  };
}
