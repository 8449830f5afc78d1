import { fork } from 'node:child_process';
import { once } from 'node:events';
import { InvalidArgumentError, Option, program } from 'commander';
import { formatCounts, formatResult, listUnissuedCommands } from './report';

/** A shorter run can miss a rare command by chance. */
const MIN_COMMAND_COUNT_FOR_COVERAGE = 25_000;

function parseCount(text) {
  if (!/^[1-9]\d{0,8}$/.test(text)) throw new InvalidArgumentError('Expected a positive integer.');
  return Number(text);
}

const options = program
  .name('npm run simulate --')
  .description('Runs 12 phones against the server under seeded faults, and checks the result.')
  .option('--seeds <count>', 'number of seeds', parseCount, 10)
  .option('--from <seed>', 'first seed', parseCount, 1)
  .option('--commands <count>', 'minimum number of commands per seed', parseCount, 500)
  .option('--workers <count>', 'number of parallel processes', parseCount, 1)
  .addOption(
    new Option(
      '--restore <mode>',
      'restore a backup after the work (idle) or during it (busy)',
    ).choices(['idle', 'busy']),
  )
  .option('--trace', 'print every command, fault, request and reply')
  .parse()
  .opts();

const results = [];
let nextSeed = options.from;
let endSeed = options.from + options.seeds;
process.on('SIGINT', () => (endSeed = nextSeed));

async function runWorker() {
  const worker = fork(new URL('worker.ts', import.meta.url));
  let seed;
  worker.on('exit', (exitCode, signal) => {
    if (exitCode !== 0)
      throw new Error(`The worker of seed ${seed} exited with ${signal ?? exitCode}.`);
  });
  while (nextSeed < endSeed) {
    seed = nextSeed++;
    worker.send({
      seed,
      commandCount: options.commands,
      restoreMode: options.restore,
      printsTrace: options.trace,
    });
    const [result] = await once(worker, 'message');
    results.push(result);
    console.log(formatResult(result));
  }
  worker.disconnect();
  await once(worker, 'exit');
}

await Promise.all(Array.from({ length: Math.min(options.workers, options.seeds) }, runWorker));

const failedSeeds = results.filter(({ failure }) => failure).map(({ seed }) => seed);
const requiresCoverage = results.length * options.commands >= MIN_COMMAND_COUNT_FOR_COVERAGE;
const unissuedCommands = requiresCoverage ? listUnissuedCommands(results) : [];
const replayOptions = `--commands ${options.commands}${options.restore ? ` --restore ${options.restore}` : ''} --trace`;
const passedCount = results.length - failedSeeds.length;

console.log(`\n${formatCounts(results)}\n`);
console.log(
  `${passedCount} of ${options.seeds} seeds passed in ${Math.round(process.uptime())} s.`,
);
for (const name of unissuedCommands) console.log(`FAILED: no seed issued the command ${name}.`);
for (const seed of failedSeeds)
  console.log(`Replay: npm run simulate -- --seeds 1 --from ${seed} ${replayOptions}`);
process.exitCode = passedCount === options.seeds && unissuedCommands.length === 0 ? 0 : 1;
