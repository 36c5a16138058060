import { RADIANS_PER_DEGREE } from '@tarnway/core/geo/angle';
import { memo } from 'react';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { BEZEL_RADIUS, BEZEL_WIDTH, createAngleRange, DIAL_VIEW_BOX } from '../../components/instruments/dial-geometry';
import { useTheme } from '../../contexts/ThemeContext';
import { getDialColors } from '../../styles/instrument-colors';
import { brandColors } from '../../styles/theme';

const TICK_RADIUS = 148;

function buildTickPath(anglesDeg: number[], length: number): string {
  return anglesDeg
    .map((angleDeg) => {
      const x = Math.sin(angleDeg * RADIANS_PER_DEGREE);
      const y = -Math.cos(angleDeg * RADIANS_PER_DEGREE);
      const formatPoint = (radius: number) => `${(x * radius).toFixed(2)} ${(y * radius).toFixed(2)}`;
      return `M${formatPoint(TICK_RADIUS)}L${formatPoint(TICK_RADIUS - length)}`;
    })
    .join('');
}

/** The face of the compass with north up, without labels. A thumbnail has a larger needle and no fine ticks. */
export const CompassRose = memo(function CompassRose({ size, isThumbnail }: { size: number; isThumbnail?: boolean }) {
  const theme = useTheme();
  const { bezel, face, minorTick, rose, southNeedle } = getDialColors(theme);
  const northColor = theme.tones.record.main;
  const majorTickWidth = isThumbnail ? 6 : 2.5;
  return (
    <Svg width={size} height={size} viewBox={DIAL_VIEW_BOX}>
      <Circle r={BEZEL_RADIUS} fill={face} stroke={bezel} strokeWidth={BEZEL_WIDTH} />
      {!isThumbnail && (
        <Path
          d={buildTickPath(createAngleRange(0, 358, 2), 7) + buildTickPath(createAngleRange(0, 350, 10), 12)}
          stroke={minorTick}
        />
      )}
      <Path
        d={buildTickPath(createAngleRange(30, 330, 30), 16)}
        stroke={theme.colors.text}
        strokeWidth={majorTickWidth}
      />
      <Path d={buildTickPath([0], 16)} stroke={northColor} strokeWidth={majorTickWidth} />
      <G transform={`scale(${isThumbnail ? 1.35 : 1})`}>
        <Circle r={90} fill={theme.tones.action.tint} />
        <Circle r={58} fill="none" stroke={rose} />
        {createAngleRange(0, 315, 45).map((angleDeg) => (
          <Path
            key={angleDeg}
            transform={`rotate(${angleDeg})`}
            d={`M0 ${angleDeg % 90 ? -52 : -78}L10 0H-10z`}
            fill={rose}
          />
        ))}
        <Path d="M0-88 15 0H-15z" fill={northColor} />
        <Path d="M0 88 15 0H-15z" fill={southNeedle} />
        <Path d="M0-88V88L-15 0z" fill={brandColors.white} opacity={0.22} />
        <Circle r={8} fill={face} stroke={southNeedle} strokeWidth={3} />
      </G>
    </Svg>
  );
});
