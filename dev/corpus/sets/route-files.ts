import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import * as v from 'valibot';
import { importFile } from '../../testing/import-file';
import { startTestApp } from '../../testing/test-app';
import { compareValues } from '../compare-values';
import type { CorpusResult, CorpusSet } from '../corpus-set';

const LENGTH_TOLERANCE = 0.005;

const referenceSchema = v.object({ lengthM: v.number(), pointCount: v.number(), waypointCount: v.number() });

/** Imports the file through the app's controllers, and compares the stored route with the file's own properties. */
async function checkFile(filePath: string): Promise<CorpusResult> {
  const text = await readFile(filePath, 'utf8');
  const reference = v.parse(referenceSchema, JSON.parse(text).features[0].properties);
  const app = await startTestApp();
  const [routeId = ''] = await importFile(app, text);
  const route = await app.runtime.routes.readRoute(routeId);
  const waypoints = await app.runtime.waypoints.listRouteWaypoints(routeId);
  return compareValues(path.basename(filePath), [
    { label: 'lengthM', actual: route && route.lengthM, expected: reference.lengthM, tolerance: LENGTH_TOLERANCE },
    { label: 'pointCount', actual: route && route.geometry.length, expected: reference.pointCount },
    { label: 'waypointCount', actual: waypoints.length, expected: reference.waypointCount },
  ]);
}

export const corpusSet: CorpusSet = {
  name: 'route-files',
  requiredPaths: ['routes'],
  async checkSet(corpusDirectory) {
    const directory = path.join(corpusDirectory, 'routes');
    const results = [];
    for (const fileName of await readdir(directory)) results.push(await checkFile(path.join(directory, fileName)));
    return results;
  },
};
