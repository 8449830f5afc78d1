import { createObservableFlag } from '../support/headless-phone';
import { test as serverTest } from '../support/server-fixtures';
import { startServerProcess } from '../support/server-process';

/** Adds `startProcess(environment, options)`, which runs the built server on the database of `server`. */
export const test = serverTest.extend('startProcess', ({ server }, { onCleanup }) => {
  const serverProcesses = [];
  onCleanup(() => Promise.all(serverProcesses.map(({ stop }) => stop('SIGKILL'))));
  const storageSettings = {
    DATABASE_URL: server.context.databaseUrl,
    PHOTO_DIRECTORY: server.photoDirectory,
  };
  return async (environment = {}, options = {}) => {
    const serverProcess = await startServerProcess({ ...storageSettings, ...environment }, options);
    serverProcesses.push(serverProcess);
    return serverProcess;
  };
});

/** The ports of a phone that holds a long poll open on `serverProcess`. */
export function createForegroundPorts(serverProcess) {
  return { apiUrl: serverProcess.url, isForeground: createObservableFlag(true) };
}
