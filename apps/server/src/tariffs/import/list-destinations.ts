import { setImmediate } from 'node:timers/promises';
import { matchCities } from '@courier/domain/cities/city-matching';
import { findProvince } from '@courier/domain/cities/provinces';
import {
  mergeListedPrices,
  type ColumnMapping,
  type ListedDestination,
  type RowProblem,
} from '@courier/domain/tariffs/parsed-tariff-file';
import type { Table } from './find-table';
import { createRowLayout, parseRow } from './parse-row';
import { getCellText, type SheetRow } from './sheet';
import { suggestDestination } from './suggest-destination';

/** Suggesting cities for 20,000 unknown names takes seconds, so other requests run between batches. */
const BATCH_ROW_COUNT = 50;

function getDestinationText(row: SheetRow, mapping: ColumnMapping): string {
  const name = getCellText(row, mapping.city);
  const cityType = getCellText(row, mapping.cityType);
  return cityType === '' || matchCities(name).length === 1 ? name : `${cityType} ${name}`;
}

function matchDestination(
  text: string,
  provinceText: string,
): Pick<ListedDestination, 'text' | 'province' | 'cities' | 'suggestions'> {
  const province = findProvince(provinceText);
  const cities = matchCities(text, province).map((city) => city.name);
  const suggestions = cities.length === 0 ? suggestDestination(text, province) : [];
  return { text, province: province?.name ?? null, cities, suggestions };
}

/** Groups the prices of `table` by origin and destination, in the order of the file. */
export async function listDestinations(
  table: Table,
  mapping: ColumnMapping,
): Promise<{ destinations: ListedDestination[]; problems: RowProblem[] }> {
  const layout = createRowLayout(table, mapping);
  const destinationsByKey = new Map<string, ListedDestination>();
  const problems: RowProblem[] = [];
  let origin = '';
  let provinceText = '';

  for (const [rowIndex, row] of table.rows.entries()) {
    if (rowIndex % BATCH_ROW_COUNT === 0) await setImmediate();
    // A merged origin or province cell has text only in its first row.
    origin = getCellText(row, mapping.origin) || origin;
    provinceText = getCellText(row, mapping.province) || provinceText;
    const parsedRow = parseRow(row, layout);
    problems.push(...parsedRow.problems);
    if (parsedRow.prices.length === 0) continue;

    const text = getDestinationText(row, mapping);
    const key = [origin, provinceText, text].join('|').toLowerCase();
    const destination = destinationsByKey.get(key) ?? {
      ...matchDestination(text, provinceText),
      key,
      origin: origin || null,
      firstRowNumber: row.number,
      prices: [],
    };
    destination.prices.push(...parsedRow.prices);
    destinationsByKey.set(key, destination);
  }

  const destinations = [...destinationsByKey.values()].map((destination) => ({
    ...destination,
    prices: mergeListedPrices(destination.prices),
  }));
  return { destinations, problems };
}
