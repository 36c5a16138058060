import type { BoundingBox } from '@tarnway/core/geo/types';
import { computeCameraBounds, fitCamera, type MapCamera, type MapSize } from '@tarnway/core/map/camera';
import { useEffect, useEffectEvent, useImperativeHandle, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRuntime } from '../../contexts/RuntimeContext';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { useTileLayers } from '../../hooks/useTileLayers';
import type { MapLine, MapOverlay, MapViewHandle, MapViewport, MapViewProps } from '../../services/map-view';
import { MIN_TOUCH_SIZE, radius, spacing } from '../../styles/tokens';
import { Column } from '../Flex';
import { Attribution } from './Attribution';
import { MapUnavailable } from './MapUnavailable';
import { ScaleBar } from './ScaleBar';
import { usePositionOverlay } from './usePositionOverlay';

/** The margin around framed bounds, as a fraction of the map's shorter side. */
const FIT_PADDING_RATIO = 0.14;
const MIN_FREE_HEIGHT = 64;
const NO_LINES: readonly MapLine[] = [];

export interface MapCanvasProps extends Pick<MapViewProps, 'ref' | 'onUserPan' | 'onPress' | 'onLongPress'> {
  /** Frames this box, again whenever its values or the map's size change. Takes precedence over `initialCamera`. */
  fitBounds?: BoundingBox;
  /** The default is the last camera of the home map. */
  initialCamera?: MapCamera;
  /** Later overlays are drawn on top. */
  overlays?: readonly MapOverlay[];
  /** Shows this map source instead of the selected one. */
  sourceId?: string;
  /** The default is true. A map inside a scroll view sets false and takes no touches. */
  isInteractive?: boolean;
  /** Shades the status bar, and extends the map under the rounded corners of a `MapPanel` below it. */
  isFullScreen?: boolean;
  /** The height that controls cover at the top of a full-screen map. The camera centers on the area below them. */
  topInset?: number;
  /** The width that `fitBounds` leaves for controls on each side. */
  sideInset?: number;
  /** Draws the user's position, with heading and accuracy. */
  hasPosition?: boolean;
  hasScaleBar?: boolean;
  /** Called once the map has a size, and after each camera movement or resize. */
  onViewportChange?(viewport: MapViewport): void;
}

function MapViewWithPosition({ polygons, markers, ...mapViewProps }: MapViewProps) {
  const { MapView } = useRuntime().services;
  const position = usePositionOverlay();
  return (
    <MapView
      {...mapViewProps}
      polygons={[...polygons, ...position.polygons]}
      markers={[...markers, ...position.markers]}
    />
  );
}

/** Draws the map once its size is known, with its scale bar and attribution. */
export function MapCanvas({
  ref,
  size,
  fitBounds,
  initialCamera,
  overlays = [],
  sourceId,
  isInteractive = true,
  isFullScreen,
  topInset: requestedTopInset = 0,
  sideInset = 0,
  hasPosition,
  hasScaleBar,
  onViewportChange,
  ...eventProps
}: MapCanvasProps & { size: MapSize }) {
  const { services, mapViewport } = useRuntime();
  const mapRef = useRef<MapViewHandle>(null);
  const [footerSize, handleFooterLayout] = useLayoutSize();
  const { width, height } = size;
  const topInset = Math.max(0, Math.min(requestedTopInset, height - MIN_FREE_HEIGHT));
  const freeSize = { width: width - 2 * sideInset, height: height - topInset };
  const fittedCamera =
    fitBounds && fitCamera(fitBounds, freeSize, FIT_PADDING_RATIO * Math.min(freeSize.width, freeSize.height));
  const [firstCamera] = useState(fittedCamera ?? initialCamera ?? mapViewport.store.getState().camera);
  const [camera, setCamera] = useState(firstCamera);
  const viewport = useMemo(
    () => ({ ...camera, bounds: computeCameraBounds(camera, { width, height: height + topInset }) }),
    [camera, width, height, topInset],
  );
  const tileLayers = useTileLayers(viewport, sourceId);

  useImperativeHandle(ref, () => ({ moveCamera: (move) => mapRef.current?.moveCamera(move) }), []);

  const reportViewport = useEffectEvent(() => onViewportChange?.(viewport));
  useEffect(() => void reportViewport(), [viewport]);

  const fittedCameraKey = JSON.stringify(fittedCamera);
  const applyFittedCamera = useEffectEvent(() => fittedCamera && mapRef.current?.moveCamera(fittedCamera));
  useEffect(() => void applyFittedCamera(), [fittedCameraKey]);

  // The map overflows `size`, so that its own center is the center of the area below `topInset`.
  const overflow = isFullScreen ? radius.sheet : 0;
  const canvasSize = { width, height: height + topInset + 2 * overflow };
  const MapView = hasPosition ? MapViewWithPosition : services.MapView;
  const { isMapAvailable } = services.configuration;
  return (
    <>
      <View style={[styles.canvas, canvasSize, { top: -overflow }, !isInteractive && styles.inert]}>
        {isMapAvailable ? (
          <MapView
            ref={mapRef}
            size={canvasSize}
            bottomInset={topInset + overflow + spacing.sm + footerSize.height}
            initialCamera={firstCamera}
            tileLayers={tileLayers}
            polygons={overlays.flatMap((overlay) => overlay.polygons ?? [])}
            lineGroups={overlays.map((overlay) => overlay.lines ?? NO_LINES)}
            markers={overlays.flatMap((overlay) => overlay.markers ?? [])}
            isInteractive={isInteractive}
            onCameraChange={setCamera}
            {...eventProps}
          />
        ) : (
          <MapUnavailable size={canvasSize} />
        )}
      </View>
      {isMapAvailable && (
        <Column
          gap="xs"
          align="flex-start"
          onLayout={handleFooterLayout}
          style={[styles.footer, isFullScreen && styles.fullScreenFooter]}
        >
          {hasScaleBar && <ScaleBar camera={camera} />}
          <Attribution sources={tileLayers} />
        </Column>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  canvas: { position: 'absolute', left: 0 },
  inert: { pointerEvents: 'none' },
  footer: { position: 'absolute', left: spacing.sm, right: spacing.sm, bottom: spacing.sm, pointerEvents: 'none' },
  // Leaves room for a round button in the bottom right corner.
  fullScreenFooter: { left: spacing.lg, right: MIN_TOUCH_SIZE + spacing.xl },
});
