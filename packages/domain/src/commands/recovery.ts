// After the server is restored from a backup, phones resend their commands in any order. Each change
// raises a record's revision by one, so a command that waits for the revisions which it first ran on
// runs after the same commands as before.
import * as z from 'zod';
import { queryByField, type RecordQuery } from '../records/record-query';
import { formatRecordKey, type RecordBatch, type RecordType } from '../records/record-types';
import type { WorkingSet } from '../records/working-set';
import { DAY_MS } from '../time/branch-time';
import { idField } from '../validation/fields';

/** Phones keep acknowledged commands for this long, and the server waits as long for them. */
export const RECOVERY_PERIOD_MS = 7 * DAY_MS;

export const MAX_BASE_REVISION_COUNT = 10_000;

const baseRevisionSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.enum(['tariff', 'pickup', 'manifest', 'receipt', 'handover', 'ledgerEntry']),
    id: idField,
    revision: z.int32(),
  }),
  z.object({
    type: z.enum(['coverage', 'manifestItem']),
    id: z.string().regex(/^[ -~]{1,100}$/),
    revision: z.int32(),
    /** The branch that covered the city. A resent receipt keeps it. */
    branchId: idField.optional(),
  }),
]);

/** A command's position in the history from before a restore. */
export const recoverySchema = z.object({
  /** When the server applied the command. Absent when the phone had no verdict. */
  appliedAt: z.iso.datetime({ precision: 3 }).startsWith('2').optional(),
  baseRevisions: z.array(baseRevisionSchema).max(MAX_BASE_REVISION_COUNT),
});

export type BaseRevision = z.output<typeof baseRevisionSchema>;
export type Recovery = z.output<typeof recoverySchema>;

/**
 * Branches and users change online only, so no phone brings their revisions back. A cash balance is
 * a sum, which no order changes. Records of the remaining types never change.
 */
const ORDERED_TYPES = new Set<RecordType>(
  baseRevisionSchema.options.flatMap(({ shape }) => shape.type.options),
);

function isOrderedType(type: RecordType): type is BaseRevision['type'] {
  return ORDERED_TYPES.has(type);
}

/** Lists the revisions that a command with `queries` ran on. `records` does not include `changes` yet. */
export function listBaseRevisions(
  queries: RecordQuery[],
  records: WorkingSet,
  changes: RecordBatch,
): BaseRevision[] {
  const revisionsByKey = new Map<string, BaseRevision>();
  // A price from a lost tariff version stands, so a command waits only for the tariffs of a city whose tariffs it changes.
  const tariffQueries = (changes.tariff ?? []).map(({ destinationCity }) =>
    queryByField('tariff', 'destinationCity', destinationCity),
  );
  for (const query of [...queries.filter(({ type }) => type !== 'tariff'), ...tariffQueries]) {
    const { type } = query;
    if (!isOrderedType(type)) continue;
    for (const { id, revision } of records.listMatches(query)) {
      const branchId = type === 'coverage' && records.find(type, id)?.branchId;
      revisionsByKey.set(
        formatRecordKey({ type, id }),
        branchId ? { type, id, revision, branchId } : { type, id, revision },
      );
    }
  }
  return [...revisionsByKey.values()];
}
