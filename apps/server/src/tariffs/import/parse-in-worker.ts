import { once } from 'node:events';
import { createRequire } from 'node:module';
import { Worker } from 'node:worker_threads';
import type { Sheet as Worksheet } from 'read-excel-file/node';

// Inline source needs no entry file, so it runs the same from TypeScript and from the bundle.
const WORKER_SOURCE = `
  const { parentPort, workerData } = require('node:worker_threads');
  const readXlsxFile = require(workerData.libraryPath);
  readXlsxFile(Buffer.from(workerData.archive)).then((sheets) => parentPort.postMessage(sheets));
`;

/**
 * Runs read-excel-file in a worker thread, and returns null after `timeoutMs`. The library parses
 * synchronously and takes minutes on a very long XML token, which would stall every other request.
 */
export async function parseInWorker(
  archive: Uint8Array,
  timeoutMs: number,
): Promise<Worksheet[] | null> {
  const libraryPath = createRequire(import.meta.url).resolve('read-excel-file/node');
  const worker = new Worker(WORKER_SOURCE, {
    eval: true,
    execArgv: [],
    workerData: { libraryPath, archive },
  });
  const signal = AbortSignal.timeout(timeoutMs);
  try {
    const [worksheets] = (await once(worker, 'message', { signal })) as [Worksheet[]];
    return worksheets;
  } catch (error) {
    if (signal.aborted) return null;
    throw error;
  } finally {
    await worker.terminate();
  }
}
