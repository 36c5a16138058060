import { computeBoundingBox } from '@tarnway/core/geo/bounding-box';
import { toLatLon } from '@tarnway/core/geo/coordinate';
import type { LineSegments } from '@tarnway/core/geo/types';
import {
  computeCameraBounds,
  fitCamera,
  projectToScreen,
  type MapCamera,
  type MapSize,
} from '@tarnway/core/map/camera';
import { listVisibleTiles, type VisibleTile } from '@tarnway/core/map/visible-tiles';
import { toTileDataUri } from '@tarnway/core/tiles/tile-image';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Image, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { useTileLayers } from '../../hooks/useTileLayers';
import { CASING_WIDTH } from '../../services/map-view';
import type { TileLayer } from '../../services/tile-source';
import { mapColors } from '../../styles/theme';
import { spacing } from '../../styles/tokens';
import { Attribution } from './Attribution';
import { MapGrid } from './MapGrid';

const LINE_WIDTH = 3;

/** Either a fixed camera, or simplified line segments that are framed and drawn. */
type Subject = { camera: MapCamera; segments?: undefined } | { segments: LineSegments; camera?: undefined };

type PictureProps = Subject & {
  /** The default is the route color. */
  lineColor?: string;
  /** Shows this map source instead of the selected one. */
  sourceId?: string;
  /** Leave it out only if the screen credits the tiles elsewhere. */
  hasAttribution?: boolean;
};

function TileImage({ layer, tile: { z, x, y, frame } }: { layer: TileLayer; tile: VisibleTile }) {
  const { data: uri } = useQuery({
    queryKey: ['tileImage', layer.id, z, x, y],
    async queryFn() {
      const bytes = await layer.source.getTile(z, x, y);
      return bytes && toTileDataUri(bytes);
    },
  });
  return uri ? <Image source={{ uri }} resizeMode="stretch" style={[styles.layer, frame]} /> : null;
}

function LineDrawing({
  segments,
  color,
  camera,
  size,
}: {
  segments: LineSegments;
  color: string;
  camera: MapCamera;
  size: MapSize;
}) {
  const screenSegments = segments.map((segment) =>
    segment.map((coordinate) => projectToScreen(toLatLon(coordinate), camera, size)),
  );
  const path = screenSegments
    .map((points) => `M${points.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}`)
    .join('');
  const start = screenSegments[0]?.[0];
  return (
    <Svg {...size} style={styles.layer}>
      <G fill="none" strokeLinecap="round" strokeLinejoin="round">
        <Path d={path} stroke={mapColors.casing} strokeWidth={LINE_WIDTH + CASING_WIDTH} />
        <Path d={path} stroke={color} strokeWidth={LINE_WIDTH} />
      </G>
      {start && (
        <Circle cx={start.x} cy={start.y} r={5} fill={mapColors.start} stroke={mapColors.casing} strokeWidth={2} />
      )}
    </Svg>
  );
}

function Picture({
  size,
  lineColor = mapColors.route,
  sourceId,
  hasAttribution,
  ...subject
}: PictureProps & { size: MapSize }) {
  const camera = subject.segments
    ? fitCamera(computeBoundingBox(subject.segments.flat()), size, spacing.lg)
    : subject.camera;
  const layers = useTileLayers({ ...camera, bounds: computeCameraBounds(camera, size) }, sourceId);
  const tileZoom = Math.round(camera.zoom);
  return (
    <>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <MapGrid {...size} />
        {layers
          .filter((layer) => layer.minZoom <= tileZoom)
          .flatMap((layer) =>
            listVisibleTiles(camera, size, Math.min(tileZoom, layer.maxNativeZoom)).map((tile, tileIndex) => (
              <TileImage key={`${layer.id}:${tileIndex}`} layer={layer} tile={tile} />
            )),
          )}
        {subject.segments && <LineDrawing segments={subject.segments} color={lineColor} camera={camera} size={size} />}
      </View>
      {hasAttribution && (
        <View style={styles.attribution}>
          <Attribution sources={layers} />
        </View>
      )}
    </>
  );
}

/** A picture of the map, made of tile images. It creates no native map, so a list can show many. `style` sets its size. */
export function StaticMapPreview({
  style,
  children,
  ...pictureProps
}: PictureProps & { style: StyleProp<ViewStyle>; children?: ReactNode }) {
  const [size, handleLayout] = useLayoutSize();
  return (
    <View style={[styles.preview, style]} onLayout={handleLayout}>
      {size.height > 0 && <Picture size={size} {...pictureProps} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { overflow: 'hidden' },
  layer: { position: 'absolute' },
  attribution: {
    position: 'absolute',
    left: spacing.xs,
    right: spacing.xs,
    bottom: spacing.xs,
    alignItems: 'flex-end',
  },
});
