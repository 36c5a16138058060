import { expect, it } from 'vitest';
import { buildLocalIndex, toPosition } from '../../dev/testing/route-fixtures';
import { locateWaypointPasses, locateWaypoints } from './waypoint-positions';

const outAndBackIndex = buildLocalIndex([
  [0, 0],
  [0, 1000],
  [10, 1000],
  [10, 0],
]);
const waypoints = [
  { name: 'Summit', ...toPosition([0, 1000]) },
  { name: 'Spring', ...toPosition([30, 300]) },
];

function formatPass({ waypoint, distanceAlongM }) {
  return `${waypoint.name} ${Math.round(distanceAlongM)}`;
}

it('orders waypoints by their first pass, even if a later pass is a little nearer', () => {
  expect(locateWaypoints(outAndBackIndex, waypoints).map(formatPass)).toEqual(['Spring 300', 'Summit 1000']);
});

it('lists a waypoint on each leg, and the turning point once', () => {
  const passes = locateWaypointPasses(outAndBackIndex, waypoints);
  expect(passes.map(formatPass)).toEqual(['Spring 300', 'Summit 1000', 'Spring 1710']);
});
