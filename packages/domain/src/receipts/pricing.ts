import type { Tariff } from '../tariffs/tariff';
import type { Receipt } from './receipt';

const CUBIC_CM_PER_KG = 6000;
/** The premium is 0.2% of the declared value. Dividing keeps the arithmetic exact. */
const INSURANCE_DIVISOR = 500;
export const MIN_INSURANCE_COST = 5000;

export type Dimensions = Pick<Receipt, 'lengthCm' | 'widthCm' | 'heightCm'>;
export type PackageSize = Dimensions & Pick<Receipt, 'weightKg'>;
export type Insurance = Pick<Receipt, 'declaredValue' | 'insured'>;
export type Rate = Pick<Tariff, 'pricePerKg' | 'minCharge'>;
export type Cost = Pick<
  Receipt,
  'chargeableKg' | 'computedShippingCost' | 'shippingCost' | 'insuranceCost' | 'totalCost'
>;

export function computeVolumetricKg({ lengthCm, widthCm, heightCm }: Dimensions): number {
  return (lengthCm * widthCm * heightCm) / CUBIC_CM_PER_KG;
}

function computeChargeableKg(size: PackageSize): number {
  const weightGrams = Math.round(size.weightKg * 1000);
  return Math.max(1, Math.ceil(weightGrams / 1000), Math.ceil(computeVolumetricKg(size)));
}

function computeInsuranceCost({ insured, declaredValue }: Insurance): number {
  return insured ? Math.max(MIN_INSURANCE_COST, Math.ceil(declaredValue / INSURANCE_DIVISOR)) : 0;
}

export function computeCost(
  parcel: PackageSize & Insurance,
  rate: Rate,
  overrideShippingCost?: number,
): Cost {
  const chargeableKg = computeChargeableKg(parcel);
  const computedShippingCost = Math.max(rate.minCharge, chargeableKg * rate.pricePerKg);
  const shippingCost = overrideShippingCost ?? computedShippingCost;
  const insuranceCost = computeInsuranceCost(parcel);
  return {
    chargeableKg,
    computedShippingCost,
    shippingCost,
    insuranceCost,
    totalCost: shippingCost + insuranceCost,
  };
}
