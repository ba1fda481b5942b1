import KeyRound from 'lucide-react-native/icons/key-round';
import LogOut from 'lucide-react-native/icons/log-out';
import Mail from 'lucide-react-native/icons/mail';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import UserCheck from 'lucide-react-native/icons/user-check';
import UserX from 'lucide-react-native/icons/user-x';

import type { Account } from '../../api/generated';
import type { Appearance } from '../../theme/appearances';

export type AccountCommand =
  'issueCode' | 'resetTotp' | 'revokeSessions' | 'deactivate' | 'reactivate';

export interface AccountAction extends Appearance {
  command: AccountCommand;
  isAvailable: (account: Account) => boolean;
  description: string;
  /** Shown in the confirmation. */
  describeConsequence: (displayName: string) => string;
  confirmLabel: string;
}

const ACCOUNT_ACTIONS: readonly AccountAction[] = [
  {
    command: 'issueCode',
    isAvailable: account => account.user.active && account.invitation_pending,
    label: 'Invite again',
    description: 'If the code is lost or has expired',
    describeConsequence: name => `${name} gets a new code, and the earlier one stops working.`,
    confirmLabel: 'Create new code',
    icon: Mail,
    tone: 'primary',
  },
  {
    command: 'issueCode',
    isAvailable: account => account.user.active && !account.invitation_pending,
    label: 'Reset password',
    description: 'Get a code to pass on',
    describeConsequence: name =>
      `You get a code with which ${name} can choose a new password. They still need their authenticator to sign in.`,
    confirmLabel: 'Create reset code',
    icon: KeyRound,
    tone: 'primary',
  },
  {
    command: 'resetTotp',
    isAvailable: account => account.user.active && account.user.mfa_enrolled,
    label: 'Reset two-factor',
    description: 'If their authenticator is lost',
    describeConsequence: name =>
      `${name} is signed out everywhere and sets up a new authenticator at the next sign-in. First make sure that it is really them asking.`,
    confirmLabel: 'Reset two-factor',
    icon: ShieldAlert,
    tone: 'warning',
  },
  {
    command: 'revokeSessions',
    isAvailable: account => account.session_count > 0,
    label: 'Sign out everywhere',
    description: 'If a signed-in phone is missing',
    describeConsequence: name =>
      `${name} must sign in again. Unsent work stays on their phone until then.`,
    confirmLabel: 'Sign them out',
    icon: LogOut,
    tone: 'neutral',
  },
  {
    command: 'deactivate',
    isAvailable: account => account.user.active,
    label: 'Deactivate account',
    description: 'Ends access and keeps their records',
    describeConsequence: name =>
      `${name} is signed out at once and can’t send any work that is still on their phone. Their open tasks stay with them until you reassign them.`,
    confirmLabel: 'Deactivate',
    icon: UserX,
    tone: 'danger',
  },
  {
    command: 'reactivate',
    isAvailable: account => !account.user.active,
    label: 'Reactivate account',
    description: 'Lets them sign in again',
    describeConsequence: name => `${name} gets their role and sites back.`,
    confirmLabel: 'Reactivate',
    icon: UserCheck,
    tone: 'success',
  },
];

export function listAccountActions(account: Account): AccountAction[] {
  return ACCOUNT_ACTIONS.filter(action => action.isAvailable(account));
}
