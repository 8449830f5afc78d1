import type { Command } from 'commander';
import { migrateDatabase } from '../../database/migrate';
import { runActionOnAnySchema } from '../run-action';

export function defineMigrate(program: Command): void {
  program
    .command('migrate')
    .description('apply the pending database migrations')
    .action(() =>
      runActionOnAnySchema(async ({ database }) => {
        const names = await migrateDatabase(database);
        return names.length > 0 ? `Applied ${names.join(', ')}.` : 'The database is up to date.';
      }),
    );
}
