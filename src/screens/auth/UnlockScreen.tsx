import FingerprintPattern from 'lucide-react-native/icons/fingerprint-pattern';
import { useCallback, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Banner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { useIsForeground } from '../../hooks/useIsForeground';
import { useSessionActions } from '../../hooks/useSession';
import { WelcomePage } from './components/WelcomePage';

/** Prompts for biometrics on opening, and again on request. */
export function UnlockScreen() {
  const { unlock, beginReauthentication } = useSessionActions();
  const [hasFailed, setHasFailed] = useState(false);
  const isForeground = useIsForeground();
  const [hasBeenForeground, setHasBeenForeground] = useState(isForeground);
  if (isForeground && !hasBeenForeground) {
    setHasBeenForeground(true);
  }

  const promptForUnlock = useCallback(() => {
    unlock().then(
      isUnlocked => setHasFailed(!isUnlocked),
      () => setHasFailed(true),
    );
  }, [unlock]);

  // iOS also mounts the app for a background fetch, during which a prompt fails.
  useEffect(() => {
    if (hasBeenForeground) {
      promptForUnlock();
    }
  }, [hasBeenForeground, promptForUnlock]);

  return (
    <WelcomePage subtitle="Unlock to continue your work">
      {hasFailed && (
        <Banner tone="warning" message="Still locked. Try again, or sign in with your password." />
      )}
      <Button
        icon={FingerprintPattern}
        label="Unlock"
        onPress={promptForUnlock}
        style={styles.firstAction}
      />
      <Button variant="secondary" label="Use password" onPress={beginReauthentication} />
    </WelcomePage>
  );
}

const styles = StyleSheet.create({
  firstAction: { marginTop: 'auto' },
});
