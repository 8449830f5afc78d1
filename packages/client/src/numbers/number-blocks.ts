import { formatDocumentNumber, type DocumentKind } from '@courier/domain/numbers/document-number';
import type { NumberBlock, ReserveBlockRequest } from '@courier/domain/numbers/number-block';
import { RefusalError, refuse } from '@courier/domain/refusals/refusal';
import type { LiveQuery, Transaction } from '../database/database';
import { defineSetting } from '../database/settings';
import { selectCount } from '../database/statements';
import type { RequestResult } from '../http/http-client';
import type { AccountContext } from '../session/account-context';

/** Kept until the reply is stored, so that a lost reply wastes no block. */
const RESERVATION = defineSetting<{ id: string; installId: string }>('reservation');

export function queryNumbersLeft(branchId: string): LiveQuery<number> {
  return {
    tables: ['numberBlocks'],
    run: (reader) =>
      selectCount(
        reader,
        'select sum(last - next + 1) as count from numberBlocks where branchId = ?',
        [branchId],
      ),
  };
}

/** Drops the blocks of a database that was restored from another phone, which may still use them. */
export async function dropForeignBlocks(
  { getInstallId }: AccountContext,
  transaction: Transaction,
): Promise<void> {
  await transaction.execute('delete from numberBlocks where installId <> ?', [
    await getInstallId(),
  ]);
}

export async function takeNumber(
  { branch, getInstallId }: AccountContext,
  transaction: Transaction,
  kind: DocumentKind,
): Promise<string> {
  const [block] = await transaction.select<{ rowid: number; next: number }>(
    `select rowid, next from numberBlocks
      where branchId = ? and installId = ? and next <= last order by next limit 1`,
    [branch.id, await getInstallId()],
  );
  if (!block)
    throw new RefusalError(
      refuse(kind === 'manifest' ? 'manifest_codes_exhausted' : 'numbers_exhausted'),
    );
  await transaction.execute('update numberBlocks set next = next + 1 where rowid = ?', [
    block.rowid,
  ]);
  return formatDocumentNumber(kind, branch.code, block.next);
}

export async function reserveNumberBlock(
  context: AccountContext,
): Promise<RequestResult<NumberBlock>> {
  const { database, api, branch, ports } = context;
  const installId = await context.getInstallId();
  const id = await database.write(async (transaction) => {
    const reservation = await RESERVATION.run(transaction);
    if (reservation?.installId === installId) return reservation.id;
    const newId = ports.createId();
    await RESERVATION.write(transaction, { id: newId, installId });
    return newId;
  });
  const body: ReserveBlockRequest = { id, deviceId: installId, branchId: branch.id };
  const result = await api.request<NumberBlock>({
    method: 'POST',
    path: '/number-blocks/reserve',
    body,
  });
  if (!result.ok) return result;

  await database.write(async (transaction) => {
    // A concurrent call with the same id has already stored this block.
    if ((await RESERVATION.run(transaction))?.id !== id) return;
    await RESERVATION.write(transaction, undefined);
    await transaction.execute('delete from numberBlocks where next > last');
    await transaction.execute('insert into numberBlocks values (?, ?, ?, ?)', [
      branch.id,
      installId,
      result.body.first,
      result.body.last,
    ]);
  });
  return result;
}
