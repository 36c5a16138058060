/** Usage: replay-fixes FILE [--route FILE]. Records a track file or a CSV of fixes with the app, and prints the result. */
import { readFile } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import { runCommand } from '@tarnway/backend/scripts/run-command';
import { readFixFile } from '../gps/read-fix-file';
import { replaySegments } from '../gps/replay-segments';
import { importFile } from '../testing/import-file';
import { startTestApp, type TestApp } from '../testing/test-app';

function listGuidanceAlerts({ standIns }: TestApp) {
  return standIns.alertPlayer.store
    .getState()
    .signals.filter(({ type }) => type !== 'warning')
    .map(({ type, timeMs }) => ({ type, time: new Date(timeMs).toISOString() }));
}

async function replayFile(filePath: string, routePath: string | undefined) {
  const segments = await readFixFile(filePath, await readFile(filePath));
  const app = await startTestApp();
  const { guidance } = app.runtime;
  app.standIns.clock.store.setState({ nowMs: segments[0]?.[0]?.timeMs });
  const [routeId] = routePath ? await importFile(app, await readFile(routePath)) : [];
  if (routePath && !routeId) throw new Error(`route file ${routePath} has no line`);
  if (routeId) await guidance.startGuidance(routeId);

  const remainingM: (number | null)[] = [];
  const { statistics } = await replaySegments(app, segments, () => {
    remainingM.push(guidance.store.getState().progress?.remainingM ?? null);
  });
  const { distanceM, movingTimeS, ascentM, descentM, pointCount } = statistics;
  const totals = { distanceM, movingTimeS, ascentM, descentM, pointCount };
  return routeId ? { ...totals, remainingM, alerts: listGuidanceAlerts(app) } : totals;
}

function roundNumber(_key: string, value: unknown): unknown {
  return typeof value === 'number' ? Number(value.toFixed(1)) : value;
}

await runCommand(async () => {
  const { positionals, values } = parseArgs({ allowPositionals: true, options: { route: { type: 'string' } } });
  const [filePath, ...extraArguments] = positionals;
  if (!filePath || extraArguments.length > 0) throw new Error('usage: replay-fixes FILE [--route FILE]');
  console.log(JSON.stringify(await replayFile(filePath, values.route), roundNumber));
});
