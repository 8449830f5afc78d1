import type { Party } from '@courier/domain/customers/customer';
import {
  MAX_PASTE_LENGTH,
  parsePastedCustomer,
  type PastedCustomer,
} from '@courier/domain/customers/paste/pasted-customer';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useFormatters } from '../../i18n/formatters-context';
import { useServices } from '../../services';
import { Button } from '../../ui/button';
import { useSnackbar } from '../../ui/snackbar';
import { SPACING } from '../../ui/theme';
import { PARTY_LABELS } from './party-labels';

interface PasteButtonProps {
  party: Party;
  onPaste: (customer: PastedCustomer) => void;
}

/** Reads `party` from the chat message on the clipboard. It fits the title line of a card. */
export function PasteButton({ party, onPaste }: PasteButtonProps): ReactNode {
  const { t } = useLingui();
  const { clipboard } = useServices();
  const showSnackbar = useSnackbar();
  const maxLength = useFormatters().formatNumber(MAX_PASTE_LENGTH);

  async function pasteCustomer(): Promise<void> {
    const message = await clipboard.readText();
    if (message === null)
      return showSnackbar(t`Copy the customer's message first, then tap Paste.`);
    if (message.length > MAX_PASTE_LENGTH) {
      return showSnackbar(
        t`The copied text is over ${maxLength} characters. Copy only the address.`,
      );
    }
    const customer = parsePastedCustomer(message, party);
    const hasDetails = Object.values(customer).flat().some(Boolean);
    if (!hasDetails) return showSnackbar(t`The copied text has no name, phone or address.`);
    onPaste(customer);
  }

  return (
    <Button
      label={t`Paste`}
      accessibilityLabel={t(PARTY_LABELS[party].paste)}
      icon="content-paste"
      variant="text"
      size="compact"
      onPress={pasteCustomer}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { marginVertical: -SPACING.md, marginEnd: -SPACING.sm },
});
