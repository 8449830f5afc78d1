import { once } from 'node:events';
import { PassThrough, type Readable } from 'node:stream';
import { setImmediate } from 'node:timers/promises';
import type { Branch } from '@courier/domain/branches/branch';
import type { RecordMap } from '@courier/domain/records/record-types';
import type { ExportRequest } from '@courier/domain/reports/export-request';
import { getDayRange } from '@courier/domain/time/branch-time';
import ExcelJS from 'exceljs';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../database/database';
import { RECORD_TABLES } from '../database/tables';
import { createLimitError } from '../http/error-handler';
import { addWorksheet } from './add-worksheet';
import type { CellContext, ExportSheet } from './export-sheet';

/** A worksheet holds 1,048,576 rows. */
const MAX_ROW_COUNT = 1_000_000;
const PAGE_SIZE = 250;
/** Other requests and the compression of earlier rows advance only between event loop iterations. */
const ROWS_PER_ITERATION = 20;
const COLUMN_WIDTH = 20;

type ExportType = 'receipt' | 'ledgerEntry';

/** Pages by key through the rows that match any of `conditions`, each in the order of its own index. */
async function* readRows<Type extends ExportType>(
  database: Database,
  { type, timeField }: ExportSheet<Type>,
  conditions: RawBuilder<unknown>[],
): AsyncGenerator<RecordMap[Type]> {
  const key = sql`${sql.ref(timeField)}, id`;
  const pageClause = sql`order by ${key} limit ${PAGE_SIZE}`;
  let isAfterPage: RawBuilder<unknown> = sql`true`;
  for (;;) {
    const selects = conditions.map(
      (condition) =>
        sql`(select * from ${sql.table(RECORD_TABLES[type])} where ${condition} and ${isAfterPage} ${pageClause})`,
    );
    // The driver's objects for wide rows fill V8's old generation, and parsed JSON does not.
    const { rows } = await sql<{ json: string }>`
      select to_json(page)::text as json
      from (select * from (${sql.join(selects, sql` union `)}) matches ${pageClause}) page
      order by ${key}`.execute(database);
    let lastRow: RecordMap[Type] | undefined;
    for (const { json } of rows) {
      lastRow = JSON.parse(json) as RecordMap[Type];
      yield lastRow;
    }
    if (!lastRow || rows.length < PAGE_SIZE) return;
    isAfterPage = sql`(${key}) > (${lastRow[timeField]}, ${lastRow.id})`;
  }
}

async function createCellContext(
  database: Database,
  branch: Branch,
  { from, language }: ExportRequest,
): Promise<CellContext> {
  const names = await database
    .selectFrom('users')
    .select(['id', 'name'])
    .unionAll(database.selectFrom('branches').select(['id', 'code as name']))
    .execute();
  const namesById = new Map(names.map(({ id, name }) => [id, name]));
  const utcOffsetMs = Date.parse(from) - Date.parse(getDayRange(from, branch.timeZone).start);
  return {
    language,
    getName: (id) => namesById.get(id ?? '') ?? '',
    toLocalTime: (timestamp) => new Date(Date.parse(timestamp) + utcOffsetMs),
  };
}

async function writeWorkbook<Type extends ExportType>(
  stream: PassThrough,
  { columns }: ExportSheet<Type>,
  rows: AsyncIterable<RecordMap[Type]>,
  context: CellContext,
): Promise<void> {
  const workbook = new ExcelJS.stream.xlsx.WorkbookWriter({ stream, useStyles: true });
  const worksheetColumns = columns.map(([english, indonesian]) => ({
    header: context.language === 'en' ? english : indonesian,
    width: COLUMN_WIDTH,
  }));
  const worksheet = addWorksheet(workbook, 'Data', worksheetColumns);
  // ExcelJS caches a style by its identity, and otherwise serializes a new one for every cell.
  const timeStyle = { numFmt: 'yyyy-mm-dd hh:mm' };
  const plainStyle = {};
  const closing = new AbortController();
  stream.once('close', () => closing.abort());
  for await (const record of rows) {
    // ExcelJS ignores backpressure, and would buffer the whole sheet for a slow download.
    while (stream.writableNeedDrain) await once(stream, 'drain', { signal: closing.signal });
    if (stream.destroyed) return;
    const row = worksheet.addRow(columns.map(([, , getCell]) => getCell(record, context)));
    row.eachCell({ includeEmpty: true }, (cell) => {
      cell.style = cell.value instanceof Date ? timeStyle : plainStyle;
    });
    row.commit();
    if (row.number % ROWS_PER_ITERATION === 0) await setImmediate();
  }
  await workbook.commit();
}

/** Returns an XLSX stream of the branch's rows in the requested dates. Its memory use does not grow with them. */
export async function createExportStream<Type extends ExportType>(
  database: Database,
  branch: Branch,
  sheet: ExportSheet<Type>,
  request: ExportRequest,
): Promise<Readable> {
  const { start } = getDayRange(request.from, branch.timeZone);
  const { end } = getDayRange(request.to, branch.timeZone);
  const time = sql.ref(sheet.timeField);
  const conditions = sheet.branchFields.map(
    (field) => sql`${sql.ref(field)} = ${branch.id} and ${time} >= ${start} and ${time} < ${end}`,
  );
  const { rows: excessRows } = await sql`
    select from ${sql.table(RECORD_TABLES[sheet.type])} where ${sql.join(conditions, sql` or `)}
    offset ${MAX_ROW_COUNT} limit 1`.execute(database);
  if (excessRows.length > 0) throw createLimitError(`${MAX_ROW_COUNT} rows`);

  const context = await createCellContext(database, branch, request);
  const stream = new PassThrough();
  writeWorkbook(stream, sheet, readRows(database, sheet, conditions), context).catch(
    (error: Error) => stream.destroy(error),
  );
  return stream;
}
