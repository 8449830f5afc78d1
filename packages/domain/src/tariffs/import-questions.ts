import { getCityType } from '../cities/city-matching';
import type { ListedDestination, ListedPrice } from './parsed-tariff-file';
import type { Service } from './tariff';

export const AMBIGUOUS_CITY_RULES = ['kota', 'kabupaten', 'both', 'skip'] as const;
export const UNKNOWN_CITY_RULES = ['suggestion', 'skip'] as const;
export const SEVERAL_PRICES_RULES = ['highest', 'most-common', 'lowest', 'skip'] as const;

export type AmbiguousCityRule = (typeof AMBIGUOUS_CITY_RULES)[number];
export type UnknownCityRule = (typeof UNKNOWN_CITY_RULES)[number];
export type SeveralPricesRule = (typeof SEVERAL_PRICES_RULES)[number];

/** A rule answers every question of its kind that has no answer of its own. */
export interface ImportAnswers {
  origin?: string;
  /** The service of prices that name none. */
  service?: Service;
  ambiguousCityRule?: AmbiguousCityRule;
  unknownCityRule?: UnknownCityRule;
  severalPricesRule?: SeveralPricesRule;
  /** The chosen cities by destination key. An empty list skips the destination. */
  cities?: Record<string, string[]>;
  /** The `firstRowNumber` of the chosen price by route key. Null skips the route. */
  prices?: Record<string, number | null>;
}

export interface CityQuestion {
  destination: ListedDestination;
  /** Undefined while the question is open, and empty when the destination is skipped. */
  answer: string[] | undefined;
}

export interface ListedRoute {
  key: string;
  destinationCity: string;
  service: Service;
  /** Distinct prices, lowest first. */
  prices: ListedPrice[];
}

export interface PriceQuestion {
  route: ListedRoute;
  /** Undefined while the question is open, and null when the route is skipped. */
  answer: ListedPrice | null | undefined;
}

/** `explicitCities` have rows of their own in the file, which the rule `both` does not override. */
export function applyAmbiguousCityRule(
  { cities }: ListedDestination,
  rule: AmbiguousCityRule | undefined,
  explicitCities: ReadonlySet<string>,
): string[] | undefined {
  if (rule === undefined) return undefined;
  if (rule === 'skip') return [];
  const citiesOfType = cities.filter((city) => getCityType(city) === rule);
  if (citiesOfType.length === 1) return citiesOfType;
  // `Jakarta` is five kota, so the rule `kota` selects them all and `kabupaten` leaves it open.
  return rule === 'kabupaten' ? undefined : cities.filter((city) => !explicitCities.has(city));
}

/** The rule `suggestion` accepts a sole suggestion and skips a destination that has none or several. */
export function applyUnknownCityRule(
  { suggestions }: ListedDestination,
  rule: UnknownCityRule | undefined,
): string[] | undefined {
  if (rule === undefined) return undefined;
  return rule === 'suggestion' && suggestions.length === 1 ? suggestions : [];
}

function findMostCommonPrice(prices: ListedPrice[]): ListedPrice | undefined {
  const maxRowCount = Math.max(...prices.map((price) => price.rowCount));
  // A tie resolves to the higher price.
  return prices.filter((price) => price.rowCount === maxRowCount).at(-1);
}

export function choosePrice(route: ListedRoute, answers: ImportAnswers): PriceQuestion['answer'] {
  const chosenRowNumber = answers.prices?.[route.key];
  if (chosenRowNumber === null) return null;
  const chosenPrice = route.prices.find((price) => price.firstRowNumber === chosenRowNumber);
  if (chosenPrice) return chosenPrice;

  switch (answers.severalPricesRule) {
    case 'highest':
      return route.prices.at(-1);
    case 'most-common':
      return findMostCommonPrice(route.prices);
    case 'lowest':
      return route.prices[0];
    case 'skip':
      return null;
    case undefined:
      return undefined;
  }
}
