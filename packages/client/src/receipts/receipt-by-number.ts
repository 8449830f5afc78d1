import type { Receipt } from '@courier/domain/receipts/receipt';
import type { ReceiptSummary } from '@courier/domain/receipts/receipt-summary';
import type { LiveQuery } from '../database/database';
import type { RequestResult } from '../http/http-client';
import { selectRecords } from '../records/read-records';
import type { AccountContext } from '../session/account-context';

/** The user is waiting with a parcel or a customer, so a weak signal is soon reported as being offline. */
const LOOKUP_TIMEOUT_MS = 6_000;

/** Yields null when the phone does not hold the receipt. */
export function queryReceiptByNumber(number: string): LiveQuery<Receipt | null> {
  return {
    tables: ['receipts'],
    async run(reader): Promise<Receipt | null> {
      const [receipt] = await selectRecords(reader, 'receipt', 'where number = ?', [number]);
      return receipt ?? null;
    },
  };
}

/** The server sends only the summary of another branch's receipt. */
export type ReceiptLookup = RequestResult<Receipt | ReceiptSummary>;

export function fetchReceiptByNumber(
  { api }: AccountContext,
  number: string,
): Promise<ReceiptLookup> {
  return api.request({
    method: 'GET',
    path: `/receipts/by-number/${number}`,
    timeoutMs: LOOKUP_TIMEOUT_MS,
  });
}
