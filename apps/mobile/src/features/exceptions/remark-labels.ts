import type { RemarkKind } from '@courier/domain/receipts/remark';
import type { MarkKind } from '@courier/domain/remarks/mark-parcel';
import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import type { IconName } from '../../ui/icon';

export const REMARK_LABELS: Record<RemarkKind, MessageDescriptor> = {
  note: msg`Note`,
  damaged: msg`Damaged`,
  lost: msg`Lost`,
  handed_back: msg`Handed back`,
  reinstated: msg`Shipment resumed`,
  follow_up: msg`Follow-up`,
  void: msg`Outcome voided`,
  write_off: msg`COD payout written off`,
};

export const REMARK_ICONS: Record<RemarkKind, IconName> = {
  note: 'note-text-outline',
  damaged: 'glass-fragile',
  lost: 'help-circle-outline',
  handed_back: 'account-arrow-left-outline',
  reinstated: 'restore',
  follow_up: 'comment-check-outline',
  void: 'undo-variant',
  write_off: 'cash-remove',
};

export const MARK_ACTION_LABELS: Record<MarkKind, MessageDescriptor> = {
  damaged: msg`Mark damaged`,
  lost: msg`Mark lost`,
  handed_back: msg`Hand back to sender`,
};
