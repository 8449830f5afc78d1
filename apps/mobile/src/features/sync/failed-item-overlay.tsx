import { findCorrection } from '@courier/client/outbox/corrections';
import type { OutboxItem } from '@courier/client/outbox/outbox-item';
import type { CommandBuilder } from '@courier/client/outbox/submit-commands';
import { COMMANDS_WITH_ORIGIN_PAYMENT } from '@courier/domain/cash/origin-payments';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { ConfirmDialog } from '../../ui/dialog';
import { StandingPaymentBanner } from '../cash/entries/standing-payment-banner';
import { CourierPicker } from '../pickups/courier-picker';
import { useResolveItem } from './use-resolve-item';

export type OverlayKind = 'correct' | 'discard';

interface OverlayProps {
  item: OutboxItem;
  onResolved: () => void;
  onDismiss: () => void;
}

export function DiscardDialog({ item, onResolved, onDismiss }: OverlayProps): ReactNode {
  const { t } = useLingui();
  const resolveItem = useResolveItem(item.id);

  async function discardItem(): Promise<void> {
    if (await resolveItem({ action: 'discard' })) onResolved();
  }

  return (
    <ConfirmDialog
      title={t`Discard this change?`}
      message={
        item.operation === 'create'
          ? t`What it created is removed from this phone, and later steps on it will fail. This cannot be undone.`
          : t`It is removed from this phone and not sent again. This cannot be undone.`
      }
      confirmLabel={t`Discard`}
      isDestructive
      onConfirm={discardItem}
      onDismiss={onDismiss}
    >
      {COMMANDS_WITH_ORIGIN_PAYMENT.includes(item.payload.name) && (
        <StandingPaymentBanner receiptId={item.entityId} />
      )}
    </ConfirmDialog>
  );
}

/** Shows the corrections that need no screen of their own. */
export function CorrectionOverlay({ item, onResolved, onDismiss }: OverlayProps): ReactNode {
  const { t } = useLingui();
  const resolveItem = useResolveItem(item.id);
  const correction = findCorrection(item);

  async function correctItem(build: CommandBuilder): Promise<void> {
    if (await resolveItem({ action: 'correct', build })) onResolved();
  }

  if (correction?.kind === 'choose_courier') {
    return (
      <CourierPicker
        title={t`Change courier`}
        onSelect={(courierId) => correctItem(() => correction.buildRequest(courierId))}
        onDismiss={onDismiss}
      />
    );
  }
  if (correction?.kind === 'renumber') {
    return (
      <ConfirmDialog
        title={t`Use a new number?`}
        message={t`Everything else stays the same. Print again whatever carries the old number.`}
        confirmLabel={t`Use a new number`}
        onConfirm={() => correctItem(correction.build)}
        onDismiss={onDismiss}
      />
    );
  }
  if (correction?.kind === 'accept_unlisted') {
    return (
      <ConfirmDialog
        title={t`Is this parcel at your branch?`}
        message={t`This parcel is on no departed manifest.`}
        confirmLabel={t`Record its arrival`}
        onConfirm={() => correctItem(correction.build)}
        onDismiss={onDismiss}
      />
    );
  }
  return null;
}
