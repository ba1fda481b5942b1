import CircleCheck from 'lucide-react-native/icons/circle-check';
import Lock from 'lucide-react-native/icons/lock';
import Mail from 'lucide-react-native/icons/mail';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import UserX from 'lucide-react-native/icons/user-x';

import type { Account } from '../../api/generated';
import type { Appearance } from '../../theme/appearances';

export type AccountStatus = 'active' | 'invited' | 'unenrolled' | 'locked' | 'deactivated';

export const accountStatusAppearances: Record<AccountStatus, Appearance> = {
  active: { label: 'Active', icon: CircleCheck, tone: 'success' },
  invited: { label: 'Invited', icon: Mail, tone: 'warning' },
  unenrolled: { label: 'No two-factor yet', icon: ShieldAlert, tone: 'warning' },
  locked: { label: 'Locked', icon: Lock, tone: 'danger' },
  deactivated: { label: 'Deactivated', icon: UserX, tone: 'neutral' },
};

/** The first thing that keeps the account from signing in. */
export function getAccountStatus(account: Account): AccountStatus {
  if (!account.user.active) {
    return 'deactivated';
  }
  if (account.invitation_pending) {
    return 'invited';
  }
  if (account.locked_until) {
    return 'locked';
  }
  return account.user.mfa_enrolled ? 'active' : 'unenrolled';
}
