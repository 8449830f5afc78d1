import type { Manifest, ManifestType } from '@courier/domain/manifests/manifest';
import type { Receipt } from '@courier/domain/receipts/receipt';
import type { LiveQuery } from '../database/database';
import { JSON_LIST } from '../database/statements';
import type { SqlValue } from '../ports';
import { selectRecords, type WithSyncState } from '../records/read-records';
import { queryRecords } from '../records/record-queries';
import { selectProblemCounts, type ProblemCounts } from './manifest-parcels';

export interface NamedManifest extends WithSyncState<Manifest> {
  originName: string;
  /** The destination branch, or the courier of a delivery run. Null when that courier has left the branch. */
  targetName: string | null;
}

export type ListedManifest = NamedManifest & Partial<ProblemCounts>;

const VIEWS = {
  active: { condition: 'closedAt is null', sortColumn: 'createdAt', sortField: 'createdAt' },
  history: {
    condition: "closedAt is not null and data ->> 'deletedAt' is null",
    sortColumn: 'closedAt',
    sortField: 'arrivedAt',
  },
} as const;

export type ManifestView = keyof typeof VIEWS;

export const BRANCHES_BY_NAME = queryRecords('branch', "order by data ->> 'name'");
export const ACTIVE_COURIERS = queryRecords(
  'user',
  "where data ->> 'active' and data ->> 'role' = 'courier' order by (data ->> 'name') collate nocase",
);

function queryNamedManifests(clauses: string, parameters: SqlValue[]): LiveQuery<NamedManifest[]> {
  const query = queryRecords('manifest', clauses, parameters);
  return {
    tables: [...query.tables, 'branches', 'users'],
    async run(reader) {
      const manifests = await query.run(reader);
      const ids = JSON.stringify(
        manifests.flatMap((manifest) => [
          manifest.originBranchId,
          manifest.destinationBranchId,
          manifest.courierId,
        ]),
      );
      const [branches, users] = await Promise.all([
        selectRecords(reader, 'branch', `where id in ${JSON_LIST}`, [ids]),
        selectRecords(reader, 'user', `where id in ${JSON_LIST}`, [ids]),
      ]);
      const namesById = new Map<string | null, string>(
        [...branches, ...users].map(({ id, name }) => [id, name]),
      );
      return manifests.map((manifest) => ({
        ...manifest,
        originName: namesById.get(manifest.originBranchId) ?? '',
        targetName: namesById.get(manifest.destinationBranchId ?? manifest.courierId) ?? null,
      }));
    },
  };
}

/** Yields null for a manifest that is deleted or not on the phone. */
export function queryManifest(manifestId: string): LiveQuery<NamedManifest | null> {
  const query = queryNamedManifests("where id = ? and data ->> 'deletedAt' is null", [manifestId]);
  return { tables: query.tables, run: async (reader) => (await query.run(reader))[0] ?? null };
}

/** Selects the page that follows `lastManifest`: active ones by creation, arrived ones by arrival, latest first. */
export function queryManifestPage(
  view: ManifestView,
  lastManifest: Manifest | undefined,
  limit: number,
): LiveQuery<ListedManifest[]> {
  const { condition, sortColumn, sortField } = VIEWS[view];
  const cursor = lastManifest ? [lastManifest[sortField], lastManifest.id] : [];
  const query = queryNamedManifests(
    `where ${condition} ${lastManifest ? `and (${sortColumn}, id) < (?, ?)` : ''}
      order by ${sortColumn} desc, id desc limit ?`,
    [...cursor, limit],
  );
  return {
    tables: [...query.tables, 'manifestItems'],
    async run(reader) {
      const manifests = await query.run(reader);
      const problemCounts = await selectProblemCounts(
        reader,
        manifests.map(({ id }) => id),
      );
      return manifests.map((manifest, index) => ({ ...manifest, ...problemCounts[index] }));
    },
  };
}

/** Selects the branch's open manifests of `type` whose route suits `receipt`. */
export function queryOpenManifests(
  branchId: string,
  type: ManifestType,
  receipt: Receipt,
): LiveQuery<NamedManifest[]> {
  return queryNamedManifests(
    `where closedAt is null and data ->> 'status' = 'open' and data ->> 'originBranchId' = ?
      and data ->> 'destinationBranchId' is ? order by createdAt desc`,
    [branchId, type === 'outbound' ? receipt.destinationBranchId : null],
  );
}
