import { queryCashDay } from '@courier/client/cash/cash-day';
import { queryHandoverCounts } from '@courier/client/cash/cash-overview';
import { queryOwedReceipts, queryOwedSenders } from '@courier/client/cash/payout-queries';
import { sendOnlineWrite } from '@courier/client/http/online-write';
import { awaitsRecovery, listReceiptAccounts } from '@courier/domain/cash/settlement';
import { getLocalDate } from '@courier/domain/time/branch-time';
import { AGENTS, SUPERVISORS } from './roles';

const MAX_PAYOUT_ATTEMPTS = 3;

function selectBalances(isIncluded) {
  return (session) =>
    session.listRecords('cashBalance', (balance) => isIncluded(balance, session.actor));
}

function selectDeclaredHandovers({ isOwn }) {
  return (session) =>
    session.listRecords(
      'handover',
      ({ status, fromUserId }) =>
        status === 'declared' && (fromUserId === session.actor.id) === isOwn,
    );
}

function declareHandover(session, { cashInHand }) {
  const { random } = session;
  const input = { handoverId: random.drawId(), declaredAmount: random.drawInteger(1, cashInHand) };
  return session.submitCommand('cash.declareHandover', input);
}

async function countHandover(session, handover, isUndeclared = false) {
  const { actor, random, world } = session;
  const { id: handoverId, fromUserId, declaredAmount } = handover;
  const countedAmount =
    world.wallets.findCountedAmount(handoverId) ??
    Math.max(0, declaredAmount + random.drawItem([0, 0, -5000, 1000]));
  const input = { handoverId, fromUserId, countedAmount, isUndeclared };
  const result = await session.submitCommand('cash.countHandover', input);
  const expectedAmount = isUndeclared ? countedAmount : declaredAmount;
  if (result.ok) world.wallets.recordHandover({ ...input, toUserId: actor.id, expectedAmount });
}

function countUndeclaredCash(session, { userId, cashInHand }) {
  const handover = { id: session.random.drawId(), fromUserId: userId, declaredAmount: cashInHand };
  return countHandover(session, handover, true);
}

async function recordDeposit(session, { userId, cashInHand }) {
  const { random, world } = session;
  const input = { entryId: random.drawId(), userId, amount: random.drawInteger(1, cashInHand) };
  const result = await session.submitCommand('cash.recordDeposit', input);
  if (result.ok) world.wallets.addMoney(userId, 'cash', -input.amount);
}

/** The debtor pays from private money: cash to the supervisor, or a transfer in their own name. */
async function recordRepayment(session, { userId, shortage }) {
  const { actor, random, world } = session;
  const method = random.drawItem(['cash', 'cash', 'transfer', 'waived']);
  const input = {
    entryId: random.drawId(),
    userId,
    method,
    amount: random.drawInteger(1, shortage),
  };
  const result = await session.submitCommand('cash.recordRepayment', input);
  if (result.ok)
    world.wallets.addMoney(method === 'cash' ? actor.id : userId, method, input.amount);
}

/** Records cash that changed hands without an entry or, at the door, waives a difference. */
async function correctCash(session, { userId }) {
  const { actor, random, world } = session;
  const receipt = random.drawItem(await session.listRecords('receipt'));
  const paidAt =
    receipt && random.drawItem([...listReceiptAccounts(receipt, actor.branchId), {}]).paidAt;
  const sign = random.drawItem([1, -1]);
  const input = {
    entryId: random.drawId(),
    userId,
    direction: sign > 0 ? 'add' : 'subtract',
    amount: random.drawInteger(1, 9000),
    method: paidAt === 'door' ? 'waived' : 'cash',
    reason: session.drawText(),
    receipt: paidAt && { receiptId: receipt.id, receiptNumber: receipt.number, paidAt },
  };
  const result = await session.submitCommand('cash.correct', input);
  if (result.ok) world.wallets.addMoney(userId, input.method, sign * input.amount);
}

