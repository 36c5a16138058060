import { useId } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Defs, G, LinearGradient, Path, Rect, Stop, Text } from 'react-native-svg';
import {
  BEZEL_RADIUS,
  BEZEL_WIDTH,
  createAngleRange,
  DIAL_UNIT_COUNT,
  DIAL_VIEW_BOX,
} from '../../components/instruments/dial-geometry';
import { useTheme } from '../../contexts/ThemeContext';
import { getDialColors, horizonColors } from '../../styles/instrument-colors';
import { fontFamilies } from '../../styles/tokens';

export const UNITS_PER_PITCH_DEGREE = 4.4;

/** The strip covers the dial at any pitch from -90° to 90°. */
const STRIP_HEIGHT = 180 * UNITS_PER_PITCH_DEGREE + DIAL_UNIT_COUNT;
const LADDER_WIDTH = 140;
const ROLL_TICKS_DEG = [-60, -45, -30, -20, -10, 0, 10, 20, 30, 45, 60];
const REFERENCE_PATH = 'M-122 0H-78v12M122 0H78v12M-20 12 0 0l20 12';

export interface LayerProps {
  size: number;
  isThumbnail?: boolean;
}

function getStripFrame(size: number, width: number) {
  const scale = size / DIAL_UNIT_COUNT;
  const viewBox = `${-width / 2} ${-STRIP_HEIGHT / 2} ${width} ${STRIP_HEIGHT}`;
  return { width: width * scale, height: STRIP_HEIGHT * scale, viewBox };
}

export function SkyAndGround({ size, isThumbnail }: LayerProps) {
  const gradientId = useId();
  return (
    <Svg {...getStripFrame(size, DIAL_UNIT_COUNT)}>
      <Defs>
        <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0.33} stopColor={horizonColors.zenith} />
          <Stop offset={0.458} stopColor={horizonColors.sky} />
          <Stop offset={0.499} stopColor={horizonColors.lowSky} />
          <Stop offset={0.501} stopColor={horizonColors.ground} />
          <Stop offset={0.63} stopColor={horizonColors.nadir} />
        </LinearGradient>
      </Defs>
      <Rect
        x={-DIAL_UNIT_COUNT / 2}
        y={-STRIP_HEIGHT / 2}
        width={DIAL_UNIT_COUNT}
        height={STRIP_HEIGHT}
        fill={`url(#${gradientId})`}
      />
      <Path d="M-175 0H175" stroke={horizonColors.marking} strokeWidth={isThumbnail ? 7 : 3} />
    </Svg>
  );
}

export function PitchLadder({ size }: LayerProps) {
  return (
    <Svg {...getStripFrame(size, LADDER_WIDTH)}>
      {createAngleRange(-90, 90, 5).map((pitchDeg) => {
        const hasLabel = pitchDeg !== 0 && pitchDeg % 10 === 0;
        return (
          <G key={pitchDeg} transform={`translate(0 ${-pitchDeg * UNITS_PER_PITCH_DEGREE})`}>
            <Path
              d={hasLabel ? 'M-38 0H38' : 'M-16 0H16'}
              stroke={horizonColors.marking}
              strokeWidth={2}
              strokeLinecap="round"
            />
            {hasLabel &&
              [-54, 54].map((x) => (
                <Text
                  key={x}
                  x={x}
                  y={5}
                  textAnchor="middle"
                  fontSize={14}
                  fontFamily={fontFamilies.semibold}
                  fill={horizonColors.marking}
                >
                  {Math.abs(pitchDeg)}
                </Text>
              ))}
          </G>
        );
      })}
    </Svg>
  );
}

export function RollScale({ size }: LayerProps) {
  return (
    <Svg width={size} height={size} viewBox={DIAL_VIEW_BOX} style={StyleSheet.absoluteFill}>
      {ROLL_TICKS_DEG.map((rollDeg) => (
        <Path
          key={rollDeg}
          transform={`rotate(${rollDeg})`}
          d={rollDeg % 30 === 0 ? 'M0-154v18' : 'M0-154v10'}
          stroke={horizonColors.marking}
          strokeWidth={2.5}
        />
      ))}
    </Svg>
  );
}

/** The parts that stay fixed to the phone: the bezel, the roll pointer and the wings. */
export function HorizonFrame({ size, isThumbnail }: LayerProps) {
  const { bezel } = getDialColors(useTheme());
  return (
    <Svg width={size} height={size} viewBox={DIAL_VIEW_BOX} style={StyleSheet.absoluteFill}>
      <Circle r={BEZEL_RADIUS} fill="none" stroke={bezel} strokeWidth={BEZEL_WIDTH} />
      <Path d="M0-134-10-116h20z" fill={horizonColors.reference} />
      <G fill="none" strokeLinecap="round" strokeLinejoin="round">
        <Path d={REFERENCE_PATH} stroke={horizonColors.referenceOutline} strokeWidth={isThumbnail ? 18 : 9} />
        <Path d={REFERENCE_PATH} stroke={horizonColors.reference} strokeWidth={isThumbnail ? 11 : 5} />
      </G>
    </Svg>
  );
}
