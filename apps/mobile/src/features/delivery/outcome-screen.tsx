import { queryOutcomeCandidates } from '@courier/client/delivery/outcome-candidates';
import { OUTCOME_KINDS } from '@courier/domain/delivery/outcome-fields';
import { useLingui } from '@lingui/react/macro';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useAccount } from '../../client/use-account';
import { useLiveQuery } from '../../client/use-live-query';
import { EmptyState, LoadingState } from '../../ui/empty-state';
import { navigateBack, Screen } from '../../ui/screen';
import { OutcomeForm } from './outcome-form';
import { OUTCOME_TEXTS } from './outcome-texts';

export function OutcomeScreen(): ReactNode {
  const { t } = useLingui();
  const { actor } = useAccount();
  const { kind: requestedKind, receiptIds = '' } = useLocalSearchParams<{
    kind?: string;
    receiptIds?: string;
  }>();
  const kind = OUTCOME_KINDS.find((knownKind) => knownKind === requestedKind) ?? 'delivered';
  const requestedIds = receiptIds.split(',');
  const receipts = useLiveQuery(queryOutcomeCandidates(actor, kind, requestedIds));

  if (receipts?.[0]) {
    return (
      <OutcomeForm
        key={`${kind}/${receipts[0].id}`}
        kind={kind}
        firstReceipt={receipts[0]}
        candidates={receipts}
        requestedIds={requestedIds}
      />
    );
  }
  return (
    <Screen title={t(OUTCOME_TEXTS[kind].title)}>
      {receipts ? (
        <EmptyState
          icon="package-variant-closed-remove"
          tone="neutral"
          title={t`This step is not available`}
          message={t`The parcel has moved on, or someone else is delivering it.`}
          action={{ label: t`Go back`, onPress: navigateBack }}
        />
      ) : (
        <LoadingState />
      )}
    </Screen>
  );
}
