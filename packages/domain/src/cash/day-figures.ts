import { sumAmounts, type EntryKind, type EntryMethod, type LedgerEntry } from './ledger-entry';

type EntryFilter = (entry: LedgerEntry) => boolean;

const filterShipping =
  (method: EntryMethod): EntryFilter =>
  (entry) =>
    entry.purpose !== null && entry.purpose !== 'cod' && entry.method === method;

const filterCod =
  (method: EntryMethod): EntryFilter =>
  (entry) =>
    entry.purpose === 'cod' && entry.method === method;

const filterCash =
  (kind: EntryKind): EntryFilter =>
  (entry) =>
    entry.purpose === null && entry.kind === kind && entry.method === 'cash';

const filterCashless =
  (kind: EntryKind): EntryFilter =>
  (entry) =>
    entry.purpose === null &&
    entry.kind === kind &&
    entry.method !== 'cash' &&
    entry.method !== 'waived';

/** Every entry belongs to exactly one figure. Takings are net of refunds, reversals and corrections. */
const FIGURE_FILTERS = {
  shippingCash: filterShipping('cash'),
  shippingTransfer: filterShipping('transfer'),
  shippingQris: filterShipping('qris'),
  codCash: filterCod('cash'),
  codTransfer: filterCod('transfer'),
  codQris: filterCod('qris'),
  handedOver: filterCash('handover_out'),
  received: filterCash('handover_in'),
  shortages: filterCash('shortage'),
  repaidCash: filterCash('repayment'),
  repaidCashless: filterCashless('repayment'),
  deposited: filterCash('deposit'),
  paidOutCash: filterCash('payout'),
  paidOutCashless: filterCashless('payout'),
  correctedCash: filterCash('correction'),
  correctedCashless: filterCashless('correction'),
  waived: (entry): boolean => entry.method === 'waived',
} satisfies Record<string, EntryFilter>;

export type FigureName = keyof typeof FIGURE_FILTERS;

/** A signed sum with the entries behind it. */
export interface Figure {
  amount: number;
  entries: LedgerEntry[];
}

export interface DayFigures {
  figures: Record<FigureName, Figure>;
  /** The COD collected for each origin branch. */
  codByOrigin: (Figure & { originBranchId: string })[];
  openingBalance: number;
  /** The cash held at the end of the day, which the next day starts with. */
  closingBalance: number;
}

export function computeDayFigures(
  openingBalance: number,
  dayEntries: readonly LedgerEntry[],
): DayFigures {
  const computeFigure = (filter: EntryFilter): Figure => {
    const entries = dayEntries.filter(filter);
    return { amount: sumAmounts(entries), entries };
  };
  const isCollectedCod: EntryFilter = (entry) =>
    entry.purpose === 'cod' && entry.method !== 'waived';
  const originBranchIds = new Set(
    dayEntries.filter(isCollectedCod).flatMap((entry) => entry.originBranchId ?? []),
  );
  return {
    figures: Object.fromEntries(
      Object.entries(FIGURE_FILTERS).map(([name, filter]) => [name, computeFigure(filter)]),
    ) as Record<FigureName, Figure>,
    codByOrigin: [...originBranchIds].map((originBranchId) => ({
      originBranchId,
      ...computeFigure((entry) => isCollectedCod(entry) && entry.originBranchId === originBranchId),
    })),
    openingBalance,
    closingBalance: openingBalance + computeFigure((entry) => entry.method === 'cash').amount,
  };
}
