import type { Account, Role } from '../../api/generated';
import { splitSearchWords } from '../../domain/textSearch';
import { getAccountStatus, type AccountStatus } from './accountStatus';

export interface AccountFilters {
  searchText: string;
  siteId?: string;
  role?: Role;
  status?: AccountStatus;
}

/** Keeps the order of `accounts`, with the deactivated ones last. */
export function filterAccounts(
  accounts: readonly Account[],
  { searchText, siteId, role, status }: AccountFilters,
): Account[] {
  const terms = splitSearchWords(searchText);
  const matches = accounts.filter(account => {
    const { user } = account;
    const searchableText = splitSearchWords(`${user.display_name} ${user.email}`).join(' ');
    return (
      (!siteId || user.site_ids.includes(siteId)) &&
      (!role || user.role === role) &&
      (!status || getAccountStatus(account) === status) &&
      terms.every(term => searchableText.includes(term))
    );
  });
  return [
    ...matches.filter(({ user }) => user.active),
    ...matches.filter(({ user }) => !user.active),
  ];
}
