import type { RecordBatch } from '../records/record-types';
import { refuseLimit, type Refused } from '../refusals/refusal';

/** The sum of 90 such totals is still a safe integer. */
const MAX_TOTAL_RUPIAH = 100_000_000_000_000;

/** Refuses `changes` that take a running total of money past `MAX_TOTAL_RUPIAH` in either direction. */
export function checkTotalLimit({
  cashBalance = [],
  receipt = [],
}: RecordBatch): Refused | undefined {
  const totals = [
    ...cashBalance.flatMap(({ cashInHand, shortage }) => [cashInHand, shortage]),
    ...receipt.flatMap(({ paidAtOrigin, paidAtDoor }) => [paidAtOrigin, paidAtDoor]),
  ];
  return totals.some((total) => Math.abs(total) > MAX_TOTAL_RUPIAH)
    ? refuseLimit('Rp 100 trillion in a balance or paid total')
    : undefined;
}
