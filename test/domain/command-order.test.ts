import { getDependencies } from '@courier/domain/commands/command-order';
import { COMMANDS } from '@courier/domain/commands/registry';
import { expect, test } from 'vitest';

test('a second closing of a day does not need the record of a refused first one', () => {
  const input = { branchId: crypto.randomUUID(), userId: null, date: '2027-03-03' };
  const command = { definition: COMMANDS['cash.closeDay'], envelope: { input } };
  expect(getDependencies(command).requiredKeys).toEqual([]);
});
