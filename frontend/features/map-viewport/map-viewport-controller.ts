import type { BoundingBox, LatLon } from '@tarnway/core/geo/types';
import type { MapCamera } from '@tarnway/core/map/camera';
import { hasDurationElapsed } from '@tarnway/core/math/elapsed-time';
import { createStore } from 'zustand/vanilla';
import { createStoredValue } from '../../database/stored-value';
import { ignoreDiskFull } from '../errors/ignore-disk-full';
import type { FeatureContext } from '../feature-context';

const SAVE_INTERVAL_MS = 10_000;

export interface MapViewportState {
  /** The last camera of the home map. It survives a restart. */
  camera: MapCamera;
  /** True while the home map stays centered on the user's position. */
  isFollowing: boolean;
  /** The bearing at the top of the home map. */
  headingDeg: number;
  /** The area that the home map frames, until the user pans or recenters. */
  framedBounds: BoundingBox | null;
}

const INITIAL_STATE: MapViewportState = {
  camera: { center: { lat: 46.5, lon: 8.5 }, zoom: 4 },
  isFollowing: true,
  headingDeg: 0,
  framedBounds: null,
};

export async function createMapViewportController({ database, scheduler, deviceStore }: FeatureContext) {
  const storedCamera = createStoredValue<MapCamera>(database, 'mapCamera');
  let savedCamera = (await storedCamera.readValue()) ?? INITIAL_STATE.camera;
  let savedAtMs = 0;
  const store = createStore<MapViewportState>(() => ({ ...INITIAL_STATE, camera: savedCamera }));

  /** The camera moves with each fix, so writes are throttled until the app leaves the foreground. */
  async function saveCamera(nowMs: number): Promise<void> {
    const { camera } = store.getState();
    const isThrottled = deviceStore.getState().isForeground && !hasDurationElapsed(SAVE_INTERVAL_MS, savedAtMs, nowMs);
    if (camera === savedCamera || isThrottled) return;
    savedCamera = camera;
    savedAtMs = nowMs;
    await storedCamera.writeValue(camera).catch(ignoreDiskFull);
  }

  /** Makes the home map frame `bounds`. The caller navigates to the Map tab. */
  function showBounds(bounds: BoundingBox): void {
    store.setState({ framedBounds: bounds, isFollowing: false, headingDeg: 0 });
  }

  async function wipeData(): Promise<void> {
    savedCamera = INITIAL_STATE.camera;
    store.setState(INITIAL_STATE);
    await storedCamera.deleteValue();
  }

  scheduler.addTask(saveCamera);

  return {
    store,
    showBounds,
    showPosition: ({ lat, lon }: LatLon) => showBounds([lon, lat, lon, lat]),
    setHeading: (headingDeg: number) => store.setState({ headingDeg }),
    setCamera: ({ center, zoom }: MapCamera) => store.setState({ camera: { center, zoom } }),
    setFollowing: (isFollowing: boolean) => store.setState({ isFollowing, framedBounds: null }),
    wipeData,
  };
}
