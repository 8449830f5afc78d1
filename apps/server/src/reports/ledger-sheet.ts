import { EXPORT_LABELS } from './export-labels';
import type { ExportSheet } from './export-sheet';

export const LEDGER_SHEET: ExportSheet<'ledgerEntry'> = {
  type: 'ledgerEntry',
  branchFields: ['branchId'],
  timeField: 'at',
  columns: [
    ['Time', 'Waktu', (entry, { toLocalTime }) => toLocalTime(entry.at)],
    ['Person', 'Petugas', (entry, { getName }) => getName(entry.userId)],
    ['Kind', 'Jenis', (entry, { language }) => EXPORT_LABELS[entry.kind][language]],
    ['For', 'Untuk', ({ purpose }, { language }) => purpose && EXPORT_LABELS[purpose][language]],
    ['Method', 'Cara bayar', (entry, { language }) => EXPORT_LABELS[entry.method][language]],
    ['Amount', 'Jumlah', (entry) => entry.amount],
    ['Receipt number', 'Nomor resi', (entry) => entry.receiptNumber],
    ['Origin', 'Asal', (entry, { getName }) => getName(entry.originBranchId)],
    ['Reason', 'Keterangan', (entry) => entry.reason],
    ['Recorded by', 'Dicatat oleh', (entry, { getName }) => getName(entry.recordedBy)],
  ],
};
