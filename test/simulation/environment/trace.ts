import { createHash } from 'node:crypto';

/** The digest of everything that happens in one seed, and the counts for the report. */
export class Trace {
  hash = createHash('sha256');
  counts = { faults: {}, refusals: {}, commands: {}, resolutions: {}, recoveries: {} };

  /** `printLine`, when given, receives every entry. */
  constructor(scheduler, printLine) {
    this.scheduler = scheduler;
    this.printLine = printLine;
  }

  addEntry(text) {
    const line = `${new Date(this.scheduler.timeMs).toISOString()} ${text}`;
    this.hash.update(line);
    this.printLine?.(line);
  }

  addCountedEntry(category, name, details) {
    this.counts[category][name] = (this.counts[category][name] ?? 0) + 1;
    this.addEntry(`${category}: ${name} ${details}`);
  }

  addFault(name, details = '') {
    this.addCountedEntry('faults', name, details);
  }

  getDigest() {
    return this.hash.copy().digest('hex').slice(0, 16);
  }
}
