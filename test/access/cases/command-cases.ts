import { BRANCH_CASES } from './branch-cases';
import { CASH_CASES } from './cash-cases';
import { MANIFEST_CASES } from './manifest-cases';
import { PICKUP_CASES } from './pickup-cases';
import { RECEIPT_CASES } from './receipt-cases';

/**
 * One case per command. `prepareInput(factory)` creates fresh records and returns a valid input that
 * changes them, and `permitted` lists the only users for whom the server applies that input.
 */
export const COMMAND_CASES = {
  ...RECEIPT_CASES,
  ...MANIFEST_CASES,
  ...PICKUP_CASES,
  ...CASH_CASES,
  ...BRANCH_CASES,
};
