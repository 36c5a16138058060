import { formatDecimalPosition } from '@tarnway/core/geo/format-degrees';
import { computeDistanceM } from '@tarnway/core/geo/sphere';
import type { LatLon } from '@tarnway/core/geo/types';
import type { Waypoint } from '@tarnway/core/route/types';
import { filterByName } from '@tarnway/core/text/filter-by-name';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../contexts/RuntimeContext';
import { useFormatter } from '../hooks/useFormatter';
import { useWaypoints } from '../hooks/useWaypoints';
import { AppText } from './AppText';
import { InsetList } from './InsetList';
import { ListRow } from './ListRow';
import { LoadError } from './LoadError';
import { PagedRows } from './PagedRows';
import { SearchField } from './SearchField';
import { Skeleton } from './Skeleton';
import { WAYPOINT_ICONS, WAYPOINT_TONES } from './waypoint-icons';

const MIN_SEARCHABLE_COUNT = 8;

function sortByDistance(waypoints: Waypoint[], origin: LatLon | null) {
  return waypoints
    .map((waypoint) => ({ waypoint, distanceM: origin && computeDistanceM(origin, waypoint) }))
    .sort((first, second) => (first.distanceM ?? 0) - (second.distanceM ?? 0));
}

/** The content of a sheet in which the user picks a waypoint, nearest first. */
export function WaypointChoices({ onSelect }: { onSelect(waypoint: Waypoint): void }) {
  const { t } = useTranslation();
  const { location } = useRuntime();
  const { formatDistance } = useFormatter();
  const [query, setQuery] = useState('');
  // Later fixes are ignored, so that rows do not move under the user's finger.
  const [origin] = useState(location.store.getState().fix);
  const { data: waypoints, error, refetch } = useWaypoints();
  const choices = useMemo(
    () => sortByDistance(filterByName(waypoints ?? [], query), origin),
    [waypoints, query, origin],
  );
  if (error) return <LoadError error={error} onRetry={() => void refetch()} />;
  if (!waypoints) return <Skeleton blockHeights={[52]} />;

  return (
    <>
      {waypoints.length >= MIN_SEARCHABLE_COUNT && (
        <SearchField placeholder={t('coordinates.waypointList.search')} value={query} onChangeText={setQuery} />
      )}
      {choices.length === 0 ? (
        <AppText variant="small" tone="neutral">
          {t(query ? 'coordinates.waypointList.noMatch' : 'coordinates.waypointList.empty')}
        </AppText>
      ) : (
        <InsetList>
          <PagedRows
            items={choices}
            renderRow={({ waypoint, distanceM }) => (
              <ListRow
                key={waypoint.id}
                icon={WAYPOINT_ICONS[waypoint.kind]}
                tone={WAYPOINT_TONES[waypoint.kind]}
                title={waypoint.name}
                subtitle={formatDecimalPosition(waypoint)}
                value={distanceM === null ? undefined : formatDistance(distanceM).text}
                onPress={() => onSelect(waypoint)}
              />
            )}
          />
        </InsetList>
      )}
    </>
  );
}
