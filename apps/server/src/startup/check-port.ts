import { once } from 'node:events';
import { createServer } from 'node:net';
import { OperatorError } from './operator-error';

/** Binds and releases `port`, so that a conflict is reported before any slow start-up work. */
export async function checkPortAvailable(
  host: string,
  port: number,
  settingName: string,
): Promise<void> {
  const server = createServer().listen(port, host);
  try {
    await once(server, 'listening');
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    throw new OperatorError(
      code === 'EADDRINUSE'
        ? `Port ${port} is in use. Stop the process that listens on it, or set ${settingName} to another port.`
        : `Cannot listen on ${host}:${port} (${code}). Check HOST and ${settingName}.`,
    );
  }
  server.close();
}
