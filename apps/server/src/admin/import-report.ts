import type { ImportPlan, PlannedTariff } from '@courier/domain/tariffs/import-plan';
import type { CityQuestion, PriceQuestion } from '@courier/domain/tariffs/import-questions';
import {
  COLUMN_ROLES,
  ROW_PROBLEM_MESSAGES,
  type ParsedTariffFile,
  type RowProblem,
} from '@courier/domain/tariffs/parsed-tariff-file';
import type { TariffFields } from '@courier/domain/tariffs/tariff-fields';

function formatSection(title: string, lines: string[]): string[] {
  return lines.length === 0 ? [] : [`${title}:`, ...lines.map((line) => `  ${line}`)];
}

function formatColumns({ columns, mapping }: ParsedTariffFile): string[] {
  return columns.map(({ index, letter, title, sampleText }) => {
    const roles = COLUMN_ROLES.filter((role) => mapping[role] === index);
    return `${letter} "${title || sampleText}": ${roles.join(', ') || 'not used'}`;
  });
}

function formatTerms({ pricePerKg, minCharge, etaDays }: TariffFields): string {
  return `${pricePerKg} per kg, minimum ${minCharge}${etaDays > 0 ? `, ${etaDays} d` : ''}`;
}

function formatTariff({ status, fields, current }: PlannedTariff): string {
  const previous = current && status === 'changed' ? ` (was ${formatTerms(current)})` : '';
  return `${fields.destinationCity}, ${fields.service}: ${formatTerms(fields)}${previous}`;
}

function formatCityQuestion({ destination, answer }: CityQuestion): string {
  const { firstRowNumber, text, cities, suggestions } = destination;
  const prefix = `Row ${firstRowNumber}: "${text}"`;
  if (answer) return `${prefix} is ${answer.join(' and ') || 'skipped'}`;
  const candidates = [...cities, ...suggestions].join(' or ');
  return candidates ? `${prefix} may be ${candidates}` : `${prefix} has no suggestion`;
}

function formatPriceQuestion({ route, answer }: PriceQuestion): string {
  const prices = route.prices.map((price) => `${price.pricePerKg} (row ${price.firstRowNumber})`);
  const outcome =
    answer === undefined ? '' : `; ${answer ? `took ${answer.pricePerKg}` : 'skipped'}`;
  return `${route.destinationCity}, ${route.service}: ${prices.join(', ')}${outcome}`;
}

function formatProblem({ code, rowNumber, columnLetter, cellText }: RowProblem): string {
  return `Row ${rowNumber}, cell ${columnLetter}${rowNumber} "${cellText}": ${ROW_PROBLEM_MESSAGES[code]}`;
}

/** The command line's counterpart of the app's import preview. */
export function formatImportReport(file: ParsedTariffFile, plan: ImportPlan): string {
  const listTariffs = (status: PlannedTariff['status']): string[] =>
    plan.tariffs.filter((tariff) => tariff.status === status).map(formatTariff);
  const statusCounts = (['new', 'changed', 'unchanged'] as const).map(
    (status) => `${listTariffs(status).length} ${status}`,
  );
  const otherSheetNames = file.sheetNames.filter((_, index) => index !== file.sheetIndex);
  return [
    ...formatSection('Sheets not read (--sheet)', otherSheetNames),
    ...formatSection('Columns (--column)', formatColumns(file)),
    ...formatSection('New', listTariffs('new')),
    ...formatSection('Changed', listTariffs('changed')),
    ...formatSection(
      'Kota or Kabupaten (--ambiguous-cities, --city)',
      plan.ambiguousCities.map(formatCityQuestion),
    ),
    ...formatSection(
      'Unknown cities (--unknown-cities, --city)',
      plan.unknownCities.map(formatCityQuestion),
    ),
    ...formatSection(
      'Cities with several prices (--several-prices)',
      plan.severalPrices.map(formatPriceQuestion),
    ),
    ...formatSection('Problems (--skip-problems)', file.problems.map(formatProblem)),
    `Tariffs: ${statusCounts.join(', ')}.`,
  ].join('\n');
}
