import * as SecureStore from 'expo-secure-store';
import type { SecretStorage } from '../services/secret-storage';

export function createExpoSecretStorage(): SecretStorage {
  // The default accessibility forbids reads while an iPhone is locked.
  const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };
  return {
    readSecret: (key) => SecureStore.getItemAsync(key, options),
    writeSecret: (key, value) => SecureStore.setItemAsync(key, value, options),
    deleteSecret: (key) => SecureStore.deleteItemAsync(key, options),
  };
}
