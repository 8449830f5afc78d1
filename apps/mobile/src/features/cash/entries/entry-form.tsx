import type { CommandRequest } from '@courier/domain/commands/registry';
import { useLingui } from '@lingui/react/macro';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import type * as z from 'zod';
import { useAccount } from '../../../client/use-account';
import { useSubmit } from '../../../client/use-submit';
import { useFormatters } from '../../../i18n/formatters-context';
import { Card } from '../../../ui/card';
import { Form, SubmitButton } from '../../../ui/form/form';
import { SelectField } from '../../../ui/form/select-field';
import { TextField } from '../../../ui/form/text-field';
import { useForm } from '../../../ui/form/use-form';
import { navigateBack, Screen } from '../../../ui/screen';
import { SupervisorOnly } from '../../users/supervisor-only';
import { useCashHolders } from '../use-cash-holders';

interface EntryFormProps<Values, Fields> extends PropsWithChildren {
  title: string;
  subtitle?: string;
  schema: z.ZodType<Fields>;
  initialValues: Values;
  buildRequest: (input: Fields & { entryId: string }) => CommandRequest;
}

/** The screen on which a supervisor appends an entry to one person's ledger. */
export function EntryForm<Values extends { userId: string }, Fields>({
  title,
  subtitle,
  schema,
  initialValues,
  buildRequest,
  children,
}: EntryFormProps<Values, Fields>): ReactNode {
  const { t } = useLingui();
  const { ports } = useAccount();
  const { formatMoney } = useFormatters();
  const submit = useSubmit();
  const { holders, getName } = useCashHolders();
  // One id for the form's lifetime, so that saving twice writes one entry.
  const [entryId] = useState(ports.createId);
  const form = useForm({
    schema,
    initialValues,
    onSubmit: async (fields) => {
      if (!(await submit(() => buildRequest({ ...fields, entryId })))) return false;
      navigateBack();
      return true;
    },
  });
  return (
    <SupervisorOnly>
      <Form form={form} confirmsLeaving>
        <Screen title={title} subtitle={subtitle} footer={<SubmitButton label={t`Save`} />}>
          <Card>
            <SelectField
              name="userId"
              label={t`Whose cash`}
              choices={holders.map(({ userId, cashInHand }) => ({
                value: userId,
                label: getName(userId),
                detail: formatMoney(cashInHand),
              }))}
            />
            <TextField name="amount" label={t`Amount`} kind="money" />
            {children}
          </Card>
        </Screen>
      </Form>
    </SupervisorOnly>
  );
}
