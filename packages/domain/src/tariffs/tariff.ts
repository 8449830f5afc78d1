import * as z from 'zod';
import { revisionField, storedTimestamp } from '../records/record-fields';

export const SERVICES = ['regular', 'express'] as const;
export type Service = (typeof SERVICES)[number];

/** One version of a route's price. A price change retires it and creates a new record. */
export const tariffSchema = z.object({
  id: z.string(),
  revision: revisionField,
  originBranchId: z.string(),
  destinationCity: z.string(),
  service: z.enum(SERVICES),
  pricePerKg: z.int(),
  minCharge: z.int(),
  etaDays: z.int(),
  retiredAt: storedTimestamp.nullable(),
});

export type Tariff = z.infer<typeof tariffSchema>;
export type Route = Pick<Tariff, 'originBranchId' | 'destinationCity' | 'service'>;

/** Identifies a route among those of one origin branch. */
export function getRouteKey({ destinationCity, service }: Omit<Route, 'originBranchId'>): string {
  return `${destinationCity}|${service}`;
}

export function isSameRoute(left: Route, right: Route): boolean {
  return (
    left.originBranchId === right.originBranchId &&
    left.destinationCity === right.destinationCity &&
    left.service === right.service
  );
}

export function findCurrentTariff(tariffs: readonly Tariff[], route: Route): Tariff | undefined {
  return tariffs.find((tariff) => tariff.retiredAt === null && isSameRoute(tariff, route));
}
