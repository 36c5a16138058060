import Svg from 'react-native-svg';
import type { PointLetter } from '../../features/gis-tool/gis-result';
import { DiagramPoint } from './diagram-parts';

export const POINT_BADGE_SIZE = 32;

/** The marker of the diagram, as a view of its own. */
export function PointBadge({ letter }: { letter: PointLetter }) {
  return (
    <Svg aria-hidden width={POINT_BADGE_SIZE} height={POINT_BADGE_SIZE} viewBox="-13.5 -13.5 27 27">
      <DiagramPoint x={0} y={0} letter={letter} />
    </Svg>
  );
}
