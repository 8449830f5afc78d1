import { expect, onTestFinished, test } from 'vitest';
import { startScript } from '../support/npm-script';
import { reserveClosedPort, startTcpServer } from '../support/tcp-proxy';

const runDev = (environment) =>
  startScript('dev', { HOST: '127.0.0.1', PORT: '0', PREVIEW_PORT: '0', ...environment }).result;

test('without PostgreSQL, npm run dev says in one line what to do', async () => {
  const { port, release } = await reserveClosedPort();
  onTestFinished(release);
  expect(
    await runDev({ DATABASE_URL: `postgres://courier:secret@127.0.0.1:${port}/courier` }),
  ).toEqual({
    exitCode: 1,
    stdout: '',
    stderr: `Cannot connect to PostgreSQL at 127.0.0.1:${port} (ECONNREFUSED). Start it, or set DATABASE_URL to postgres://user:password@host:port/database.\n`,
  });
});

test.for(['PORT', 'PREVIEW_PORT'])(
  'with %s in use, npm run dev says in one line what to do',
  async (settingName) => {
    const { port, close } = await startTcpServer();
    onTestFinished(close);
    expect(await runDev({ [settingName]: String(port) })).toEqual({
      exitCode: 1,
      stdout: '',
      stderr: `Port ${port} is in use. Stop the process that listens on it, or set ${settingName} to another port.\n`,
    });
  },
);
