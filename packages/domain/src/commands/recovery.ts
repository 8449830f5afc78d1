// After the server is restored from a backup, phones resend their commands in any order. A command
// waits while work that it built on has not come back from another phone.
import { listCollectedDeliveries } from '../cash/reversal';
import { OUTCOME_STATUSES } from '../delivery/outcome';
import { listRecordKeys } from '../records/record-types';
import type { RecordReader } from '../records/working-set';
import { listEffectiveEvents } from '../status/status-rule';
import type { Step } from '../status/step';
import { DAY_MS } from '../time/branch-time';
import type { CommandResult } from './command';
import type { ParsedCommand } from './execution';
import type { ParsedInput } from './registry';

/** Phones keep acknowledged commands for this long, and the server waits as long for them. */
export const RECOVERY_PERIOD_MS = 7 * DAY_MS;

/** After this long, a command that can be applied without the missing work is applied. */
const COMPLETE_HISTORY_TIMEOUT_MS = DAY_MS;

function followsMissingEvent({ envelope }: ParsedCommand, records: RecordReader): boolean {
  const input = envelope.input as Partial<Step> & { parcels?: Step[] };
  return [input, ...(input.parcels ?? [])].some(
    ({ receiptId = '', afterEventId }) =>
      afterEventId !== undefined &&
      !records.find('receipt', receiptId)?.events.some(({ id }) => id === afterEventId),
  );
}

/** A step starts from the same event as an earlier outcome when that outcome was voided in between. */
function followsMissingVoid({ envelope }: ParsedCommand, records: RecordReader): boolean {
  const { receiptId = '', afterEventId, at = envelope.at } = envelope.input as Partial<Step>;
  const receipt = records.find('receipt', receiptId);
  return (receipt ? listEffectiveEvents(receipt) : []).some(
    (event) =>
      event.afterEventId === afterEventId &&
      event.at < at &&
      OUTCOME_STATUSES.some((status) => status === event.status),
  );
}

/** The void of an earlier delivery would reverse a collection that came back before its own delivery. */
function followsMissingDelivery({ envelope }: ParsedCommand, records: RecordReader): boolean {
  if (envelope.name !== 'cash.recordCollection') return false;
  const { receiptId, collectorId } = envelope.input as ParsedInput<'cash.recordCollection'>;
  const receipt = records.find('receipt', receiptId);
  return !receipt || listCollectedDeliveries(receipt, collectorId).length === 0;
}

function hasMissingSubject(
  { definition, envelope }: ParsedCommand,
  records: RecordReader,
): boolean {
  const subjects = definition
    .listSubjects(envelope.input)
    .slice(definition.operation === 'create' ? 1 : 0);
  return subjects.some(({ type, id }) => !records.find(type, id));
}

/** Tells whether a command from before a restore must wait. `records` does not include `result` yet. */
export function mustWaitForRecovery(
  command: ParsedCommand,
  records: RecordReader,
  result: CommandResult,
  timeSinceRestoreMs: number,
): boolean {
  const wasApplied = command.envelope.recovery === 'acknowledged';
  if (!result.ok)
    return (
      wasApplied || hasMissingSubject(command, records) || followsMissingEvent(command, records)
    );

  const isIncomplete =
    followsMissingEvent(command, records) ||
    followsMissingVoid(command, records) ||
    followsMissingDelivery(command, records) ||
    (command.definition.waitsWhileIneffective === true &&
      listRecordKeys(result.changes).length === 0) ||
    (wasApplied && result.skipped.length > 0) ||
    (command.definition.isKeptWithoutSubjects === true && hasMissingSubject(command, records));
  return isIncomplete && timeSinceRestoreMs < COMPLETE_HISTORY_TIMEOUT_MS;
}
