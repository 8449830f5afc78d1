import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useAccount } from '../../client/use-account';
import { useFormatters } from '../../i18n/formatters-context';
import { ROLE_LABELS } from '../../i18n/labels';
import { FloatingButton } from '../../ui/button';
import { HeroTabScreen } from '../../ui/tab-screen';
import { CashInHandCard } from '../cash/cash-in-hand-card';
import { ColleagueCashSection } from '../cash/holder-rows';
import { AttentionCard } from '../exceptions/attention-card';
import { WaitingScansBanner } from '../scanning/waiting-scans-banner';
import { CountTiles } from './count-tiles';
import { CounterSection } from './counter-section';
import { IncomingManifests } from './incoming-manifests';
import { StopList } from './stop-list';
import { UndeliveredParcels } from './undelivered-parcels';
import { UndepartedRuns } from './undeparted-runs';

export function TodayScreen(): ReactNode {
  const { t } = useLingui();
  const { actor, branch } = useAccount();
  const { today, formatLongDate } = useFormatters();
  const isCourier = actor.role === 'courier';

  return (
    <HeroTabScreen
      overline={`${t(ROLE_LABELS[actor.role])} · ${branch.name} (${branch.code})`}
      title={formatLongDate(today)}
      isScrollable={false}
      floatingButton={
        <FloatingButton
          label={t`Scan`}
          icon="barcode-scan"
          onPress={() => router.navigate('/scan')}
        />
      }
    >
      <StopList
        header={
          <>
            <CountTiles />
            <CashInHandCard />
            <WaitingScansBanner />
            <AttentionCard />
            <UndepartedRuns />
            {!isCourier && <CounterSection />}
            {!isCourier && <IncomingManifests />}
            {!isCourier && <ColleagueCashSection />}
          </>
        }
        footer={<UndeliveredParcels />}
      />
    </HeroTabScreen>
  );
}
