import type { Command } from 'commander';
import { resetPassword } from '../../users/passwords';
import { PASSWORD_HELP, readPassword } from '../read-password';
import { resolveUser } from '../resolve-options';
import { runAction } from '../run-action';

export function defineResetPassword(program: Command): void {
  program
    .command('reset-password')
    .description("set a user's password and end their sessions")
    .requiredOption('--email <email>', 'the email with which they sign in')
    .addHelpText('after', PASSWORD_HELP)
    .action((options: { email: string }) =>
      runAction(async (context) => {
        const user = await resolveUser(context, options.email);
        await resetPassword(context, user.id, await readPassword());
        return `Reset the password of ${user.authSubject} and ended their sessions.`;
      }),
    );
}
