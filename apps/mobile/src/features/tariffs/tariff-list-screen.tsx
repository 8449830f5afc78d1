import {
  CURRENT_TARIFFS,
  groupTariffsByCity,
  type CityTariffs,
} from '@courier/client/tariffs/tariff-queries';
import { downloadTariffs } from '@courier/client/tariffs/tariff-transfer';
import { SERVICES } from '@courier/domain/tariffs/tariff';
import type { ExportOptions } from '@courier/domain/tariffs/tariff-requests';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useAccount } from '../../client/use-account';
import { useLiveQuery } from '../../client/use-live-query';
import { useRequestFailureHandler } from '../../client/use-request-failure-handler';
import { useFormatters } from '../../i18n/formatters-context';
import { joinDetails } from '../../i18n/join-details';
import { SERVICE_LABELS } from '../../i18n/labels';
import { useLanguage } from '../../i18n/language-provider';
import { useServices } from '../../services';
import { FloatingButton } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import type { MenuItem } from '../../ui/header-menu';
import { IconButton } from '../../ui/icon-button';
import { Row } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { PagedList } from '../../ui/paged-list';
import { Screen } from '../../ui/screen';
import { SearchBar } from '../../ui/search-bar';
import { SyncMark } from '../../ui/sync-mark';
import { Text } from '../../ui/text';
import { useManagesBranch } from '../users/supervisor-only';
import { useTariffText } from './use-tariff-text';

const openImport = (): void => router.navigate('/tariffs/import');
const openNewTariff = (): void => router.navigate('/tariffs/edit');
const openPriceCheck = (city = ''): void =>
  router.navigate({ pathname: '/tariffs/price-check', params: { city } });

function CityRow({ city, tariffs }: CityTariffs): ReactNode {
  const { t } = useLingui();
  const { formatRate, formatConditions } = useTariffText();
  const orderedTariffs = SERVICES.flatMap((service) =>
    tariffs.filter((tariff) => tariff.service === service),
  );
  const unsyncedTariff = tariffs.find(({ syncState }) => syncState !== 'synced');
  return (
    <ListRow
      title={city.name}
      mark={unsyncedTariff && <SyncMark syncState={unsyncedTariff.syncState} />}
      onPress={() => openPriceCheck(city.name)}
    >
      {orderedTariffs.map((tariff) => (
        <Row key={tariff.service} isSpread wraps>
          <Text variant="detail">
            {joinDetails(
              t(SERVICE_LABELS[tariff.service]),
              formatConditions({ ...tariff, minCharge: null }),
            )}
          </Text>
          <Text variant="label">{formatRate(tariff)}</Text>
        </Row>
      ))}
    </ListRow>
  );
}

function useFileMenuItems(): MenuItem[] {
  const { t } = useLingui();
  const account = useAccount();
  const language = useLanguage();
  const { today } = useFormatters();
  const { sharing } = useServices();
  const handleRequestFailure = useRequestFailureHandler();

  async function exportFile(format: ExportOptions['format']): Promise<void> {
    const result = await downloadTariffs(account, { format, language });
    const baseName = `${t`Tariffs`} ${account.branch.code} ${today}`;
    if (result.ok) await sharing.shareFile(baseName, format, result.body);
    else handleRequestFailure(result.failure);
  }

  return [
    { label: t`Import a file`, icon: 'file-import-outline', onPress: openImport },
    { label: t`Export as XLSX`, icon: 'file-excel-outline', onPress: () => exportFile('xlsx') },
    { label: t`Export as CSV`, icon: 'file-delimited-outline', onPress: () => exportFile('csv') },
  ];
}

function NoTariffsState(): ReactNode {
  const { t } = useLingui();
  const managesBranch = useManagesBranch();
  const message = managesBranch
    ? t`Import your price list, or add the cities one at a time.`
    : t`Ask your supervisor to add them.`;
  return (
    <EmptyState
      icon="tag-outline"
      title={t`No tariffs yet`}
      message={message}
      action={
        managesBranch
          ? {
              label: t`Import a file`,
              icon: 'file-import-outline',
              variant: 'tonal',
              onPress: openImport,
            }
          : undefined
      }
    />
  );
}

export function TariffListScreen(): ReactNode {
  const { t } = useLingui();
  const branchName = useAccount().branch.name;
  const managesBranch = useManagesBranch();
  const fileMenuItems = useFileMenuItems();
  const [searchText, setSearchText] = useState('');
  const tariffs = useLiveQuery(CURRENT_TARIFFS);
  const priceCheck = {
    label: t`Check price`,
    icon: 'calculator-variant-outline',
    onPress: () => openPriceCheck(),
  } as const;

  return (
    <Screen
      title={t`Tariffs`}
      subtitle={t`From ${branchName}`}
      isScrollable={false}
      actions={managesBranch && <IconButton {...priceCheck} />}
      menuItems={managesBranch ? fileMenuItems : []}
      toolbar={
        <SearchBar label={t`City or regency`} value={searchText} onChangeText={setSearchText} />
      }
      floatingButton={
        managesBranch ? (
          <FloatingButton label={t`Add tariff`} icon="plus" onPress={openNewTariff} />
        ) : (
          <FloatingButton {...priceCheck} />
        )
      }
    >
      <PagedList
        items={tariffs && groupTariffsByCity(tariffs, searchText)}
        getKey={({ city }) => city.name}
        renderItem={(cityTariffs) => <CityRow {...cityTariffs} />}
        emptyState={<NoTariffsState />}
        isFiltered={searchText.trim() !== ''}
        onClearFilters={() => setSearchText('')}
      />
    </Screen>
  );
}
