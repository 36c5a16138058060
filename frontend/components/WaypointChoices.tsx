import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { formatDecimalPosition } from '@tarnway/core/geo/format-degrees';
import { computeDistanceM } from '@tarnway/core/geo/sphere';
import type { Waypoint } from '@tarnway/core/route/types';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../contexts/RuntimeContext';
import { useFormatter } from '../hooks/useFormatter';
import { useStoreValue } from '../hooks/useStoreValue';
import { AppText } from './AppText';
import { InsetList } from './InsetList';
import { ListRow } from './ListRow';
import { LoadError } from './LoadError';
import { SearchField } from './SearchField';
import { Skeleton } from './Skeleton';
import { WAYPOINT_ICONS, WAYPOINT_TONES } from './waypoint-icons';

const MAX_ROW_COUNT = 30;
const MIN_SEARCHABLE_COUNT = 8;

/** Sorted once per load, so that rows do not move under the user's finger. */
function useWaypointsByDistance() {
  const { waypoints, location } = useRuntime();
  const revision = useStoreValue(waypoints.store, (state) => state.revision);
  return useQuery({
    queryKey: ['waypointsByDistance', revision],
    placeholderData: keepPreviousData,
    async queryFn() {
      const { fix } = location.store.getState();
      return (await waypoints.listWaypoints())
        .map((waypoint) => ({ waypoint, distanceM: fix && computeDistanceM(fix, waypoint) }))
        .sort((first, second) => (first.distanceM ?? 0) - (second.distanceM ?? 0));
    },
  });
}

function Hint({ text }: { text: string }) {
  return (
    <AppText variant="small" tone="neutral">
      {text}
    </AppText>
  );
}

/** The content of a sheet in which the user picks a waypoint, nearest first. */
export function WaypointChoices({ onSelect }: { onSelect(waypoint: Waypoint): void }) {
  const { t } = useTranslation();
  const { formatDistance } = useFormatter();
  const [searchText, setSearchText] = useState('');
  const { data: choices, error, refetch } = useWaypointsByDistance();
  if (error) return <LoadError error={error} onRetry={() => void refetch()} />;
  if (!choices) return <Skeleton blockHeights={[52]} />;
  if (choices.length === 0) return <Hint text={t('coordinates.waypointList.empty')} />;

  const searchTerm = searchText.trim().toLowerCase();
  const matches = choices.filter(({ waypoint }) => waypoint.name.toLowerCase().includes(searchTerm));
  return (
    <>
      {choices.length >= MIN_SEARCHABLE_COUNT && (
        <SearchField
          placeholder={t('coordinates.waypointList.search')}
          value={searchText}
          onChangeText={setSearchText}
        />
      )}
      <InsetList>
        {matches.slice(0, MAX_ROW_COUNT).map(({ waypoint, distanceM }) => (
          <ListRow
            key={waypoint.id}
            icon={WAYPOINT_ICONS[waypoint.kind]}
            tone={WAYPOINT_TONES[waypoint.kind]}
            title={waypoint.name}
            subtitle={formatDecimalPosition(waypoint)}
            value={distanceM === null ? undefined : formatDistance(distanceM).text}
            onPress={() => onSelect(waypoint)}
          />
        ))}
      </InsetList>
      {matches.length === 0 && <Hint text={t('coordinates.waypointList.noMatch')} />}
      {matches.length > MAX_ROW_COUNT && <Hint text={t('coordinates.waypointList.truncated')} />}
    </>
  );
}
