import { computeDistanceM } from '@tarnway/core/geo/sphere';
import type { LatLon } from '@tarnway/core/geo/types';
import type { Vector } from '@tarnway/core/math/vector';
import { computeGeomagneticField } from '@tarnway/core/motion/geomagnetic-field';
import { createStore } from 'zustand/vanilla';
import { createStoredValue } from '../../database/stored-value';
import type { MotionCapabilities } from '../../services/motion-provider';
import type { Unsubscribe } from '../../services/subscription';
import type { FeatureContext } from '../feature-context';
import type { LocationController } from '../location/location-controller';
import { applyMotionSample, type OrientationState } from './orientation-state';

const FIELD_UPDATE_DISTANCE_M = 10_000;
const NO_CAPABILITIES: MotionCapabilities = { hasMotion: false, hasCompass: false };

interface OrientationDependencies {
  location: LocationController;
}

export async function createOrientationController(
  { services: { motionProvider, clock }, database, deviceStore }: FeatureContext,
  { location }: OrientationDependencies,
) {
  const storedMountLevel = createStoredValue<Vector>(database, 'mountLevel');
  const [capabilities, mountLevel] = await Promise.all([
    // A sensor fault must not stop the app from starting.
    motionProvider.readCapabilities().catch(() => NO_CAPABILITIES),
    storedMountLevel.readValue(),
  ]);
  const store = createStore<OrientationState>(() => ({
    ...capabilities,
    down: null,
    magneticHeadingDeg: null,
    posture: 'flat',
    needsCalibration: false,
    mountLevel,
    geomagneticField: null,
  }));
  let consumerCount = 0;
  let stopSensors: Unsubscribe | null = null;
  let fieldPosition: LatLon | null = null;

  function updateGeomagneticField(): void {
    const { fix } = location.store.getState();
    if (!stopSensors || !fix) return;
    if (fieldPosition && computeDistanceM(fieldPosition, fix) < FIELD_UPDATE_DISTANCE_M) return;
    fieldPosition = fix;
    computeGeomagneticField(fix, clock.getNowMs())
      .then((geomagneticField) => store.setState({ geomagneticField }))
      .catch((error: unknown) => console.error('computeGeomagneticField failed', error));
  }

  function syncSensors(): void {
    const isRequired = consumerCount > 0 && deviceStore.getState().isForeground;
    if (isRequired && !stopSensors) {
      stopSensors = motionProvider.subscribeToSamples((sample) => {
        store.setState((state) => applyMotionSample(state, sample));
      });
      updateGeomagneticField();
    } else if (!isRequired && stopSensors) {
      stopSensors();
      stopSensors = null;
      store.setState({ down: null, magneticHeadingDeg: null, needsCalibration: false });
    }
  }

  /** Runs the motion sensors, while the app is in the foreground, until the returned function is called. */
  function acquireSensors(): Unsubscribe {
    consumerCount++;
    syncSensors();
    return () => {
      consumerCount--;
      syncSensors();
    };
  }

  /** Makes the phone's current orientation read as level. */
  async function setMountLevel(): Promise<void> {
    const { down } = store.getState();
    if (!down) return;
    await storedMountLevel.writeValue(down);
    store.setState({ mountLevel: down });
  }

  async function resetMountLevel(): Promise<void> {
    await storedMountLevel.deleteValue();
    store.setState({ mountLevel: null });
  }

  deviceStore.subscribe(syncSensors);
  location.store.subscribe(updateGeomagneticField);

  return { store, acquireSensors, setMountLevel, resetMountLevel, wipeData: resetMountLevel };
}
