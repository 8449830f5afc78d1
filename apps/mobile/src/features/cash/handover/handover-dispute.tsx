import { queryHandoverCounts } from '@courier/client/cash/cash-overview';
import { settlementFieldsSchema } from '@courier/domain/cash/settle-handover';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { useLiveQuery } from '../../../client/use-live-query';
import { useFormatters } from '../../../i18n/formatters-context';
import { Banner } from '../../../ui/banner';
import { CommandDialog } from '../../../ui/command-dialog';
import { ChoiceField } from '../../../ui/form/choice-field';
import { TextField } from '../../../ui/form/text-field';
import { ValueRow } from '../../../ui/value-row';
import { useCashHolders } from '../use-cash-holders';

/** Shows who has counted a disputed handover. */
export function DisputeBanner({ handoverId }: { handoverId: string }): ReactNode {
  const { t } = useLingui();
  const { formatMoney } = useFormatters();
  const { getName } = useCashHolders();
  const counts = useLiveQuery(queryHandoverCounts(handoverId));
  if (!counts) return null;
  return (
    <Banner
      tone="problem"
      title={t`Counted twice`}
      message={t`The cash is booked on each of these people until a supervisor says who has it.`}
    >
      {counts.map(({ userId, amount }) => (
        <ValueRow key={userId} label={getName(userId)} value={formatMoney(amount)} />
      ))}
    </Banner>
  );
}

interface SettlementDialogProps {
  handoverId: string;
  onClose: () => void;
}

/** Lets a supervisor keep one of the counts of a disputed handover. */
export function SettlementDialog({ handoverId, onClose }: SettlementDialogProps): ReactNode {
  const { t } = useLingui();
  const { formatMoney } = useFormatters();
  const { getName } = useCashHolders();
  const counts = useLiveQuery(queryHandoverCounts(handoverId));
  if (!counts) return null;
  const claimantIds = counts.map(({ userId }) => userId);
  const choices = counts.map(({ userId, amount }) => ({
    value: userId,
    label: getName(userId),
    detail: formatMoney(amount),
  }));
  return (
    <CommandDialog
      title={t`Who has the cash?`}
      confirmLabel={t`Save`}
      schema={settlementFieldsSchema}
      initialValues={{ receiverId: null, reason: '' }}
      buildRequest={(fields) => ({
        name: 'cash.settleHandover',
        input: { ...fields, handoverId, claimantIds },
      })}
      onClose={onClose}
    >
      <ChoiceField
        name="receiverId"
        label={t`Who has the cash?`}
        hidesLabel
        layout="list"
        choices={choices}
      />
      <TextField name="reason" label={t`Reason`} kind="paragraph" />
    </CommandDialog>
  );
}
