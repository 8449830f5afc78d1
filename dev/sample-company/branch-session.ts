import type { CommandInput, CommandName } from '@courier/domain/commands/registry';
import { formatDocumentNumber, type DocumentKind } from '@courier/domain/numbers/document-number';
import type { RecordMap, RecordType } from '@courier/domain/records/record-types';
import type { Step } from '@courier/domain/status/step';
import type { Role } from '@courier/domain/users/user';
import { submitWithMoney } from '@courier/server/cash/submit-with-money';
import { selectRecords } from '@courier/server/records/read-records';
import type { ServerContext } from '@courier/server/server-context';
import { sql } from 'kysely';
import type { StaffedBranch } from './staffed-branch';

/** Leaves the start of the branch's first number block to fixed examples. */
const FIRST_SEQUENCE = 124;

/** Submits real commands as the staff of one branch, at the time that `context` reports. */
export class BranchSession {
  /** Selects the customers and the goods of the next receipt. */
  receiptCount: number;
  private nextSequence: number;

  /** `counterOffset` differs per branch, so that branches write different receipts and numbers. */
  constructor(
    readonly context: ServerContext,
    readonly branch: StaffedBranch,
    counterOffset: number,
  ) {
    this.receiptCount = counterOffset;
    this.nextSequence = FIRST_SEQUENCE + counterOffset;
  }

  submit<Name extends CommandName>(
    role: Role,
    name: Name,
    input: CommandInput<Name>,
  ): Promise<void> {
    const submission = { id: this.context.createId(), name, input };
    return submitWithMoney(this.context, this.branch.staff[role], submission);
  }

  takeNumber(kind: DocumentKind): string {
    return formatDocumentNumber(kind, this.branch.code, this.nextSequence++);
  }

  createStep(receiptId: string): Step {
    return { receiptId, eventId: this.context.createId() };
  }

  /** Lists the records of any branch whose fields equal those of `filter`. */
  listRecords<Type extends RecordType>(
    type: Type,
    filter: Partial<RecordMap[Type]>,
  ): Promise<RecordMap[Type][]> {
    const conditions = Object.entries(filter).map(
      ([field, value]) => sql`${sql.ref(field)} is not distinct from ${value}`,
    );
    return selectRecords(this.context.database, type, sql.join(conditions, sql` and `));
  }
}
