import { createQuote } from '@courier/domain/receipts/form-pricing';
import { RECEIPT_FIELDS } from '../../support/receipt-fields';
import { JAKARTA } from '../../support/test-company';

/** It has tariffs, and a branch only while a supervisor adds it to their coverage. */
export const UNCOVERED_CITY = 'Kota Medan';
export const CITIES = [JAKARTA, 'Kota Bandung', 'Kota Surabaya', UNCOVERED_CITY];

export function drawReceiptFields(session) {
  const { random } = session;
  return {
    ...RECEIPT_FIELDS,
    senderPhone: `08120000000${random.drawInteger(1, 2)}`,
    recipientPhone: `08130000000${random.drawInteger(1, 3)}`,
    destinationCity: random.drawBoolean(0.05)
      ? UNCOVERED_CITY
      : random.drawItem(CITIES.slice(0, 3)),
    description: session.drawText(),
    pieces: random.drawItem([1, 1, 3]),
    weightKg: random.drawInteger(1, 120) / 10,
    declaredValue: random.drawInteger(0, 5_000_000),
    insured: random.drawBoolean(0.2),
    service: random.drawItem(['regular', 'express']),
    shippingPayment: random.drawItem([
      'cash',
      'cash',
      'transfer',
      'qris',
      'recipient',
      'recipient',
    ]),
    codAmount: random.drawBoolean(0.6) ? random.drawInteger(1, 900_000) : 0,
  };
}

/** Prices `fields` from the phone's tariffs. Returns undefined when the route has none. */
export async function drawQuote(session, fields, editedReceipt = undefined) {
  const { actor, random } = session;
  const override = random.drawBoolean(0.3)
    ? { shippingCost: random.drawInteger(0, 50_000), reason: session.drawText() }
    : undefined;
  const tariffs = await session.listRecords('tariff');
  return createQuote({ actor, tariffs, editedReceipt }, fields, override);
}

/** The user returns what the sender had paid, and takes what the receipt now costs at the counter. */
export function settleWithSender({ world, actor }, previous, next) {
  const getMethod = ({ shippingPayment }) =>
    shippingPayment === 'recipient' ? 'cash' : shippingPayment;
  if (previous) world.wallets.addMoney(actor.id, getMethod(previous), -previous.paidAtOrigin);
  if (next && next.fields.shippingPayment !== 'recipient')
    world.wallets.addMoney(actor.id, getMethod(next.fields), next.quote.totalCost);
}
