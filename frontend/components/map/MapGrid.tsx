import type { MapSize } from '@tarnway/core/map/camera';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { mapChromeColors } from '../../styles/map-chrome-colors';

const CELL_SIZE = 32;

function listLineOffsets(length: number): number[] {
  return Array.from({ length: Math.floor(length / CELL_SIZE) }, (_, index) => (index + 1) * CELL_SIZE - 0.5);
}

/** The blank grid that stands for missing tiles. */
export function MapGrid({ width, height }: MapSize) {
  const columns = listLineOffsets(width).map((x) => `M${x} 0V${height}`);
  const rows = listLineOffsets(height).map((y) => `M0 ${y}H${width}`);
  return (
    <Svg aria-hidden width={width} height={height} style={styles.grid}>
      <Path d={[...columns, ...rows].join('')} stroke={mapChromeColors.gridLine} />
    </Svg>
  );
}

const styles = StyleSheet.create({
  grid: { position: 'absolute', backgroundColor: mapChromeColors.gridFill },
});
