import { sumAmounts, type EntryKind, type EntryMethod, type LedgerEntry } from './ledger-entry';

type EntryFilter = (entry: LedgerEntry) => boolean;

const createShippingFilter =
  (method: EntryMethod): EntryFilter =>
  (entry) =>
    entry.purpose !== null && entry.purpose !== 'cod' && entry.method === method;

const createCodFilter =
  (method: EntryMethod): EntryFilter =>
  (entry) =>
    entry.purpose === 'cod' && entry.method === method;

const createCashFilter =
  (kind: EntryKind): EntryFilter =>
  (entry) =>
    entry.purpose === null && entry.kind === kind && entry.method === 'cash';

const createCashlessFilter =
  (kind: EntryKind): EntryFilter =>
  (entry) =>
    entry.purpose === null &&
    entry.kind === kind &&
    entry.method !== 'cash' &&
    entry.method !== 'waived';

/** Every entry belongs to exactly one figure. Takings are net of refunds, reversals and corrections. */
const FIGURE_FILTERS = {
  shippingCash: createShippingFilter('cash'),
  shippingTransfer: createShippingFilter('transfer'),
  shippingQris: createShippingFilter('qris'),
  codCash: createCodFilter('cash'),
  codTransfer: createCodFilter('transfer'),
  codQris: createCodFilter('qris'),
  handedOver: createCashFilter('handover_out'),
  received: createCashFilter('handover_in'),
  shortages: createCashFilter('shortage'),
  repaidCash: createCashFilter('repayment'),
  repaidCashless: createCashlessFilter('repayment'),
  deposited: createCashFilter('deposit'),
  paidOutCash: createCashFilter('payout'),
  paidOutCashless: createCashlessFilter('payout'),
  correctedCash: createCashFilter('correction'),
  correctedCashless: createCashlessFilter('correction'),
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
