import { BRANCHES_BY_NAME } from '@courier/client/manifests/manifest-queries';
import { COVERED_CITIES } from '@courier/client/tariffs/tariff-queries';
import { useLingui } from '@lingui/react/macro';
import { useState, type ReactNode } from 'react';
import { useAccount } from '../../client/use-account';
import { useLiveQuery } from '../../client/use-live-query';
import { useSubmit } from '../../client/use-submit';
import { FloatingButton } from '../../ui/button';
import type { Choice } from '../../ui/choice-group';
import { searchCityChoices } from '../../ui/city-choices';
import { EmptyState } from '../../ui/empty-state';
import { IconButton } from '../../ui/icon-button';
import { ListRow } from '../../ui/list-row';
import { PagedList } from '../../ui/paged-list';
import { PickerSheet } from '../../ui/picker-sheet';
import { Screen } from '../../ui/screen';
import { useSnackbar } from '../../ui/snackbar';
import { SyncMark } from '../../ui/sync-mark';
import { Text } from '../../ui/text';
import { useManagesBranch } from '../users/supervisor-only';

function AddCitySheet({ onDismiss }: { onDismiss: () => void }): ReactNode {
  const { t } = useLingui();
  const submit = useSubmit();
  const coverage = useLiveQuery(COVERED_CITIES);
  const branches = useLiveQuery(BRANCHES_BY_NAME);

  function addDeliveringBranch(choice: Choice): Choice {
    const branchId = coverage?.find(({ id }) => id === choice.value)?.branchId;
    const branchName = branches?.find(({ id }) => id === branchId)?.name;
    return branchName ? { ...choice, detail: t`Branch ${branchName} delivers here` } : choice;
  }

  async function addCity(city: string): Promise<void> {
    await submit(() => ({ name: 'coverage.add', input: { city } }));
    onDismiss();
  }

  return (
    <PickerSheet
      title={t`Add city`}
      searchLabel={t`City or regency`}
      choices={(query) => searchCityChoices(query).map(addDeliveringBranch)}
      onSelect={addCity}
      onDismiss={onDismiss}
    />
  );
}

export function CoverageScreen(): ReactNode {
  const { t } = useLingui();
  const { branch } = useAccount();
  const managesBranch = useManagesBranch();
  const submit = useSubmit();
  const showSnackbar = useSnackbar();
  const [isAdding, setIsAdding] = useState(false);
  const cities = useLiveQuery(COVERED_CITIES)?.filter(({ branchId }) => branchId === branch.id);

  async function removeCity(city: string): Promise<void> {
    if (!(await submit(() => ({ name: 'coverage.remove', input: { city } })))) return;
    showSnackbar(t`${city} removed`, {
      action: {
        label: t`Undo`,
        onPress: () => void submit(() => ({ name: 'coverage.add', input: { city } })),
      },
    });
  }

  return (
    <Screen
      title={t`Delivery area`}
      subtitle={branch.name}
      isScrollable={false}
      floatingButton={
        managesBranch && (
          <FloatingButton label={t`Add city`} icon="plus" onPress={() => setIsAdding(true)} />
        )
      }
    >
      <PagedList
        items={cities}
        getKey={({ id }) => id}
        header={
          <Text variant="detail">
            {t`New receipts for these cities come to this branch. A saved receipt keeps its branch.`}
          </Text>
        }
        renderItem={({ id: city, syncState }) => (
          <ListRow
            icon="map-marker-outline"
            title={city}
            mark={<SyncMark syncState={syncState} />}
            actions={
              managesBranch && (
                <IconButton
                  label={t`Remove ${city}`}
                  icon="close"
                  tone="neutral"
                  onPress={() => removeCity(city)}
                />
              )
            }
          />
        )}
        emptyState={
          <EmptyState
            icon="map-marker-off-outline"
            title={t`No cities yet`}
            message={t`No parcels come to this branch until a supervisor adds a city.`}
          />
        }
      />
      {isAdding && <AddCitySheet onDismiss={() => setIsAdding(false)} />}
    </Screen>
  );
}
