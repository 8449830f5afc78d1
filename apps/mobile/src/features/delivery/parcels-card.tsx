import { getAttemptNumber } from '@courier/domain/delivery/attempt-number';
import { getDeliveryContact } from '@courier/domain/receipts/delivery-contact';
import type { Receipt } from '@courier/domain/receipts/receipt';
import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../ui/badge';
import { Card, Divider } from '../../ui/card';
import { useFormField } from '../../ui/form/use-form-field';
import { Icon } from '../../ui/icon';
import { Fill, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { SPACING, TOUCH_TARGET_SIZE } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';

interface ParcelSummaryProps {
  receipt: Receipt;
  /** The address that the card already shows. Only a different one is repeated. */
  shownAddress: string;
}

function ParcelSummary({ receipt, shownAddress }: ParcelSummaryProps): ReactNode {
  const { t } = useLingui();
  const { description, pieces } = receipt;
  const { address } = getDeliveryContact(receipt);
  const attemptNumber = getAttemptNumber(receipt) ?? 0;
  return (
    <Fill>
      <Row isSpread wraps>
        <Text variant="label">{receipt.number}</Text>
        {attemptNumber > 1 && (
          <Badge label={t`Attempt ${attemptNumber}`} icon="alert-circle-outline" tone="problem" />
        )}
      </Row>
      <Text variant="detail" numberOfLines={2}>
        {t`${plural(pieces, { one: '# piece', other: '# pieces' })} · ${description}`}
      </Text>
      {address !== shownAddress && <Text variant="detail">{address}</Text>}
    </Fill>
  );
}

function ParcelCheckbox(props: ParcelSummaryProps): ReactNode {
  const { id } = props.receipt;
  const { value: selectedIds, setValue } = useFormField<string[]>('receiptIds');
  const isSelected = selectedIds.includes(id);

  function toggleSelection(): void {
    if (!isSelected) setValue([...selectedIds, id]);
    else if (selectedIds.length > 1) setValue(selectedIds.filter((otherId) => otherId !== id));
  }

  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      onPress={toggleSelection}
      style={styles.checkbox}
    >
      <Icon
        name={isSelected ? 'checkbox-marked' : 'checkbox-blank-outline'}
        tone={isSelected ? 'brand' : 'neutral'}
      />
      <ParcelSummary {...props} />
    </Touchable>
  );
}

interface ParcelsCardProps {
  firstReceipt: Receipt;
  candidates: readonly Receipt[];
}

export function ParcelsCard({ firstReceipt, candidates }: ParcelsCardProps): ReactNode {
  const { address } = getDeliveryContact(firstReceipt);
  return (
    <Card>
      <View>
        <Text variant="amount">{firstReceipt.recipientName}</Text>
        <Text variant="detail">{address}</Text>
      </View>
      <Divider />
      {candidates.length === 1 ? (
        <Row>
          <ParcelSummary receipt={firstReceipt} shownAddress={address} />
        </Row>
      ) : (
        candidates.map((receipt) => (
          <ParcelCheckbox key={receipt.id} receipt={receipt} shownAddress={address} />
        ))
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  checkbox: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: TOUCH_TARGET_SIZE,
  },
});
