import type { ReceiptDraft } from '@courier/client/receipts/receipt-draft';
import type { ReceiptFormValues } from '@courier/domain/receipts/receipt-form-values';
import { useLingui } from '@lingui/react/macro';
import isDeepEqual from 'fast-deep-equal/es6';
import { useFormikContext } from 'formik';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useAccount } from '../../../client/use-account';
import { Banner } from '../../../ui/banner';
import { useFailureHandler } from '../../../ui/use-failure-handler';

const AUTOSAVE_DELAY_MS = 200;

interface DraftAutosaveProps {
  draft: ReceiptDraft;
  /** The values of a form in which nothing was typed. They are not stored. */
  blankValues: ReceiptFormValues;
  /** Ends the autosave, so that it cannot store the draft again after the save deleted it. */
  isSaved: boolean;
}

/** Stores the enclosing form's values as they change, and offers to discard restored ones. */
export function DraftAutosave({ draft, blankValues, isSaved }: DraftAutosaveProps): ReactNode {
  const { t } = useLingui();
  const { database } = useAccount();
  const handleFailure = useFailureHandler();
  const { values, isSubmitting, resetForm } = useFormikContext<ReceiptFormValues>();
  const isBlank = isDeepEqual(values, blankValues);
  const [isRestored, setIsRestored] = useState(!isBlank);

  const storeDraft = useEffectEvent(() => {
    if (isSubmitting || isSaved) return;
    database
      .write((transaction) => draft.write(transaction, isBlank ? undefined : values))
      .catch(handleFailure);
  });

  useEffect(() => {
    const timer = setTimeout(storeDraft, AUTOSAVE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [values, isSubmitting]);

  useEffect(() => () => storeDraft(), []);

  function discardDraft(): void {
    setIsRestored(false);
    resetForm({ values: blankValues });
  }

  if (!isRestored) return null;
  return (
    <Banner
      tone="brand"
      icon="file-restore-outline"
      message={t`This is the receipt that you had not finished.`}
      action={{ label: t`Discard and start over`, onPress: discardDraft }}
    />
  );
}
