import type { Tariff } from '@courier/domain/tariffs/tariff';
import type { ExportOptions } from '@courier/domain/tariffs/tariff-requests';
import ExcelJS from 'exceljs';
import Papa from 'papaparse';
import { addWorksheet } from '../reports/add-worksheet';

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
  const workbook = new ExcelJS.Workbook();
  const columns = titles.map((header, index) => ({ header, width: COLUMN_WIDTHS[index] }));
  addWorksheet(workbook, sheetName, columns).addRows(rows);
  return Buffer.from(await workbook.xlsx.writeBuffer());
}
