import { formatDegrees } from '@tarnway/core/geo/format-degrees';
import type { LatLon } from '@tarnway/core/geo/types';
import { interpolateLinear } from '@tarnway/core/math/number';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path, Polyline } from 'react-native-svg';
import { useTheme } from '../../contexts/ThemeContext';
import { listFigurePoints, sampleArc, type GisFigure } from '../../features/gis-tool/gis-result';
import { useLayoutSize, type Size } from '../../hooks/useLayoutSize';
import { radius } from '../../styles/tokens';
import { DiagramBearing, DiagramLabel, DiagramPoint } from './diagram-parts';
import { createDiagramProjection } from './diagram-projection';

const FIGURE_HEIGHT = 200;
const SINGLE_POINT_HEIGHT = 104;
const GRID_SPACING = 50;
/** The top margin of a figure with bearings holds the north arrow. */
const MARGINS = { plain: { side: 28, top: 24, bottom: 24 }, bearings: { side: 62, top: 68, bottom: 34 } };
/** Labels sit past the middle of an arc, clear of the bearing at its start. */
const ARC_LABEL_RATIO = 0.6;

function buildGridPath({ width, height }: Size): string {
  let path = '';
  for (let x = (width / 2) % GRID_SPACING || GRID_SPACING; x < width; x += GRID_SPACING) path += `M${x} 0V${height}`;
  for (let y = (height / 2) % GRID_SPACING || GRID_SPACING; y < height; y += GRID_SPACING) path += `M0 ${y}H${width}`;
  return path;
}

/** The parallel and the meridian through a single point. */
function PointCrosshair({ position, size: { width, height } }: { position: LatLon; size: Size }) {
  const { tones } = useTheme();
  return (
    <>
      <Path
        d={`M0 ${height / 2}H${width}M${width / 2} 0V${height}`}
        stroke={tones.action.main}
        strokeWidth={1.5}
        strokeDasharray="4 4"
      />
      <DiagramLabel x={width / 5} y={height / 2} text={`${formatDegrees(position.lat)}°`} />
      <DiagramLabel x={width / 2} y={height - 19} text={`${formatDegrees(position.lon)}°`} />
      <DiagramPoint x={width / 2} y={height / 2} letter="A" />
    </>
  );
}

function FigureDrawing({ figure, size: { width, height } }: { figure: GisFigure; size: Size }) {
  const { colors } = useTheme();
  const points = listFigurePoints(figure);
  const { side, top, bottom } = figure.bearings.length > 0 ? MARGINS.bearings : MARGINS.plain;
  const projectPosition = createDiagramProjection(
    figure.points.A,
    [...points.map(([, position]) => position), ...figure.arcs.flatMap(sampleArc)],
    { left: side, top, width: width - 2 * side, height: height - top - bottom },
  );
  return (
    <>
      {figure.bearings.map(({ origin, bearingDeg }, index) => (
        <DiagramBearing key={index} {...projectPosition(origin)} bearingDeg={bearingDeg} />
      ))}
      {figure.arcs.map((arc, index) => (
        <Polyline
          key={index}
          points={sampleArc(arc)
            .map(projectPosition)
            .map(({ x, y }) => `${x.toFixed(1)},${y.toFixed(1)}`)
            .join(' ')}
          fill="none"
          stroke={colors.text}
          strokeWidth={arc.isDashed ? 1.5 : 3}
          strokeDasharray={arc.isDashed ? '5 5' : undefined}
          strokeLinecap="round"
        />
      ))}
      {figure.arcs.map(({ start, end, label }, index) => {
        const [startPoint, endPoint] = [projectPosition(start), projectPosition(end)];
        const x = interpolateLinear(startPoint.x, endPoint.x, ARC_LABEL_RATIO);
        const y = interpolateLinear(startPoint.y, endPoint.y, ARC_LABEL_RATIO);
        return label ? <DiagramLabel key={index} x={x} y={y} text={label} /> : null;
      })}
      {points.map(([letter, position]) => (
        <DiagramPoint key={letter} {...projectPosition(position)} letter={letter} />
      ))}
    </>
  );
}

export function GisDiagram({ figure }: { figure: GisFigure }) {
  const { t } = useTranslation();
  const { action } = useTheme().tones;
  const [{ width }, handleLayout] = useLayoutSize();
  const isSinglePoint = listFigurePoints(figure).length === 1;
  const size = { width, height: isSinglePoint ? SINGLE_POINT_HEIGHT : FIGURE_HEIGHT };
  return (
    <View
      accessible
      role="img"
      aria-label={t('gisTool.diagram')}
      onLayout={handleLayout}
      style={{ height: size.height, overflow: 'hidden', borderRadius: radius.tile, backgroundColor: action.tint }}
    >
      {width > 0 && (
        <Svg {...size}>
          <Path d={buildGridPath(size)} stroke={action.badge} />
          {isSinglePoint ? (
            <PointCrosshair position={figure.points.A} size={size} />
          ) : (
            <FigureDrawing figure={figure} size={size} />
          )}
        </Svg>
      )}
    </View>
  );
}
