import type { ScannedCode } from '@courier/domain/numbers/label-code';
import { refuse } from '@courier/domain/refusals/refusal';
import { queryRecords } from '../records/record-queries';
import type { Account } from '../session/account';
import type { ScanOutcome } from './scan';

/** The user is holding a parcel to the camera, so a weak signal is soon reported as being offline. */
const LOOKUP_TIMEOUT_MS = 6_000;

/** `remote_receipt` exists on the server but not on this phone, as another branch's receipt does. */
export type CodeLookup =
  | { kind: 'receipt' | 'manifest'; id: string }
  | { kind: 'remote_receipt'; number: string }
  | { kind: 'failed'; outcome: ScanOutcome };

async function lookUpReceipt({ database, api }: Account, number: string): Promise<CodeLookup> {
  const [receipt] = await database.read(queryRecords('receipt', 'where number = ?', [number]));
  if (receipt) return { kind: 'receipt', id: receipt.id };

  const result = await api.request({
    method: 'GET',
    path: `/receipts/by-number/${number}`,
    timeoutMs: LOOKUP_TIMEOUT_MS,
  });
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
