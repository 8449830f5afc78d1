import { planTariffImport } from '@courier/domain/tariffs/import-plan';
import { parseTariffFile } from '@courier/server/tariffs/import/parse-tariff-file';
import writeXlsxFile from 'write-excel-file/node';

const BRANCH = { code: 'SUB', name: 'Surabaya', city: 'Kota Surabaya' };

export const createCsv = (...lines) => Buffer.from(lines.join('\n'));

export function createWorkbook(rowsBySheetName) {
  const sheets = Object.entries(rowsBySheetName).map(([sheet, data]) => ({ sheet, data }));
  return writeXlsxFile(sheets).toBuffer();
}

export function parseBytes(bytes, { currentTariffs = [], ...options } = {}) {
  return parseTariffFile(bytes, { branch: BRANCH, currentTariffs }, options);
}

/** Parses and plans an import. Each of `rows` is `[city, service, price, minimum, days]`. */
export async function planImport(bytes, answers = {}, options = {}) {
  const result = await parseBytes(bytes, options);
  if (!result.ok) throw new Error(result.refusal.message);
  const plan = planTariffImport(result.file, answers);
  return { ...result.file, ...plan, rows: plan.tariffs.map(({ fields }) => Object.values(fields)) };
}
