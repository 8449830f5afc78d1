import { recoveryFieldsSchema } from '@courier/domain/cash/recover-payout';
import { awaitsRecovery } from '@courier/domain/cash/settlement';
import { isPermitted } from '@courier/domain/permissions/permissions';
import type { Receipt } from '@courier/domain/receipts/receipt';
import { useLingui } from '@lingui/react/macro';
import { useState, type ReactNode } from 'react';
import { useAccount } from '../../../client/use-account';
import { useFormatters } from '../../../i18n/formatters-context';
import { Banner, BannerButton } from '../../../ui/banner';
import { CommandDialog } from '../../../ui/command-dialog';
import { TextField } from '../../../ui/form/text-field';
import { useManagesBranch } from '../../users/supervisor-only';
import { MethodField } from '../method-field';

/** Tells the origin that it paid out the COD of a delivery that was then voided. */
export function RecoveryBanner({ receipt }: { receipt: Receipt }): ReactNode {
  const { t } = useLingui();
  const { actor } = useAccount();
  const managesBranch = useManagesBranch();
  const amount = useFormatters().formatMoney(receipt.codAmount);
  const [isSettling, setIsSettling] = useState(false);
  const { id: receiptId, payoutId } = receipt;
  if (!payoutId || !awaitsRecovery(receipt) || !isPermitted(actor, 'payOut', receipt)) return null;
  return (
    <Banner
      tone="problem"
      title={t`Paid out, not delivered`}
      message={t`The sender was paid ${amount} for a delivery that is now voided. A new delivery clears this. Otherwise a supervisor takes the money back or writes it off.`}
    >
      {managesBranch && <BannerButton label={t`Settle`} onPress={() => setIsSettling(true)} />}
      {isSettling && (
        <CommandDialog
          title={t`The sender owes ${amount}`}
          confirmLabel={t`Save`}
          schema={recoveryFieldsSchema}
          initialValues={{ method: null, reason: '' }}
          buildRequest={(fields) => ({
            name: 'cash.recoverPayout',
            input: { ...fields, receiptId, payoutId },
          })}
          onClose={() => setIsSettling(false)}
        >
          <MethodField methods={['cash', 'transfer', 'waived']} />
          <TextField name="reason" label={t`Reason`} kind="paragraph" />
        </CommandDialog>
      )}
    </Banner>
  );
}
