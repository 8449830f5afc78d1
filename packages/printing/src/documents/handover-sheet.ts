import type { Branch } from '@courier/domain/branches/branch';
import type { Manifest } from '@courier/domain/manifests/manifest';
import { formatRupiah } from '@courier/domain/money/format-rupiah';
import { getAmountToCollect } from '@courier/domain/receipts/amount-to-collect';
import type { Receipt } from '@courier/domain/receipts/receipt';
import type { Language } from '@courier/domain/users/user';
import {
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
  layOutSignatureLine,
  layOutTitle,
  type DocumentOptions,
} from '../layout/sections';

export interface HandoverParcel {
  receipt: Receipt;
  /** Less than `receipt.pieces` when the count at loading was short. */
  loadedPieceCount: number;
}

export interface ManifestHandover {
  manifest: Manifest;
  originBranch: Branch;
  /** The destination branch of an outbound manifest, or the courier of a delivery run. */
  receiverName: string;
  parcels: HandoverParcel[];
}

const ENGLISH = {
  title: 'HANDOVER SHEET',
  types: { outbound: 'Outbound manifest', delivery_run: 'Delivery run' },
  from: 'From',
  receivers: { outbound: 'To', delivery_run: 'Courier' },
  vehicle: 'Vehicle',
  pieceUnit: 'pc',
  of: 'of',
  collect: 'Collect',
  receipts: 'Receipts',
  pieces: 'Pieces',
  weight: 'Chargeable weight',
  totalToCollect: 'Total to collect',
  handedOverBy: 'Handed over by',
  driver: 'Driver',
  receivedBy: 'Received by',
};

const TEXT: Record<Language, typeof ENGLISH> = {
  en: ENGLISH,
  id: {
    title: 'SURAT JALAN',
    types: { outbound: 'Manifes keluar', delivery_run: 'Daftar antaran' },
    from: 'Dari',
    receivers: { outbound: 'Tujuan', delivery_run: 'Kurir' },
    vehicle: 'Kendaraan',
    pieceUnit: 'koli',
    of: 'dari',
    collect: 'Tagih',
    receipts: 'Jumlah resi',
    pieces: 'Jumlah koli',
    weight: 'Berat ditagih',
    totalToCollect: 'Total tagihan',
    handedOverBy: 'Diserahkan oleh',
    driver: 'Pengemudi',
    receivedBy: 'Diterima oleh',
  },
};

function formatPieceCount(loadedCount: number, expectedCount: number, language: Language): string {
  return loadedCount < expectedCount
    ? `${loadedCount} ${TEXT[language].of} ${expectedCount}`
    : String(expectedCount);
}

/** Only the courier of a delivery run collects money. */
function getCourierAmount(manifest: Manifest, receipt: Receipt): number {
  return manifest.type === 'delivery_run' ? getAmountToCollect(receipt) : 0;
}

function layOutParcel(
  manifest: Manifest,
  { receipt, loadedPieceCount }: HandoverParcel,
  language: Language,
): Block[] {
  const pieceCount = formatPieceCount(loadedPieceCount, receipt.pieces, language);
  const amount = getCourierAmount(manifest, receipt);
  return [
    createRow(
      receipt.number,
      `${pieceCount} ${TEXT[language].pieceUnit}, ${receipt.chargeableKg} kg`,
    ),
    ...(amount > 0
      ? [
          createRow('', `${TEXT[language].collect} ${formatRupiah(amount, language)}`, {
            isBold: true,
          }),
        ]
      : []),
  ];
}

function layOutTotals({ manifest, parcels }: ManifestHandover, language: Language): Block[] {
  const text = TEXT[language];
  const sumParcels = (getValue: (parcel: HandoverParcel) => number): number =>
    parcels.reduce((sum, parcel) => sum + getValue(parcel), 0);
  const loadedCount = sumParcels((parcel) => parcel.loadedPieceCount);
  const expectedCount = sumParcels(({ receipt }) => receipt.pieces);
  const chargeableKg = sumParcels(({ receipt }) => receipt.chargeableKg);
  const amount = sumParcels(({ receipt }) => getCourierAmount(manifest, receipt));
  const style = { isBold: true };
  return [
    createRow(text.receipts, String(parcels.length), style),
    createRow(text.pieces, formatPieceCount(loadedCount, expectedCount, language), style),
    createRow(text.weight, `${chargeableKg} kg`, style),
    ...(amount > 0 ? [createRow(text.totalToCollect, formatRupiah(amount, language), style)] : []),
  ];
}

function layOutSignatures(
  { manifest, receiverName }: ManifestHandover,
  language: Language,
): Block[] {
  const text = TEXT[language];
  return [
    ...layOutSignatureLine(text.handedOverBy),
    ...(manifest.type === 'outbound'
      ? [...layOutSignatureLine(text.driver), ...layOutSignatureLine(text.receivedBy)]
      : layOutSignatureLine(text.receivedBy, receiverName)),
  ];
}

export function layOutHandoverSheet(
  handover: ManifestHandover,
  { language, isCopy }: DocumentOptions,
): PrintDocument {
  const { manifest, originBranch, receiverName, parcels } = handover;
  const text = TEXT[language];
  const handedOverAt = manifest.departedAt ?? manifest.createdAt;
  return {
    language,
    blocks: [
      ...layOutCopyMark(isCopy),
      ...layOutTitle(
        text.title,
        text.types[manifest.type],
        formatPrintedTime(handedOverAt, originBranch.timeZone, language),
      ),
      createSpace(),
      ...layOutBarcode(manifest.code),
      RULE,
      createRow(text.from, originBranch.name),
      createRow(text.receivers[manifest.type], receiverName),
      ...(manifest.vehicleNote ? [createText(`${text.vehicle}: ${manifest.vehicleNote}`)] : []),
      RULE,
      ...parcels.flatMap((parcel) => layOutParcel(manifest, parcel, language)),
      RULE,
      ...layOutTotals(handover, language),
      ...layOutSignatures(handover, language),
    ],
  };
}
