import { parseInput } from '@tarnway/core/validation/parse-input';
import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import * as v from 'valibot';
import type { Database } from '../../database/database';
import { createStoredValue, type CommitWrite } from '../../database/stored-value';
import type { Configuration } from '../../services/configuration';
import { settingsSchema, type Settings } from './settings-schema';

export type SettingsController = Awaited<ReturnType<typeof createSettingsController>>;

export async function createSettingsController(database: Database, configuration: Configuration) {
  const storedSettings = createStoredValue<Partial<Settings>>(database, 'settings');
  const defaults = v.parse(settingsSchema, { units: configuration.defaultUnits });
  const initialSettings = { ...defaults, ...(await storedSettings.readValue()) };
  const store = createStore<Settings>(() => initialSettings);
  const enqueueUpdate = pLimit(1);

  /** Stores `changes`, then publishes them. Rejects and changes nothing if a value is outside its range. */
  function updateSettings(changes: Partial<Settings>, commitWrite?: CommitWrite): Promise<void> {
    return enqueueUpdate(async () => {
      const settings = parseInput(settingsSchema, { ...store.getState(), ...changes }, 'invalid settings:');
      await storedSettings.writeValue(settings, commitWrite);
      store.setState(changes);
    });
  }

  function wipeData(): Promise<void> {
    return enqueueUpdate(async () => {
      await storedSettings.deleteValue();
      store.setState(defaults);
    });
  }

  return { store, updateSettings, wipeData };
}
