import { useState } from 'react';

import { RequestErrorState } from '../../components/RequestErrorState';
import { AddButton } from '../../components/ui/AddButton';
import { BarHeader } from '../../components/ui/BarHeader';
import { ListPage } from '../../components/ui/ListPage';
import { ListSkeleton } from '../../components/ui/ListSkeleton';
import { NoMatchesState } from '../../components/ui/NoMatchesState';
import { formatCount } from '../../domain/formatCount';
import type { ScreenProps } from '../../navigation/routes';
import { AccountFilterBar } from './components/AccountFilterBar';
import { AccountRow } from './components/AccountRow';
import { filterAccounts, type AccountFilters } from './filterAccounts';
import { useAccounts } from './useAccounts';

export function PeopleScreen({ route, navigation }: ScreenProps<'People'>) {
  const { accounts, error, refetch } = useAccounts();
  const [filters, setFilters] = useState<AccountFilters>({
    searchText: '',
    siteId: route.params?.siteId,
  });

  // There is no empty state, because the list always has the user's own account.
  function renderPlaceholder() {
    if (error) {
      return (
        <RequestErrorState
          subject="People"
          error={error}
          offlineMessage="Managing people needs a connection."
          onRetry={refetch}
        />
      );
    }
    return accounts ? (
      <NoMatchesState onClear={() => setFilters({ searchText: '' })} />
    ) : (
      <ListSkeleton />
    );
  }

  return (
    <ListPage
      header={
        <>
          <BarHeader
            title="People"
            subtitle={accounts && formatCount(accounts.length, 'account')}
          />
          <AccountFilterBar filters={filters} onChange={setFilters} />
        </>
      }
      addButton={
        <AddButton
          label="Invite person"
          onPress={() => navigation.navigate('AccountEditor', { siteId: filters.siteId })}
        />
      }
      data={accounts && !error ? filterAccounts(accounts, filters) : []}
      keyExtractor={account => account.user.id}
      renderItem={({ item }) => <AccountRow account={item} />}
      keyboardDismissMode="on-drag"
      onRefresh={refetch}
      ListEmptyComponent={renderPlaceholder()}
    />
  );
}
