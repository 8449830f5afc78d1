import { CITIES } from '@courier/domain/cities/cities';
import type { CommandInput } from '@courier/domain/commands/registry';
import type { BranchCode } from './sample-accounts';

type TariffFields = CommandInput<'tariff.set'>['fields'];

export const JAKARTA_CITIES = CITIES.filter(({ province }) => province.includes('Jakarta')).map(
  ({ name }) => name,
);

/** The Regular price per kg from each branch. No branch covers Kota Medan. */
const ZONES: ({ cities: string[] } & Record<BranchCode, number>)[] = [
  { cities: JAKARTA_CITIES, JKT: 7000, BDO: 9000, SUB: 14_000, DPS: 21_000 },
  { cities: ['Kota Bandung'], JKT: 9000, BDO: 6000, SUB: 14_000, DPS: 9000 },
  { cities: ['Kota Surabaya'], JKT: 14_000, BDO: 14_000, SUB: 6000, DPS: 12_000 },
  { cities: ['Kota Denpasar'], JKT: 21_000, BDO: 22_000, SUB: 12_000, DPS: 6000 },
  { cities: ['Kota Medan'], JKT: 32_000, BDO: 34_000, SUB: 39_000, DPS: 45_000 },
];

function createRouteTariffs(destinationCity: string, pricePerKg: number): TariffFields[] {
  const etaDays = 1 + Math.ceil(pricePerKg / 10_000);
  return [
    { destinationCity, service: 'regular', pricePerKg, minCharge: 10_000, etaDays },
    {
      destinationCity,
      service: 'express',
      pricePerKg: pricePerKg + 6000,
      minCharge: 18_000,
      etaDays: etaDays - 1,
    },
  ];
}

export function listSampleTariffs(originCode: BranchCode): TariffFields[] {
  return ZONES.flatMap((zone) =>
    zone.cities.flatMap((city) => createRouteTariffs(city, zone[originCode])),
  );
}
