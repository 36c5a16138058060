import { useTranslation } from 'react-i18next';
import { AreaChart } from '../../components/chart/AreaChart';
import { ProgressBar } from '../../components/ProgressBar';
import type { FollowedRoute } from '../../features/guidance/followed-route';
import { useFormatter } from '../../hooks/useFormatter';
import { useGuidanceState } from './useGuidanceState';

const PROFILE_HEIGHT = 60;
const MIN_ELEVATION_SPAN_M = 40;

/** The user's position on the elevation profile, or on a bar if the route has no elevation. */
export function GuidanceProfile({ route }: { route: FollowedRoute }) {
  const { t } = useTranslation();
  const { formatDistance } = useFormatter();
  const distanceAlongM = useGuidanceState((state) => state.progress?.distanceAlongM ?? 0);
  const markerXs = useGuidanceState(({ progress, destination }) =>
    [progress?.nextWaypoint, destination].flatMap((pass) => pass?.distanceAlongM ?? []),
  );
  const { lengthM } = route.index;
  const summary = t('guidance.progressSummary', {
    completed: formatDistance(distanceAlongM).text,
    total: formatDistance(lengthM).text,
  });
  if (!route.elevation) return <ProgressBar tone="route" label={summary} fraction={distanceAlongM / (lengthM || 1)} />;
  return (
    <AreaChart
      series={route.profile}
      height={PROFILE_HEIGHT}
      tone="route"
      summary={summary}
      minYSpan={MIN_ELEVATION_SPAN_M}
      progressX={distanceAlongM}
      markerXs={Array.from(new Set(markerXs))}
    />
  );
}
