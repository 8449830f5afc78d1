import { ROLES, type Role } from '@courier/domain/users/user';
import { Option, type Command } from 'commander';
import { createUser } from '../../users/create-user';
import { PASSWORD_HELP, readPassword } from '../read-password';
import { resolveBranch } from '../resolve-options';
import { runAction } from '../run-action';

interface Options {
  branch: string;
  role: Role;
  email: string;
  name: string;
  phone: string;
}

export function defineAddUser(program: Command): void {
  program
    .command('add-user')
    .description("add a user, such as a branch's first supervisor")
    .requiredOption('--branch <code>', 'the code of their branch')
    .addOption(new Option('--role <role>', 'their role').choices(ROLES).makeOptionMandatory())
    .requiredOption('--email <email>', 'the email with which they sign in')
    .requiredOption('--name <name>', 'their full name')
    .requiredOption('--phone <phone>', 'their mobile number')
    .addHelpText('after', PASSWORD_HELP)
    .action(({ branch: branchCode, ...fields }: Options) =>
      runAction(async (context) => {
        const branch = await resolveBranch(context, branchCode);
        const password = await readPassword();
        const user = await createUser(context, branch.id, { ...fields, password });
        return `Added ${user.role} ${user.authSubject} to ${branch.code}.`;
      }),
    );
}
