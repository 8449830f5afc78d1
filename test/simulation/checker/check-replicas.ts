// A replica is one user's database on one phone.
import assert from 'node:assert/strict';
import { checkColumns } from './check-columns';
import { RECORD_TABLES } from './server-state';

/** Each query counts rows that a fully synchronized replica does not have. */
const UNFINISHED_WORK_QUERIES = [
  'select count(*) from serverCopies',
  'select count(*) from localPhotos where transferredAt is null',
  'select count(*) from waitingScans join receipts using (number) where refusal is null',
];

export function isVisible({ id, role, branchId }, table, row) {
  switch (table) {
    case 'branches':
    case 'coverage':
      return true;
    case 'users':
    case 'pickups':
      return row.branchId === branchId;
    case 'tariffs':
    case 'receipts':
    case 'manifests':
    case 'manifestItems':
    case 'photos':
      return row.originBranchId === branchId || row.destinationBranchId === branchId;
    default:
      // The remaining tables hold cash, of which a courier sees only their own.
      return (
        row.branchId === branchId && (role !== 'courier' || (row.userId ?? row.fromUserId) === id)
      );
  }
}

/** The replica equals the server's view for its user and holds nothing else. `parseRecord` unpacks a `data` column. */
export function checkReplica(state, { phoneName, user, sqlite }, parseRecord) {
  const owner = `${user.authSubject} on ${phoneName}`;
  for (const [type, table] of Object.entries(RECORD_TABLES)) {
    const dataById = new Map(sqlite.prepare(`select id, data from ${table}`).raw().all());
    for (const row of state[table].filter((stored) => isVisible(user, table, stored))) {
      checkColumns(
        `${table}/${row.id} of ${owner}`,
        dataById.has(row.id) && parseRecord(type, dataById.get(row.id)),
        row,
      );
      dataById.delete(row.id);
    }
    assert(
      dataById.size === 0,
      `${owner} holds ${table} outside the server's view: ${[...dataById.keys()]}.`,
    );
  }
  for (const query of UNFINISHED_WORK_QUERIES) {
    const rowCount = sqlite.prepare(query).pluck().get();
    assert(rowCount === 0, `"${query}" is ${rowCount} for ${owner}, expected 0.`);
  }
  // This throws when the search index differs from the receipts.
  sqlite.exec("insert into receiptSearch (receiptSearch, rank) values ('integrity-check', 1)");
}
