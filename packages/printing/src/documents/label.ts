import { formatRupiah } from '@courier/domain/money/format-rupiah';
import { formatLabelCode } from '@courier/domain/numbers/label-code';
import { getAmountToCollect } from '@courier/domain/receipts/amount-to-collect';
import type { Receipt } from '@courier/domain/receipts/receipt';
import type { Language } from '@courier/domain/users/user';
import {
  createBanner,
  createQrCode,
  createRow,
  createText,
  RULE,
  type Block,
  type PrintDocument,
} from '../layout/blocks';
import {
  formatPrintedTime,
  layOutBarcode,
  layOutCopyMark,
  type DocumentOptions,
} from '../layout/sections';
import { getServiceName, layOutRecipient, layOutSender, type Shipment } from './shipment';

const ENGLISH = {
  collect: 'COLLECT ON DELIVERY',
  collectOnce: 'COLLECT ONCE FOR ALL PIECES',
  returning: 'RETURN TO SENDER',
  from: 'From',
};

const TEXT: Record<Language, typeof ENGLISH> = {
  en: ENGLISH,
  id: {
    collect: 'TAGIH KE PENERIMA',
    collectOnce: 'TAGIH SEKALI UNTUK SEMUA KOLI',
    returning: 'RETUR KE PENGIRIM',
    from: 'Dari',
  },
};

/** Keeps the prefix that distinguishes a kota from the kabupaten of the same name. */
function abbreviateCityName(city: string): string {
  return city
    .replace(/^\w+ Administrasi /, '')
    .replace(/^Kabupaten /, 'Kab. ')
    .toUpperCase();
}

function layOutAmountToCollect(receipt: Receipt, language: Language): Block[] {
  const amount = getAmountToCollect(receipt);
  if (amount === 0) return [];
  const { collect, collectOnce } = TEXT[language];
  return [
    createText(receipt.pieces === 1 ? collect : collectOnce, { isBold: true, align: 'center' }),
    createBanner(formatRupiah(amount, language), 2),
  ];
}

/** Lays out the label of the 1-based `piece`. Anyone can read a label, so it has no tracking key. */
export function layOutLabel(
  { receipt, originBranch, destinationBranch }: Shipment,
  piece: number,
  { language, isCopy }: DocumentOptions,
): PrintDocument {
  const text = TEXT[language];
  return {
    language,
    blocks: [
      ...layOutCopyMark(isCopy),
      ...(receipt.returnOfReceiptId ? [createBanner(text.returning, 1)] : []),
      createRow(destinationBranch?.code ?? '---', `${piece}/${receipt.pieces}`, {
        scale: receipt.pieces < 10 ? 4 : 3,
        isBold: true,
      }),
      createText(abbreviateCityName(receipt.destinationCity), { scale: 2, isBold: true }),
      createRow(getServiceName(receipt, language).toUpperCase(), `${receipt.chargeableKg} kg`, {
        scale: 2,
      }),
      RULE,
      ...layOutBarcode(receipt.number),
      ...layOutAmountToCollect(receipt, language),
      RULE,
      ...layOutRecipient(receipt, language),
      RULE,
      ...layOutSender(receipt, language),
      createQrCode(formatLabelCode(receipt.number, piece)),
      createRow(
        `${text.from} ${originBranch.code}`,
        formatPrintedTime(receipt.createdAt, originBranch.timeZone, language),
      ),
    ],
  };
}
