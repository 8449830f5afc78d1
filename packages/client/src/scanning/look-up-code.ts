import type { ScannedCode } from '@courier/domain/numbers/label-code';
import { refuse } from '@courier/domain/refusals/refusal';
import { fetchReceiptByNumber, queryReceiptByNumber } from '../receipts/receipt-by-number';
import { queryRecords } from '../records/record-queries';
import type { Account } from '../session/account';
import type { ScanOutcome } from './scan';

/** `remote_receipt` exists on the server but not on this phone, as another branch's receipt does. */
export type CodeLookup =
  | { kind: 'receipt' | 'manifest'; id: string }
  | { kind: 'remote_receipt'; number: string }
  | { kind: 'failed'; outcome: ScanOutcome };

async function lookUpReceipt(account: Account, number: string): Promise<CodeLookup> {
  const receipt = await account.database.read(queryReceiptByNumber(number));
  if (receipt) return { kind: 'receipt', id: receipt.id };

  const result = await fetchReceiptByNumber(account, number);
  if (result.ok) return { kind: 'remote_receipt', number };
  return result.failure.kind === 'refused'
    ? { kind: 'failed', outcome: { kind: 'refused', number, refusal: result.failure.refusal } }
    : { kind: 'failed', outcome: { kind: 'not_on_phone', number } };
}

async function lookUpManifest(
  { database, syncStatus }: Account,
  code: string,
): Promise<CodeLookup> {
  const [manifest] = await database.read(queryRecords('manifest', 'where code = ?', [code]));
  if (manifest) return { kind: 'manifest', id: manifest.id };
  return syncStatus.getState().isOnline
    ? {
        kind: 'failed',
        outcome: { kind: 'refused', number: code, refusal: refuse('manifest_not_found').refusal },
      }
    : { kind: 'failed', outcome: { kind: 'not_on_phone', number: code } };
}

/** Finds the record that a scanned or typed code names. */
export async function lookUpCode(account: Account, code: ScannedCode): Promise<CodeLookup> {
  if (code.kind === 'mistyped')
    return { kind: 'failed', outcome: { kind: 'mistyped', number: code.text } };
  return code.kind === 'receipt'
    ? lookUpReceipt(account, code.text)
    : lookUpManifest(account, code.text);
}
