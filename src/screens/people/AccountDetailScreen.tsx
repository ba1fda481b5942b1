import Pencil from 'lucide-react-native/icons/pencil';

import { useGetAccountQuery } from '../../api/generated';
import { Banner } from '../../components/ui/Banner';
import { BarHeader } from '../../components/ui/BarHeader';
import { IconButton } from '../../components/ui/IconButton';
import { ScrollPage } from '../../components/ui/ScrollPage';
import { useCurrentUser } from '../../hooks/useSession';
import type { ScreenProps } from '../../navigation/routes';
import { AccountActions } from './components/AccountActions';
import { AccountDetails } from './components/AccountDetails';
import { AccountHero } from './components/AccountHero';
import { AccountHistory } from './components/AccountHistory';
import { AccountPlaceholderPage } from './components/AccountPlaceholderPage';

export function AccountDetailScreen({ route, navigation }: ScreenProps<'AccountDetail'>) {
  const { userId } = route.params;
  const isOwnAccount = useCurrentUser().id === userId;
  const { currentData: account, error, refetch } = useGetAccountQuery({ id: userId });

  if (!account || error) {
    return <AccountPlaceholderPage error={error} onRetry={refetch} />;
  }
  return (
    <ScrollPage
      onRefresh={refetch}
      header={
        <BarHeader title="Account">
          {account.administrable && (
            <IconButton
              icon={Pencil}
              label="Edit account"
              onPress={() => navigation.navigate('AccountEditor', { userId })}
            />
          )}
        </BarHeader>
      }
    >
      <AccountHero account={account} />
      {!account.administrable && (
        <Banner message="This person also works at a site that you don’t have. Only a supervisor of all their sites can change the account." />
      )}
      <AccountDetails account={account} />
      {isOwnAccount && (
        <Banner
          message="Your own password and two-factor are in Profile."
          action={{ label: 'Open Profile', onPress: () => navigation.navigate('Profile') }}
        />
      )}
      {account.administrable && !isOwnAccount && <AccountActions account={account} />}
      <AccountHistory userId={userId} />
    </ScrollPage>
  );
}
