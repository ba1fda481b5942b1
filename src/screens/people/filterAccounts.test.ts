import { createTestAccount } from '../../testing/createTestAccount';
import { filterAccounts, type AccountFilters } from './filterAccounts';

const ACCOUNTS = [
  createTestAccount({ display_name: 'Ana Reyes', email: 'ana@example.com', active: false }),
  createTestAccount({
    display_name: 'Ruth Abernathy',
    email: 'ruth@example.com',
    role: 'supervisor',
    site_ids: ['other-site'],
  }),
  createTestAccount(
    { display_name: 'Tomáš Novák', email: 'tn@contractor.example' },
    { invitation_pending: true },
  ),
];

test.each<[string, Partial<AccountFilters>, string[]]>([
  ['lists deactivated accounts last', {}, ['Ruth Abernathy', 'Tomáš Novák', 'Ana Reyes']],
  ['ignores accents and word order', { searchText: 'novak tom' }, ['Tomáš Novák']],
  ['searches emails', { searchText: '@contractor' }, ['Tomáš Novák']],
  ['filters by site', { siteId: 'other-site' }, ['Ruth Abernathy']],
  ['filters by role', { role: 'supervisor' }, ['Ruth Abernathy']],
  ['filters by status', { status: 'invited' }, ['Tomáš Novák']],
])('%s', (_name, filters, expectedNames) => {
  const matches = filterAccounts(ACCOUNTS, { searchText: '', ...filters });

  expect(matches.map(account => account.user.display_name)).toEqual(expectedNames);
});
