import { Page } from '../components/ui/Page';
import { ToastProvider } from '../components/ui/ToastProvider';
import { usePreferences } from '../hooks/usePreferences';
import { useSession } from '../hooks/useSession';
import { ThemeProvider } from '../theme/ThemeProvider';
import { SignedInNavigator } from './SignedInNavigator';
import { SignInNavigator } from './SignInNavigator';

/** Mounts the data screens only while a session that passed the second factor exists. */
export function SessionRouter() {
  const { status } = useSession();
  const { preferences } = usePreferences();

  function renderNavigator() {
    if (status === 'loading') {
      return <Page />;
    }
    if (status === 'signed_in' || status === 'locked') {
      return <SignedInNavigator isLocked={status === 'locked'} />;
    }
    return <SignInNavigator />;
  }

  return (
    <ThemeProvider preference={preferences.theme}>
      <ToastProvider>{renderNavigator()}</ToastProvider>
    </ThemeProvider>
  );
}
