import { BRANCH_USERS } from '@courier/client/users/user-administration';
import type { User } from '@courier/domain/users/user';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useLiveQuery } from '../../client/use-live-query';
import { ROLE_LABELS } from '../../i18n/labels';
import { Badge } from '../../ui/badge';
import { FloatingButton } from '../../ui/button';
import { LoadingState } from '../../ui/empty-state';
import { ListRow } from '../../ui/list-row';
import { PagedList } from '../../ui/paged-list';
import { Screen } from '../../ui/screen';
import { SearchBar } from '../../ui/search-bar';
import { SupervisorOnly } from './supervisor-only';
import { ROLE_ICONS } from './user-fields';

function UserRow({ user }: { user: User }): ReactNode {
  const { t } = useLingui();
  const badge = user.active ? (
    <Badge label={t(ROLE_LABELS[user.role])} icon={ROLE_ICONS[user.role]} tone="brand" />
  ) : (
    <Badge label={t`Deactivated`} icon="account-off-outline" tone="neutral" />
  );
  return (
    <ListRow
      title={user.name}
      badge={badge}
      detail={user.authSubject}
      onPress={() => router.navigate(`/users/${user.id}`)}
    />
  );
}

export function UserListScreen(): ReactNode {
  const { t } = useLingui();
  const [searchText, setSearchText] = useState('');
  const phrase = searchText.trim().toLowerCase();
  const users = useLiveQuery(BRANCH_USERS)?.filter(({ name, authSubject }) =>
    `${name.toLowerCase()} ${authSubject}`.includes(phrase),
  );
  return (
    <SupervisorOnly>
      <Screen
        title={t`Users`}
        isScrollable={false}
        toolbar={
          <SearchBar label={t`Name or email`} value={searchText} onChangeText={setSearchText} />
        }
        floatingButton={
          <FloatingButton
            label={t`Add user`}
            icon="plus"
            onPress={() => router.navigate('/users/new')}
          />
        }
      >
        <PagedList
          items={users}
          getKey={({ id }) => id}
          renderItem={(user) => <UserRow user={user} />}
          // The list includes the signed-in user, so it is empty only during a resync.
          emptyState={<LoadingState />}
          isFiltered={phrase !== ''}
          onClearFilters={() => setSearchText('')}
        />
      </Screen>
    </SupervisorOnly>
  );
}
