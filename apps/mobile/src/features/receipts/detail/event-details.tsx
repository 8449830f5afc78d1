import type { Receipt } from '@courier/domain/receipts/receipt';
import type { StatusEvent } from '@courier/domain/status/status-event';
import { isVoided, listOvertakenEventIds } from '@courier/domain/status/status-rule';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FAIL_REASON_LABELS, RELATION_LABELS } from '../../../i18n/labels';
import { Badge, type BadgeProps } from '../../../ui/badge';
import { Text } from '../../../ui/text';
import { SPACING } from '../../../ui/theme';
import { EventProof } from '../../proof/event-proof';

interface EventDetailsProps {
  receipt: Receipt;
  event: StatusEvent;
  holderName: string | undefined;
}

function EventMark(props: BadgeProps): ReactNode {
  return (
    <View style={styles.mark}>
      <Badge {...props} />
    </View>
  );
}

/** What a timeline entry shows beneath its status and time. */
export function EventDetails({ receipt, event, holderName }: EventDetailsProps): ReactNode {
  const { t } = useLingui();
  const { recipientReceivedBy: receiverName, failReason, note, cause } = event;
  const relation = event.relation && t(RELATION_LABELS[event.relation]);
  const isHandedOver = event.status === 'out_for_delivery' && event.holderId !== event.byUserId;
  const isOvertaken = listOvertakenEventIds(receipt).includes(event.id);
  return (
    <>
      {isHandedOver && holderName ? <Text>{t`With ${holderName}`}</Text> : null}
      {receiverName && relation ? (
        <Text>{t`Received by ${receiverName} (${relation})`}</Text>
      ) : null}
      {failReason && failReason !== 'other' && <Text>{t(FAIL_REASON_LABELS[failReason])}</Text>}
      {note ? <Text>{note}</Text> : null}
      {cause === 'removal' && <Text>{t`Removed from its manifest`}</Text>}
      {cause === 'counter' && <Text>{t`Collected at counter`}</Text>}
      {cause === 'unlisted' && (
        <EventMark label={t`Not listed on a manifest`} icon="playlist-remove" tone="waiting" />
      )}
      {isVoided(receipt, event) && (
        <EventMark label={t`Voided`} icon="undo-variant" tone="problem" />
      )}
      {isOvertaken && (
        <EventMark label={t`Overtaken by another update`} icon="call-split" tone="neutral" />
      )}
      <EventProof event={event} />
    </>
  );
}

const styles = StyleSheet.create({ mark: { paddingTop: SPACING.xs } });
