import type { Services } from '../services/services';
import { createRuntime, type Runtime } from './runtime';

export type RuntimeLoader = () => Promise<Runtime>;

/** The UI and the location task share one runtime. After a failure, the next call tries again. */
export function createRuntimeLoader(services: Services): RuntimeLoader {
  let pendingRuntime: Promise<Runtime> | null = null;
  return () => {
    pendingRuntime ??= createRuntime(services).catch((error: unknown) => {
      pendingRuntime = null;
      throw error;
    });
    return pendingRuntime;
  };
}
