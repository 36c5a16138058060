import type { SecretStorage } from '@tarnway/frontend/services/secret-storage';
import type { StandInContext } from './stand-in-context';
import { createStandInStore } from './stand-in-store';

export function createFakeSecretStorage({ stateStorage }: StandInContext) {
  const store = createStandInStore<Record<string, string | undefined>>(stateStorage, 'secrets', {});
  const secretStorage: SecretStorage = {
    readSecret: async (key) => store.getState()[key] ?? null,
    writeSecret: async (key, value) => store.setState({ [key]: value }),
    deleteSecret: async (key) => store.setState({ [key]: undefined }),
  };
  return { ...secretStorage, store };
}
