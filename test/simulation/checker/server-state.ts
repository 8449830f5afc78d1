/** The table of each record type. It has the same name on the server and on a phone. */
export const RECORD_TABLES = {
  branch: 'branches',
  user: 'users',
  coverage: 'coverage',
  tariff: 'tariffs',
  pickup: 'pickups',
  manifest: 'manifests',
  receipt: 'receipts',
  manifestItem: 'manifestItems',
  photo: 'photos',
  handover: 'handovers',
  payout: 'payouts',
  cashBalance: 'cashBalances',
  ledgerEntry: 'ledgerEntries',
  closing: 'closings',
};

function normalizeTimestamp(_key, value) {
  const isTimestamp = typeof value === 'string' && value.endsWith('+00:00');
  return isTimestamp ? new Date(value).toISOString() : value;
}

/** Reads every row by table name. Each receipt also gets its `events` and `remarks`. */
export async function readServerState(selectRows) {
  async function readTable(table, order) {
    const [{ json }] = await selectRows(
      `select coalesce(json_agg(stored order by ${order}), '[]')::text as json from "${table}" stored`,
    );
    return JSON.parse(json, normalizeTimestamp);
  }

  const state = {};
  for (const table of Object.values(RECORD_TABLES)) state[table] = await readTable(table, 'id');
  for (const table of ['statusEvents', 'remarks']) state[table] = await readTable(table, 'at, id');
  for (const receipt of state.receipts) {
    receipt.events = state.statusEvents.filter(({ receiptId }) => receiptId === receipt.id);
    receipt.remarks = state.remarks.filter(({ receiptId }) => receiptId === receipt.id);
  }
  return state;
}
