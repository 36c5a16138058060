import { useId } from 'react';
import Svg, { Circle, ClipPath, Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { useTheme } from '../contexts/ThemeContext';
import { illustrationColors as palette } from '../styles/illustration-colors';
import { brandColors } from '../styles/theme';

const TREES = [
  { transform: 'translate(40 200) scale(1.1)', fill: palette.darkTree },
  { transform: 'translate(61 192) scale(0.75)', fill: palette.lightTree },
  { transform: 'translate(218 200)', fill: palette.darkTree },
  { transform: 'translate(199 188) scale(0.65)', fill: palette.lightTree },
];

const WHITE_STROKE = { fill: 'none', stroke: brandColors.white, strokeLinecap: 'round' } as const;

/** A mountain above a lake. `summit` adds a trail and a flag; `fog` covers the mountain. */
export function LandscapeIllustration({ size, variant }: { size: number; variant: 'summit' | 'fog' }) {
  const { colors } = useTheme();
  const skyId = useId();
  const clipId = useId();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 260 260">
      <Defs>
        <LinearGradient id={skyId} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={palette.skyTop} />
          <Stop offset={0.62} stopColor={palette.skyBottom} />
        </LinearGradient>
        <ClipPath id={clipId}>
          <Circle cx={130} cy={130} r={122} />
        </ClipPath>
      </Defs>
      <Circle cx={130} cy={130} r={129} fill={colors.card} stroke={colors.hairline} />
      <G clipPath={`url(#${clipId})`}>
        <Rect width={260} height={260} fill={`url(#${skyId})`} />
        <Circle cx={190} cy={74} r={19} fill={palette.sun} />
        <Path d="M34 84h38M46 74h34" {...WHITE_STROKE} strokeOpacity={0.8} strokeWidth={7} />
        <Path d="M0 150 40 108l34 30 70 6 52-50 30 34 14-10 20 24v60H0z" fill={palette.distantRange} />
        <Path d="M14 190 82 106l10 6 30-50 38 54 10-2 68 76z" fill={palette.mountain} />
        <Path d="m122 62 38 54 10-2 68 76h-72l-12-42-18-22z" fill={palette.mountainShadow} />
        <Path d="m122 62 20 28-10-3-7 9-8-9-11 2z" fill={brandColors.white} />
        <Path d="M0 172c50-12 84 10 134 8s80-18 126-10v90H0z" fill={palette.farMeadow} />
        <Path d="M0 204c60-10 170 22 260-8v64H0z" fill={palette.nearMeadow} />
        <Path
          d="M66 212c0-12 32-18 68-18s64 6 64 17c0 9-16 11-28 15s-22 8-42 8c-34 0-62-9-62-22z"
          fill={brandColors.turquoise}
          stroke={palette.shore}
          strokeWidth={3}
        />
        <Path d="M102 209h36m-14 10h28" {...WHITE_STROKE} strokeOpacity={0.8} strokeWidth={3} />
        {TREES.map((tree) => (
          <Path key={tree.transform} d="M0-40 9-24H5l9 14H2v10h-4v-10h-12l9-14h-4z" {...tree} />
        ))}
      </G>
      {variant === 'fog' ? (
        <Path d="M52 132h84M96 150h112M150 114h56" {...WHITE_STROKE} strokeOpacity={0.85} strokeWidth={11} />
      ) : (
        <>
          <Path
            d="M122 186c-4-16-44-10-42-26s62-4 60-22c-1-12-34-6-32-20 1-8 12-8 14-16"
            {...WHITE_STROKE}
            strokeWidth={4}
            strokeDasharray="0.5 8"
          />
          <Path d="M122 63V36" stroke={brandColors.ink} strokeWidth={2.5} strokeLinecap="round" />
          <Path d="M123 36h21l-5 7 5 7h-21z" fill={palette.flag} />
        </>
      )}
    </Svg>
  );
}
