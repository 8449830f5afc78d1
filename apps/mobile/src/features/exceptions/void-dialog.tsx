import { createRemarkTarget } from '@courier/domain/remarks/append-remark';
import { listVoidableOutcomes, voidSchema } from '@courier/domain/remarks/void-outcome';
import { useLingui } from '@lingui/react/macro';
import { useState, type ReactNode } from 'react';
import { useFormatters } from '../../i18n/formatters-context';
import { STATUS_LABELS } from '../../i18n/labels';
import { Banner } from '../../ui/banner';
import { CommandDialog } from '../../ui/command-dialog';
import { ChoiceField } from '../../ui/form/choice-field';
import { TextField } from '../../ui/form/text-field';
import type { ReceiptDialogProps } from './remark-dialog';

export function VoidDialog({ receipt, onClose }: ReceiptDialogProps): ReactNode {
  const { t } = useLingui();
  const { formatDateTime, formatMoney } = useFormatters();
  const [outcomes] = useState(() => listVoidableOutcomes(receipt).reverse());
  const choices = outcomes.map(({ id, status, at }) => ({
    value: id,
    label: t(STATUS_LABELS[status]),
    detail: formatDateTime(at),
  }));
  const amount = formatMoney(receipt.codAmount);

  return (
    <CommandDialog
      title={t`Void a mistaken outcome`}
      message={t`It stays on the timeline but no longer counts, and any money collected with it is reversed.`}
      confirmLabel={t`Void outcome`}
      isDestructive
      schema={voidSchema}
      initialValues={{ voidedEventId: outcomes[0]?.id, text: '' }}
      buildRequest={(fields, { now }) => ({
        name: 'remark.voidOutcome',
        input: { ...createRemarkTarget(receipt, now), ...fields },
      })}
      onClose={onClose}
    >
      {receipt.status === 'delivered' && receipt.payoutId !== null && (
        <Banner
          tone="problem"
          title={t`The sender has already been paid ${amount}`}
          message={t`Unless the parcel is delivered again, the origin branch must take that money back.`}
        />
      )}
      <ChoiceField
        name="voidedEventId"
        label={t`Outcome`}
        hidesLabel
        layout="list"
        choices={choices}
      />
      <TextField name="text" label={t`Reason`} kind="paragraph" />
    </CommandDialog>
  );
}
