import type { Workbook, Worksheet } from 'exceljs';

/** ExcelJS does not merge a cell's font with the default one, so this repeats its name and size. */
const HEADER_FONT = { name: 'Calibri', size: 11, bold: true };

/** Adds a worksheet whose first row is a bold, frozen header. */
export function addWorksheet(
  workbook: Workbook,
  name: string,
  columns: { header: string; width?: number }[],
): Worksheet {
  const worksheet = workbook.addWorksheet(name, { views: [{ state: 'frozen', ySplit: 1 }] });
  worksheet.columns = columns;
  worksheet.getRow(1).font = HEADER_FONT;
  return worksheet;
}
