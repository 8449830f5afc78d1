import type { OutboxItem } from '@courier/client/outbox/outbox-item';
import { querySyncLog } from '@courier/client/outbox/sync-log';
import { useLingui } from '@lingui/react/macro';
import { useState, type ReactNode } from 'react';
import { useSyncStatus } from '../../client/use-account';
import { usePagedQuery } from '../../client/use-paged-query';
import { Banner } from '../../ui/banner';
import { ListCard } from '../../ui/card';
import { EmptyState } from '../../ui/empty-state';
import { PagedList } from '../../ui/paged-list';
import { Screen } from '../../ui/screen';
import { SyncNowRow } from '../more/sync-now-row';
import { PhotoUploadSection } from '../photos/photo-upload-section';
import { WaitingScansBanner } from '../scanning/waiting-scans-banner';
import { SignInPrompt } from '../session/sign-in-prompt';
import { FailedItemButtons } from './failed-item-buttons';
import { CorrectionOverlay, DiscardDialog, type OverlayKind } from './failed-item-overlay';
import { SyncLogRow } from './sync-log-row';
import { useSyncLogMenu } from './use-sync-log-menu';

export function SyncLogScreen(): ReactNode {
  const { t } = useLingui();
  const { isOnline, pendingCount, failedCount } = useSyncStatus();
  const { items: entries, loadNextPage } = usePagedQuery(querySyncLog);
  const [overlay, setOverlay] = useState<{ kind: OverlayKind; item: OutboxItem } | null>(null);
  const closeOverlay = (): void => setOverlay(null);
  const menu = useSyncLogMenu();

  const header = (
    <>
      <SignInPrompt />
      {!isOnline && (
        <Banner
          tone="waiting"
          icon="cloud-off-outline"
          message={t`No connection. Your work is saved on this phone and will sync later.`}
        />
      )}
      <ListCard>
        <SyncNowRow />
      </ListCard>
      <WaitingScansBanner />
    </>
  );
  const emptyState = pendingCount + failedCount === 0 && (
    <EmptyState
      icon="cloud-check-outline"
      tone="success"
      title={t`Nothing to send`}
      message={t`Changes that are waiting or were not accepted appear here.`}
    />
  );

  return (
    <Screen title={t`Sync log`} isScrollable={false} menuItems={menu.items}>
      <PagedList
        items={entries}
        getKey={({ item }) => item.id}
        renderItem={(entry) => (
          <SyncLogRow entry={entry}>
            {entry.item.state !== 'pending' && (
              <FailedItemButtons
                entry={entry}
                onOpenOverlay={(kind) => setOverlay({ kind, item: entry.item })}
              />
            )}
          </SyncLogRow>
        )}
        onEndReached={loadNextPage}
        header={header}
        footer={<PhotoUploadSection />}
        emptyState={emptyState}
      />
      {overlay?.kind === 'correct' && (
        <CorrectionOverlay item={overlay.item} onResolved={closeOverlay} onDismiss={closeOverlay} />
      )}
      {overlay?.kind === 'discard' && (
        <DiscardDialog item={overlay.item} onResolved={closeOverlay} onDismiss={closeOverlay} />
      )}
      {menu.dialog}
    </Screen>
  );
}
