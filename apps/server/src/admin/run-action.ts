import { RefusalError, type Refusal } from '@courier/domain/refusals/refusal';
import { createMigrator } from '../database/migrate';
import type { ServerContext } from '../server-context';
import { openServerContext } from '../startup/open-context';
import { OperatorError } from '../startup/operator-error';
import { parseSettings, settingsSchema } from '../startup/settings';

/** Returns the text to print. */
type Action = (context: ServerContext) => Promise<string>;

const FIELD_REQUIREMENTS: Record<string, string> = {
  code: '--code must be 3 letters.',
  name: '--name must have 2 to 60 characters.',
  email: '--email must be an email address.',
  phone: '--phone must be a mobile number of 10 to 14 digits that starts with 08 or +628.',
  password: 'The password must have 8 to 128 characters.',
};

function describeRefusal({ message, fieldErrors }: Refusal): string {
  if (!fieldErrors) return message;
  return Object.entries(fieldErrors)
    .map(([field, code]) => FIELD_REQUIREMENTS[field] ?? `${field} is invalid (${code}).`)
    .join(' ');
}

/** Runs `action` whatever the schema version, prints its result and closes the database. */
export async function runActionOnAnySchema(action: Action): Promise<void> {
  const context = await openServerContext(parseSettings(settingsSchema, process.env));
  try {
    console.log(await action(context));
  } catch (error) {
    throw error instanceof RefusalError ? new OperatorError(describeRefusal(error.refusal)) : error;
  } finally {
    await context.database.destroy();
  }
}

/** Like `runActionOnAnySchema`, but refuses a database with pending migrations. */
export function runAction(action: Action): Promise<void> {
  return runActionOnAnySchema(async (context) => {
    const migrations = await createMigrator(context.database).getMigrations();
    if (migrations.some(({ executedAt }) => !executedAt)) {
      throw new OperatorError('The database has pending migrations. Run: npm run admin -- migrate');
    }
    return action(context);
  });
}
