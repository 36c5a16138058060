import type { Coordinate } from '@tarnway/core/geo/types';
import type { MapCamera } from '@tarnway/core/map/camera';
import { planFlight } from '@tarnway/core/map/flight';
import type { CameraOptions, Map as MapLibreMap } from 'maplibre-gl';
import type { TerrainCameraCommand } from '../services/terrain-view';
import { brandColors } from '../styles/theme';
import { emitEvent } from './bridge';
import { createDotMarker } from './overlays';

const ORBIT_STEP_DEG = 45;
const LOW_PITCH_DEG = 30;
const DEFAULT_PITCH_DEG = 58;
export const MAX_PITCH_DEG = 75;

/** The world is 512 points wide at zoom 0 in maplibre-gl, and 256 in the app. */
export function toCameraOptions({ center, zoom }: MapCamera, bearing = 0) {
  return { center, zoom: zoom - 1, pitch: DEFAULT_PITCH_DEG, bearing };
}

export function createCameraControl(map: MapLibreMap, homeCamera: MapCamera) {
  const flightMarker = createDotMarker(brandColors.gold);
  let frameRequestId: number | null = null;

  function stopFlight(): void {
    if (frameRequestId === null) return;
    cancelAnimationFrame(frameRequestId);
    frameRequestId = null;
    flightMarker.remove();
    emitEvent({ type: 'flightProgressed', fraction: null });
  }

  function startFlight(segments: Coordinate[][]): void {
    stopFlight();
    const flight = planFlight(segments);
    if (!flight) return;
    const startMs = performance.now();
    let reportedFraction = -1;
    const drawFrame = (): void => {
      const timeS = (performance.now() - startMs) / 1000;
      if (timeS > flight.durationS) return moveCamera('reset');
      const { position, center, bearingDeg } = flight.getPose(timeS);
      flightMarker.setLngLat(position);
      map.jumpTo(toCameraOptions({ center, zoom: flight.zoom }, bearingDeg));
      const fraction = Math.floor((100 * timeS) / flight.durationS) / 100;
      if (fraction !== reportedFraction) emitEvent({ type: 'flightProgressed', fraction });
      reportedFraction = fraction;
      frameRequestId = requestAnimationFrame(drawFrame);
    };
    drawFrame();
    flightMarker.addTo(map);
  }

  function moveCamera(command: TerrainCameraCommand): void {
    stopFlight();
    const steeperPitchDeg = [DEFAULT_PITCH_DEG, MAX_PITCH_DEG].find((pitchDeg) => pitchDeg > map.getPitch() + 1);
    const targets: Record<TerrainCameraCommand, CameraOptions> = {
      orbitLeft: { bearing: map.getBearing() + ORBIT_STEP_DEG },
      orbitRight: { bearing: map.getBearing() - ORBIT_STEP_DEG },
      tilt: { pitch: steeperPitchDeg ?? LOW_PITCH_DEG },
      reset: toCameraOptions(homeCamera),
    };
    map.easeTo(targets[command]);
  }

  map.getCanvas().addEventListener('pointerdown', stopFlight);

  return { moveCamera, startFlight, stopFlight };
}
