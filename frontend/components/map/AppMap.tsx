import type { BoundingBox } from '@tarnway/core/geo/types';
import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import type { MapCamera, MapOverlay, MapViewProps } from '../../services/map-view';

export interface AppMapProps extends Pick<
  MapViewProps,
  'ref' | 'onViewportChange' | 'onUserPan' | 'onPress' | 'onLongPress'
> {
  /** Must give the map a size. The default fills the parent. */
  style?: StyleProp<ViewStyle>;
  /** Frames this box, again whenever its values change. Takes precedence over `initialCamera`. */
  fitBounds?: BoundingBox;
  /** The default is the last camera of the home map. */
  initialCamera?: MapCamera;
  /** Later overlays are drawn on top. */
  overlays?: readonly MapOverlay[];
  /** Shows this map source instead of the selected one. */
  sourceId?: string;
  /** The default is true. A map inside a scroll view sets false and takes no touches. */
  isInteractive?: boolean;
  /** Draws the user's position, with heading and accuracy. */
  hasPosition?: boolean;
  hasScaleBar?: boolean;
  /** Controls and pills, in a layer that covers the map and passes other touches through. */
  children?: ReactNode;
}

// SKELETON
export function AppMap({ style = { flex: 1 }, children }: AppMapProps) {
  return <View style={style}>{children}</View>;
}
