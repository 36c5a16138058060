import { normalizeSignedDeg, RADIANS_PER_DEGREE } from '@tarnway/core/geo/angle';
import type { LatLon } from '@tarnway/core/geo/types';
import { MAX_CAMERA_ZOOM, MIN_CAMERA_ZOOM, type MapCamera } from '@tarnway/core/map/camera';
import type { MapViewProps } from '@tarnway/frontend/services/map-view';
import * as Leaflet from 'leaflet';
import 'leaflet/dist/leaflet.css';
import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  useState,
  type CSSProperties,
} from 'react';
import { useStore } from 'zustand';
import { previewStore } from '../preview-store';
import { LeafletLine, LeafletMarker, LeafletPolygon, LeafletTiles } from './leaflet-layers';
import './leaflet-map.css';
import { usePointerGestures } from './usePointerGestures';

function createMap({ center, zoom }: MapCamera): Leaflet.Map {
  const container = document.createElement('div');
  container.style.position = 'absolute';
  return Leaflet.map(container, {
    center: [center.lat, center.lon],
    zoom,
    minZoom: MIN_CAMERA_ZOOM,
    maxZoom: MAX_CAMERA_ZOOM,
    zoomSnap: 0,
    scrollWheelZoom: 'center',
    doubleClickZoom: false,
    dragging: false,
    boxZoom: false,
    keyboard: false,
    trackResize: false,
    zoomAnimation: false,
    fadeAnimation: false,
    zoomControl: false,
    attributionControl: false,
  });
}

function readCamera(map: Leaflet.Map): MapCamera {
  return { center: fromLatLng(map.getCenter()), zoom: map.getZoom() };
}

function fromLatLng({ lat, lng }: Leaflet.LatLng): LatLon {
  return { lat, lon: normalizeSignedDeg(lng) };
}

function resizeMap(map: Leaflet.Map, width: number, height: number): void {
  const center = map.getCenter();
  Object.assign(map.getContainer().style, { width: `${width}px`, height: `${height}px` });
  map.invalidateSize({ pan: false, debounceMoveend: true }).setView(center, map.getZoom(), { animate: false });
}

function hasLoadingTiles(map: Leaflet.Map): boolean {
  let isLoading = false;
  map.eachLayer((layer) => (isLoading ||= layer instanceof Leaflet.GridLayer && layer.isLoading()));
  return isLoading;
}

/** Leaflet cannot rotate, so a heading rotates its container, which then grows to cover the frame at any angle. */
export function LeafletMapView({
  ref,
  size,
  initialCamera,
  tileLayers,
  polygons,
  lineGroups,
  markers,
  isInteractive,
  ...events
}: MapViewProps) {
  const hasMapFault = useStore(previewStore, (state) => state.hasMapFault);
  if (hasMapFault) throw new Error('map view failed to render');
  const frameRef = useRef<HTMLDivElement>(null);
  const [map] = useState(() => createMap(initialCamera));
  const [camera, setCamera] = useState(initialCamera);
  const [headingDeg, setHeadingDeg] = useState(0);
  const [isLoading, setIsLoading] = useState(false);
  const diagonal = Math.ceil(Math.hypot(size.width, size.height));
  const { width, height } = headingDeg === 0 ? size : { width: diagonal, height: diagonal };

  useLayoutEffect(() => {
    frameRef.current?.append(map.getContainer());
    resizeMap(map, width, height);
    // Leaflet measures a size of zero while its screen is covered.
    const observer = new ResizeObserver(() => map.getContainer().clientWidth > 0 && resizeMap(map, width, height));
    observer.observe(map.getContainer());
    return () => observer.disconnect();
  }, [map, width, height]);

  const handleMoveEnd = useEffectEvent(() => {
    setCamera(readCamera(map));
    events.onCameraChange(readCamera(map));
  });

  useEffect(() => {
    const handlers = { moveend: () => handleMoveEnd(), tileprogress: () => setIsLoading(hasLoadingTiles(map)) };
    map.on(handlers).fire('tileprogress');
    return () => void map.off(handlers);
  }, [map]);

  useImperativeHandle(ref, () => ({
    moveCamera({ center, zoom, headingDeg: nextHeadingDeg }) {
      setHeadingDeg((currentDeg) => (zoom === undefined ? (nextHeadingDeg ?? currentDeg) : 0));
      map.setView(center ? [center.lat, center.lon] : map.getCenter(), zoom, { animate: false });
    },
  }));

  function rotateToMap({ x, y }: Leaflet.Point): Leaflet.Point {
    const angle = headingDeg * RADIANS_PER_DEGREE;
    return Leaflet.point(x * Math.cos(angle) - y * Math.sin(angle), x * Math.sin(angle) + y * Math.cos(angle));
  }

  function getPosition(centerOffset: Leaflet.Point): LatLon {
    return fromLatLng(map.containerPointToLatLng(map.getSize().divideBy(2).add(rotateToMap(centerOffset))));
  }

  const pointerHandlers = usePointerGestures({
    onDrag(offset) {
      events.onUserPan?.();
      map.panBy(rotateToMap(offset).multiplyBy(-1), { animate: false });
    },
    onPress: (offset) => events.onPress?.(getPosition(offset)),
    onLongPress: (offset) => events.onLongPress?.(getPosition(offset)),
  });

  return (
    <div
      ref={frameRef}
      className="map-frame"
      style={{ '--heading': `${headingDeg}deg`, pointerEvents: isInteractive ? 'auto' : 'none' } as CSSProperties}
      data-testid="map"
      data-tiles-loading={isLoading}
      data-camera={JSON.stringify({ ...camera, headingDeg })}
      {...pointerHandlers}
    >
      {tileLayers.map((tileLayer, index) => (
        <LeafletTiles key={tileLayer.id} map={map} zIndex={index} tileLayer={tileLayer} />
      ))}
      {polygons.map((polygon) => (
        <LeafletPolygon key={polygon.id} map={map} polygon={polygon} />
      ))}
      {lineGroups.flat().map((line, index) => (
        <LeafletLine key={line.id} map={map} zIndex={index} line={line} />
      ))}
      {markers.map((marker, index) => (
        <LeafletMarker key={marker.id} map={map} zIndex={index} marker={marker} />
      ))}
    </div>
  );
}
