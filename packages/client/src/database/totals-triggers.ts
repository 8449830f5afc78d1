interface TotalsSource {
  table: string;
  /** Only rows in which this column is not null count. */
  column: string;
  /** Returns a statement that adds the values of `row`, multiplied by `sign`, to their totals. */
  buildStatement: (row: 'old' | 'new', sign: 1 | -1) => string;
}

/** Returns SQL for the timestamp at which an hour starts. A day consists of whole hours in WIB, WITA and WIT. */
export function truncateToHour(timestampSql: string): string {
  return `substr(${timestampSql}, 1, 13) || ':00:00.000Z'`;
}

/** Returns the triggers that keep a table of totals current through every change to `table`. */
export function listTotalsTriggers({ table, column, buildStatement }: TotalsSource): string[] {
  const addNewRow = buildStatement('new', 1);
  const subtractOldRow = buildStatement('old', -1);
  return [
    `create trigger ${table}Inserted after insert on ${table} when new.${column} is not null
      begin ${addNewRow}; end`,
    `create trigger ${table}Updated after update on ${table}
      when old.${column} is not null or new.${column} is not null
      begin ${subtractOldRow}; ${addNewRow}; end`,
    `create trigger ${table}Deleted after delete on ${table} when old.${column} is not null
      begin ${subtractOldRow}; end`,
  ];
}
