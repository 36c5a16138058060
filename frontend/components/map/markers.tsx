import type { LatLon } from '@tarnway/core/geo/types';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { MapMarker } from '../../services/map-view';
import { mapColors } from '../../styles/theme';
import { Icon, type IconName } from '../Icon';

const ARROW_SIZE = 18;
const ICON_MARKER_SIZE = 30;
const ICON_MARKER_TOUCH_SIZE = 44;

/** The builders append the marker's look to `id`, so `id` only has to be unique. */
interface MarkerOptions extends Pick<MapMarker, 'id' | 'position' | 'label' | 'onPress'> {
  color: string;
}

function Disc({ size, color, children }: { size: number; color: string; children?: ReactNode }) {
  return (
    <View style={[styles.disc, { width: size, height: size, borderRadius: size / 2, backgroundColor: color }]}>
      {children}
    </View>
  );
}

export function createDotMarker({ id, color, size = 16, ...marker }: MarkerOptions & { size?: number }): MapMarker {
  return { ...marker, id: `${id}:${color}:${size}`, size, content: <Disc size={size} color={color} /> };
}

/** The green dot at the start of a track or route. */
export function createStartMarker(position: LatLon, id = 'start'): MapMarker {
  return createDotMarker({ id, position, color: mapColors.start });
}

/** The dot that follows a chart's scrubber. */
export function createCursorMarker(position: LatLon, color: string = mapColors.position): MapMarker {
  return createDotMarker({ id: 'cursor', position, color, size: 20 });
}

export function createIconMarker({ id, color, icon, ...marker }: MarkerOptions & { icon: IconName }): MapMarker {
  return {
    ...marker,
    id: `${id}:${color}:${icon}`,
    size: marker.onPress ? ICON_MARKER_TOUCH_SIZE : ICON_MARKER_SIZE,
    content: (
      <Disc size={ICON_MARKER_SIZE} color={color}>
        <Icon name={icon} size={14} color={mapColors.casing} />
      </Disc>
    ),
  };
}

/** An arrowhead that points along `bearingDeg`. */
export function createArrowMarker({
  id,
  color,
  bearingDeg,
  ...marker
}: MarkerOptions & { bearingDeg: number }): MapMarker {
  return {
    ...marker,
    id: `${id}:${color}`,
    size: ARROW_SIZE,
    rotationDeg: bearingDeg,
    content: (
      <Svg width={ARROW_SIZE} height={ARROW_SIZE}>
        <Path
          d="M9 2 15.5 15.5 9 12.5 2.5 15.5Z"
          fill={color}
          stroke={mapColors.casing}
          strokeWidth={1.5}
          strokeLinejoin="round"
        />
      </Svg>
    ),
  };
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderWidth: 3, borderColor: mapColors.casing },
});
