import { queryOutcomeCandidates } from '@courier/client/delivery/outcome-candidates';
import { OUTCOME_KINDS, type OutcomeKind } from '@courier/domain/delivery/outcome-fields';
import { useLingui } from '@lingui/react/macro';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useAccount } from '../../client/use-account';
import { useLiveQuery } from '../../client/use-live-query';
import { EmptyState } from '../../ui/empty-state';
import { LoadingScreen } from '../../ui/loading-screen';
import { navigateBack, Screen } from '../../ui/screen';
import { OutcomeForm } from './outcome-form';
import { OUTCOME_TEXTS } from './outcome-texts';

interface OutcomeLoaderProps {
  kind: OutcomeKind;
  requestedIds: readonly string[];
}

function OutcomeLoader({ kind, requestedIds }: OutcomeLoaderProps): ReactNode {
  const { t } = useLingui();
  const { actor } = useAccount();
  // The query runs once, so that a change from another phone cannot close a half-filled form.
  const [query] = useState(() => queryOutcomeCandidates(actor, kind, requestedIds));
  const receipts = useLiveQuery(query);

  if (receipts?.[0]) {
    return (
      <OutcomeForm
        kind={kind}
        firstReceipt={receipts[0]}
        candidates={receipts}
        requestedIds={requestedIds}
      />
    );
  }
  const title = t(OUTCOME_TEXTS[kind].title);
  if (!receipts) return <LoadingScreen title={title} />;
  return (
    <Screen title={title}>
      <EmptyState
        icon="package-variant-closed-remove"
        tone="neutral"
        title={t`This step is not available`}
        message={t`The parcel has moved on, or someone else is delivering it.`}
        action={{ label: t`Go back`, onPress: navigateBack }}
      />
    </Screen>
  );
}

export function OutcomeScreen(): ReactNode {
  const params = useLocalSearchParams();
  const kind = OUTCOME_KINDS.find((knownKind) => knownKind === params.kind) ?? 'delivered';
  const idList = String(params.receiptIds);
  return <OutcomeLoader key={`${kind}/${idList}`} kind={kind} requestedIds={idList.split(',')} />;
}
