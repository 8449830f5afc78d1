import type { CommandRequest } from '@courier/domain/commands/registry';
import type { Receipt } from '@courier/domain/receipts/receipt';
import { createRemarkTarget, type RemarkTarget } from '@courier/domain/remarks/append-remark';
import type { MarkKind } from '@courier/domain/remarks/mark-parcel';
import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { useSubmit } from '../../client/use-submit';
import { ReasonDialog } from '../../ui/reason-dialog';
import { MARK_ACTION_LABELS } from './remark-labels';

/** The remarks that consist of one text. */
export type TextRemarkKind = MarkKind | 'reinstated' | 'follow_up';

export interface ReceiptDialogProps {
  receipt: Receipt;
  onClose: () => void;
}

const DIALOG_TEXTS: Record<TextRemarkKind, Record<'title' | 'message', MessageDescriptor>> = {
  damaged: {
    title: MARK_ACTION_LABELS.damaged,
    message: msg`The damage is recorded on the timeline, and the parcel travels on.`,
  },
  lost: {
    title: MARK_ACTION_LABELS.lost,
    message: msg`The parcel leaves every work list. If it turns up, its shipment can be resumed.`,
  },
  handed_back: {
    title: MARK_ACTION_LABELS.handed_back,
    message: msg`Use this once the sender has the parcel again. It leaves every work list.`,
  },
  reinstated: {
    title: msg`Resume shipment`,
    message: msg`The parcel returns to the work lists at its last status.`,
  },
  follow_up: {
    title: msg`Record follow-up`,
    message: msg`The parcel leaves Needs attention. A delay that continues is listed again after two days.`,
  },
};

function buildRequest(
  kind: TextRemarkKind,
  input: RemarkTarget & { text: string },
): CommandRequest {
  if (kind === 'reinstated') return { name: 'remark.reinstateParcel', input };
  if (kind === 'follow_up') return { name: 'remark.recordFollowUp', input };
  return { name: 'remark.markParcel', input: { ...input, kind } };
}

export function RemarkDialog({
  receipt,
  kind,
  onClose,
}: ReceiptDialogProps & { kind: TextRemarkKind }): ReactNode {
  const { t } = useLingui();
  const submit = useSubmit();

  async function saveRemark(text: string): Promise<void> {
    const result = await submit(({ now }) =>
      buildRequest(kind, { ...createRemarkTarget(receipt, now), text }),
    );
    if (result) onClose();
  }

  return (
    <ReasonDialog
      title={t(DIALOG_TEXTS[kind].title)}
      message={t(DIALOG_TEXTS[kind].message)}
      fieldLabel={t`What happened`}
      confirmLabel={t`Save`}
      onConfirm={saveRemark}
      onDismiss={onClose}
    />
  );
}
