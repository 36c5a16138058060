import { createStoredValue } from '../../database/stored-value';
import type { FeatureContext } from '../feature-context';
import type { LiveSession } from './live-share-state';

const TOKEN_KEY = 'live-share.token';

/** A session exists only while its token does, so it can be stopped even if the database is not writable. */
export function createSessionStorage({ database, services: { secretStorage } }: FeatureContext) {
  const storedFields = createStoredValue<Omit<LiveSession, 'token'>>(database, 'liveSession');
  let storedToken: string | null = null;

  return {
    async readSession(): Promise<LiveSession | null> {
      const fields = await storedFields.readValue();
      storedToken = fields && (await secretStorage.readSecret(TOKEN_KEY));
      return fields && storedToken ? { ...fields, token: storedToken } : null;
    },

    async writeSession({ token, ...fields }: LiveSession): Promise<void> {
      await storedFields.writeValue(fields);
      if (token !== storedToken) await secretStorage.writeSecret(TOKEN_KEY, token);
      storedToken = token;
    },

    async deleteSession(): Promise<void> {
      await secretStorage.deleteSecret(TOKEN_KEY);
      storedToken = null;
      await storedFields.deleteValue().catch((error: unknown) => console.warn('liveSession was not deleted', error));
    },
  };
}
