import type { Command } from 'commander';
import { moveUser } from '../../users/update-user';
import { resolveBranch, resolveUser } from '../resolve-options';
import { runAction } from '../run-action';

export function defineMoveUser(program: Command): void {
  program
    .command('move-user')
    .description('move a user to another branch')
    .requiredOption('--email <email>', 'the email with which they sign in')
    .requiredOption('--branch <code>', 'the code of their new branch')
    .action((options: { email: string; branch: string }) =>
      runAction(async (context) => {
        const user = await resolveUser(context, options.email);
        const branch = await resolveBranch(context, options.branch);
        await moveUser(context, user, branch.id);
        return `Moved ${user.authSubject} to ${branch.code}.`;
      }),
    );
}
