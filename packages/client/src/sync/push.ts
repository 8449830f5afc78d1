import { WorkingSet } from '@courier/domain/records/working-set';
import {
  createRefusedVerdict,
  type PushReply,
  type PushRequest,
} from '@courier/domain/sync/protocol';
import { decodeBatch } from '@courier/domain/sync/record-columns';
import { selectCount } from '../database/statements';
import type { RequestFailure } from '../http/http-client';
import { keepAcknowledgedCommands } from '../outbox/acknowledged-commands';
import { markUnsentCommands } from '../outbox/mark-unsent-commands';
import { selectOutboxItems, type OutboxItem } from '../outbox/outbox-item';
import { rebaseOutbox } from '../outbox/rebase';
import { selectBatch } from '../outbox/select-batch';
import { recordFailedAttempt, recordVerdicts } from '../outbox/update-items';
import type { AccountContext } from '../session/account-context';
import { SYNC_POSITION, updateSyncPosition } from './sync-position';

/** Storing a reply replays the rest of the outbox, so replies that arrive within this long are stored together. */
const REPLY_GROUPING_MS = 2000;

interface AnsweredBatch {
  batch: OutboxItem[];
  reply: PushReply;
}

interface SentBatches {
  answeredBatches: AnsweredBatch[];
  failedBatch?: { batch: OutboxItem[]; failure: RequestFailure };
}

/** Retires the commands and stores their records in one transaction. */
async function storeReplies(
  { database, actor, ports, serverClock }: AccountContext,
  answeredBatches: AnsweredBatch[],
): Promise<void> {
  if (answeredBatches.length === 0) return;
  await database.write(async (transaction) => {
    const records = new WorkingSet();
    for (const { batch, reply } of answeredBatches) {
      const envelopes = batch.flatMap(({ payload }, index) => {
        const recovery = reply.recoveries[index];
        return recovery ? [{ ...payload, recovery }] : [];
      });
      await keepAcknowledgedCommands(transaction, envelopes, serverClock.getTime());
      await recordVerdicts(transaction, batch, reply.verdicts, ports.clock.getTime());
      records.applyChanges(decodeBatch(reply.records));
      if (reply.cursor) await updateSyncPosition(transaction, { cursor: reply.cursor });
    }
    await rebaseOutbox(transaction, actor, { records: records.toBatch() });
  });
}

async function storeFailure(
  context: AccountContext,
  batch: OutboxItem[],
  failure: RequestFailure,
): Promise<void> {
  const { database, api, ports } = context;
  if (api.isClosed || api.state.getState().accessProblem) return;
  if (failure.kind === 'refused' && failure.refusal.code !== 'rate_limited') {
    const verdict = createRefusedVerdict(failure.refusal);
    const reply = { verdicts: batch.map(() => verdict), recoveries: [], records: {} };
    return storeReplies(context, [{ batch, reply }]);
  }
  // Time offline spends no attempts.
  if (!ports.isConnected.get()) return;
  await database.write(async (transaction) => {
    for (const item of batch)
      await recordFailedAttempt(transaction, item, failure, ports.clock.getTime());
  });
}

/** Counts the items still being retried that the server may have applied without the phone knowing. */
function countUnansweredItems(
  { database }: AccountContext,
  { hasPushFailed }: { hasPushFailed: boolean },
): Promise<number> {
  const condition = hasPushFailed
    ? 'true'
    : "lastError ->> 'kind' in ('unreachable', 'server_error')";
  return database.read({
    run: (reader) =>
      selectCount(
        reader,
        `select count(*) as count from outbox where state = 'pending' and ${condition}`,
      ),
  });
}

/** Reads the outbox while the phone still shows records from before a restore. */
function readMarkedItems({ database, actor }: AccountContext): Promise<OutboxItem[]> {
  return database.write(async (transaction) => {
    await markUnsentCommands(transaction, actor);
    return selectOutboxItems(transaction);
  });
}

/** Sends due batches until one is not wholly applied, since its verdicts decide what may follow it. */
async function sendBatches(context: AccountContext): Promise<SentBatches> {
  const { database, api, ports, actor } = context;
  const startTimeMs = ports.clock.getTime();
  const position = await database.read(SYNC_POSITION);
  const unsentItems = new Set(
    await (position?.isResending
      ? readMarkedItems(context)
      : database.read({ run: selectOutboxItems })),
  );
  const answeredBatches: AnsweredBatch[] = [];
  let cursor = position?.cursor;
  do {
    const batch = selectBatch([...unsentItems], ports.clock.getTime());
    if (batch.length === 0) break;
    const body: PushRequest = {
      epoch: position?.epoch,
      assignment: { role: actor.role, branchId: actor.branchId },
      cursor,
      commands: batch.map(({ payload }) => payload),
    };
    // With only this batch left to replay, the earlier replies are stored while the server runs it.
    const storedBatches = batch.length === unsentItems.size ? answeredBatches.splice(0) : [];
    const [result] = await Promise.all([
      api.request<PushReply>({ method: 'POST', path: '/sync/push', body }),
      storeReplies(context, storedBatches),
    ]);
    if (!result.ok) return { answeredBatches, failedBatch: { batch, failure: result.failure } };

    answeredBatches.push({ batch, reply: result.body });
    cursor = result.body.cursor;
    if (result.body.verdicts.some((verdict) => verdict.outcome !== 'applied' || verdict.skipped))
      break;
    for (const item of batch) unsentItems.delete(item);
  } while (ports.clock.getTime() - startTimeMs < REPLY_GROUPING_MS);
  return { answeredBatches };
}

export interface PushOutcome {
  /** False while a command has no answer: a pull could bring the result over which it would be replayed. */
  canPull: boolean;
  /** The phone's cursor, when the last reply found it at the feed's head. */
  headCursor?: string;
}

/** Pushes every due item. */
export async function pushOutbox(context: AccountContext): Promise<PushOutcome> {
  let headCursor: string | undefined;
  for (;;) {
    const { answeredBatches, failedBatch } = await sendBatches(context);
    await storeReplies(context, answeredBatches);
    if (failedBatch) {
      const { batch, failure } = failedBatch;
      if (failure.kind === 'refused' && failure.refusal.code === 'epoch_changed')
        return { canPull: true };
      await storeFailure(context, batch, failure);
      return { canPull: (await countUnansweredItems(context, { hasPushFailed: true })) === 0 };
    }
    if (answeredBatches.length === 0) {
      const unansweredCount = await countUnansweredItems(context, { hasPushFailed: false });
      return { canPull: unansweredCount === 0, headCursor };
    }
    headCursor = answeredBatches.at(-1)?.reply.cursor;
  }
}
