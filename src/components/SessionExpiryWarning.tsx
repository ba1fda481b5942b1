import Timer from 'lucide-react-native/icons/timer';
import { formatDuration, MINUTE_MS, toMilliseconds } from '../domain/siteTime';
import { useNow } from '../hooks/useClock';
import { useSession, useSessionActions } from '../hooks/useSession';
import { useIsOnline } from '../hooks/useSyncStatus';
import { EXPIRY_WARNING_MS } from '../sync/session/sessionRules';
import { Banner } from './ui/Banner';

/** Offers a new sign-in during the session's last hour. */
export function SessionExpiryWarning() {
  const { expiresAt } = useSession();
  const { beginReauthentication } = useSessionActions();
  const isOnline = useIsOnline();
  const nowMs = useNow();
  const remainingMs = expiresAt ? toMilliseconds(expiresAt) - nowMs : Infinity;
  if (remainingMs > EXPIRY_WARNING_MS) {
    return null;
  }

  return (
    <Banner
      tone="warning"
      icon={Timer}
      title={`Your session ends in ${formatDuration(Math.max(remainingMs, MINUTE_MS))}`}
      message={
        isOnline
          ? 'Start a new one while you have signal.'
          : 'Signing in needs a connection. Your work stays on this phone.'
      }
      action={isOnline ? { label: 'Sign in again', onPress: beginReauthentication } : undefined}
    />
  );
}
