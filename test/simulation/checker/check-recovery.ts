import assert from 'node:assert/strict';

/** The columns that hold, or are capped by, the time at which the server received a command. */
const RECEIVE_TIME_COLUMNS = ['at', 'receivedAt', 'closedAt', 'exitedAt', 'uploadedAt'];

/** A receipt's timeline is compared in its own tables. */
const IGNORED_COLUMNS = [...RECEIVE_TIME_COLUMNS, 'events', 'remarks'];

/** The operator's account edits raise the revisions of users. */
const IGNORED_TABLES = ['users'];

function listComparableRows(state) {
  return Object.entries(state)
    .filter(([table]) => !IGNORED_TABLES.includes(table))
    .flatMap(([table, rows]) =>
      rows.map((row) => {
        const columns = Object.entries(row).filter(([name]) => !IGNORED_COLUMNS.includes(name));
        return [`${table}/${row.id}`, Object.fromEntries(columns)];
      }),
    );
}

/** Without newer work to conflict with, every command that a restore removed is applied again. */
export function checkRecoveredCommands({ commandsLostInRestore, appliedCommands }) {
  for (const command of commandsLostInRestore)
    assert(appliedCommands.has(command), `${command.label} did not come back after the restore.`);
}

export function checkRecoveredRows(state, formerState) {
  const rowsByKey = new Map(listComparableRows(state));
  for (const [key, formerRow] of listComparableRows(formerState)) {
    const row = { key, ...rowsByKey.get(key) };
    // Coverage can come back before a receipt that was edited away from its city while it had none.
    row.formerDestinationBranchIds &&= row.formerDestinationBranchIds.filter((id) =>
      formerRow.formerDestinationBranchIds.includes(id),
    );
    assert.deepEqual(row, { key, ...formerRow });
  }
}
