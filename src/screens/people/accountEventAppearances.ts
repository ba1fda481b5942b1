import KeyRound from 'lucide-react-native/icons/key-round';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import LogOut from 'lucide-react-native/icons/log-out';
import Mail from 'lucide-react-native/icons/mail';
import MapPin from 'lucide-react-native/icons/map-pin';
import Pencil from 'lucide-react-native/icons/pencil';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import UserCheck from 'lucide-react-native/icons/user-check';
import UserCog from 'lucide-react-native/icons/user-cog';
import UserX from 'lucide-react-native/icons/user-x';
import Users from 'lucide-react-native/icons/users';

import type { AccountEventKind } from '../../api/generated';
import type { Appearance } from '../../theme/appearances';

export const accountEventAppearances: Record<AccountEventKind, Appearance> = {
  invited: { label: 'Invited', icon: Mail, tone: 'primary' },
  invitation_accepted: { label: 'Invitation accepted', icon: UserCheck, tone: 'success' },
  details_changed: { label: 'Name or email changed', icon: Pencil, tone: 'primary' },
  role_changed: { label: 'Role changed', icon: UserCog, tone: 'primary' },
  crew_changed: { label: 'Crew changed', icon: Users, tone: 'primary' },
  sites_changed: { label: 'Sites changed', icon: MapPin, tone: 'primary' },
  deactivated: { label: 'Account deactivated', icon: UserX, tone: 'danger' },
  reactivated: { label: 'Account reactivated', icon: UserCheck, tone: 'success' },
  access_code_issued: { label: 'New code issued', icon: KeyRound, tone: 'warning' },
  password_changed: { label: 'Password changed', icon: KeyRound, tone: 'neutral' },
  totp_reset: { label: 'Two-factor reset', icon: ShieldAlert, tone: 'warning' },
  sessions_revoked: { label: 'Signed out everywhere', icon: LogOut, tone: 'neutral' },
  recovered: { label: 'Account recovered', icon: LifeBuoy, tone: 'warning' },
};
