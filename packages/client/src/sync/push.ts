import {
  createRefusedVerdict,
  type PushReply,
  type PushRequest,
} from '@courier/domain/sync/protocol';
import { selectCount } from '../database/statements';
import { getRefusalCode, type RequestFailure } from '../http/http-client';
import { keepAcknowledgedCommands } from '../outbox/acknowledged-commands';
import { selectOutboxItems, type OutboxItem } from '../outbox/outbox-item';
import { rebase } from '../outbox/rebase';
import { selectBatch } from '../outbox/select-batch';
import { recordFailedAttempt, recordVerdicts } from '../outbox/update-items';
import type { AccountContext } from '../session/account-context';
import { SYNC_POSITION } from './sync-position';

/** Retires the commands and stores their records in one transaction. */
function storeReply(
  { database, actor, ports, serverClock }: AccountContext,
  batch: OutboxItem[],
  { verdicts, records }: PushReply,
): Promise<void> {
  return database.write(async (transaction) => {
    const appliedIds = batch
      .filter((_item, index) => verdicts[index]?.outcome === 'applied')
      .map(({ id }) => id);
    await keepAcknowledgedCommands(transaction, appliedIds, serverClock.getTime());
    await recordVerdicts(transaction, batch, verdicts, ports.clock.getTime());
    await rebase(transaction, actor, { records });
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
    return storeReply(context, batch, { verdicts: batch.map(() => verdict), records: {} });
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

/**
 * Pushes every due item, and returns whether a pull may follow. It may not while a command has no
 * answer, because the pull could bring the result over which that command would then be replayed.
 */
export async function pushOutbox(context: AccountContext): Promise<boolean> {
  const { database, api, ports } = context;
  for (;;) {
    const batch = selectBatch(
      await database.read({ run: selectOutboxItems }),
      ports.clock.getTime(),
    );
    if (batch.length === 0)
      return (await countUnansweredItems(context, { hasPushFailed: false })) === 0;

    const position = await database.read(SYNC_POSITION);
    const body: PushRequest = {
      epoch: position?.epoch,
      commands: batch.map(({ payload }) => payload),
    };
    const result = await api.request<PushReply>({ method: 'POST', path: '/sync/push', body });
    if (getRefusalCode(result) === 'epoch_changed') return true;
    if (!result.ok) {
      await storeFailure(context, batch, result.failure);
      return (await countUnansweredItems(context, { hasPushFailed: true })) === 0;
    }
    await storeReply(context, batch, result.body);
  }
}
