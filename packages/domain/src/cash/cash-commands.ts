import { closeDay } from './close-day';
import { correctCash } from './correct-cash';
import { countHandover } from './count-handover';
import { declareHandover } from './declare-handover';
import { payOut } from './pay-out';
import { recordCollection } from './record-collection';
import { recordDeposit } from './record-deposit';
import { recordPayment } from './record-payment';
import { recordRepayment } from './record-repayment';
import { recoverPayout } from './recover-payout';
import { settleHandover } from './settle-handover';
import { withdrawHandover } from './withdraw-handover';

export const CASH_COMMANDS = {
  'cash.recordPayment': recordPayment,
  'cash.recordCollection': recordCollection,
  'cash.correct': correctCash,
  'cash.declareHandover': declareHandover,
  'cash.withdrawHandover': withdrawHandover,
  'cash.countHandover': countHandover,
  'cash.settleHandover': settleHandover,
  'cash.recordDeposit': recordDeposit,
  'cash.recordRepayment': recordRepayment,
  'cash.closeDay': closeDay,
  'cash.payOut': payOut,
  'cash.recoverPayout': recoverPayout,
};
