// The checks that run on every reply of the server, while the faults are still active.
import assert from 'node:assert/strict';
import { checkStatus } from './check-invariants';
import { isVisible } from './check-replicas';
import { checkRefusal } from './refusal-reasons';
import { RECORD_TABLES } from './server-state';

async function checkVerdict(context, command, { outcome, refusal, skipped = [] }) {
  const { history, model, trace, getCurrentUser } = context;
  if (outcome !== 'applied' && outcome !== 'refused') return;
  history.unsentCommands.delete(command);
  if (history.appliedCommands.has(command)) {
    assert(
      !refusal,
      `${command.label} was applied, and its repeat was refused with ${refusal?.code}.`,
    );
    return;
  }
  if (refusal) {
    trace.addCountedEntry('refusals', refusal.code, command.label);
    await checkRefusal(context, command, refusal);
    command.refusalCodes.add(refusal.code);
    return;
  }
  for (const parcel of skipped) {
    trace.addCountedEntry('refusals', parcel.refusal.code, command.label);
    await checkRefusal(context, command, parcel.refusal, parcel.receiptId);
  }
  command.skippedReceiptIds = skipped.map(({ receiptId }) => receiptId);
  command.roleOnServer = getCurrentUser(command.user.id).role;
  history.appliedCommands.add(command);
  model.applyCommand(command);
}

/** After a restore, a push also runs other phones' waiting commands, each in its own transaction. */
async function checkReplayedCommands(context) {
  const { history, selectRows } = context;
  const unappliedIds = [...history.resentCommands]
    .filter((command) => !history.appliedCommands.has(command))
    .map(({ id }) => id);
  if (unappliedIds.length === 0) return;
  const rows = await selectRows(
    'select id, skipped from "appliedCommands" where id = any($1) order by xmin::text::bigint, array_position($1, id)',
    [unappliedIds],
  );
  for (const { id, skipped } of rows) {
    const verdict = { outcome: 'applied', skipped: skipped ?? [] };
    await checkVerdict(context, history.commandsById.get(id), verdict);
  }
}

async function checkPush(context, request, verdicts = []) {
  const { commandsById, resentCommands } = context.history;
  const envelopes = JSON.parse(request.body).commands;
  for (const { id, recovery } of envelopes) if (recovery) resentCommands.add(commandsById.get(id));
  await checkReplayedCommands(context);
  for (const [index, verdict] of verdicts.entries())
    await checkVerdict(context, commandsById.get(envelopes[index].id), verdict);
}

function checkRecords({ history, getCurrentUser }, request, records) {
  const accessToken = request.headers.authorization.replace('Bearer ', '');
  const user = getCurrentUser(history.userIdsByToken.get(accessToken));
  for (const [type, list] of Object.entries(records)) {
    const leaked = list.find((record) => !isVisible(user, RECORD_TABLES[type], record));
    assert(!leaked, `${request.path} sent ${type} ${leaked?.id} to ${user.authSubject}.`);
  }
  for (const receipt of records.receipt ?? []) checkStatus(receipt);
}

/** A stale copy of a refresh request counts as token reuse and ends the session. A lost reply must not. */
function checkEndedSession({ history }, request) {
  const userId = history.userIdsByToken.get(JSON.parse(request.body).refreshToken);
  if (!request.isAwaited()) history.revokedUserIds.add(userId);
  assert(
    history.revokedUserIds.has(userId),
    `${request.phone.name} was signed out without a cause.`,
  );
}

export async function checkExchange(context, request, { status, body, records }) {
  const { commandsById, userIdsByToken } = context.history;
  if (request.path === '/auth/refresh' && status === 401) checkEndedSession(context, request);
  if (request.path === '/payouts' && status === 409)
    context.trace.addCountedEntry('refusals', body.code, request.phone.name);
  if (request.path === '/sync/push') await checkPush(context, request, body.verdicts);
  if (status !== 200) return;

  if (body.accessToken)
    userIdsByToken.set(body.accessToken, body.profile.id).set(body.refreshToken, body.profile.id);
  if (request.path === '/payouts')
    await checkVerdict(context, commandsById.get(body.id), { outcome: 'applied' });
  if (body.records || body.page) checkRecords(context, request, records);
}
