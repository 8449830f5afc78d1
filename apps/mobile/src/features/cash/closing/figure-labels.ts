import type { FigureName } from '@courier/domain/cash/day-figures';
import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';

/** A figure, or one of the other lists that a day opens. */
export type DetailName = FigureName | 'cancellations' | 'overrides' | 'lateEntries' | 'codByOrigin';

export const DETAIL_LABELS: Record<DetailName, MessageDescriptor> = {
  shippingCash: msg`Shipping in cash`,
  shippingTransfer: msg`Shipping by transfer`,
  shippingQris: msg`Shipping by QRIS`,
  codCash: msg`COD in cash`,
  codTransfer: msg`COD by transfer`,
  codQris: msg`COD by QRIS`,
  handedOver: msg`Handed over`,
  received: msg`Handovers received`,
  shortages: msg`Shortages`,
  repaidCash: msg`Shortages repaid`,
  repaidCashless: msg`Shortages repaid`,
  deposited: msg`Bank deposits`,
  paidOutCash: msg`COD paid out`,
  paidOutCashless: msg`COD paid out`,
  correctedCash: msg`Corrections`,
  correctedCashless: msg`Corrections`,
  waived: msg`Written off`,
  cancellations: msg`Cancellations`,
  overrides: msg`Price overrides`,
  lateEntries: msg`Late entries`,
  codByOrigin: msg`COD collected`,
};