async function closeDay(session) {
  const { account, actor, random } = session;
  const userId = actor.role === 'courier' ? actor.id : random.drawItem([actor.id, null]);
  const date = getLocalDate(session.now, account.branch.timeZone);
  const day = await session.readQuery(queryCashDay(account.branch, userId, date));
  if (!day.closing) await session.submitCommand('cash.closeDay', day.contents);
}

async function payOut(session, { senderPhone }) {
  const { account, actor, phone, random, world } = session;
  const receipts = await session.readQuery(queryOwedReceipts(actor.branchId, senderPhone));
  const body = {
    payoutId: random.drawId(),
    receiptIds: receipts.map(({ id }) => id),
    method: random.drawItem(['cash', 'transfer']),
    amount: receipts.reduce((sum, { codAmount }) => sum + codAmount, 0),
  };
  const envelope = { id: body.payoutId, name: 'cash.payOut', input: body };
  const user = phone.branch.users.find(({ id }) => id === actor.id);
  world.history.recordCommand(envelope, phone, user);
  for (let attempt = 1; attempt <= MAX_PAYOUT_ATTEMPTS; attempt++) {
    const result = await sendOnlineWrite(account, { method: 'POST', path: '/payouts', body });
    if (result.ok || result.failure.kind === 'refused') return;
  }
}

async function settleHandover(session, { id: handoverId }) {
  const counts = await session.readQuery(queryHandoverCounts(handoverId));
  const claimantIds = counts.map(({ userId }) => userId);
  const receiverId = session.random.drawItem(claimantIds);
  const input = { handoverId, receiverId, claimantIds, reason: session.drawText() };
  if (receiverId) await session.submitCommand('cash.settleHandover', input);
}

function recoverPayout(session, { id: receiptId, payoutId }) {
  const method = session.random.drawItem(['cash', 'transfer', 'waived']);
  const input = { receiptId, payoutId, method, reason: session.drawText() };
  return session.submitCommand('cash.recoverPayout', input);
}

export const CASH_ACTIONS = [
  {
    weight: 10,
    roles: SUPERVISORS,
    listTargets: (session) =>
      session.listRecords('handover', ({ status }) => status === 'disputed'),
    perform: settleHandover,
  },
  {
    weight: 10,
    roles: SUPERVISORS,
    listTargets: (session) =>
      session.listRecords(
        'receipt',
        (receipt) => receipt.originBranchId === session.actor.branchId && awaitsRecovery(receipt),
      ),
    perform: recoverPayout,
  },
  {
    weight: 0.8,
    listTargets: selectBalances(
      ({ userId, cashInHand }, { id }) => userId === id && cashInHand > 0,
    ),
    perform: declareHandover,
  },
  {
    weight: 0.7,
    listTargets: selectDeclaredHandovers({ isOwn: true }),
    perform: (session, { id }) =>
      session.submitCommand('cash.withdrawHandover', { handoverId: id }),
  },
  {
    weight: 5,
    roles: AGENTS,
    listTargets: selectDeclaredHandovers({ isOwn: false }),
    perform: countHandover,
  },
  {
    weight: 0.4,
    roles: AGENTS,
    listTargets: selectBalances(
      ({ userId, cashInHand }, { id }) => userId !== id && cashInHand > 0,
    ),
    perform: countUndeclaredCash,
  },
  {
    weight: 1,
    roles: SUPERVISORS,
    listTargets: selectBalances(({ cashInHand }) => cashInHand > 0),
    perform: recordDeposit,
  },
  {
    weight: 5,
    roles: SUPERVISORS,
    listTargets: selectBalances(({ shortage }) => shortage > 0),
    perform: recordRepayment,
  },
  {
    weight: 1,
    roles: SUPERVISORS,
    listTargets: (session) => session.listRecords('cashBalance'),
    perform: correctCash,
  },
  { weight: 0.3, perform: closeDay },
  {
    weight: 4,
    roles: AGENTS,
    listTargets: (session) => session.readQuery(queryOwedSenders(session.actor.branchId)),
    perform: payOut,
  },
];
