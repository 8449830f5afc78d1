// Prices the receipt form. `verifyQuote` checks the result when the receipt is saved.
import * as z from 'zod';
import { isPermitted } from '../permissions/permissions';
import { findCurrentTariff, isSameRoute, type Tariff } from '../tariffs/tariff';
import type { Actor } from '../users/user';
import { amountField, dimensionField, weightField } from '../validation/fields';
import { computeCost, type Cost, type Insurance, type PackageSize } from './pricing';
import type { Receipt } from './receipt';
import type { Quote, ReceiptFields } from './receipt-fields';
import { getOverride, type Override, type ReceiptFormValues } from './receipt-form-values';

export interface PricingContext {
  actor: Actor;
  /** The branch's current tariffs, and the version that priced `editedReceipt`. */
  tariffs: readonly Tariff[];
  editedReceipt?: Receipt;
}

type Parcel = PackageSize & Insurance;

export interface Estimate extends Cost {
  parcel: Parcel;
  tariff: Tariff;
  override: Override | undefined;
}

/** A valid weight is enough for an estimate. Other fields count as 0 until they are valid. */
const partialParcelSchema = z.object({
  weightKg: weightField,
  lengthCm: dimensionField.catch(0),
  widthCm: dimensionField.catch(0),
  heightCm: dimensionField.catch(0),
  declaredValue: amountField.catch(0),
  insured: z.boolean(),
});

/** An edited receipt keeps its tariff version while its route is unchanged. */
export function findApplicableTariff(
  { actor, tariffs, editedReceipt }: PricingContext,
  { destinationCity, service }: Pick<ReceiptFields, 'destinationCity' | 'service'>,
): Tariff | undefined {
  const route = { originBranchId: actor.branchId, destinationCity, service };
  const ownTariff = tariffs.find(({ id }) => id === editedReceipt?.tariffId);
  return ownTariff && isSameRoute(ownTariff, route) ? ownTariff : findCurrentTariff(tariffs, route);
}

export function canOverridePrice(actor: Actor): boolean {
  return isPermitted(actor, 'overridePrice', { originBranchId: actor.branchId });
}

/** Returns the override of `editedReceipt` while the cost by the tariff is unchanged. */
function findRetainedOverride(
  editedReceipt: Receipt | undefined,
  { computedShippingCost }: Cost,
): Override | undefined {
  return editedReceipt?.computedShippingCost === computedShippingCost
    ? getOverride(editedReceipt)
    : undefined;
}

function priceParcel(
  { actor, editedReceipt }: PricingContext,
  parcel: Parcel,
  tariff: Tariff,
  enteredOverride: Override | undefined,
): Estimate {
  const override = canOverridePrice(actor)
    ? enteredOverride
    : findRetainedOverride(editedReceipt, computeCost(parcel, tariff));
  return { ...computeCost(parcel, tariff, override?.shippingCost), parcel, tariff, override };
}

/** Returns undefined until `values` has a valid weight and a route with a tariff. */
export function estimateCost(
  context: PricingContext,
  values: ReceiptFormValues,
): Estimate | undefined {
  const tariff = findApplicableTariff(context, values);
  if (!tariff) return undefined;
  const parcel = partialParcelSchema.safeParse(values);
  if (!parcel.success) return undefined;

  const { isEnabled, shippingCost, reason } = values.override;
  const overrideCost = isEnabled ? amountField.safeParse(shippingCost).data : undefined;
  const override = overrideCost === undefined ? undefined : { shippingCost: overrideCost, reason };
  return priceParcel(context, parcel.data, tariff, override);
}

/** Returns undefined when the route of `fields` has no tariff. */
export function createQuote(
  context: PricingContext,
  fields: ReceiptFields,
  enteredOverride: Override | undefined,
): Quote | undefined {
  const tariff = findApplicableTariff(context, fields);
  if (!tariff) return undefined;
  const estimate = priceParcel(context, fields, tariff, enteredOverride);
  const { override, chargeableKg, shippingCost, insuranceCost, totalCost } = estimate;
  const { id: tariffId, etaDays } = tariff;
  const computedShippingCost =
    override && amountField.safeParse(estimate.computedShippingCost).data;
  return {
    tariffId,
    etaDays,
    override,
    computedShippingCost,
    chargeableKg,
    shippingCost,
    insuranceCost,
    totalCost,
  };
}
