import { useIsFocused } from '@react-navigation/native';
import { MAX_CAMERA_ZOOM, MIN_CAMERA_ZOOM, type MapCamera } from '@tarnway/core/map/camera';
import { useImperativeHandle, useRef, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import MapView, { type MapPressEvent, type MapViewProps as LibraryProps, type Region } from 'react-native-maps';
import type { CameraMove, MapViewProps } from '../../services/map-view';
import { getLogoProps } from './logo-placement';
import { NativeLayers } from './native-layers';
import { convertCameraToRegion, convertRegionToCamera, fromLatLng, toLatLng } from './region';

const PAN_DURATION_MS = 400;

const FIXED_PROPS: LibraryProps = {
  // Apple Maps has no `none`: the grid replaces its content. Its zoom limits reset the heading, so it has none.
  ...Platform.select<LibraryProps>({
    android: { mapType: 'none', minZoomLevel: MIN_CAMERA_ZOOM, maxZoomLevel: MAX_CAMERA_ZOOM },
  }),
  style: StyleSheet.absoluteFill,
  userInterfaceStyle: 'light',
  rotateEnabled: false,
  pitchEnabled: false,
  showsCompass: false,
  showsPointsOfInterests: false,
  toolbarEnabled: false,
  moveOnMarkerPress: false,
};

export function NativeMapView({
  ref,
  size,
  bottomInset,
  initialCamera,
  isInteractive,
  onCameraChange,
  onUserPan,
  onPress,
  onLongPress,
  ...layers
}: MapViewProps) {
  const isFocused = useIsFocused();
  const mapRef = useRef<MapView>(null);
  /** A map ignores camera commands until it is ready. */
  const readyMapRef = useRef<MapView>(null);
  const cameraRef = useRef({ ...initialCamera, headingDeg: 0 });
  const [headingDeg, setHeadingDeg] = useState(0);
  const getReadyMap = () => (mapRef.current === readyMapRef.current ? mapRef.current : null);
  const logoProps = getLogoProps(bottomInset, size.height);

  /** Android gets a camera, because fitting a region throws while a resize has not yet reached Google's view. */
  function setNorthUpCamera({ center, zoom }: MapCamera): void {
    if (Platform.OS === 'android') getReadyMap()?.setCamera({ center: toLatLng(center), zoom, heading: 0 });
    else getReadyMap()?.animateToRegion(convertCameraToRegion({ center, zoom }, size), 0);
  }

  function moveCamera(move: CameraMove): void {
    const camera = { ...cameraRef.current, ...move, ...(move.zoom !== undefined && { headingDeg: 0 }) };
    cameraRef.current = camera;
    setHeadingDeg(camera.headingDeg);
    if (move.zoom === undefined) {
      getReadyMap()?.animateCamera(
        { center: toLatLng(camera.center), heading: camera.headingDeg },
        { duration: PAN_DURATION_MS },
      );
    } else {
      // Not animated, because the next move would stop the animation at an intermediate zoom.
      setNorthUpCamera(camera);
    }
  }

  useImperativeHandle(ref, () => ({ moveCamera }));

  function handleMapReady(): void {
    readyMapRef.current = mapRef.current;
    const { center, zoom } = cameraRef.current;
    setNorthUpCamera({ center, zoom });
    if (headingDeg !== 0) mapRef.current?.setCamera({ heading: headingDeg });
    onCameraChange({ center, zoom });
  }

  function handleRegionChangeComplete(region: Region): void {
    if (!getReadyMap()) return;
    // `region` excludes the padding.
    const height = size.height - 2 * (logoProps.mapPadding?.bottom ?? 0);
    const camera = convertRegionToCamera(region, { width: size.width, height }, headingDeg);
    cameraRef.current = { ...cameraRef.current, ...camera };
    onCameraChange(camera);
  }

  function handlePress({ nativeEvent }: MapPressEvent): void {
    if (nativeEvent.action !== 'marker-press') onPress?.(fromLatLng(nativeEvent.coordinate));
  }

  // When Android reattaches a map, it rebuilds lines and tiles from their first props. A new map has the current ones.
  if (Platform.OS === 'android' && !isFocused) return null;
  return (
    <MapView
      {...FIXED_PROPS}
      {...logoProps}
      ref={mapRef}
      initialRegion={convertCameraToRegion(cameraRef.current, size)}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      onMapReady={handleMapReady}
      onRegionChangeComplete={handleRegionChangeComplete}
      onPanDrag={onUserPan && (() => onUserPan())}
      onPress={handlePress}
      onLongPress={({ nativeEvent }) => onLongPress?.(fromLatLng(nativeEvent.coordinate))}
    >
      <NativeLayers {...layers} headingDeg={headingDeg} />
    </MapView>
  );
}
