import { buildRouteLine } from '@tarnway/core/route/route-line';
import type { Fix } from '@tarnway/core/track/types';
import { createFix, toPosition, toSegment, type LocalPoint } from './route-fixtures';
import { startTestApp, type TestApp } from './test-app';

interface RouteFixture {
  /** The default leads 2 km north. */
  points?: LocalPoint[];
  /** By name. */
  waypoints?: Record<string, LocalPoint>;
}

// prettier-ignore
const NORTHWARD_POINTS: LocalPoint[] = [[0, 0], [0, 2000]];

function addGuidanceSteps(app: TestApp, routeId: string) {
  const { clock, locationProvider, alertPlayer } = app.standIns;
  const { guidance } = app.runtime;

  /** Reports `fixCount` fixes at `point`, one a second. */
  async function reportFixes(point: LocalPoint, fixCount = 1, fields: Partial<Fix> = {}): Promise<void> {
    for (let fixIndex = 0; fixIndex < fixCount; fixIndex++) {
      await clock.advanceSeconds(1);
      await locationProvider.emitFixes([createFix(toPosition(point), clock.getNowMs(), fields)]);
    }
  }

  return {
    ...app,
    routeId,
    guidance,
    reportFixes,
    getState: guidance.store.getState,
    listAlertTypes: () => alertPlayer.store.getState().signals.map((signal) => signal.type),
  };
}

type GuidanceTestApp = ReturnType<typeof addGuidanceSteps>;

/** Starts the app, following a route named "Ridge". The simulated receiver is silent, so the test reports each fix. */
export async function startGuidanceTestApp({ points = NORTHWARD_POINTS, waypoints = {} }: RouteFixture = {}) {
  const app = await startTestApp();
  app.standIns.locationProvider.store.setState({ signal: 'lost' });
  const routeId = await app.runtime.routes.createRoute(
    { name: 'Ridge', source: 'import', ...buildRouteLine([toSegment(points)]) },
    Object.entries(waypoints).map(([name, point]) => ({ name, kind: 'water', note: '', ...toPosition(point) })),
  );
  await app.runtime.guidance.startGuidance(routeId);
  return addGuidanceSteps(app, routeId);
}

export async function restartGuidanceTestApp(app: GuidanceTestApp): Promise<GuidanceTestApp> {
  return addGuidanceSteps(await app.restartProcess(), app.routeId);
}
