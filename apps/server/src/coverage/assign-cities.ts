import { queryByIds } from '@courier/domain/records/record-query';
import { cityField } from '@courier/domain/validation/fields';
import * as z from 'zod';
import { parseInput } from '../http/parse-input';
import { changeRecords } from '../records/change-records';
import type { ServerContext } from '../server-context';

/** Makes `branchId` the delivering branch of `cities`, whichever branch covered them before. */
export async function assignCities(
  { database }: ServerContext,
  branchId: string,
  cities: string[],
): Promise<void> {
  const cityNames = parseInput(z.array(cityField), cities);
  await changeRecords(database, async (unit) => {
    await unit.loadRecords(queryByIds('coverage', cityNames));
    unit.stageChanges({ coverage: cityNames.map((id) => ({ id, revision: 0, branchId })) });
  });
}
