import { EFFECTS } from './effects';

/** The columns that the server's rows must have after the commands applied so far, each run once. */
export class Model {
  rowsByTable = new Map();
  /** `<receipt id> <status>` for each status that the receipt's timeline must contain. */
  requiredStatuses = new Set();
  /** A lost or handed-back mark may take these out of their manifest. */
  markedReceiptIds = new Set();
  voidedEventIds = new Set();
  handoverCounts = [];
  /** The money that changes hands only once the server has applied its command. */
  confirmedMovements = [];

  findRow(table, id) {
    return this.rowsByTable.get(table)?.get(id);
  }

  listRows(table) {
    return [...(this.rowsByTable.get(table)?.values() ?? [])];
  }

  /** A column whose value is undefined is not compared. */
  updateRow(table, id, columns) {
    if (!this.rowsByTable.has(table)) this.rowsByTable.set(table, new Map());
    this.rowsByTable.get(table).set(id, { ...this.findRow(table, id), id, ...columns });
  }

  listLoadedReceiptIds(manifestId) {
    return this.listRows('manifestItems')
      .filter((item) => item.manifestId === manifestId && item.exit !== 'removed')
      .map(({ receiptId }) => receiptId);
  }

  applyCommand(command) {
    EFFECTS[command.name](this, command.input, command);
  }
}
