import { withOriginPayments } from '@courier/client/cash/with-origin-payments';
import { buildAttachRequests } from '@courier/client/pickups/attach-new-receipt';
import { defineReceiptDraft, queryFormStart } from '@courier/client/receipts/receipt-draft';
import type { QuotedReceipt } from '@courier/domain/receipts/quote';
import type { Receipt } from '@courier/domain/receipts/receipt';
import { useLingui } from '@lingui/react/macro';
import { router, useLocalSearchParams } from 'expo-router';
import { useRef, useState, type ReactNode } from 'react';
import { useAccount } from '../../../client/use-account';
import { useLiveQuery } from '../../../client/use-live-query';
import { useSubmit } from '../../../client/use-submit';
import { SaveAndPrintButton } from '../../printing/save-and-print-button';
import { NoNumbersBanner } from '../../sync/no-numbers-banner';
import { DraftAutosave } from './draft-autosave';
import { ReceiptForm } from './receipt-form';

export function NewReceiptScreen(): ReactNode {
  const { t } = useLingui();
  const { pickupId, senderOf } = useLocalSearchParams<{ pickupId?: string; senderOf?: string }>();
  const { actor } = useAccount();
  const submit = useSubmit();
  const start = useLiveQuery(queryFormStart({ pickupId, senderOf }));
  const draft = defineReceiptDraft(pickupId);
  const [isSaved, setIsSaved] = useState(false);
  const savedReceiptRef = useRef<Receipt>(null);

  async function createReceipt({ fields, quote }: QuotedReceipt): Promise<boolean> {
    const result = await submit(async (scope) => {
      const { transaction, createId, takeNumber } = scope;
      await draft.write(transaction, undefined);
      const receiptId = createId();
      const number = await takeNumber('receipt');
      const commands = await withOriginPayments(scope, {
        name: 'receipt.create',
        input: { receiptId, number, fields, quote, trackingKey: createId() },
      });
      return [...commands, ...(await buildAttachRequests(transaction, actor, pickupId, receiptId))];
    });
    const receipt = result?.changes.receipt?.[0];
    if (!receipt) return false;
    setIsSaved(true);
    savedReceiptRef.current = receipt;
    router.replace(`/receipts/${receipt.id}`);
    return true;
  }

  return (
    <ReceiptForm
      title={t`New receipt`}
      initialValues={start && { ...start.blankValues, ...start.draftValues }}
      confirmsLeaving={false}
      footerAction={<SaveAndPrintButton savedReceiptRef={savedReceiptRef} />}
      // The form stays on screen during the transition to the detail, and must not save again.
      onSave={(receipt) => (isSaved ? Promise.resolve(true) : createReceipt(receipt))}
    >
      <NoNumbersBanner refusalCode="numbers_exhausted" />
      {start && <DraftAutosave draft={draft} blankValues={start.blankValues} isSaved={isSaved} />}
    </ReceiptForm>
  );
}
