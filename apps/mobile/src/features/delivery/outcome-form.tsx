import { sumAmountsToCollect } from '@courier/domain/cash/collection-fields';
import * as z from 'zod';
import { useAccount } from '../../client/use-account';
import { CollectionCard } from '../cash/collection-card';
import { buildOutcomeRequests } from '@courier/client/delivery/outcome-requests';
import { outcomeFieldsSchema, type OutcomeKind } from '@courier/domain/delivery/outcome-fields';
import type { Receipt } from '@courier/domain/receipts/receipt';
import { LIMITS } from '@courier/domain/validation/limits';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { useSubmit } from '../../client/use-submit';
import { Card } from '../../ui/card';
import { Form, SubmitButton } from '../../ui/form/form';
import { useForm, type FormState } from '../../ui/form/use-form';
import { Grid, Row } from '../../ui/layout';
import { navigateBack, Screen } from '../../ui/screen';
import { useSnackbar } from '../../ui/snackbar';
import { AddPhotoButton, PhotoField } from '../photos/photo-field';
import { SignatureField } from '../proof/signature-field';
import { TimeAndPositionLine } from '../proof/time-and-position-line';
import { usePosition } from '../proof/use-position';
import { FailureCard, ReceiverCard, ReturnCard } from './outcome-cards';
import { createInitialValues, type OutcomeFormValues } from './outcome-form-values';
import { OUTCOME_TEXTS } from './outcome-texts';
import { ParcelsCard } from './parcels-card';

interface OutcomeFormProps {
  kind: OutcomeKind;
  /** Supplies the recipient's name and address. */
  firstReceipt: Receipt;
  /** The recipient's parcels that can share this proof. */
  candidates: readonly Receipt[];
  requestedIds: readonly string[];
}

export function OutcomeForm({
  kind,
  firstReceipt,
  candidates,
  requestedIds,
}: OutcomeFormProps): ReactNode {
  const { t } = useLingui();
  const submit = useSubmit();
  const showSnackbar = useSnackbar();
  const position = usePosition();
  const initialIds = candidates.map(({ id }) => id).filter((id) => requestedIds.includes(id));
  const selectReceipts = (ids: string[]): Receipt[] =>
    candidates.filter(({ id }) => ids.includes(id));
  const getDueAmount = (ids: string[]): number => sumAmountsToCollect(selectReceipts(ids));
  const { actor } = useAccount();
  const holderId = kind === 'delivered' ? (firstReceipt.holderId ?? actor.id) : actor.id;

  const form: FormState<OutcomeFormValues> = useForm({
    schema: z.preprocess(
      (values: OutcomeFormValues) =>
        getDueAmount(values.receiptIds) > 0 ? values : { ...values, collection: null },
      outcomeFieldsSchema,
    ),
    initialValues: createInitialValues(kind, initialIds, firstReceipt.recipientName, holderId),
    onSubmit: async (fields) => {
      const { receiptIds, photos } = form.values;
      const outcome = { receipts: selectReceipts(receiptIds), fields, photos, position };
      if (!(await submit((scope) => buildOutcomeRequests(scope, outcome)))) return false;
      showSnackbar(t(OUTCOME_TEXTS[kind].saved), { tone: 'success' });
      navigateBack();
      return true;
    },
  });
  const dueAmount = getDueAmount(form.values.receiptIds);
  const isDelivery = kind === 'delivered' || kind === 'counter';
  const canAddPhoto = form.values.photos.length < LIMITS.photosPerOutcome;

  return (
    <Form form={form} confirmsLeaving>
      <Screen
        title={t(OUTCOME_TEXTS[kind].title)}
        footer={
          <Grid>
            {canAddPhoto && <AddPhotoButton name="photos" />}
            <SubmitButton label={t`Save`} />
          </Grid>
        }
      >
        <ParcelsCard firstReceipt={firstReceipt} candidates={candidates} />
        {isDelivery && dueAmount > 0 && (
          <CollectionCard dueAmount={dueAmount} holderId={holderId} />
        )}
        {isDelivery && <ReceiverCard recipientName={firstReceipt.recipientName} />}
        {kind === 'failed' && <FailureCard />}
        {kind === 'returned' && <ReturnCard />}
        <Card title={t`Proof (optional)`} icon="shield-check-outline">
          <Row wraps>
            <PhotoField name="photos" />
            {isDelivery && <SignatureField name="signature" />}
          </Row>
          <TimeAndPositionLine position={position} />
        </Card>
      </Screen>
    </Form>
  );
}
