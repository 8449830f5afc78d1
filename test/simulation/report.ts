import { COMMANDS } from '@courier/domain/commands/registry';

const HEADINGS = {
  commands: 'Commands',
  faults: 'Faults',
  refusals: 'Refusals by the server',
  resolutions: 'Sync log actions',
  recoveries: 'Commands that a restore removed',
};

function sumCounts(results, category) {
  const totals = new Map();
  for (const [name, count] of results.flatMap(({ counts }) => Object.entries(counts[category])))
    totals.set(name, (totals.get(name) ?? 0) + count);
  return totals;
}

export function listUnissuedCommands(results) {
  const totals = sumCounts(results, 'commands');
  return Object.keys(COMMANDS).filter((name) => !totals.has(name));
}

export function formatCounts(results) {
  const sections = Object.entries(HEADINGS).map(([category, heading]) => {
    const totals = [...sumCounts(results, category)].sort(([left], [right]) =>
      left.localeCompare(right),
    );
    const sum = totals.reduce((total, [, count]) => total + count, 0);
    const lines = totals.map(([name, count]) => `${String(count).padStart(9)}  ${name}`);
    return [`${heading}: ${sum}`, ...lines].join('\n');
  });
  return sections.join('\n\n');
}

export function formatResult({ seed, failure, commandCount, digest }) {
  const summary = `${commandCount} commands, trace ${digest}`;
  return failure
    ? `Seed ${seed} FAILED (${summary}): ${failure}`
    : `Seed ${seed} passed (${summary})`;
}
