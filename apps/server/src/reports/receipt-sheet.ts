import { TRACKING_TEXT } from '../tracking/tracking-text';
import { EXPORT_LABELS } from './export-labels';
import type { ExportSheet } from './export-sheet';

export const RECEIPT_SHEET: ExportSheet<'receipt'> = {
  type: 'receipt',
  branchFields: ['originBranchId', 'destinationBranchId'],
  timeField: 'createdAt',
  columns: [
    ['Receipt number', 'Nomor resi', (receipt) => receipt.number],
    ['Created', 'Dibuat', (receipt, { toLocalTime }) => toLocalTime(receipt.createdAt)],
    [
      'Status',
      'Status',
      (receipt, { language }) => TRACKING_TEXT[language].statuses[receipt.status],
    ],
    ['Origin', 'Asal', (receipt, { getName }) => getName(receipt.originBranchId)],
    ['Destination city', 'Kota tujuan', (receipt) => receipt.destinationCity],
    ['Sender', 'Pengirim', (receipt) => receipt.senderName],
    ['Sender phone', 'HP pengirim', (receipt) => receipt.senderPhone],
    ['Sender address', 'Alamat pengirim', (receipt) => receipt.senderAddress],
    ['Recipient', 'Penerima', (receipt) => receipt.recipientName],
    ['Recipient phone', 'HP penerima', (receipt) => receipt.recipientPhone],
    ['Recipient address', 'Alamat penerima', (receipt) => receipt.recipientAddress],
    ['Postal code', 'Kode pos', (receipt) => receipt.recipientPostal],
    ['Contents', 'Isi paket', (receipt) => receipt.description],
    ['Pieces', 'Koli', (receipt) => receipt.pieces],
    ['Actual weight (kg)', 'Berat aktual (kg)', (receipt) => receipt.weightKg],
    ['Chargeable (kg)', 'Berat ditagih (kg)', (receipt) => receipt.chargeableKg],
    ['Service', 'Layanan', (receipt, { language }) => EXPORT_LABELS[receipt.service][language]],
    ['Declared value', 'Nilai barang', (receipt) => receipt.declaredValue],
    ['Shipping', 'Ongkir', (receipt) => receipt.shippingCost],
    ['Insurance', 'Asuransi', (receipt) => receipt.insuranceCost],
    ['Total', 'Total', (receipt) => receipt.totalCost],
    ['Override reason', 'Alasan ubah ongkir', (receipt) => receipt.overrideReason],
    [
      'Payment',
      'Pembayaran',
      (receipt, { language }) => EXPORT_LABELS[receipt.shippingPayment][language],
    ],
    ['COD', 'COD', (receipt) => receipt.codAmount],
    ['Paid by sender', 'Dibayar pengirim', (receipt) => receipt.paidAtOrigin],
    ['Paid by recipient', 'Dibayar penerima', (receipt) => receipt.paidAtDoor],
    ['COD paid out', 'COD dicairkan', ({ payoutId, codAmount }) => (payoutId ? codAmount : 0)],
  ],
};
