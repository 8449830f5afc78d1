import type { ReceiptAction } from '@courier/domain/receipts/receipt-actions';
import type { ReactNode } from 'react';
import type { MenuItem } from '../../../ui/header-menu';

export interface DetailAction extends MenuItem {
  /** The action is shown only while `listReceiptActions` includes this value. */
  requires?: ReceiptAction;
  /** The first `footer` action is the main button and the second its neighbour. Others go to the menu. */
  placement: 'footer' | 'header' | 'body' | 'menu';
}

/** What one feature adds to the receipt detail. */
export interface DetailActionGroup {
  actions: DetailAction[];
  /** The dialog or sheet that one of `actions` has opened. */
  overlay?: ReactNode;
}
