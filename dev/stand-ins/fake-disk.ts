import type { FileStorage } from '@tarnway/frontend/services/file-storage';
import type { SqlDriver } from '@tarnway/frontend/services/sql-driver';
import { createStandInStore, type StateStorage } from './stand-in-store';

const FREE_BYTE_COUNTS = { normal: 21_400_000_000, low: 5_000_000, full: 0, unreadable: 0, hanging: 21_400_000_000 };

export type DiskMode = keyof typeof FREE_BYTE_COUNTS;

/** Injects storage faults into a real SQL driver and a file storage. */
export function createFakeDisk(stateStorage: StateStorage) {
  const store = createStandInStore<{ mode: DiskMode }>(stateStorage, 'disk', { mode: 'normal' });

  function waitForModeChange(): Promise<void> {
    return new Promise((resolve) => {
      const unsubscribe = store.subscribe(() => {
        unsubscribe();
        resolve();
      });
    });
  }

  function wrapSqlDriver(driver: SqlDriver): SqlDriver {
    return {
      async executeSql(sql, parameters) {
        if (store.getState().mode === 'hanging') await waitForModeChange();
        const { mode } = store.getState();
        if (mode === 'unreadable') throw new Error('database disk image is malformed');
        if (mode === 'full' && /^\s*(insert|update)/i.test(sql)) throw new Error('database or disk is full');
        return driver.executeSql(sql, parameters);
      },
    };
  }

  function wrapWrite(writeBytes: FileStorage['writeFile']): FileStorage['writeFile'] {
    return async (path, bytes) => {
      if (store.getState().mode === 'full') throw new Error(`ENOSPC: no space left on device, path ${path}`);
      await writeBytes(path, bytes);
    };
  }

  function wrapFileStorage(fileStorage: FileStorage): FileStorage {
    return {
      ...fileStorage,
      writeFile: wrapWrite(fileStorage.writeFile),
      appendToFile: wrapWrite(fileStorage.appendToFile),
      getFreeByteCount: async () => FREE_BYTE_COUNTS[store.getState().mode],
    };
  }

  return { store, wrapSqlDriver, wrapFileStorage };
}
