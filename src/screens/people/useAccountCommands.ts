import {
  useIssueAccessCodeMutation,
  useResetUserTotpMutation,
  useRevokeUserSessionsMutation,
  useUpdateUserMutation,
  type User,
} from '../../api/generated';
import { useToast } from '../../components/ui/useToast';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { AccountCommand } from './accountActions';

/** Each command shows its own success, and rejects with the request's error. */
export function useAccountCommands(user: User): Record<AccountCommand, () => Promise<void>> {
  const { id, email, display_name: displayName } = user;
  const navigation = useAppNavigation();
  const showToast = useToast();
  const [issueAccessCode] = useIssueAccessCodeMutation();
  const [resetUserTotp] = useResetUserTotpMutation();
  const [revokeUserSessions] = useRevokeUserSessionsMutation();
  const [updateUser] = useUpdateUserMutation();

  async function setActive(active: boolean) {
    await updateUser({ id, userUpdate: { ...user, active } }).unwrap();
    showToast(`${displayName} ${active ? 'reactivated' : 'deactivated'}`);
  }

  return {
    async issueCode() {
      const accessCode = await issueAccessCode({ id }).unwrap();
      navigation.navigate('IssuedCode', { accessCode, displayName, email });
    },
    async resetTotp() {
      await resetUserTotp({ id }).unwrap();
      showToast(`Two-factor reset for ${displayName}`);
    },
    async revokeSessions() {
      await revokeUserSessions({ id }).unwrap();
      showToast(`${displayName} signed out`);
    },
    deactivate: () => setActive(false),
    reactivate: () => setActive(true),
  };
}
