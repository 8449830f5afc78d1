import { RefusalError, refuse } from '@courier/domain/refusals/refusal';
import type { ParsedTariffFile } from '@courier/domain/tariffs/parsed-tariff-file';
import { getRouteKey } from '@courier/domain/tariffs/tariff';
import { hasSameTerms, type TariffFields } from '@courier/domain/tariffs/tariff-fields';
import type { PreviewOptions } from '@courier/domain/tariffs/tariff-requests';
import type { Actor } from '@courier/domain/users/user';
import { submitCommands } from '../commands/submit-commands';
import { findRecord } from '../records/read-records';
import type { ServerContext } from '../server-context';
import { listCurrentTariffs } from './current-tariffs';
import { parseTariffFile } from './import/parse-tariff-file';

export async function previewTariffFile(
  { database }: ServerContext,
  branchId: string,
  bytes: Buffer,
  options: PreviewOptions = {},
): Promise<ParsedTariffFile> {
  const branch = await findRecord(database, 'branch', 'id', branchId);
  if (!branch) throw new RefusalError(refuse('branch_not_found'));
  const currentTariffs = await listCurrentTariffs(database, branchId);
  const result = await parseTariffFile(bytes, { branch, currentTariffs }, options);
  if (!result.ok) throw new RefusalError(result);
  return result.file;
}

/**
 * Sets `tariffs` in one transaction and returns how many it wrote. One that equals the current
 * version is skipped, so repeating an import after a lost reply creates no versions.
 */
export async function importTariffs(
  context: ServerContext,
  actor: Actor,
  tariffs: TariffFields[],
): Promise<number> {
  const currentTariffs = await listCurrentTariffs(context.database, actor.branchId);
  const currentByRoute = new Map(currentTariffs.map((tariff) => [getRouteKey(tariff), tariff]));
  const changedTariffs = tariffs.filter((fields) => {
    const current = currentByRoute.get(getRouteKey(fields));
    return !current || !hasSameTerms(fields, current);
  });
  await submitCommands(
    context,
    actor,
    changedTariffs.map((fields) => ({
      id: context.createId(),
      name: 'tariff.set',
      input: { tariffId: context.createId(), fields },
    })),
  );
  return changedTariffs.length;
}
