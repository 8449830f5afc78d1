import { FAIL_REASONS, RELATIONS, type Relation } from '@courier/domain/status/status-event';
import { useLingui } from '@lingui/react/macro';
import { useFormikContext } from 'formik';
import { useState, type ReactNode } from 'react';
import { FAIL_REASON_LABELS, RELATION_LABELS } from '../../i18n/labels';
import { Banner } from '../../ui/banner';
import { Card } from '../../ui/card';
import { ChoiceField } from '../../ui/form/choice-field';
import { TextField } from '../../ui/form/text-field';
import type { OutcomeFormValues } from './outcome-form-values';

export function ReceiverCard({ recipientName }: { recipientName: string }): ReactNode {
  const { t } = useLingui();
  const { values, setValues } = useFormikContext<OutcomeFormValues>();
  const [isNameTyped, setIsNameTyped] = useState(false);

  /** The prefilled name stands only for the relation `self`. A typed name is never replaced. */
  function updatePrefilledName(relation: Relation): void {
    if (isNameTyped) return;
    const recipientReceivedBy = relation === 'self' ? recipientName : '';
    void setValues({ ...values, relation, recipientReceivedBy });
  }

  return (
    <Card title={t`Who received it?`} icon="account-check-outline">
      <ChoiceField
        name="relation"
        label={t`Relation`}
        hidesLabel
        choices={RELATIONS.map((value) => ({ value, label: t(RELATION_LABELS[value]) }))}
        onChange={updatePrefilledName}
      />
      <TextField
        name="recipientReceivedBy"
        label={t`Received by`}
        kind="name"
        onChangeText={() => setIsNameTyped(true)}
      />
    </Card>
  );
}

export function FailureCard(): ReactNode {
  const { t } = useLingui();
  const { values } = useFormikContext<OutcomeFormValues>();
  return (
    <Card title={t`Why was it not delivered?`} icon="alert-circle-outline">
      <ChoiceField
        name="failReason"
        label={t`Reason`}
        hidesLabel
        choices={FAIL_REASONS.map((value) => ({ value, label: t(FAIL_REASON_LABELS[value]) }))}
      />
      <TextField
        name="note"
        label={values.failReason === 'other' ? t`What happened?` : t`Note (optional)`}
        kind="paragraph"
      />
    </Card>
  );
}

export function ReturnCard(): ReactNode {
  const { t } = useLingui();
  return (
    <Card>
      <Banner
        tone="waiting"
        message={t`After you save, this parcel goes back to its sender and can no longer be delivered.`}
      />
      <TextField name="note" label={t`Note (optional)`} kind="paragraph" />
    </Card>
  );
}
