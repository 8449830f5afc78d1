import type { ReceiptDetail } from '@courier/client/receipts/receipt-detail';
import { getAttemptNumber } from '@courier/domain/delivery/attempt-number';
import { getDeliveryContact } from '@courier/domain/receipts/delivery-contact';
import type { Receipt } from '@courier/domain/receipts/receipt';
import { isAwaitingReturn } from '@courier/domain/receipts/receipt-actions';
import { MAX_ATTEMPTS } from '@courier/domain/status/status-rule';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../../i18n/formatters-context';
import { Card } from '../../../ui/card';
import { ContactButtons } from '../../../ui/contact-buttons';
import { Row, WrappingFill } from '../../../ui/layout';
import { SyncMark } from '../../../ui/sync-mark';
import { Text } from '../../../ui/text';
import { ParcelBadge } from '../../exceptions/parcel-badge';

const MIN_NAME_WIDTH = 120;

/** The attempt during delivery, and otherwise the weight and the price. */
function StatusSummary({ receipt }: { receipt: Receipt }): string {
  const { t } = useLingui();
  const { formatMoney, formatWeight } = useFormatters();
  const attemptNumber = getAttemptNumber(receipt);
  if (attemptNumber !== null) return t`Attempt ${attemptNumber} of ${MAX_ATTEMPTS}`;
  return `${formatWeight(receipt.chargeableKg)} · ${formatMoney(receipt.totalCost)}`;
}

export function RecipientCard({ receipt }: Pick<ReceiptDetail, 'receipt'>): ReactNode {
  const { t } = useLingui();
  const { recipientName: name, destinationCity, recipientPostal } = receipt;
  const { address, phone, isCorrected } = getDeliveryContact(receipt);
  const fullAddress = `${address}, ${destinationCity} ${recipientPostal}`.trim();
  return (
    <Card>
      <Row role="status" aria-label={t`Status`} isSpread wraps>
        <Row style={styles.status}>
          <ParcelBadge receipt={receipt} />
          <SyncMark syncState={receipt.syncState} />
        </Row>
        <Text variant="detail">
          <StatusSummary receipt={receipt} />
        </Text>
      </Row>
      <View role="group" aria-label={t`Recipient`}>
        <Text variant="amount" selectable>
          {name}
        </Text>
        <Text selectable>{fullAddress}</Text>
        <Text variant="detail" selectable>
          {phone}
        </Text>
        {isCorrected && (
          <Text
            variant="detail"
            tone="waiting"
          >{t`Corrected by a note. The label may differ.`}</Text>
        )}
      </View>
      {!isAwaitingReturn(receipt) && (
        <ContactButtons name={name} phone={phone} address={fullAddress} />
      )}
    </Card>
  );
}

export function SenderCard({
  receipt,
  branches,
}: Pick<ReceiptDetail, 'receipt' | 'branches'>): ReactNode {
  const { t } = useLingui();
  const { senderName, senderPhone, senderAddress } = receipt;
  const origin = branches.find(({ id }) => id === receipt.originBranchId);
  return (
    <Card
      title={t`Sender`}
      icon="account"
      trailing={origin && <Text variant="detail">{origin.name}</Text>}
    >
      <Row gap="xs" wraps>
        <WrappingFill minWidth={MIN_NAME_WIDTH}>
          <Text variant="rowTitle" selectable>
            {senderName}
          </Text>
          <Text variant="detail" selectable>
            {senderPhone}
          </Text>
        </WrappingFill>
        {!isAwaitingReturn(receipt) && (
          <ContactButtons
            name={senderName}
            phone={senderPhone}
            address={senderAddress}
            channels={['call', 'whatsApp']}
            variant="icons"
          />
        )}
      </Row>
      <Text selectable>{senderAddress}</Text>
    </Card>
  );
}

const styles = StyleSheet.create({ status: { flexShrink: 1 } });
