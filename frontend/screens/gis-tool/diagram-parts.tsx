import type { ScreenPoint } from '@tarnway/core/map/camera';
import { useTranslation } from 'react-i18next';
import { Circle, G, Path, Rect, Text } from 'react-native-svg';
import { useTheme } from '../../contexts/ThemeContext';
import type { PointLetter } from '../../features/gis-tool/gis-result';
import { formatBearingAngle } from '../../i18n/format-bearing';
import { fontFamilies } from '../../styles/tokens';
import { offsetPoint } from './diagram-projection';
import { POINT_TONES } from './point-tones';

const SECTOR_RADIUS = 30;
const ANGLE_LABEL_DISTANCE = 52;
const LABEL_CHARACTER_WIDTH = 7.2;
/** A narrower sector has no room for its label. */
const MIN_LABELED_SECTOR_DEG = 60;

function DiagramText({
  x,
  y,
  text,
  color,
  fontSize = 12,
}: ScreenPoint & { text: string; color: string; fontSize?: number }) {
  return (
    <Text
      x={x}
      y={y + fontSize * 0.36}
      textAnchor="middle"
      fontSize={fontSize}
      fontFamily={fontFamilies.bold}
      fill={color}
    >
      {text}
    </Text>
  );
}

export function DiagramPoint({ x, y, letter }: ScreenPoint & { letter: PointLetter }) {
  const { colors, tones } = useTheme();
  return (
    <>
      <Circle cx={x} cy={y} r={12} fill={tones[POINT_TONES[letter]].main} stroke={colors.card} strokeWidth={3} />
      <DiagramText x={x} y={y} text={letter} color={colors.onTone} />
    </>
  );
}

export function DiagramLabel({ x, y, text }: ScreenPoint & { text: string }) {
  const { colors } = useTheme();
  const width = text.length * LABEL_CHARACTER_WIDTH + 16;
  return (
    <>
      <Rect x={x - width / 2} y={y - 12} width={width} height={24} rx={12} fill={colors.text} />
      <DiagramText x={x} y={y} text={text} color={colors.card} />
    </>
  );
}

/** A north arrow at (`x`, `y`), and the sector from it to `bearingDeg`. */
export function DiagramBearing({ x, y, bearingDeg }: ScreenPoint & { bearingDeg: number }) {
  const { t } = useTranslation();
  const { colors, tones } = useTheme();
  const center = { x: 0, y: 0 };
  const arcEnd = offsetPoint(center, bearingDeg, SECTOR_RADIUS);
  const arcPath = `M0 ${-SECTOR_RADIUS}A${SECTOR_RADIUS} ${SECTOR_RADIUS} 0 ${bearingDeg > 180 ? 1 : 0} 1 ${arcEnd.x} ${arcEnd.y}`;
  const labelAngleDeg = bearingDeg < MIN_LABELED_SECTOR_DEG ? -45 : Math.min(bearingDeg / 2, 110);
  return (
    <G transform={`translate(${x} ${y})`}>
      <Path d={`${arcPath}L0 0z`} fill={tones.action.main} fillOpacity={0.2} />
      <Path d={arcPath} fill="none" stroke={tones.action.main} strokeWidth={2} />
      <Path d="M0 0V-42" stroke={colors.text} strokeWidth={1.5} strokeDasharray="4 4" />
      <Path d="M0-50l5 11H-5z" fill={colors.text} />
      <DiagramText x={0} y={-58} text={t('compass.points.n')} color={colors.text} />
      <DiagramText
        {...offsetPoint(center, labelAngleDeg, ANGLE_LABEL_DISTANCE)}
        text={formatBearingAngle(bearingDeg)}
        color={tones.action.main}
        fontSize={15}
      />
    </G>
  );
}
