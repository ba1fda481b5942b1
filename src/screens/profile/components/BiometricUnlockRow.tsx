import FingerprintPattern from 'lucide-react-native/icons/fingerprint-pattern';
import { useEffect, useState } from 'react';
import { SwitchRow } from '../../../components/ui/SwitchRow';
import { useToast } from '../../../components/ui/useToast';
import { usePreferences } from '../../../hooks/usePreferences';
import { useSessionActions } from '../../../hooks/useSession';
import type { BiometryType } from '../../../services/Biometrics';
import { useServices } from '../../../services/ServicesContext';

export function BiometricUnlockRow() {
  const { biometrics } = useServices();
  const { preferences } = usePreferences();
  const { setBiometricUnlock } = useSessionActions();
  const showToast = useToast();
  const [biometryType, setBiometryType] = useState<BiometryType | null>();

  useEffect(() => {
    biometrics.getBiometryType().then(setBiometryType, () => setBiometryType(null));
  }, [biometrics]);

  async function changeSetting(isEnabled: boolean) {
    const isChanged = await setBiometricUnlock(isEnabled).catch(() => false);
    if (!isChanged) {
      showToast('Biometric unlock wasn’t changed.', { tone: 'warning' });
    }
  }

  return (
    <SwitchRow
      icon={FingerprintPattern}
      title="Biometric unlock"
      subtitle={
        biometryType === null
          ? 'Add a fingerprint or face in the phone’s settings first'
          : 'Asked on opening and after 5 minutes away, for 12 hours after you sign in'
      }
      value={preferences.biometricUnlockEnabled}
      disabled={biometryType === null && !preferences.biometricUnlockEnabled}
      onChange={changeSetting}
    />
  );
}
