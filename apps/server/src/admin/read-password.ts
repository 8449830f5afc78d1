import { createInterface } from 'node:readline';
import { OperatorError } from '../startup/operator-error';

export const PASSWORD_HELP =
  '\nThe password is read from a hidden prompt, or from the first line of piped standard input.';

/** Reads standard input, because an argument would show in the process list and the shell history. */
export async function readPassword(): Promise<string> {
  const { isTTY } = process.stdin;
  // A terminal interface without an output stream echoes nothing.
  const reader = createInterface({ input: process.stdin, terminal: isTTY, historySize: 0 });
  const lines = reader[Symbol.asyncIterator]();

  async function readLine(prompt: string): Promise<string> {
    if (isTTY) process.stderr.write(prompt);
    const line = await lines.next();
    if (isTTY) process.stderr.write('\n');
    if (line.done) {
      throw new OperatorError('No password was given. Type it, or pipe it to standard input.');
    }
    return line.value;
  }

  try {
    const password = await readLine('Password: ');
    if (isTTY && password !== (await readLine('Repeat the password: '))) {
      throw new OperatorError('The passwords differ.');
    }
    return password;
  } finally {
    reader.close();
  }
}
