import { createReadStream } from 'node:fs';
import { resolve } from 'node:path';
import { buffer } from 'node:stream/consumers';
import {
  listTariffsToWrite,
  planTariffImport,
  type ImportPlan,
} from '@courier/domain/tariffs/import-plan';
import {
  AMBIGUOUS_CITY_RULES,
  SEVERAL_PRICES_RULES,
  UNKNOWN_CITY_RULES,
  type ImportAnswers,
} from '@courier/domain/tariffs/import-questions';
import {
  assignColumn,
  COLUMN_ROLES,
  hasRequiredColumns,
  type ColumnMapping,
  type ParsedTariffFile,
} from '@courier/domain/tariffs/parsed-tariff-file';
import { SERVICES } from '@courier/domain/tariffs/tariff';
import type { PreviewOptions } from '@courier/domain/tariffs/tariff-requests';
import { LIMITS } from '@courier/domain/validation/limits';
import { InvalidArgumentError, Option, type Command } from 'commander';
import type { ServerContext } from '../../server-context';
import { OperatorError } from '../../startup/operator-error';
import { importTariffs, previewTariffFile } from '../../tariffs/import-tariffs';
import { formatImportReport } from '../import-report';
import { resolveBranch, resolveCityName } from '../resolve-options';
import { runAction } from '../run-action';

/** The operator has no user record. Their commands are recorded under the nil UUID. */
const OPERATOR_ID = '00000000-0000-0000-0000-000000000000';

type Assignment = [name: string, value: string];

interface ImportOptions extends Pick<ImportAnswers, 'origin' | 'service'> {
  branch: string;
  dryRun?: boolean;
  sheet?: string;
  column?: Assignment[];
  city?: Assignment[];
  ambiguousCities?: ImportAnswers['ambiguousCityRule'];
  unknownCities?: ImportAnswers['unknownCityRule'];
  severalPrices?: ImportAnswers['severalPricesRule'];
  skipProblems?: boolean;
}

function collectAssignment(text: string, previous: Assignment[] = []): Assignment[] {
  const [name, value] = text.split('=').map((part) => part.trim());
  if (!name || value === undefined) throw new InvalidArgumentError('It must contain "=".');
  return [...previous, [name, value]];
}

/** Reads at most one byte past the size limit, which is enough for the importer to refuse the file. */
async function readFileBytes(path: string): Promise<Buffer> {
  // npm runs a script in the project root and keeps the caller's directory in INIT_CWD.
  const absolutePath = resolve(process.env.INIT_CWD ?? '', path);
  try {
    return await buffer(createReadStream(absolutePath, { end: LIMITS.importFileBytes }));
  } catch (error) {
    throw new OperatorError(`Cannot read ${path} (${(error as NodeJS.ErrnoException).code}).`);
  }
}

function resolveSheetIndex({ sheetNames }: ParsedTariffFile, name: string): number {
  if (!sheetNames.includes(name)) throw new OperatorError(`The file has no sheet named "${name}".`);
  return sheetNames.indexOf(name);
}

function resolveMapping(file: ParsedTariffFile, assignments: Assignment[]): ColumnMapping {
  let { mapping } = file;
  for (const [name, letter] of assignments) {
    const role = COLUMN_ROLES.find((candidate) => candidate === name);
    if (!role) throw new OperatorError(`"${name}" is not one of ${COLUMN_ROLES.join(', ')}.`);
    const column = file.columns.find((candidate) => candidate.letter === letter.toUpperCase());
    if (letter && !column) throw new OperatorError(`The file has no column ${letter}.`);
    mapping = assignColumn(mapping, role, column?.index);
  }
  return mapping;
}

async function previewWithOptions(
  previewFile: (options?: PreviewOptions) => Promise<ParsedTariffFile>,
  { sheet, column }: ImportOptions,
): Promise<ParsedTariffFile> {
  let file = await previewFile();
  if (sheet) file = await previewFile({ sheetIndex: resolveSheetIndex(file, sheet) });
  if (!column) return file;
  return previewFile({ sheetIndex: file.sheetIndex, mapping: resolveMapping(file, column) });
}

