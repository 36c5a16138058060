import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { mapChromeColors } from '../../styles/map-chrome-colors';
import { MapCanvas, type MapCanvasProps } from './MapCanvas';
import { StatusBarScrim } from './StatusBarScrim';

export interface AppMapProps extends MapCanvasProps {
  /** Must give the map a size. The default fills the parent. */
  style?: StyleProp<ViewStyle>;
  /** Controls and pills, in a layer that covers the map and passes other touches through. */
  children?: ReactNode;
}

/** The map of every screen: the selected style or the offline packs, with overlays and attribution. */
export function AppMap({ style = styles.fill, children, ...canvasProps }: AppMapProps) {
  const [size, handleLayout] = useLayoutSize();
  return (
    <View style={[styles.map, style]} onLayout={handleLayout}>
      {size.height > 0 && <MapCanvas size={size} {...canvasProps} />}
      {canvasProps.isFullScreen && <StatusBarScrim />}
      <View style={[StyleSheet.absoluteFill, styles.controls]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  map: { backgroundColor: mapChromeColors.gridFill },
  controls: { pointerEvents: 'box-none' },
});
