import { join } from 'node:path';
import type { Services } from '@tarnway/frontend/services/services';
import { createFileSqlDriver } from '../testing/file-sql-driver';
import { createNodeFileStorage } from '../testing/node-file-storage';
import { startTestApp } from '../testing/test-app';
import { fetchTile } from './fetch-tile';

/** The file in `directory` that an operation imports or restores. */
export const INPUT_FILE_NAME = 'input';

const WRITE_PATTERN = /^(?!select|pragma)|user_version =/i;

export type FileDevice = ReturnType<typeof openFileDevice>;

/** A phone whose database and files are in `directory`. `onStep` runs after each write to them. */
export function openFileDevice(directory: string, onStep?: () => void) {
  const { executeSql, closeDatabase } = createFileSqlDriver(join(directory, 'tarnway.db'));
  const fileStorage = createNodeFileStorage(directory);
  let idCount = 0;

  const services: Pick<Services, 'sqlDriver' | 'fileStorage' | 'generateId'> = {
    sqlDriver: {
      executeSql: (sql, parameters) => executeSql(sql, parameters).finally(WRITE_PATTERN.test(sql) ? onStep : null),
    },
    fileStorage: { ...fileStorage, writeFile: (path, bytes) => fileStorage.writeFile(path, bytes).finally(onStep) },
    // Equal ids make the results of two processes comparable.
    generateId: () => `id-${++idCount}`,
  };
  const startApp = (startTimeMs?: number) => startTestApp({ services, startTimeMs, fetchUrl: fetchTile });
  return { directory, sqlDriver: services.sqlDriver, startApp, closeDatabase };
}
