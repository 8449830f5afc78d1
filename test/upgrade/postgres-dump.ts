import { execFileSync } from 'node:child_process';

/** Comments, psql commands and session settings depend on the version of pg_dump. */
const OMITTED_LINE_PATTERN = /^(--.*|\\.*|SET .*|SELECT pg_catalog\.set_config.*|)\n/gm;

export function dumpPostgresDatabase(databaseUrl, ...options) {
  const dumpArguments = ['--no-owner', '--no-privileges', '--inserts', ...options, databaseUrl];
  return execFileSync('pg_dump', dumpArguments, { encoding: 'utf8' }).replace(
    OMITTED_LINE_PATTERN,
    '',
  );
}
