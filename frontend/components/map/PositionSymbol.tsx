import { memo, useId } from 'react';
import Svg, { Circle, Defs, LinearGradient, Path, Stop } from 'react-native-svg';
import { mapChromeColors } from '../../styles/map-chrome-colors';
import { mapColors } from '../../styles/theme';

export const POSITION_SYMBOL_SIZE = 112;
export const POSITION_DOT_SIZE = 28;

/** The halo around the position dot, with an optional heading cone that points up. */
export const PositionSymbol = memo(function PositionSymbol({ color, hasCone }: { color: string; hasCone: boolean }) {
  const gradientId = useId();
  return (
    <Svg width={POSITION_SYMBOL_SIZE} height={POSITION_SYMBOL_SIZE} viewBox="-56 -56 112 112">
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={color} stopOpacity={0.02} />
          <Stop offset="1" stopColor={color} stopOpacity={0.85} />
        </LinearGradient>
      </Defs>
      {hasCone && <Path d="M-6 0-28-48A56 56 0 0 1 28-48L6 0Z" fill={`url(#${gradientId})`} />}
      <Circle r={20} fill={color} opacity={0.14} />
    </Svg>
  );
});

export const PositionDot = memo(function PositionDot({ color }: { color: string }) {
  return (
    <Svg width={POSITION_DOT_SIZE} height={POSITION_DOT_SIZE} viewBox="-14 -14 28 28">
      <Circle cy={1.5} r={12.5} fill={mapChromeColors.markerShadow} />
      <Circle r={10} fill={color} stroke={mapColors.casing} strokeWidth={3} />
    </Svg>
  );
});
