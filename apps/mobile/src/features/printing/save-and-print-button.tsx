import type { Receipt } from '@courier/domain/receipts/receipt';
import { useLingui } from '@lingui/react/macro';
import { useFormikContext } from 'formik';
import type { ReactNode, RefObject } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../ui/button';
import { useFontScale } from '../../ui/font-scale';
import { useDocumentPrinting } from './use-document-printing';

/** Wraps the label onto two lines, so that the total and both buttons share one row. */
const MAX_WIDTH = 96;

/** Submits the form, and prints the labels and the receipt if it set `savedReceiptRef`. */
export function SaveAndPrintButton({
  savedReceiptRef,
}: {
  savedReceiptRef: RefObject<Receipt | null>;
}): ReactNode {
  const { t } = useLingui();
  const fontScale = useFontScale();
  const { submitForm, isSubmitting } = useFormikContext();
  const { printLabelsAndReceipt } = useDocumentPrinting();

  async function saveAndPrint(): Promise<void> {
    await submitForm();
    if (savedReceiptRef.current) await printLabelsAndReceipt(savedReceiptRef.current);
  }

  return (
    <Button
      label={t`Save and print`}
      variant="tonal"
      size="compact"
      isDisabled={isSubmitting}
      style={[styles.button, { maxWidth: MAX_WIDTH * fontScale }]}
      onPress={saveAndPrint}
    />
  );
}

const styles = StyleSheet.create({ button: { flexShrink: 1 } });
