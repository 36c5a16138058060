import { toLatLon } from '@tarnway/core/geo/coordinate';
import type { Coordinate } from '@tarnway/core/geo/types';
import { TILE_SIZE } from '@tarnway/core/map/camera';
import { Fragment, memo, useMemo, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Marker, Polygon, Polyline, UrlTile } from 'react-native-maps';
import {
  CASING_WIDTH,
  DASH_PATTERN,
  DEFAULT_LINE_WIDTH,
  POLYGON_STROKE_WIDTH,
  type MapLine,
  type MapMarker,
  type MapPolygon,
  type MapViewProps,
} from '../../services/map-view';
import { mapColors } from '../../styles/theme';
import { ensureGridTile } from './grid-tile';
import { toLatLng } from './region';

/** Selects the library's own tile loader, which reads `file://` URIs, and never scales the grid. */
const GRID_MAX_NATIVE_ZOOM = 22;
/** Each group has its own range of zIndex values, so that a new line does not change the lines of later groups. */
const LINE_INDEXES_PER_GROUP = 100_000;
const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

function toLatLngs(coordinates: readonly Coordinate[]) {
  return coordinates.map((coordinate) => toLatLng(toLatLon(coordinate)));
}

/** Android draws every polygon at zIndex 0, so tiles get negative values. They ascend, because Fabric sorts by them. */
const NativeTiles = memo(function NativeTiles({ tileLayers }: Pick<MapViewProps, 'tileLayers'>) {
  const [gridUri] = useState(ensureGridTile);
  return (
    <>
      {gridUri && (
        <UrlTile
          urlTemplate={gridUri}
          maximumNativeZ={GRID_MAX_NATIVE_ZOOM}
          tileSize={TILE_SIZE}
          shouldReplaceMapContent
          zIndex={-tileLayers.length - 1}
        />
      )}
      {tileLayers.map((layer, index) => (
        <UrlTile
          key={layer.id}
          {...layer.source.getNativeOverlayProps()}
          minimumZ={layer.minZoom}
          maximumNativeZ={layer.maxNativeZoom}
          tileSize={layer.tileSize}
          zIndex={index - tileLayers.length}
        />
      ))}
    </>
  );
});

const NativePolygon = memo(function NativePolygon({
  polygon: { coordinates, strokeColor, fillColor },
}: {
  polygon: MapPolygon;
}) {
  return (
    <Polygon
      coordinates={toLatLngs(coordinates)}
      strokeColor={strokeColor}
      fillColor={fillColor}
      strokeWidth={POLYGON_STROKE_WIDTH}
    />
  );
});

/** Round caps would turn dashes into dots on Android, and would let a casing cover the end of the previous line. */
const NativeLine = memo(function NativeLine(line: MapLine & { index: number }) {
  const { color, width = DEFAULT_LINE_WIDTH, style = 'cased', index } = line;
  const coordinates = useMemo(() => toLatLngs(line.coordinates), [line.coordinates]);
  if (coordinates.length < 2) return null;
  return (
    <>
      {style === 'cased' && (
        <Polyline
          coordinates={coordinates}
          strokeColor={mapColors.casing}
          strokeWidth={width + CASING_WIDTH}
          lineCap="butt"
          zIndex={2 * index + 1}
        />
      )}
      <Polyline
        coordinates={coordinates}
        strokeColor={color}
        strokeWidth={width}
        zIndex={2 * index + 2}
        {...(style === 'dashed' && { lineDashPattern: DASH_PATTERN, lineCap: 'butt' })}
      />
    </>
  );
});

const NativeLineGroup = memo(function NativeLineGroup(props: { lines: readonly MapLine[]; groupIndex: number }) {
  const firstIndex = props.groupIndex * LINE_INDEXES_PER_GROUP;
  return props.lines.map((line, index) => <NativeLine key={line.id} {...line} index={firstIndex + index} />);
});

/** The top marker takes a tap even on its transparent parts, so pressable markers lie above decorative ones. */
function getMarkerZIndex({ isOnTop, onPress }: MapMarker): number {
  if (isOnTop) return 2;
  return onPress ? 1 : 0;
}

interface NativeMarkerProps {
  marker: MapMarker;
  /** The rotation of the marker on the screen. */
  screenRotationDeg: number;
}

/** Android rasterizes the content and rotates the bitmap. Apple Maps ignores `rotation`, so there the content rotates. */
const NativeMarker = memo(function NativeMarker({ marker, screenRotationDeg }: NativeMarkerProps) {
  const { position, size, rotationDeg, label, content, onPress } = marker;
  const sizeStyle = { width: size, height: size };
  return (
    <Marker
      coordinate={toLatLng(position)}
      anchor={CENTER_ANCHOR}
      flat={rotationDeg !== undefined}
      rotation={rotationDeg}
      // Android reads it only when the marker is created, so it cannot be an index in the list.
      zIndex={getMarkerZIndex(marker)}
      accessibilityLabel={label}
      stopPropagation
      onPress={() => onPress?.()}
    >
      <View collapsable={false} style={sizeStyle}>
        <View
          style={[
            styles.content,
            sizeStyle,
            Platform.OS === 'ios' && { transform: [{ rotate: `${screenRotationDeg}deg` }] },
          ]}
        >
          {content}
        </View>
      </View>
    </Marker>
  );
});

type NativeLayersProps = Pick<MapViewProps, 'tileLayers' | 'polygons' | 'lineGroups' | 'markers'> & {
  headingDeg: number;
};

export function NativeLayers({ tileLayers, polygons, lineGroups, markers, headingDeg }: NativeLayersProps) {
  return (
    <>
      {/* Apple Maps draws the newest overlay on top, so a change of the tiles remounts all overlays in order. */}
      <Fragment key={tileLayers.map((layer) => layer.id).join()}>
        <NativeTiles tileLayers={tileLayers} />
        {polygons.map((polygon) => (
          <NativePolygon key={polygon.id} polygon={polygon} />
        ))}
        {lineGroups.map((lines, groupIndex) => (
          <NativeLineGroup key={groupIndex} lines={lines} groupIndex={groupIndex} />
        ))}
      </Fragment>
      {markers.map((marker) => (
        <NativeMarker
          key={marker.id}
          marker={marker}
          screenRotationDeg={marker.rotationDeg === undefined ? 0 : marker.rotationDeg - headingDeg}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({ content: { alignItems: 'center', justifyContent: 'center' } });
