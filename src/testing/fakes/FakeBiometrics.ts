import type { BiometricResult, Biometrics, BiometryType } from '../../services/Biometrics';

export class FakeBiometrics implements Biometrics {
  biometryType: BiometryType | null = 'fingerprint';
  /** How the user answers each prompt. */
  promptResult: BiometricResult = 'success';
  isUnlockEnabled = false;

  async getBiometryType(): Promise<BiometryType | null> {
    return this.biometryType;
  }

  async enableUnlock(): Promise<BiometricResult> {
    this.isUnlockEnabled = this.promptResult === 'success';
    return this.promptResult;
  }

  async disableUnlock(): Promise<void> {
    this.isUnlockEnabled = false;
  }

  async authenticateUser(): Promise<BiometricResult> {
    return this.isUnlockEnabled ? this.promptResult : 'failed';
  }
}
