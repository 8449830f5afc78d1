import { ReceiptMoneyCard } from '../../cash/entries/receipt-money-rows';
import { queryReceiptDetail, type ReceiptDetail } from '@courier/client/receipts/receipt-detail';
import { useLingui } from '@lingui/react/macro';
import { useLocalSearchParams } from 'expo-router';
import { Fragment, type ReactNode } from 'react';
import { useLiveQuery } from '../../../client/use-live-query';
import { ListCard } from '../../../ui/card';
import { DeferredContent } from '../../../ui/deferred-content';
import { LinkRow } from '../../../ui/link-row';
import { Screen } from '../../../ui/screen';
import { ExceptionCards } from '../../exceptions/exception-cards';
import { PickupLinkCard } from '../../pickups/pickup-link-card';
import { FailedItemBanner } from '../../sync/failed-item-banner';
import { MissingReceiptScreen } from '../missing-receipt-screen';
import { BodyActions, FooterActions, HeaderActions } from './action-controls';
import { CollectCard, CostCard, PackageCard } from './parcel-cards';
import { RecipientCard, SenderCard } from './party-cards';
import { ReceiptTimeline } from './receipt-timeline';
import { useDetailActions } from './use-detail-actions';

function LoadedReceiptScreen({ detail }: { detail: ReceiptDetail }): ReactNode {
  const { t } = useLingui();
  const { receipt, manifest, branches, users } = detail;
  const actions = useDetailActions(detail);
  return (
    <>
      <Screen
        title={receipt.number}
        actions={<HeaderActions actions={actions.header} />}
        menuItems={actions.menu}
        footer={actions.footer.length > 0 && <FooterActions actions={actions.footer} />}
      >
        <FailedItemBanner recordId={receipt.id} />
        <ExceptionCards receipt={receipt} />
        <RecipientCard receipt={receipt} />
        <CollectCard receipt={receipt} />
        <BodyActions actions={actions.body} />
        {receipt.pickupId !== null && <PickupLinkCard pickupId={receipt.pickupId} />}
        {manifest && (
          <ListCard>
            <LinkRow
              icon="clipboard-list-outline"
              title={manifest.code}
              detail={manifest.type === 'outbound' ? t`Outbound manifest` : t`Delivery run`}
              href={`/manifests/${manifest.id}`}
            />
          </ListCard>
        )}
        <ReceiptTimeline receipt={receipt} branches={branches} users={users} />
        <SenderCard receipt={receipt} branches={branches} />
        <DeferredContent>
          <PackageCard receipt={receipt} />
          <CostCard receipt={receipt} />
          <ReceiptMoneyCard receipt={receipt} />
        </DeferredContent>
      </Screen>
      {actions.overlays.map((overlay, groupIndex) => (
        <Fragment key={groupIndex}>{overlay}</Fragment>
      ))}
    </>
  );
}

export function ReceiptDetailScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const detail = useLiveQuery(queryReceiptDetail(id));
  if (!detail) return <MissingReceiptScreen isLoading={detail === undefined} />;
  return <LoadedReceiptScreen detail={detail} />;
}
