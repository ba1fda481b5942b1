import LogOut from 'lucide-react-native/icons/log-out';
import { useState } from 'react';
import { useErrorToast } from '../../../components/sync/useErrorToast';
import { Banner } from '../../../components/ui/Banner';
import { Button } from '../../../components/ui/Button';
import { ConfirmSheet } from '../../../components/ui/ConfirmSheet';
import { useSessionActions } from '../../../hooks/useSession';
import { useUnsyncedCount } from '../../../hooks/useSyncStatus';
import { useUnfinishedReports } from '../../../hooks/useUnfinishedReports';

export function SignOutButton() {
  const { signOut } = useSessionActions();
  const unsavedReports = useUnfinishedReports().filter(report => report.kind !== 'draft');
  const unsyncedCount = useUnsyncedCount() + unsavedReports.length;
  const showError = useErrorToast();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        variant="dangerSecondary"
        icon={LogOut}
        label="Sign out"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        visible={isConfirming}
        title="Sign out?"
        message="To sign in again you’ll need a connection, your password and your authenticator."
        confirmLabel={unsyncedCount > 0 ? 'Sign out anyway' : 'Sign out now'}
        destructive
        onConfirm={() => signOut().catch(showError)}
        onClose={() => setIsConfirming(false)}
      >
        {unsyncedCount > 0 && (
          <Banner
            tone="warning"
            title={`${unsyncedCount} ${unsyncedCount === 1 ? 'item hasn’t' : 'items haven’t'} synced`}
            message="Your team won’t see this work until you sign in on this phone again."
          />
        )}
      </ConfirmSheet>
    </>
  );
}
