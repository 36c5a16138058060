import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { t } from 'i18next';
import { Platform } from 'react-native';
import type {
  FixBatchListener,
  LocationAccess,
  LocationProvider,
  LocationRequest,
} from '../services/location-provider';
import { mapColors } from '../styles/theme';
import { convertLocations } from './expo-location-fix';

/** The system stores this name with a running task, so it must not change. */
const LOCATION_TASK_NAME = 'tarnway-location';
const UPDATE_INTERVALS_MS = { regular: 1000, batterySaver: 5000 };

function getPermission(response: Location.LocationPermissionResponse): LocationAccess['permission'] {
  if (!response.granted) return response.canAskAgain ? 'undetermined' : 'denied';
  return response.android?.accuracy === 'coarse' || response.ios?.accuracy === 'reduced' ? 'approximate' : 'precise';
}

function buildWatchOptions({ isBatterySaverEnabled }: LocationRequest): Location.LocationOptions {
  // iOS ignores `timeInterval`. On Android, each lower accuracy brings a distance filter of 25 m or more.
  const hasLowerAccuracy = isBatterySaverEnabled && Platform.OS === 'ios';
  return {
    accuracy: hasLowerAccuracy ? Location.Accuracy.High : Location.Accuracy.BestForNavigation,
    timeInterval: UPDATE_INTERVALS_MS[isBatterySaverEnabled ? 'batterySaver' : 'regular'],
    distanceInterval: 0,
    // Otherwise Android rejects the request of a GPS-only user who declines Google's location dialog.
    mayShowUserSettingsDialog: false,
  };
}

function buildTaskOptions(request: LocationRequest): Location.LocationTaskOptions {
  return {
    ...buildWatchOptions(request),
    activityType: Location.ActivityType.Fitness,
    // The native default is true, and iOS does not resume paused updates.
    pausesUpdatesAutomatically: false,
    showsBackgroundLocationIndicator: true,
    foregroundService: {
      notificationTitle: t('location.notification.title'),
      notificationBody: t('location.notification.body'),
      notificationColor: mapColors.track,
      killServiceOnDestroy: false,
    },
  };
}

async function stopTask(): Promise<void> {
  // Stopping a task that is not registered throws.
  if (await Location.hasStartedLocationUpdatesAsync(LOCATION_TASK_NAME)) {
    await Location.stopLocationUpdatesAsync(LOCATION_TASK_NAME);
  }
}

/** Call it at module scope: the system can start the process for a location event, without a React tree. */
export function createExpoLocationProvider(loadRuntime: () => Promise<unknown>): LocationProvider {
  let fixListener: FixBatchListener | null = null;
  let watch: Location.LocationSubscription | null = null;

  function stopWatch(): void {
    watch?.remove();
    watch = null;
  }

  defineTask<{ locations?: Location.LocationObject[] } | null>(LOCATION_TASK_NAME, async ({ data }) => {
    await loadRuntime();
    // iOS reports a transient error as an event without locations. The empty batch still runs the app's deadlines.
    await fixListener?.(convertLocations(data?.locations ?? []));
  });

  return {
    async readAccess() {
      const [foreground, background, isServiceEnabled] = await Promise.all([
        Location.getForegroundPermissionsAsync(),
        Location.getBackgroundPermissionsAsync(),
        Location.hasServicesEnabledAsync(),
      ]);
      return { permission: getPermission(foreground), isBackgroundGranted: background.granted, isServiceEnabled };
    },
    async requestPermission(mode) {
      if (mode === 'foreground') await Location.requestForegroundPermissionsAsync();
      else await Location.requestBackgroundPermissionsAsync();
    },
    setFixListener(listener) {
      fixListener = listener;
    },
    async startUpdates(request) {
      stopWatch();
      if (request.mode === 'background') {
        await Location.startLocationUpdatesAsync(LOCATION_TASK_NAME, buildTaskOptions(request));
        return;
      }
      await stopTask();
      watch = await Location.watchPositionAsync(
        buildWatchOptions(request),
        (location) => void fixListener?.(convertLocations([location])),
      );
    },
    async stopUpdates() {
      stopWatch();
      await stopTask();
    },
  };
}
