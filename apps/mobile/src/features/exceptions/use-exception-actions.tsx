import type { Receipt } from '@courier/domain/receipts/receipt';
import {
  listExceptionActions,
  type ExceptionAction,
} from '@courier/domain/remarks/exception-actions';
import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useState, type ReactNode } from 'react';
import { useAccount } from '../../client/use-account';
import type { DetailAction, DetailActionGroup } from '../receipts/detail/detail-action';
import { NoteDialog } from './note-dialog';
import { RemarkDialog, type ReceiptDialogProps } from './remark-dialog';
import { MARK_ACTION_LABELS, REMARK_ICONS } from './remark-labels';
import { ReturnDialog } from './return-dialog';
import { VoidDialog } from './void-dialog';

type Control = Pick<DetailAction, 'icon' | 'placement'> & { label: MessageDescriptor };

const CONTROLS: Record<ExceptionAction, Control> = {
  addNote: { label: msg`Add note`, icon: REMARK_ICONS.note, placement: 'menu' },
  markDamaged: { label: MARK_ACTION_LABELS.damaged, icon: REMARK_ICONS.damaged, placement: 'menu' },
  markLost: { label: MARK_ACTION_LABELS.lost, icon: REMARK_ICONS.lost, placement: 'menu' },
  handBack: {
    label: MARK_ACTION_LABELS.handed_back,
    icon: REMARK_ICONS.handed_back,
    placement: 'menu',
  },
  voidOutcome: { label: msg`Void outcome`, icon: REMARK_ICONS.void, placement: 'menu' },
  reinstate: { label: msg`Resume shipment`, icon: REMARK_ICONS.reinstated, placement: 'footer' },
  createReturn: { label: msg`Create return receipt`, icon: 'keyboard-return', placement: 'footer' },
};

function ActionDialog({
  action,
  ...props
}: ReceiptDialogProps & { action: ExceptionAction }): ReactNode {
  switch (action) {
    case 'addNote':
      return <NoteDialog {...props} />;
    case 'markDamaged':
      return <RemarkDialog kind="damaged" {...props} />;
    case 'markLost':
      return <RemarkDialog kind="lost" {...props} />;
    case 'handBack':
      return <RemarkDialog kind="handed_back" {...props} />;
    case 'reinstate':
      return <RemarkDialog kind="reinstated" {...props} />;
    case 'voidOutcome':
      return <VoidDialog {...props} />;
    case 'createReturn':
      return <ReturnDialog {...props} />;
  }
}

export function useExceptionActions(receipt: Receipt): DetailActionGroup {
  const { t } = useLingui();
  const { actor } = useAccount();
  const [openAction, setOpenAction] = useState<ExceptionAction | null>(null);
  return {
    actions: listExceptionActions(actor, receipt).map((action) => ({
      ...CONTROLS[action],
      label: t(CONTROLS[action].label),
      onPress: () => setOpenAction(action),
    })),
    overlay: openAction && (
      <ActionDialog action={openAction} receipt={receipt} onClose={() => setOpenAction(null)} />
    ),
  };
}
