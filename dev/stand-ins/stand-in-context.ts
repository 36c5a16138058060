import type { FakeAppLifecycle } from './fake-app-lifecycle';
import type { FakeClock } from './fake-clock';
import type { FakeConnectivityMonitor } from './fake-connectivity-monitor';
import type { StateStorage } from './stand-in-store';

/** The parts of the simulated phone that other stand-ins depend on. */
export interface StandInContext {
  stateStorage: StateStorage;
  appLifecycle: FakeAppLifecycle;
  clock: FakeClock;
  connectivityMonitor: FakeConnectivityMonitor;
}
