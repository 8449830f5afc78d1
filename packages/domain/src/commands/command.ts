import type * as z from 'zod';
import type { RecordQuery } from '../records/record-query';
import type { RecordBatch, RecordKey } from '../records/record-types';
import type { RecordReader } from '../records/working-set';
import type { Refusal, Refused } from '../refusals/refusal';
import type { Actor } from '../users/user';

/** What the phone or the server knows besides the command and the records. */
export interface CommandEnvironment {
  actor: Actor;
  /** The server's time. Null on a phone. */
  receivedAt: string | null;
  /** The highest sequence number reserved for the actor's branch. A phone passes `MAX_SEQUENCE`. */
  lastReservedSequence: number;
  /** True when the envelope has a `recovery` and, on the server, a restore happened recently. */
  precedesRestore?: boolean;
}

export interface CommandContext extends CommandEnvironment {
  commandId: string;
  /** When the user acted. */
  at: string;
  records: RecordReader;
}

/** A parcel that a command over many parcels listed and did not move. */
export interface SkippedParcel {
  receiptId: string;
  refusal: Refusal;
}

export interface Applied {
  ok: true;
  /** Whole records, each at most once. Records are never deleted, and only the server sets `revision`. */
  changes: RecordBatch;
  skipped: SkippedParcel[];
}

export type CommandResult = Applied | Refused;

export interface CommandDefinition<Schema extends z.ZodType = z.ZodType> {
  /** Incremented when a stored input of the previous version would no longer parse. */
  version: number;
  /** `create` when the command creates its first subject. */
  operation: 'create' | 'update';
  /** True for proof of delivery and for cash, which a user may never discard. */
  isEvidence?: boolean;
  /** True for a command over many parcels, which needs only its first subject to exist. */
  skipsParcels?: boolean;
  /** True for money, which is recorded even when the receipt that it is for does not exist. */
  isKeptWithoutSubjects?: boolean;
  /** True when it is not sent before the previous such command on its subject has a verdict. */
  waitsForPreviousVerdict?: boolean;
  schema: Schema;
  /** The records that the command is about, the main one first. They order the outbox. */
  listSubjects(input: z.output<Schema>): [RecordKey, ...RecordKey[]];
  /** Records that the command only reads and that an earlier outbox item may still have to create. */
  listPrerequisites?(input: z.output<Schema>): RecordKey[];
  /**
   * The records to load besides the subjects. It is called again after each load until it names
   * nothing new, so a query may depend on a loaded record.
   */
  listReads?(
    context: Pick<CommandContext, 'actor' | 'records'>,
    input: z.output<Schema>,
  ): RecordQuery[];
  run(context: CommandContext, input: z.output<Schema>): CommandResult;
}

export function defineCommand<Schema extends z.ZodType>(
  definition: CommandDefinition<Schema>,
): CommandDefinition<Schema> {
  return definition;
}

export function applyChanges(changes: RecordBatch, skipped: SkippedParcel[] = []): Applied {
  return { ok: true, changes, skipped };
}
