import { isPackPending } from '@tarnway/core/tiles/pack';
import { SIMULATED_SENSORS } from '../stand-ins/simulated-sensors';
import { MAIN_TRAIL } from '../terrain/sample-trails';
import { insertDetour } from './detour';
import { startCorridorDownload } from './download-corridor';
import { runTimeLapse } from './time-lapse';
import type { PlaybackContext, SampleDayStep } from './types';
import { waitMs, waitUntil } from './wait';

const WALKING_SPEED_MPS = 1.1;
const SHARE_DURATION_S = 8 * 3600;
const DETOUR = { startM: 1300, bearingDeg: 0, lengthM: 180 };
/** Simulated seconds per fix. */
const FRAME_DURATIONS_S = { slow: 4, fast: 25 };
const BANNER_DURATION_MS = 2000;

function createPreparationSteps({ runtime, standIns, showScreen, signal }: PlaybackContext): SampleDayStep[] {
  const { liveShare, offlinePacks, routeSearch, sensors } = runtime;
  return [
    {
      caption: 'Search for routes near a peak.',
      minDurationMs: 4000,
      runStep: () => showScreen('RouteSearch', { query: 'Raven Pike' }),
    },
    {
      caption: 'Save one, and download the map along it.',
      minDurationMs: 4000,
      async runStep() {
        const routeId = await routeSearch.saveRoute(MAIN_TRAIL.id);
        showScreen('RouteDetail', { routeId });
        await startCorridorDownload(runtime, routeId);
        await waitUntil(() => !offlinePacks.store.getState().packs.some(isPackPending), signal);
      },
    },
    {
      caption: 'Pair a heart rate strap.',
      minDurationMs: 3000,
      async runStep() {
        await sensors.pairSensor(SIMULATED_SENSORS.strap);
        showScreen('Sensors');
        await waitMs(500);
        await standIns.clock.advanceSeconds(1);
      },
    },
    {
      caption: 'Share your position with a link.',
      minDurationMs: 3000,
      async runStep() {
        showScreen('LiveShare');
        await liveShare.startSharing(SHARE_DURATION_S);
        await waitMs(500);
        await standIns.clock.advanceSeconds(1);
      },
    },
  ];
}

function createTrailSteps(context: PlaybackContext): SampleDayStep[] {
  const { runtime, standIns, showScreen } = context;
  const { guidance, recording, routeSearch } = runtime;
  const getGuidance = guidance.store.getState;
  return [
    {
      caption: 'The signal is gone. Follow the route and record, on the offline map.',
      minDurationMs: 3000,
      async runStep() {
        const routeId = await routeSearch.saveRoute(MAIN_TRAIL.id);
        standIns.connectivityMonitor.store.setState({ mode: 'offline' });
        showScreen('Tabs', { screen: 'Map' });
        await guidance.startGuidance(routeId);
        await recording.startRecording();
        standIns.locationProvider.walkLine(insertDetour(MAIN_TRAIL.geometry, DETOUR), WALKING_SPEED_MPS);
      },
    },
    {
      caption: 'An alert announces each waypoint, also from a pocket.',
      minDurationMs: 3000,
      async runStep() {
        await runTimeLapse(context, FRAME_DURATIONS_S.fast, () => getGuidance().announcedWaypoint !== null);
        await waitMs(BANNER_DURATION_MS);
      },
    },
    {
      caption: 'Take a wrong turn: an alert points the way back.',
      minDurationMs: 3000,
      async runStep() {
        await runTimeLapse(context, FRAME_DURATIONS_S.fast, () => getGuidance().isOffRoute);
        await waitMs(BANNER_DURATION_MS);
        await runTimeLapse(context, FRAME_DURATIONS_S.slow, () => !getGuidance().isOffRoute);
      },
    },
    {
      caption: 'Climb to the first summit.',
      minDurationMs: 3000,
      runStep: () =>
        runTimeLapse(context, FRAME_DURATIONS_S.fast, () => getGuidance().announcedWaypoint?.kind === 'summit'),
    },
    {
      caption: 'Read the dashboard. Tools also has a compass, a horizon and a GIS tool.',
      minDurationMs: 3000,
      async runStep() {
        showScreen('Dashboard');
        await runTimeLapse(context, FRAME_DURATIONS_S.slow, (elapsedS) => elapsedS >= 120);
      },
    },
    {
      caption: 'Walk the rest of the loop.',
      minDurationMs: 3000,
      async runStep() {
        showScreen('Tabs', { screen: 'Map' });
        await runTimeLapse(context, FRAME_DURATIONS_S.fast, () => getGuidance().arrival === 'routeEnd');
        standIns.locationProvider.standStill();
        await waitMs(BANNER_DURATION_MS);
      },
    },
  ];
}

function createReviewSteps({ runtime, standIns, showScreen }: PlaybackContext): SampleDayStep[] {
  const { activities, guidance, liveShare, recording, uploads } = runtime;
  return [
    {
      caption: 'Back in signal, save the activity and review it.',
      minDurationMs: 4000,
      async runStep() {
        standIns.connectivityMonitor.store.setState({ mode: 'online' });
        const activityId = await recording.saveRecording({ name: 'A day on Raven Pike', type: MAIN_TRAIL.type });
        if (activityId) showScreen('ActivityDetail', { activityId });
        await guidance.stopGuidance();
        await liveShare.stopSharing();
      },
    },
    {
      caption: 'Link Strava and upload.',
      minDurationMs: 2000,
      async runStep() {
        const [activity] = await activities.listActivities();
        if (!uploads.store.getState().accounts.strava) await uploads.linkSite('strava');
        if (activity) await uploads.uploadActivity(activity.id, 'strava');
      },
    },
  ];
}

export function createSampleDaySteps(context: PlaybackContext): SampleDayStep[] {
  return [...createPreparationSteps(context), ...createTrailSteps(context), ...createReviewSteps(context)];
}
