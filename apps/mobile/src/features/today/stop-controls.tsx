import type { Stop } from '@courier/domain/delivery/stops';
import { formatRupiah } from '@courier/domain/money/format-rupiah';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useAccount } from '../../client/use-account';
import { useLanguage } from '../../i18n/language-provider';
import { Button } from '../../ui/button';
import { ContactButtons } from '../../ui/contact-buttons';
import { IconButton } from '../../ui/icon-button';
import { Row } from '../../ui/layout';
import { useFailureHandler } from '../../ui/use-failure-handler';
import { openOutcomeForm } from '../delivery/open-outcome-form';

function useArrivalMessage({ recipientName, receipts, amountToCollect }: Stop): string {
  const { t } = useLingui();
  const courierName = useAccount().profile.name;
  const amount = formatRupiah(amountToCollect, useLanguage());
  const numbers = receipts.map(({ number }) => number).join(', ');
  const greeting = t`Hello ${recipientName}, this is ${courierName}, your courier. I am on my way with ${numbers}.`;
  return amountToCollect > 0 ? `${greeting} ${t`Please have ${amount} ready.`}` : greeting;
}

/** The outcome buttons come first, because the floating Scan button can cover the end of a row. */
export function StopActions({ stop, isNext }: { stop: Stop; isNext: boolean }): ReactNode {
  const { t } = useLingui();
  const name = stop.recipientName;
  return (
    <>
      <Row style={styles.outcomeButtons}>
        <Button
          label={t`Deliver`}
          accessibilityLabel={t`Deliver to ${name}`}
          variant={isNext ? 'tonal' : 'outlined'}
          size="compact"
          onPress={() => openOutcomeForm('delivered', stop.receipts)}
        />
        <IconButton
          label={t`Failed attempt for ${name}`}
          icon="close-circle-outline"
          tone="problem"
          onPress={() => openOutcomeForm('failed', stop.receipts)}
        />
      </Row>
      <Row style={styles.contactButtons}>
        <ContactButtons
          variant="icons"
          name={name}
          phone={stop.contact.phone}
          address={stop.mapAddress}
          whatsAppMessage={useArrivalMessage(stop)}
        />
      </Row>
    </>
  );
}

interface StopOrderControlsProps {
  name: string;
  index: number;
  lastIndex: number;
  onMove: (targetIndex: number) => Promise<void>;
}

export function StopOrderControls({
  name,
  index,
  lastIndex,
  onMove,
}: StopOrderControlsProps): ReactNode {
  const { t } = useLingui();
  const handleFailure = useFailureHandler();
  const moves = [
    { label: t`Move ${name} to the top`, icon: 'arrow-collapse-up', targetIndex: 0 },
    { label: t`Move ${name} up`, icon: 'arrow-up', targetIndex: Math.max(index - 1, 0) },
    {
      label: t`Move ${name} down`,
      icon: 'arrow-down',
      targetIndex: Math.min(index + 1, lastIndex),
    },
    { label: t`Move ${name} to the bottom`, icon: 'arrow-collapse-down', targetIndex: lastIndex },
  ] as const;
  return moves.map(({ label, icon, targetIndex }) => (
    <IconButton
      key={icon}
      label={label}
      icon={icon}
      tone="brand"
      isDisabled={targetIndex === index}
      // The promise is not returned, because its double-tap lock would drop quick repeated moves.
      onPress={() => void onMove(targetIndex).catch(handleFailure)}
    />
  ));
}

const styles = StyleSheet.create({
  outcomeButtons: { gap: 0, marginEnd: 'auto' },
  contactButtons: { gap: 0 },
});
