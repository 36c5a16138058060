/** What a user or the phone can do at any moment. An action whose subject does not exist does nothing. */
import { buildRouteLine } from '@tarnway/core/route/route-line';
import type { Runtime } from '@tarnway/frontend/features/runtime';
import { vi } from 'vitest';
import { SIMULATED_SENSORS } from '../../stand-ins/simulated-sensors';
import { restoreArchive } from '../../testing/backup';
import { formatTrackGpx, generateTrackPoints } from '../../testing/generate-track';
import { importFile } from '../../testing/import-file';
import { queueTestPack } from '../../testing/pack-test-app';
import { setScreenOn, shiftClock } from '../../testing/recording-test-app';
import { toPosition, toSegment } from '../../testing/route-fixtures';
import type { TestApp } from '../../testing/test-app';

type Action = (app: TestApp, archive: Uint8Array) => unknown;
type IdAction = (runtime: Runtime, id: string) => unknown;

const GPX_TEXT = formatTrackGpx(generateTrackPoints(30));
// prettier-ignore
const ROUTE_LINE = buildRouteLine([toSegment([[0, 0], [0, 400]])]);
const WAYPOINT = { name: 'Spring', kind: 'water', note: '', ...toPosition([0, 200]) } as const;

/** Prefers the route that is being followed. */
function createRouteAction(runAction: IdAction): Action {
  return async ({ runtime }) => {
    const routeId = runtime.guidance.store.getState().routeId ?? (await runtime.routes.listRoutes())[0]?.id;
    if (routeId) await runAction(runtime, routeId);
  };
}

function createActivityAction(runAction: IdAction): Action {
  return async ({ runtime }) => {
    const [activity] = await runtime.activities.listActivities();
    if (activity) await runAction(runtime, activity.id);
  };
}

export const USER_ACTIONS = {
  startRecording: ({ runtime }) => runtime.recording.startRecording(),
  pauseRecording: ({ runtime }) => runtime.recording.pauseRecording(),
  resumeRecording: ({ runtime }) => runtime.recording.resumeRecording(),
  stopPauseMonitor: ({ runtime }) => runtime.recording.stopPauseMonitor(),
  dismissGap: ({ runtime }) => runtime.recording.dismissGap(),
  saveRecording: ({ runtime }) => runtime.recording.saveRecording({ name: 'Walk', type: 'hike' }),
  discardRecording: ({ runtime }) => runtime.recording.discardRecording(),

  createRoute: ({ runtime }) =>
    runtime.routes.createRoute({ ...ROUTE_LINE, name: 'Ridge', source: 'search' }, [WAYPOINT]),
  reverseRoute: createRouteAction(({ routes }, id) => routes.reverseRoute(id)),
  deleteRoute: createRouteAction(({ routes }, id) => routes.deleteRoute(id)),
  async deleteWaypoint({ runtime: { waypoints } }) {
    const [waypoint] = await waypoints.listWaypoints();
    if (waypoint) await waypoints.deleteWaypoint(waypoint.id);
  },

  startGuidance: createRouteAction(({ guidance }, id) => guidance.startGuidance(id)),
  startBacktrack: ({ runtime }) => runtime.guidance.startBacktrack(),
  pauseGuidance: ({ runtime }) => runtime.guidance.pauseGuidance(),
  resumeGuidance: ({ runtime }) => runtime.guidance.resumeGuidance(),
  reverseGuidance: ({ runtime }) => runtime.guidance.reverseGuidance(),
  stopGuidance: ({ runtime }) => runtime.guidance.stopGuidance(),

  startSharing: ({ runtime }) => runtime.liveShare.startSharing(3600),
  pauseSharing: ({ runtime }) => runtime.liveShare.pauseSharing(),
  resumeSharing: ({ runtime }) => runtime.liveShare.resumeSharing(),
  stopSharing: ({ runtime }) => runtime.liveShare.stopSharing(),

  startScan: ({ runtime }) => runtime.sensors.scanner.startScan(),
  pairSensor: ({ runtime }) => runtime.sensors.pairSensor(SIMULATED_SENSORS.strap),
  forgetSensor: ({ runtime }) => runtime.sensors.forgetSensor('strap'),

  trimActivity: createActivityAction(({ activities }, id) => activities.trimActivity(id, { startS: 1, endS: 20 })),
  exportActivity: createActivityAction(({ activities }, id) => activities.exportActivity(id)),
  deleteActivity: createActivityAction(({ activities }, id) => activities.deleteActivity(id)),
  createRouteFromActivity: createActivityAction(({ routes }, id) => routes.createRouteFromActivity(id)),
  linkSite: ({ runtime }) => runtime.uploads.linkSite('strava'),
  uploadActivity: createActivityAction(({ uploads }, id) => uploads.uploadActivity(id, 'strava')),

  importRoute: (app) => importFile(app, GPX_TEXT, 'route'),
  importActivity: (app) => importFile(app, GPX_TEXT, 'activity'),
  downloadPack: (app) => queueTestPack(app, { sideTileCount: 2 }),
  exportBackup: ({ runtime }) => runtime.userData.exportData(),
  restoreBackup: restoreArchive,
  pressUndo: ({ runtime }) => runtime.toasts.runToastAction(),
} satisfies Record<string, Action>;

export const DEVICE_EVENTS = {
  advanceClock: ({ standIns }) => standIns.clock.advanceSeconds(12),
  moveClockBack: (app) => shiftClock(app, -3 * 3600),
  moveClockForward: (app) => shiftClock(app, 3 * 3600),
  changeTimeZone: () => vi.stubEnv('TZ', process.env.TZ === 'Pacific/Chatham' ? 'America/Adak' : 'Pacific/Chatham'),
  expireToast: ({ runtime }) => runtime.toasts.expireToast(),
  turnScreenOff: (app) => setScreenOn(app, false),
  turnScreenOn: (app) => setScreenOn(app, true),
  revokePermission: ({ standIns }) => standIns.locationProvider.changeSystemSettings({ permission: 'denied' }),
  disableLocation: ({ standIns }) => standIns.locationProvider.changeSystemSettings({ isServiceEnabled: false }),
  loseSignal: ({ standIns }) => standIns.locationProvider.store.setState({ signal: 'lost' }),
  loseSensor: ({ standIns }) => standIns.bluetoothClient.store.setState({ outOfRangeIds: ['strap'] }),
  loseNetwork: ({ standIns }) => standIns.connectivityMonitor.store.setState({ mode: 'offline' }),
  regainNetwork: ({ standIns }) => standIns.connectivityMonitor.store.setState({ mode: 'online' }),
  fillDisk: ({ standIns }) => standIns.disk.store.setState({ mode: 'full' }),
  clearFaults({ standIns }) {
    standIns.disk.store.setState({ mode: 'normal' });
    standIns.connectivityMonitor.store.setState({ mode: 'online' });
    standIns.bluetoothClient.store.setState({ outOfRangeIds: [] });
    standIns.locationProvider.store.setState({ signal: 'good' });
    standIns.locationProvider.changeSystemSettings({ permission: 'precise', isServiceEnabled: true });
  },
} satisfies Record<string, Action>;
