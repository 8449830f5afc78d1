import { findCorrection } from '@courier/client/outbox/corrections';
import { queryFailedItem } from '@courier/client/outbox/sync-log';
import { queryRecord } from '@courier/client/records/record-queries';
import { canOverridePrice } from '@courier/domain/receipts/form-pricing';
import type { QuotedReceipt } from '@courier/domain/receipts/quote';
import { toFormValues } from '@courier/domain/receipts/receipt-form-values';
import { useLingui } from '@lingui/react/macro';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useAccount } from '../../client/use-account';
import { useLiveQuery } from '../../client/use-live-query';
import { Banner } from '../../ui/banner';
import { navigateBack } from '../../ui/screen';
import { ReceiptForm } from '../receipts/form/receipt-form';
import { ResolvedItemScreen } from './resolved-item-screen';
import { useDescribeOutboxError } from './use-describe-outbox-error';
import { useResolveItem } from './use-resolve-item';

/** Replaces a refused creation or edit. The receipt keeps its id and its printed number. */
export function CorrectReceiptScreen(): ReactNode {
  const { t } = useLingui();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { actor } = useAccount();
  const describeError = useDescribeOutboxError();
  const resolveItem = useResolveItem(id);
  const item = useLiveQuery(queryFailedItem(id));
  const storedReceipt = useLiveQuery(item ? queryRecord('receipt', item.entityId) : null);
  const correction = item && findCorrection(item);
  if (!item?.lastError || correction?.kind !== 'edit_receipt') {
    return <ResolvedItemScreen isLoading={item === undefined} />;
  }
  const { refusedInput, buildRequest } = correction;
  const override = canOverridePrice(actor) ? refusedInput.quote.override : undefined;

  async function saveCorrection(corrected: QuotedReceipt): Promise<boolean> {
    const isSaved = await resolveItem({ action: 'correct', build: () => buildRequest(corrected) });
    if (isSaved) navigateBack();
    return isSaved;
  }

  return (
    <ReceiptForm
      title={t`Correct receipt`}
      initialValues={toFormValues(refusedInput.fields, override)}
      editedReceipt={storedReceipt ?? undefined}
      onSave={saveCorrection}
    >
      <Banner tone="problem" title={t`Not accepted`} message={describeError(item.lastError)} />
    </ReceiptForm>
  );
}
