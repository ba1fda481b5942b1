export type BiometryType = 'face' | 'fingerprint' | 'iris';

/** `failed` covers a rejected scan, a lockout, and a changed set of enrolled fingers or faces. */
export type BiometricResult = 'success' | 'cancelled' | 'failed';

export interface Biometrics {
  /** Resolves to null when the phone has no sensor or nothing is enrolled. */
  getBiometryType(): Promise<BiometryType | null>;
  /** Prompts once and creates the keychain entry that `authenticateUser` reads. */
  enableUnlock(): Promise<BiometricResult>;
  disableUnlock(): Promise<void>;
  /** Prompts the user. Resolves to `failed` unless `enableUnlock` succeeded earlier. */
  authenticateUser(): Promise<BiometricResult>;
}
