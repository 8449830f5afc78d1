import type { Tariff } from '@courier/domain/tariffs/tariff';
import type { ExportOptions } from '@courier/domain/tariffs/tariff-requests';
import Papa from 'papaparse';
import writeXlsxFile from 'write-excel-file/node';

const LABELS = {
  id: {
    sheetName: 'Tarif',
    titles: ['Kota Tujuan', 'Layanan', 'Tarif per kg', 'Biaya minimum', 'Estimasi (hari)'],
    services: { regular: 'Reguler', express: 'Ekspres' },
  },
  en: {
    sheetName: 'Tariffs',
    titles: ['Destination city', 'Service', 'Price per kg', 'Minimum charge', 'ETA (days)'],
    services: { regular: 'Regular', express: 'Express' },
  },
};

/** In characters. */
const COLUMN_WIDTHS = [42, 12, 16, 16, 16];

/** Writes `tariffs` as a file that imports again unchanged. No cell is a formula. */
export async function exportTariffs(
  tariffs: Tariff[],
  { format, language }: ExportOptions,
): Promise<Buffer> {
  const { sheetName, titles, services } = LABELS[language];
  const rows = tariffs.map((tariff) => [
    tariff.destinationCity,
    services[tariff.service],
    tariff.pricePerKg,
    tariff.minCharge,
    tariff.etaDays,
  ]);
  if (format === 'csv') {
    return Buffer.from(`${Papa.unparse([titles, ...rows], { escapeFormulae: true })}\r\n`);
  }
  const header = titles.map((value) => ({ value, fontWeight: 'bold' as const }));
  return writeXlsxFile([header, ...rows], {
    sheet: sheetName,
    columns: COLUMN_WIDTHS.map((width) => ({ width })),
    stickyRowsCount: 1,
  }).toBuffer();
}
