/** ExcelJS does not merge a cell's font with the default one, so this repeats its name and size. */
export const HEADER_FONT = { name: 'Calibri', size: 11, bold: true };
