import { withOriginPayments } from '@courier/client/cash/with-origin-payments';
import { useAnnouncePayments } from '../../cash/use-announce-payments';
import { queryRecord } from '@courier/client/records/record-queries';
import type { QuotedReceipt } from '@courier/domain/receipts/quote';
import type { Receipt } from '@courier/domain/receipts/receipt';
import { getOverride, toFormValues } from '@courier/domain/receipts/receipt-form-values';
import { useLingui } from '@lingui/react/macro';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useLiveQuery } from '../../../client/use-live-query';
import { useSubmit } from '../../../client/use-submit';
import { Banner } from '../../../ui/banner';
import { navigateBack } from '../../../ui/screen';
import { MissingReceiptScreen } from '../missing-receipt-screen';
import { ReceiptForm } from './receipt-form';

function EditReceiptForm({ receipt }: { receipt: Receipt }): ReactNode {
  const { t } = useLingui();
  const submit = useSubmit();
  const announcePayments = useAnnouncePayments();
  // The edit names the version that filled the form, even after a sync has brought a newer one.
  const [base, setBase] = useState(receipt);
  const [isSaved, setIsSaved] = useState(false);
  const isEditable = receipt.status === 'created';
  const isBaseStale = receipt.lastEditId !== base.lastEditId && !isSaved;

  async function editReceipt({ fields, quote }: QuotedReceipt): Promise<boolean> {
    const { id: receiptId, version: baseVersion, lastEditId: baseEditId } = base;
    const result = await submit((scope) =>
      withOriginPayments(scope, {
        name: 'receipt.edit',
        input: { receiptId, baseVersion, baseEditId, fields, quote },
      }),
    );
    if (!result) return false;
    announcePayments(result);
    setIsSaved(true);
    navigateBack();
    return true;
  }

  return (
    <ReceiptForm
      key={base.lastEditId}
      title={t`Edit receipt`}
      subtitle={base.number}
      initialValues={toFormValues(base, getOverride(base))}
      editedReceipt={base}
      onSave={editReceipt}
    >
      {!isEditable && (
        <Banner
          tone="problem"
          message={t`This receipt's status has changed, so it can no longer be edited.`}
        />
      )}
      {isEditable && isBaseStale && (
        <Banner
          tone="waiting"
          message={t`Someone else has just changed this receipt.`}
          action={{ label: t`Start from their version`, onPress: () => setBase(receipt) }}
        />
      )}
    </ReceiptForm>
  );
}

export function EditReceiptScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const receipt = useLiveQuery(queryRecord('receipt', id));
  if (!receipt) return <MissingReceiptScreen isLoading={receipt === undefined} />;
  return <EditReceiptForm receipt={receipt} />;
}
