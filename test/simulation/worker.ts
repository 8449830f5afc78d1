// A child process of main.ts with its own server and database. It runs each seed that it is sent.
import { on } from 'node:events';
import { SimulatedServer } from './environment/simulated-server';
import { runSeed } from './run-seed';

// On Ctrl+C the parent stops sending seeds, so that this process can drop its database.
process.on('SIGINT', () => undefined);

const messages = on(process, 'message', { close: ['disconnect'] });
const server = new SimulatedServer();
await server.start();
try {
  for await (const [{ seed, printsTrace, ...options }] of messages) {
    const printLine = printsTrace ? console.log : undefined;
    const result = await runSeed(server, seed, { ...options, printLine });
    if (process.connected) process.send(result);
  }
} finally {
  await server.stop();
}
