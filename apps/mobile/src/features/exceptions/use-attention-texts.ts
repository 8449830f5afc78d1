import type { AttentionEntry } from '@courier/client/attention/attention-queries';
import type { AttentionReason } from '@courier/domain/attention/attention-reasons';
import { getExpectedDate } from '@courier/domain/receipts/expected-date';
import { useLingui } from '@lingui/react/macro';
import { useAccount } from '../../client/use-account';
import { useFormatters } from '../../i18n/formatters-context';
import type { BadgeProps } from '../../ui/badge';

interface AttentionTexts extends BadgeProps {
  /** What clears the reason. */
  advice: string;
}

export function useAttentionTexts({
  receipt,
  reason,
  arrivedPieceCount,
}: AttentionEntry): AttentionTexts {
  const { t } = useLingui();
  const { branch } = useAccount();
  const { formatShortDate, formatDateTime } = useFormatters();
  const { pieces, destinationCity } = receipt;
  const expectedDate = getExpectedDate(receipt, branch.timeZone);
  const expectedDay = expectedDate ? formatShortDate(expectedDate) : '';
  const lastMoveTime = formatDateTime(receipt.updatedAt);

  const textsByReason: Record<AttentionReason, AttentionTexts> = {
    missing: {
      label: t`Missing`,
      icon: 'alert-circle-outline',
      tone: 'problem',
      advice:
        receipt.destinationBranchId === branch.id
          ? t`Its manifest arrived without it. Record its arrival when it turns up, or have a supervisor mark it lost.`
          : t`Its manifest arrived without it. Add it to the next manifest if it is still here, or have a supervisor mark it lost.`,
    },
    short: {
      label: t`Short`,
      icon: 'alert-outline',
      tone: 'waiting',
      advice: t`${arrivedPieceCount} of ${pieces} pieces arrived. Scan the others on arrival, or record a follow-up.`,
    },
    moved_after_cancel: {
      label: t`Moved after cancel`,
      icon: 'cancel',
      tone: 'problem',
      advice: t`It was cancelled but is on its way. Settle it with the sender and record a follow-up.`,
    },
    third_failure: {
      label: t`Third failure`,
      icon: 'alert-circle-outline',
      tone: 'waiting',
      advice: t`Delivery failed three times. Return it to the sender.`,
    },
    return_not_sent: {
      label: t`Not sent back`,
      icon: 'keyboard-return',
      tone: 'waiting',
      advice:
        receipt.returnOfReceiptId === null
          ? t`Create its return receipt.`
          : t`The return could not be delivered either. A supervisor hands it back when the sender collects it.`,
    },
    no_branch: {
      label: t`No branch`,
      icon: 'map-marker-question-outline',
      tone: 'waiting',
      advice: t`A supervisor must add ${destinationCity} to a branch's delivery area, or hand the parcel back.`,
    },
    overdue: {
      label: t`Overdue`,
      icon: 'clock-alert-outline',
      tone: 'waiting',
      advice: t`It was expected on ${expectedDay}. Get it delivered, or record a follow-up.`,
    },
    unmoved: {
      label: t`Not moving`,
      icon: 'timer-sand',
      tone: 'waiting',
      advice: t`Last moved: ${lastMoveTime}. Take its next step, or record a follow-up.`,
    },
  };
  return textsByReason[reason];
}
