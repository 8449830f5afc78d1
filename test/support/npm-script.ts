import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';

const { scripts: SCRIPTS } = JSON.parse(readFileSync('package.json', 'utf8'));

/**
 * Starts a script of package.json in a process group of its own, as a terminal does. npm takes half
 * a second to start, so the script runs in a plain shell unless `usesNpm` is set.
 */
export function startScript(
  name,
  environment,
  { scriptArguments = [], stdin = '', usesNpm = false } = {},
) {
  const [program, ...programArguments] = usesNpm
    ? ['npm', 'run', '--silent', name, '--']
    : ['sh', '-c', `${SCRIPTS[name]} "$@"`, name];
  const inheritedEntries = Object.entries(process.env).filter(([key]) => !key.startsWith('S3_'));
  const child = spawn(program, [...programArguments, ...scriptArguments], {
    env: { ...Object.fromEntries(inheritedEntries), ...environment },
    detached: true,
  });
  child.stdin.end(stdin);
  const output = { stdout: '', stderr: '' };
  child.stdout.on('data', (chunk) => (output.stdout += chunk));
  child.stderr.on('data', (chunk) => (output.stderr += chunk));
  // `close` follows the exit of every process that holds the pipes, so an orphan delays it.
  const result = once(child, 'close').then(([exitCode]) => ({ exitCode, ...output }));

  return {
    result,
    getOutput: () => output.stdout,
    /** Resolves to the first match of `pattern` in stdout, and rejects when the script exits without one. */
    async waitForOutput(pattern) {
      while (!pattern.test(output.stdout)) {
        const event = await Promise.race([once(child.stdout, 'data'), result]);
        if ('exitCode' in event) throw new Error(`Script ${name} exited: ${output.stderr}`);
      }
      return pattern.exec(output.stdout);
    },
    /** Sends SIGTERM to the first process alone, as a container runtime does. */
    terminate() {
      child.kill('SIGTERM');
      return result;
    },
    /** Signals the whole process group. SIGINT is what Ctrl-C sends. */
    stop(signal = 'SIGINT') {
      if (child.exitCode === null && child.signalCode === null) process.kill(-child.pid, signal);
      return result;
    },
  };
}
