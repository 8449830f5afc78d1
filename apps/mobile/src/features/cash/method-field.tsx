import type { EntryMethod } from '@courier/domain/cash/ledger-entry';
import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { SHIPPING_PAYMENT_LABELS } from '../../i18n/labels';
import { ChoiceField } from '../../ui/form/choice-field';

export const METHOD_LABELS: Record<EntryMethod, MessageDescriptor> = {
  ...SHIPPING_PAYMENT_LABELS,
  waived: msg`Written off`,
};

interface MethodFieldProps {
  name?: string;
  methods: readonly EntryMethod[];
  hidesLabel?: boolean;
}

export function MethodField({ name = 'method', methods, hidesLabel }: MethodFieldProps): ReactNode {
  const { t } = useLingui();
  const choices = methods.map((value) => ({ value, label: t(METHOD_LABELS[value]) }));
  return (
    <ChoiceField
      name={name}
      label={t`Paid by`}
      hidesLabel={hidesLabel}
      layout="chips"
      choices={choices}
    />
  );
}
