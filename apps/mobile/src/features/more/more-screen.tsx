import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { ListCard } from '../../ui/card';
import { LinkRow } from '../../ui/link-row';
import { TabScreen } from '../../ui/tab-screen';
import { LanguageRow } from '../language/language-picker';
import { PrinterRow } from '../printing/printer-row';
import { SignOutRow } from '../session/sign-out-row';
import { NumbersLeftRow } from '../sync/numbers-left-row';
import { useManagesBranch } from '../users/supervisor-only';
import { ProfileCard } from './profile-card';
import { SyncNowRow } from './sync-now-row';

export function MoreScreen(): ReactNode {
  const { t } = useLingui();
  const managesBranch = useManagesBranch();
  return (
    <TabScreen title={t`More`}>
      <ProfileCard />
      <ListCard>
        <LinkRow icon="cash-multiple" title={t`Cash`} href="/cash" />
        {managesBranch && <LinkRow icon="chart-bar" title={t`Reports`} href="/reports" />}
        <LinkRow icon="magnify" title={t`Status check`} href="/status-check" />
        <LinkRow icon="tag-outline" title={t`Tariffs`} href="/tariffs" />
        <LinkRow icon="map-marker-radius-outline" title={t`Delivery area`} href="/coverage" />
        {managesBranch && <LinkRow icon="account-group-outline" title={t`Users`} href="/users" />}
      </ListCard>
      <ListCard>
        <SyncNowRow />
        <LinkRow icon="cloud-clock-outline" title={t`Sync log`} href="/sync-log" />
        <NumbersLeftRow />
      </ListCard>
      <ListCard>
        <PrinterRow />
        <LanguageRow />
      </ListCard>
      <ListCard>
        <LinkRow icon="lock-outline" title={t`Change password`} href="/change-password" />
        <SignOutRow />
      </ListCard>
    </TabScreen>
  );
}
