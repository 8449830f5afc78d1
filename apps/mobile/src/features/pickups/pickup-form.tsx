import type { Customer } from '@courier/domain/customers/customer';
import { PICKUP_WINDOWS } from '@courier/domain/pickups/pickup';
import { pickupFieldsSchema, type PickupFields } from '@courier/domain/pickups/pickup-fields';
import { useLingui } from '@lingui/react/macro';
import type { PropsWithChildren, ReactNode } from 'react';
import { useFormatters } from '../../i18n/formatters-context';
import { Card } from '../../ui/card';
import { ChoiceField } from '../../ui/form/choice-field';
import { DateField } from '../../ui/form/date-field';
import { Form, SubmitButton } from '../../ui/form/form';
import { TextField } from '../../ui/form/text-field';
import { useForm } from '../../ui/form/use-form';
import { Grid } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { CustomerFields } from '../customers/customer-fields';
import { formatWindow } from './format-window';

const WINDOW_CHOICES = PICKUP_WINDOWS.map((value) => ({ value, label: formatWindow(value) }));

interface PickupFormProps extends PropsWithChildren {
  title: string;
  initialValues: Record<keyof PickupFields, string>;
  /** Resolves to true when `fields` were saved. */
  onSave: (fields: PickupFields) => Promise<boolean>;
}

/** `children` are shown above the fields. */
export function PickupForm({ title, initialValues, onSave, children }: PickupFormProps): ReactNode {
  const { t } = useLingui();
  const { today } = useFormatters();
  const form = useForm({ schema: pickupFieldsSchema, initialValues, onSubmit: onSave });

  function fillSender({ name, phone, address }: Customer): void {
    void form.setValues({
      ...form.values,
      senderName: name,
      senderPhone: phone,
      senderAddress: address,
    });
  }

  return (
    <Form form={form} confirmsLeaving>
      <Screen title={title} footer={<SubmitButton label={t`Save`} />}>
        {children}
        <Card title={t`Sender`} icon="account">
          <CustomerFields party="sender" onSelectCustomer={fillSender} />
        </Card>
        <Card title={t`Estimated load`} icon="package-variant-closed">
          <Grid>
            <TextField name="estPieces" label={t`Pieces`} kind="integer" />
            <TextField name="estWeightKg" label={t`Weight (kg)`} kind="decimal" />
          </Grid>
        </Card>
        <Card title={t`Preferred time`} icon="clock-outline">
          <DateField name="date" label={t`Date`} minDate={today} />
          <ChoiceField
            name="window"
            label={t`Time window`}
            layout="chips"
            choices={WINDOW_CHOICES}
          />
          <TextField name="notes" label={t`Notes (optional)`} kind="paragraph" />
        </Card>
      </Screen>
    </Form>
  );
}
