/** Keys consist of letters, digits, `.`, `-` and `_`. Values stay readable while the phone is locked. */
export interface SecretStorage {
  readSecret(key: string): Promise<string | null>;
  writeSecret(key: string, value: string): Promise<void>;
  deleteSecret(key: string): Promise<void>;
}
