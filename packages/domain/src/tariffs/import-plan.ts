import {
  applyAmbiguousCityRule,
  applyUnknownCityRule,
  choosePrice,
  type CityQuestion,
  type ImportAnswers,
  type ListedRoute,
  type PriceQuestion,
} from './import-questions';
import {
  mergeListedPrices,
  type ListedDestination,
  type ListedPrice,
  type ParsedTariffFile,
} from './parsed-tariff-file';
import { getRouteKey, type Service, type Tariff } from './tariff';
import { hasSameTerms, type TariffFields } from './tariff-fields';

export interface PlannedTariff {
  status: 'new' | 'changed' | 'unchanged';
  fields: TariffFields;
  current: Tariff | undefined;
}

export interface ImportPlan {
  /** True when the file lists origins and none is this branch or the chosen one. */
  isOriginOpen: boolean;
  ambiguousCities: CityQuestion[];
  unknownCities: CityQuestion[];
  severalPrices: PriceQuestion[];
  openQuestionCount: number;
  /** The routes that need no further answer, sorted by city. */
  tariffs: PlannedTariff[];
}

/** Returns the origins whose rows are imported: the chosen one, or else those that name this branch. */
export function selectOrigins(file: ParsedTariffFile, answers: ImportAnswers): string[] {
  const chosenOrigin = answers.origin?.toLowerCase();
  return file.origins
    .filter(({ text, isOwnBranch }) =>
      chosenOrigin === undefined ? isOwnBranch : text.toLowerCase() === chosenOrigin,
    )
    .map(({ text }) => text);
}

function resolveDestinations(
  destinations: ListedDestination[],
  answers: ImportAnswers,
): CityQuestion[] {
  const explicitCities = new Set(
    destinations.flatMap(({ cities }) => (cities.length === 1 ? cities : [])),
  );
  const applyRule = (destination: ListedDestination): string[] | undefined => {
    if (destination.cities.length === 1) return destination.cities;
    return destination.cities.length === 0
      ? applyUnknownCityRule(destination, answers.unknownCityRule)
      : applyAmbiguousCityRule(destination, answers.ambiguousCityRule, explicitCities);
  };
  return destinations.map((destination) => ({
    destination,
    answer: answers.cities?.[destination.key] ?? applyRule(destination),
  }));
}

function groupByRoute(resolved: CityQuestion[], defaultService: Service): ListedRoute[] {
  const routesByKey = new Map<string, ListedRoute>();
  for (const { destination, answer = [] } of resolved) {
    for (const destinationCity of answer) {
      for (const price of destination.prices) {
        const service = price.service ?? defaultService;
        const key = getRouteKey({ destinationCity, service });
        const route = routesByKey.get(key) ?? { key, destinationCity, service, prices: [] };
        route.prices.push({ ...price, service });
        routesByKey.set(key, route);
      }
    }
  }
  return [...routesByKey.values()]
    .map((route) => ({ ...route, prices: mergeListedPrices(route.prices).sort(comparePrices) }))
    .sort((left, right) => (left.key < right.key ? -1 : 1));
}

function comparePrices(left: ListedPrice, right: ListedPrice): number {
  return left.pricePerKg - right.pricePerKg || (left.minCharge ?? 0) - (right.minCharge ?? 0);
}

/** A value that the file does not give is kept from the `current` tariff. */
function planTariff(route: ListedRoute, price: ListedPrice, current?: Tariff): PlannedTariff {
  const fields = {
    destinationCity: route.destinationCity,
    service: route.service,
    pricePerKg: price.pricePerKg,
    minCharge: price.minCharge ?? current?.minCharge ?? 0,
    etaDays: price.etaDays ?? current?.etaDays ?? 0,
  };
  if (!current) return { status: 'new', fields, current };
  return { status: hasSameTerms(fields, current) ? 'unchanged' : 'changed', fields, current };
}

/** Computes what importing `file` with `answers` would change, and which questions remain open. */
export function planTariffImport(file: ParsedTariffFile, answers: ImportAnswers): ImportPlan {
  const origins = selectOrigins(file, answers);
  const isOriginOpen = file.origins.length > 0 && origins.length === 0;
  // With a sole origin there is only one possible answer, so the other questions need not wait.
  const destinations = file.destinations.filter(
    ({ origin }) => origin === null || file.origins.length === 1 || origins.includes(origin),
  );
  const resolved = resolveDestinations(destinations, answers);
  const pricedRoutes = groupByRoute(resolved, answers.service ?? file.defaultService).map(
    (route) => ({
      route,
      answer: route.prices.length === 1 ? route.prices[0] : choosePrice(route, answers),
    }),
  );
  const currentTariffs = new Map(
    file.currentTariffs.map((tariff) => [getRouteKey(tariff), tariff]),
  );
  const unanswered = [...resolved, ...pricedRoutes].filter(({ answer }) => answer === undefined);

  return {
    isOriginOpen,
    ambiguousCities: resolved.filter(({ destination }) => destination.cities.length > 1),
    unknownCities: resolved.filter(({ destination }) => destination.cities.length === 0),
    severalPrices: pricedRoutes.filter(({ route }) => route.prices.length > 1),
    openQuestionCount: unanswered.length + (isOriginOpen ? 1 : 0),
    tariffs: pricedRoutes.flatMap(({ route, answer }) =>
      answer ? [planTariff(route, answer, currentTariffs.get(route.key))] : [],
    ),
  };
}

export function listTariffsToWrite(plan: ImportPlan): TariffFields[] {
  return plan.tariffs.filter(({ status }) => status !== 'unchanged').map(({ fields }) => fields);
}
