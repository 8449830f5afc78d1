import { getCustomer, PARTIES, type Party } from '@courier/domain/customers/customer';
import type { Receipt } from '@courier/domain/receipts/receipt';
import { createTrackingLink } from '@courier/domain/receipts/tracking-link';
import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';
import { useAccount } from '../../client/use-account';
import { buildWhatsAppUrl } from '../../ui/contact-urls';
import { PickerSheet } from '../../ui/picker-sheet';
import { useOpenUrl } from '../../ui/use-open-url';
import type { DetailActionGroup } from '../receipts/detail/detail-action';
import { PARTY_LABELS } from './party-labels';

/** Opens WhatsApp with the receipt's tracking link, addressed to its sender or its recipient. */
export function useWhatsAppAction(receipt: Receipt): DetailActionGroup {
  const { t } = useLingui();
  const { ports } = useAccount();
  const openUrl = useOpenUrl();
  const [isChoosingParty, setIsChoosingParty] = useState(false);
  const { number, senderName, recipientName } = receipt;
  const link = createTrackingLink(ports.apiUrl, receipt);
  const messages: Record<Party, string> = {
    sender: t`Hello ${senderName}, your parcel for ${recipientName} has receipt number ${number}. Track it here: ${link}`,
    recipient: t`Hello ${recipientName}, ${senderName} has sent you a parcel with receipt number ${number}. Track it here: ${link}`,
  };

  function openMessage(party: Party): Promise<void> {
    setIsChoosingParty(false);
    return openUrl(buildWhatsAppUrl(getCustomer(receipt, party).phone, messages[party]));
  }

  if (receipt.status === 'cancelled') return { actions: [] };
  return {
    actions: [
      {
        placement: receipt.status === 'created' ? 'body' : 'menu',
        label: t`Send by WhatsApp`,
        icon: 'whatsapp',
        onPress: () => setIsChoosingParty(true),
      },
    ],
    overlay: isChoosingParty && (
      <PickerSheet
        title={t`Send the tracking link to`}
        choices={PARTIES.map((party) => {
          const { name, phone } = getCustomer(receipt, party);
          return {
            value: party,
            label: t(PARTY_LABELS[party].title),
            detail: `${name} · ${phone}`,
          };
        })}
        onSelect={openMessage}
        onDismiss={() => setIsChoosingParty(false)}
      />
    ),
  };
}
