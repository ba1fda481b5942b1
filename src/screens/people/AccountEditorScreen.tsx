import { skipToken } from '@reduxjs/toolkit/query';

import { useGetAccountQuery } from '../../api/generated';
import type { ScreenProps } from '../../navigation/routes';
import { AccountForm } from './components/AccountForm';
import { AccountPlaceholderPage } from './components/AccountPlaceholderPage';

export function AccountEditorScreen({ route }: ScreenProps<'AccountEditor'>) {
  const { userId, siteId } = route.params;
  const { data: account, error, refetch } = useGetAccountQuery(userId ? { id: userId } : skipToken);

  if (userId && !account) {
    return <AccountPlaceholderPage error={error} onRetry={refetch} />;
  }
  return <AccountForm account={account} defaultSiteId={siteId} />;
}
