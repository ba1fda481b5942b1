/** One secret in the platform keychain, readable in the background after the first unlock. */
export interface CredentialStore {
  readSecret(): Promise<string | null>;
  writeSecret(secret: string): Promise<void>;
  deleteSecret(): Promise<void>;
}
