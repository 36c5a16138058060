import { isPackPending } from '@tarnway/core/tiles/pack';
import { SIMULATED_SENSORS } from '../stand-ins/simulated-sensors';
import { DAY_TRAIL, getWalkedLine } from './day-trail';
import { startCorridorDownload } from './download-corridor';
import { walkUntil } from './time-lapse';
import type { PlaybackContext, SampleDayStep } from './types';
import { waitMs, waitUntil } from './wait';

const SHARE_DURATION_S = 4 * 3600;
const DASHBOARD_DURATION_S = 8;
const SCREEN_MOUNT_DURATION_MS = 500;

function createPreparationSteps({ runtime, standIns, showScreen, signal }: PlaybackContext): SampleDayStep[] {
  const { liveShare, offlinePacks, routeSearch, sensors } = runtime;
  return [
    {
      caption: 'Search for routes near a place.',
      runStep: () => showScreen('RouteSearch', { query: 'Heron Tarn' }),
    },
    {
      caption: 'Save one, and download the map along it.',
      async runStep() {
        const routeId = await routeSearch.saveRoute(DAY_TRAIL.id);
        showScreen('RouteDetail', { routeId });
        await startCorridorDownload(runtime, routeId);
        await waitUntil(() => !offlinePacks.store.getState().packs.some(isPackPending), signal);
      },
    },
    {
      caption: 'Pair a heart rate strap.',
      async runStep() {
        await sensors.pairSensor(SIMULATED_SENSORS.strap);
        showScreen('Sensors');
        await waitMs(SCREEN_MOUNT_DURATION_MS);
        await standIns.clock.advanceSeconds(1);
      },
    },
    {
      caption: 'Share your position with a link.',
      async runStep() {
        showScreen('LiveShare');
        await liveShare.startSharing(SHARE_DURATION_S);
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
      async runStep() {
        const routeId = await routeSearch.saveRoute(DAY_TRAIL.id);
        standIns.connectivityMonitor.store.setState({ mode: 'offline' });
        showScreen('Tabs', { screen: 'Map' });
        await guidance.startGuidance(routeId);
        await recording.startRecording();
        standIns.locationProvider.walkLine(getWalkedLine());
      },
    },
    {
      caption: 'Take a wrong turn, and an alert points the way back.',
      runStep: () => walkUntil(context, () => getGuidance().isOffRoute),
    },
    {
      caption: 'Rejoin, and read the dashboard. Tools also has a compass, a horizon and a GIS tool.',
      async runStep() {
        await walkUntil(context, () => !getGuidance().isOffRoute);
        showScreen('Dashboard');
        await standIns.clock.advanceSeconds(DASHBOARD_DURATION_S);
      },
    },
    {
      caption: 'Pocket the phone. It keeps recording, and announces the next waypoint.',
      async runStep() {
        showScreen('Tabs', { screen: 'Map' });
        standIns.appLifecycle.store.setState({ isForeground: false });
        await walkUntil(context, () => getGuidance().announcedWaypoint !== null);
      },
    },
    {
      caption: 'Finish the loop.',
      async runStep() {
        standIns.appLifecycle.store.setState({ isForeground: true });
        await walkUntil(context, () => getGuidance().arrival === 'routeEnd');
        standIns.locationProvider.standStill();
      },
    },
  ];
}

function createReviewSteps({ runtime, standIns, showScreen }: PlaybackContext): SampleDayStep[] {
  const { activities, guidance, liveShare, recording, uploads } = runtime;
  return [
    {
      caption: 'Back in signal, save the activity and review it.',
      async runStep() {
        standIns.connectivityMonitor.store.setState({ mode: 'online' });
        const activityId = await recording.saveRecording({ name: 'Around the tarn', type: DAY_TRAIL.type });
        if (activityId) showScreen('ActivityDetail', { activityId });
        await guidance.stopGuidance();
        await liveShare.stopSharing();
      },
    },
    {
      caption: 'Link Strava and upload.',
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
