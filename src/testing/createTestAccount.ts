import type { Account, User } from '../api/generated';
import { createId } from '../domain/createId';
import { createTestUser } from './factories';

/** By default another person's active account, which the test's user may administer. */
export function createTestAccount(
  userOverrides: Partial<User> = {},
  overrides: Partial<Account> = {},
): Account {
  return {
    user: createTestUser({ id: createId(), display_name: 'Ana Reyes', ...userOverrides }),
    administrable: true,
    invitation_pending: false,
    session_count: 1,
    ...overrides,
  };
}
