import type { Runtime } from '@tarnway/frontend/features/runtime';
import { storeActivity } from '../testing/stored-activities';
import { MAIN_TRAIL, SAMPLE_TRAILS } from '../terrain/sample-trails';
import { startCorridorDownload } from './download-corridor';
import { getMorningMs } from './morning';
import { createTrailActivity } from './trail-activity';

/** Adds each sample trail as a route and as a past activity, and one offline map. What exists already is skipped. */
export async function loadSampleData(runtime: Runtime): Promise<void> {
  const { activities, routeSearch, services } = runtime;
  const activityNames = (await activities.listActivities()).map(({ name }) => name);
  for (const [trailIndex, trail] of SAMPLE_TRAILS.entries()) {
    const routeId = await routeSearch.saveRoute(trail.id);
    if (trail === MAIN_TRAIL) await startCorridorDownload(runtime, routeId);
    if (activityNames.includes(trail.name)) continue;
    const startMs = getMorningMs(services.clock.getNowMs(), -1 - trailIndex ** 2);
    await storeActivity(runtime, createTrailActivity(trail, startMs));
  }
}
