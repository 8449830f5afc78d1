import { Command } from 'commander';
import { exitOnOperatorError } from '../startup/operator-error';
import { defineAddBranch } from './subcommands/add-branch';
import { defineAddUser } from './subcommands/add-user';
import { defineAfterRestore } from './subcommands/after-restore';
import { defineImportTariffs } from './subcommands/import-tariffs';
import { defineMigrate } from './subcommands/migrate';
import { defineMoveCity } from './subcommands/move-city';
import { defineMoveUser } from './subcommands/move-user';
import { defineResetPassword } from './subcommands/reset-password';

const SUBCOMMANDS = [
  defineMigrate,
  defineAddBranch,
  defineAddUser,
  defineResetPassword,
  defineMoveUser,
  defineMoveCity,
  defineImportTariffs,
  defineAfterRestore,
];

const program = new Command('npm run admin --')
  .description('Administers the database that DATABASE_URL names.')
  .showHelpAfterError('Add --help for usage.');
for (const defineSubcommand of SUBCOMMANDS) defineSubcommand(program);

await program.parseAsync().catch(exitOnOperatorError);
