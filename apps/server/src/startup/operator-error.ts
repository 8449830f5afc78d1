/** A failure that the operator can correct. Its message is one line that says how. */
export class OperatorError extends Error {}

/** Prints an `OperatorError` and exits with status 1. Any other error is a bug and is rethrown. */
export function exitOnOperatorError(error: unknown): never {
  if (!(error instanceof OperatorError)) throw error;
  console.error(error.message);
  process.exit(1);
}
