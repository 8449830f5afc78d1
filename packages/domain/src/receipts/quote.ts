import type { CommandContext } from '../commands/command';
import { checkPermission } from '../permissions/permissions';
import { queryByField, queryById, type RecordQuery } from '../records/record-query';
import type { RecordKey } from '../records/record-types';
import { refuse, type Refused } from '../refusals/refusal';
import { findCurrentTariff, isSameRoute, type Tariff } from '../tariffs/tariff';
import { amountField } from '../validation/fields';
import { computeCost, type Cost, type Rate } from './pricing';
import type { Receipt } from './receipt';
import type { Quote, ReceiptFields } from './receipt-fields';

const QUOTED_AMOUNTS = ['chargeableKg', 'shippingCost', 'insuranceCost', 'totalCost'] as const;

export type Price = Cost &
  Pick<Receipt, 'tariffId' | 'etaDays' | 'costOverridden' | 'overrideReason'>;

type PricingTariff = Rate & Pick<Tariff, 'id' | 'originBranchId'> & Pick<Receipt, 'etaDays'>;

export interface QuotedReceipt {
  fields: ReceiptFields;
  quote: Quote;
}

export function listQuotedTariffKey({ quote }: QuotedReceipt): RecordKey[] {
  return quote.tariffId ? [{ type: 'tariff', id: quote.tariffId }] : [];
}

export function queryQuotedTariff({ fields, quote }: QuotedReceipt): RecordQuery {
  return quote.tariffId
    ? queryById('tariff', quote.tariffId)
    : queryByField('tariff', 'destinationCity', fields.destinationCity);
}

function findQuotedTariff(
  { actor, records }: CommandContext,
  { fields: { destinationCity, service }, quote }: QuotedReceipt,
): Tariff | undefined {
  const route = { originBranchId: actor.branchId, destinationCity, service };
  if (!quote.tariffId) {
    return findCurrentTariff(records.list('tariff', 'destinationCity', destinationCity), route);
  }
  const tariff = records.find('tariff', quote.tariffId);
  return tariff && isSameRoute(tariff, route) ? tariff : undefined;
}

/** After a restore that lost the quoted tariff version, the price that was printed stands. */
function recoverLostTariff(
  { actor, records, precedesRestore }: CommandContext,
  { quote }: QuotedReceipt,
): PricingTariff | undefined {
  const { tariffId, shippingCost } = quote;
  if (!precedesRestore || !tariffId || records.find('tariff', tariffId)) return undefined;
  if (shippingCost === undefined || !amountField.safeParse(shippingCost).success) return undefined;
  return {
    id: tariffId,
    originBranchId: actor.branchId,
    pricePerKg: 0,
    minCharge: quote.computedShippingCost ?? shippingCost,
    etaDays: quote.etaDays ?? null,
  };
}

/** An edit by any permitted user keeps a supervisor's override while the computed cost is unchanged. */
function isOverrideUnchanged(price: Price, previous: Receipt | undefined): boolean {
  return (
    previous?.costOverridden === true &&
    previous.shippingCost === price.shippingCost &&
    previous.computedShippingCost === price.computedShippingCost &&
    previous.overrideReason === price.overrideReason
  );
}

/** Recomputes the price from the quoted tariff version. `previous` is the receipt being edited. */
export function verifyQuote(
  context: CommandContext,
  input: QuotedReceipt,
  previous?: Receipt,
): { ok: true; price: Price } | Refused {
  const { fields, quote } = input;
  const tariff = findQuotedTariff(context, input) ?? recoverLostTariff(context, input);
  if (!tariff) return refuse('no_tariff');

  const price: Price = {
    tariffId: tariff.id,
    etaDays: tariff.etaDays,
    costOverridden: quote.override !== undefined,
    overrideReason: quote.override?.reason ?? null,
    ...computeCost(fields, tariff, quote.override?.shippingCost),
  };
  if (price.costOverridden && !isOverrideUnchanged(price, previous)) {
    const refused = checkPermission(context.actor, 'overridePrice', tariff);
    if (refused) return refused;
  }
  const hasMismatch = QUOTED_AMOUNTS.some((key) => (quote[key] ?? price[key]) !== price[key]);
  return hasMismatch ? refuse('price_mismatch') : { ok: true, price };
}
