import { getItemState, getRunOutcome, type ItemState } from '@courier/domain/manifests/item-state';
import type { Manifest } from '@courier/domain/manifests/manifest';
import type { ManifestItem } from '@courier/domain/manifests/manifest-item';
import { getLatestPieceCount, type PieceCount } from '@courier/domain/manifests/piece-count';
import type { Receipt } from '@courier/domain/receipts/receipt';
import { RECEIPT_STATUSES } from '@courier/domain/status/status-event';
import { hasReachedDestination } from '@courier/domain/status/status-rule';
import type { LiveQuery, SqlReader } from '../database/database';
import { JSON_LIST, selectCount } from '../database/statements';
import { selectRecords } from '../records/read-records';

export interface ManifestParcel {
  manifest: Manifest;
  item: ManifestItem;
  receipt: Receipt;
  state: ItemState;
  pieceCount: PieceCount;
}

const TABLES = ['manifests', 'manifestItems', 'receipts'];

const UNDELIVERED_STATES: ItemState[] = ['failed', 'brought_back'];

const ARRIVED_STATUSES = RECEIPT_STATUSES.filter(hasReachedDestination).map(
  (status) => `'${status}'`,
);
const HAS_ARRIVED = `exists (select 1 from receipts
  where receipts.id = receiptId and status in (${ARRIVED_STATUSES.join()}))`;

/** Spares reading the timelines of most parcels of a run. Its parameter is the manifest's id. */
const WAS_DELIVERED_ON_RUN = `exists (select 1 from receipts, json_each(deliveryAttempts)
  where receipts.id = receiptId and value ->> 'isDelivered' and value ->> 'at' between addedAt
    and (select coalesce(data ->> 'arrivedAt', '9999') from manifests where id = ?))`;

const IS_SHORT_LOADED = "json_array_length(data, '$.loadedPieces') < data ->> 'pieceCount'";
/** A superset of the short counts. It has a partial index, so that counting them reads no other item. */
const MAY_BE_SHORT = `data ->> 'pieceCount' > 1
  and json_array_length(data, '$.arrivedPieces') < data ->> 'pieceCount'
  and (exit is not null or ${IS_SHORT_LOADED})`;

export const SHORT_ITEMS_INDEX = `create index shortItems on manifestItems (manifestId, addedAt, receiptId) where ${MAY_BE_SHORT}`;

const FILTER_CONDITIONS = {
  all: 'true',
  unscanned: 'exit is null',
  scanned: `exit is not null and ${HAS_ARRIVED}`,
  missing: `exit = 'manifest_arrived' and not ${HAS_ARRIVED}`,
  undelivered: `receiptId in ${JSON_LIST}`,
  short: `${MAY_BE_SHORT} and (${IS_SHORT_LOADED} or (data ->> 'destinationBranchId' is not null and ${HAS_ARRIVED}))`,
};

export type ParcelFilter = keyof typeof FILTER_CONDITIONS;
export type ParcelCounts = Partial<Record<ParcelFilter, number>>;

function buildWhereClause(filter: ParcelFilter, manifestIdSql = '?'): string {
  const indexName = filter === 'short' ? 'shortItems' : 'itemsByManifest';
  return `indexed by ${indexName} where manifestId = ${manifestIdSql} and exit is not 'removed' and ${FILTER_CONDITIONS[filter]}`;
}

async function joinReceipts(
  reader: SqlReader,
  manifestId: string,
  items: ManifestItem[],
): Promise<ManifestParcel[]> {
  const receiptIds = JSON.stringify(items.map(({ receiptId }) => receiptId));
  const [[manifest], receipts] = await Promise.all([
    selectRecords(reader, 'manifest', 'where id = ?', [manifestId]),
    selectRecords(reader, 'receipt', `where id in ${JSON_LIST}`, [receiptIds]),
  ]);
  const receiptsById = new Map(receipts.map((receipt) => [receipt.id, receipt]));
  return items.flatMap((item) => {
    const receipt = receiptsById.get(item.receiptId);
    if (!manifest || !receipt) return [];
    const state = getItemState(manifest, item, receipt);
    return [{ manifest, item, receipt, state, pieceCount: getLatestPieceCount(item, state) }];
  });
}

/** Lists the parameters of `buildWhereClause`. SQL cannot read a timeline, so `undelivered` takes its receipt ids. */
async function listFilterParameters(
  reader: SqlReader,
  manifestId: string,
  filter: ParcelFilter,
): Promise<string[]> {
  if (filter !== 'undelivered') return [manifestId];
  const items = await selectRecords(
    reader,
    'manifestItem',
    `${buildWhereClause('all')} and not ${WAS_DELIVERED_ON_RUN}`,
    [manifestId, manifestId],
  );
  const receiptIds = (await joinReceipts(reader, manifestId, items))
    .filter(({ manifest, item, receipt }) =>
      UNDELIVERED_STATES.includes(getRunOutcome(manifest, item, receipt)),
    )
    .map(({ item }) => item.receiptId);
  return [manifestId, JSON.stringify(receiptIds)];
}

/** Selects the parcels that have not left the manifest. */
export async function selectLiveParcels(
  reader: SqlReader,
  manifestId: string,
): Promise<ManifestParcel[]> {
  const items = await selectRecords(reader, 'manifestItem', buildWhereClause('unscanned'), [
    manifestId,
  ]);
  return joinReceipts(reader, manifestId, items);
}

/** Selects the page that follows `lastParcel`, with the parcel that was added last first. */
export function queryParcelPage(
  manifestId: string,
  filter: ParcelFilter,
  lastParcel: ManifestParcel | undefined,
  limit: number,
): LiveQuery<ManifestParcel[]> {
  const cursor = lastParcel ? [lastParcel.item.addedAt, lastParcel.item.receiptId] : [];
  const clauses = `${buildWhereClause(filter)} ${lastParcel ? 'and (addedAt, receiptId) < (?, ?)' : ''}
    order by addedAt desc, receiptId desc limit ?`;
  return {
    tables: TABLES,
    async run(reader) {
      const items = await selectRecords(reader, 'manifestItem', clauses, [
        ...(await listFilterParameters(reader, manifestId, filter)),
        ...cursor,
        limit,
      ]);
      return joinReceipts(reader, manifestId, items);
    },
  };
}

export function queryParcelCounts(
  manifestId: string,
  filters: readonly ParcelFilter[],
): LiveQuery<ParcelCounts> {
  return {
    tables: TABLES,
    async run(reader) {
      const counts: ParcelCounts = {};
      for (const filter of filters) {
        const sql = `select count(*) as count from manifestItems ${buildWhereClause(filter)}`;
        const parameters = await listFilterParameters(reader, manifestId, filter);
        counts[filter] = await selectCount(reader, sql, parameters);
      }
      return counts;
    },
  };
}

export interface ProblemCounts {
  missingCount: number;
  shortCount: number;
}

/** Returns one row for each of `manifestIds`, in order. */
export function selectProblemCounts(
  reader: SqlReader,
  manifestIds: string[],
): Promise<ProblemCounts[]> {
  return reader.select<ProblemCounts>(
    `select
      (select count(*) from manifestItems ${buildWhereClause('missing', 'ids.value')}) as missingCount,
      (select count(*) from manifestItems ${buildWhereClause('short', 'ids.value')}) as shortCount
    from json_each(?) ids order by ids.key`,
    [JSON.stringify(manifestIds)],
  );
}
