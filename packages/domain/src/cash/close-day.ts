import * as z from 'zod';
import { applyChanges, defineCommand } from '../commands/command';
import { documentNumberField } from '../numbers/new-number';
import { checkPermission } from '../permissions/permissions';
import { queryById } from '../records/record-query';
import { refuse, refuseFields } from '../refusals/refusal';
import { getLocalDate } from '../time/branch-time';
import { dateField, idField } from '../validation/fields';
import { getClosingId } from './closing';
import { checkCashHolder, queryCashHolder } from './post-entries';

const MAX_ENTRY_COUNT = 30_000;
const MAX_LINE_COUNT = 2000;

const receiptLinesField = z
  .array(z.object({ receiptId: idField, number: documentNumberField, amount: z.int() }))
  .max(MAX_LINE_COUNT);

/** Stores a day as the user saw it, so that work which syncs later cannot change it. It moves no money. */
export const closeDay = defineCommand({
  version: 1,
  operation: 'create',
  schema: z.object({
    branchId: idField,
    userId: idField.nullable(),
    date: dateField,
    openingBalance: z.int(),
    entryIds: z.array(idField).max(MAX_ENTRY_COUNT),
    cancellations: receiptLinesField,
    overrides: receiptLinesField,
  }),
  listSubjects: (input) => [{ type: 'closing', id: getClosingId(input) }],
  listReads: ({ actor }, { userId }) => [
    queryById('branch', actor.branchId),
    ...queryCashHolder(actor, userId ?? actor.id),
  ],
  run(context, input) {
    const { actor, records, at, receivedAt } = context;
    const refused =
      checkPermission(actor, 'handleCash', input) ??
      checkCashHolder(context, input.userId ?? actor.id);
    if (refused) return refused;
    const branch = records.find('branch', actor.branchId);
    if (!branch) return refuse('branch_not_found');
    if (input.date > getLocalDate(receivedAt ?? at, branch.timeZone))
      return refuseFields({ date: 'invalid' });
    const id = getClosingId(input);
    if (records.find('closing', id)) return refuse('day_closed');
    return applyChanges({
      closing: [{ id, revision: 0, ...input, closedBy: actor.id, closedAt: at }],
    });
  },
});
