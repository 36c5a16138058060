import { normalizeSignedDeg, RADIANS_PER_DEGREE } from '@tarnway/core/geo/angle';
import { projectMercator, unprojectMercator } from '@tarnway/core/geo/mercator';
import type { LatLon } from '@tarnway/core/geo/types';
import { TILE_SIZE, type MapCamera, type MapSize } from '@tarnway/core/map/camera';
import { Platform } from 'react-native';
import type { LatLng, Region } from 'react-native-maps';

/** Both maps fit a region into their view. One this flat is fitted by its width, which gives an exact zoom. */
const REGION_ASPECT_RATIO = 100;

export function toLatLng({ lat, lon }: LatLon): LatLng {
  return { latitude: lat, longitude: lon };
}

export function fromLatLng({ latitude, longitude }: LatLng): LatLon {
  return { lat: latitude, lon: normalizeSignedDeg(longitude) };
}

/** Apple Maps ignores the `zoom` of a camera, so zooms are set as regions. */
export function convertCameraToRegion({ center, zoom }: MapCamera, { width }: MapSize): Region {
  const longitudeDelta = (360 * width) / (TILE_SIZE * 2 ** zoom);
  return { ...toLatLng(center), longitudeDelta, latitudeDelta: longitudeDelta / REGION_ASPECT_RATIO };
}

/** Android reports the mean of the edge latitudes, which is not the latitude at the center of the view. */
function computeCenterLat({ latitude, latitudeDelta }: Region): number {
  if (Platform.OS === 'ios') return latitude;
  const projectEdge = (sign: number) => projectMercator({ lat: latitude + (sign * latitudeDelta) / 2, lon: 0 }).y;
  return unprojectMercator({ x: 0, y: (projectEdge(1) + projectEdge(-1)) / 2 }).lat;
}

/** `region` is the north-up box around the view, so it is wider than a view that is turned by `headingDeg`. */
export function convertRegionToCamera(region: Region, size: MapSize, headingDeg: number): MapCamera {
  const angle = headingDeg * RADIANS_PER_DEGREE;
  const regionWidth = size.width * Math.abs(Math.cos(angle)) + size.height * Math.abs(Math.sin(angle));
  // Android reports a negative delta across the antimeridian.
  const lonSpanDeg = region.longitudeDelta > 0 ? region.longitudeDelta : region.longitudeDelta + 360;
  return {
    center: { ...fromLatLng(region), lat: computeCenterLat(region) },
    zoom: Math.log2((360 * regionWidth) / (TILE_SIZE * lonSpanDeg)),
  };
}