function resolveAnswers(file: ParsedTariffFile, options: ImportOptions): ImportAnswers {
  const cities: Record<string, string[]> = {};
  for (const [name, cityText] of options.city ?? []) {
    const destinations = file.destinations.filter(
      ({ text }) => text.toLowerCase() === name.toLowerCase(),
    );
    if (destinations.length === 0) throw new OperatorError(`The file has no price for "${name}".`);
    for (const { key } of destinations) (cities[key] ??= []).push(resolveCityName(cityText));
  }
  return {
    origin: options.origin,
    service: options.service,
    ambiguousCityRule: options.ambiguousCities,
    unknownCityRule: options.unknownCities,
    severalPricesRule: options.severalPrices,
    cities,
  };
}

function findRejectionReason(
  file: ParsedTariffFile,
  plan: ImportPlan,
  { skipProblems }: ImportOptions,
): string | undefined {
  if (!hasRequiredColumns(file.mapping)) {
    const role = file.mapping.city === undefined ? 'city' : 'price';
    return `No single ${role} column was recognized. Name it with --column ${role}=LETTER.`;
  }
  if (plan.isOriginOpen) {
    const origins = file.origins.map(({ text }) => `"${text}"`).join(', ');
    return `The prices are from ${origins}, not from this branch. Choose one with --origin.`;
  }
  if (plan.openQuestionCount > 0) {
    return `Open questions: ${plan.openQuestionCount}. Answer them with the options named above.`;
  }
  if (file.problems.length > 0 && !skipProblems) {
    return `Problems: ${file.problems.length}. Correct the cells listed above, or add --skip-problems.`;
  }
  return plan.tariffs.length === 0 ? 'The file has no price to import.' : undefined;
}

async function runImport(
  context: ServerContext,
  path: string,
  options: ImportOptions,
): Promise<string> {
  const branch = await resolveBranch(context, options.branch);
  const bytes = await readFileBytes(path);
  const file = await previewWithOptions(
    (previewOptions) => previewTariffFile(context, branch.id, bytes, previewOptions),
    options,
  );
  const plan = planTariffImport(file, resolveAnswers(file, options));
  console.log(formatImportReport(file, plan));

  const rejectionReason = findRejectionReason(file, plan, options);
  if (rejectionReason) throw new OperatorError(`Nothing was imported. ${rejectionReason}`);
  if (options.dryRun) return 'Dry run: nothing was imported.';
  const operator = { id: OPERATOR_ID, role: 'supervisor', branchId: branch.id } as const;
  const writtenCount = await importTariffs(context, operator, listTariffsToWrite(plan));
  return `Tariffs written to ${branch.code}: ${writtenCount}.`;
}

export function defineImportTariffs(program: Command): void {
  program
    .command('import-tariffs')
    .description("import a branch's tariffs from a CSV or XLSX file")
    .argument('<file>')
    .requiredOption('--branch <code>', 'the origin branch')
    .option('--dry-run', 'print the report and write nothing')
    .option('--sheet <name>', 'the sheet to read')
    .option(
      '--column <role=letter>',
      `assign a column, or none with "role=" (repeatable); roles: ${COLUMN_ROLES.join(', ')}`,
      collectAssignment,
    )
    .option('--origin <text>', 'the origin whose rows to take, as the file spells it')
    .addOption(new Option('--service <service>', 'for prices that name none').choices(SERVICES))
    .option('--city <text=city>', 'the city that a name means (repeatable)', collectAssignment)
    .addOption(
      new Option('--ambiguous-cities <rule>', 'for names of both a kota and a kabupaten').choices(
        AMBIGUOUS_CITY_RULES,
      ),
    )
    .addOption(
      new Option('--unknown-cities <rule>', 'for towns and typos').choices(UNKNOWN_CITY_RULES),
    )
    .addOption(
      new Option('--several-prices <rule>', 'for cities with several prices').choices(
        SEVERAL_PRICES_RULES,
      ),
    )
    .option('--skip-problems', 'import the rest of a file that has unreadable cells')
    .action((path: string, options: ImportOptions) =>
      runAction((context) => runImport(context, path, options)),
    );
}
