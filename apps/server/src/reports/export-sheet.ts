import type { RecordMap } from '@courier/domain/records/record-types';
import type { Language } from '@courier/domain/users/user';

export interface CellContext {
  language: Language;
  /** Returns the name of a user or the code of a branch. */
  getName: (id: string | null) => string;
  /** A spreadsheet has no time zones, so this returns a date whose UTC fields are the branch's time. */
  toLocalTime: (timestamp: string) => Date;
}

export type Column<Row> = [
  englishHeader: string,
  indonesianHeader: string,
  getCell: (row: Row, context: CellContext) => string | number | Date | null,
];

export interface ExportSheet<Type extends 'receipt' | 'ledgerEntry'> {
  type: Type;
  /** A record is exported to the branch in any of these columns. Each has an index with `timeField` and the id. */
  branchFields: string[];
  timeField: keyof RecordMap[Type] & string;
  columns: Column<RecordMap[Type]>[];
}
