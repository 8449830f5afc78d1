import { isSameAssignment, type Assignment } from '@courier/domain/users/assignment';
import { defineSetting } from '../database/settings';
import type { AccountContext } from '../session/account-context';

/** The assignment of every stored command that names none. */
const ASSIGNMENT = defineSetting<Assignment>('assignment');

/** After a change of role or branch, gives the stored commands the assignment that they were made under. */
export async function markFormerWork({ database, actor }: AccountContext): Promise<void> {
  const former = await database.read(ASSIGNMENT);
  if (former && isSameAssignment(former, actor)) return;
  await database.write(async (transaction) => {
    await ASSIGNMENT.write(transaction, { role: actor.role, branchId: actor.branchId });
    if (!former) return;
    for (const table of ['outbox', 'acknowledgedCommands']) {
      await transaction.execute(
        `update ${table} set payload = json_insert(payload, '$.assignment', json(?))`,
        [JSON.stringify(former)],
      );
    }
  });
}
