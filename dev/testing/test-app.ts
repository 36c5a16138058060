import { randomUUID } from 'node:crypto';
import type { FetchFunction } from '@tarnway/frontend/adapters/fetch-http-client';
import { createRuntime, type Runtime } from '@tarnway/frontend/features/runtime';
import type { Configuration } from '@tarnway/frontend/services/configuration';
import type { Services } from '@tarnway/frontend/services/services';
import { createGeneratedTileCatalog } from '../stand-ins/generated-tile-catalog';
import { createMemoryStateStorage, getStateKey } from '../stand-ins/stand-in-store';
import { createStandIns, type StandIns } from '../stand-ins/stand-ins';
import { createMemoryFileStorage, type MemoryFileStorage } from './memory-file-storage';
import { createSqlJsDriver } from './sql-js-driver';
import { createSqlJsMbtilesReader } from './sql-js-mbtiles-reader';
import { TEST_START_TIME_MS } from './test-time';

export interface TestAppOptions {
  configuration?: Partial<Configuration>;
  startTimeMs?: number;
  tileServerUrl?: string;
  /** The default fails every request. Pass `fetch` together with the URL of a server that the test starts. */
  fetchUrl?: FetchFunction;
  /** Replaces stand-ins. The same objects serve every restart. */
  services?: Partial<Services>;
}

/** The location task can start a process in the background. */
interface LifecycleState {
  isForeground: boolean;
}

/** The whole app without its UI, on stand-ins. */
export interface TestApp {
  runtime: Runtime;
  standIns: StandIns;
  fileStorage: MemoryFileStorage;
  /** Simulates process death and the next start. Storage, secrets, permissions and the time persist. */
  restartProcess(lifecycleState?: LifecycleState): Promise<TestApp>;
}

const DEFAULT_CONFIGURATION: Configuration = {
  appVersion: '1.0.0',
  platform: 'android',
  backendUrl: null,
  isMapAvailable: true,
  defaultUnits: 'metric',
};

async function rejectRequest(url: string): Promise<never> {
  throw new TypeError(`fetch failed: the test has no server for url ${url}`);
}

export async function startTestApp(options: TestAppOptions = {}): Promise<TestApp> {
  const { configuration, tileServerUrl = 'http://tiles.invalid', fetchUrl = rejectRequest, services } = options;
  const sqlDriver = services?.sqlDriver ?? (await createSqlJsDriver());
  const memoryFileStorage = createMemoryFileStorage();
  const fileStorage = services?.fileStorage ?? memoryFileStorage;
  const stateStorage = createMemoryStateStorage();
  stateStorage.setItem(getStateKey('clock'), JSON.stringify({ nowMs: options.startTimeMs ?? TEST_START_TIME_MS }));

  async function startProcess(lifecycleState: LifecycleState = { isForeground: true }): Promise<TestApp> {
    let isTerminated = false;

    /** After termination, a call has no effect and never settles, which halts the work in progress. */
    function haltAfterTermination<Parameters extends unknown[], Result>(
      operation: (...parameters: Parameters) => Promise<Result>,
    ) {
      return (...parameters: Parameters) => (isTerminated ? new Promise<never>(() => {}) : operation(...parameters));
    }

    const standIns = createStandIns(stateStorage, haltAfterTermination(fetchUrl));
    standIns.appLifecycle.store.setState(lifecycleState);
    const runtime = await createRuntime({
      ...standIns,
      configuration: { ...DEFAULT_CONFIGURATION, ...configuration },
      tileCatalog: createGeneratedTileCatalog(tileServerUrl),
      generateId: randomUUID,
      mbtilesReader: createSqlJsMbtilesReader(),
      MapView: () => null,
      TerrainView: () => null,
      ...services,
      sqlDriver: standIns.disk.wrapSqlDriver({ executeSql: haltAfterTermination(sqlDriver.executeSql) }),
      fileStorage: standIns.disk.wrapFileStorage({
        ...fileStorage,
        writeFile: haltAfterTermination(fileStorage.writeFile),
        appendToFile: haltAfterTermination(fileStorage.appendToFile),
        deleteFile: haltAfterTermination(fileStorage.deleteFile),
        deleteDirectory: haltAfterTermination(fileStorage.deleteDirectory),
      }),
    });

    async function restartProcess(lifecycleState?: LifecycleState): Promise<TestApp> {
      isTerminated = true;
      // SQLite discards the open transaction of a dead process. ROLLBACK fails if there is none.
      await sqlDriver.executeSql('ROLLBACK').catch(() => undefined);
      return startProcess(lifecycleState);
    }

    return { runtime, standIns, fileStorage: memoryFileStorage, restartProcess };
  }

  return startProcess();
}
