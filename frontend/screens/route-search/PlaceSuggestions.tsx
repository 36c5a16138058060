import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type { Place } from '@tarnway/core/api/search';
import type { LatLon } from '@tarnway/core/geo/types';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useDebounce } from 'use-debounce';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { InsetList } from '../../components/InsetList';
import { ListRow } from '../../components/ListRow';
import { Skeleton } from '../../components/Skeleton';
import { useRuntime } from '../../contexts/RuntimeContext';
import { classifySearchError } from '../../features/route-search/route-search-controller';
import { useFormatter } from '../../hooks/useFormatter';
import { SearchProblemState } from './SearchProblemState';

const DEBOUNCE_MS = 250;

interface PlaceSuggestionsProps {
  query: string;
  /** Selects the first place as soon as the suggestions for `query` are known. */
  isSubmitted: boolean;
  onSelect(name: string, position: LatLon): void;
}

function PlaceRow({ place, onPress }: { place: Place; onPress(): void }) {
  const { formatShortLength } = useFormatter();
  const height = place.ele !== null && formatShortLength(place.ele).text;
  const area = [place.region, place.country].filter(Boolean).join(', ');
  const isPeak = place.kind === 'peak';
  return (
    <ListRow
      icon={isPeak ? 'triangle' : 'location'}
      tone={isPeak ? 'route' : 'action'}
      title={place.name}
      subtitle={[height, area].filter(Boolean).join(' · ')}
      onPress={onPress}
    />
  );
}

export function PlaceSuggestions({ query, isSubmitted, onSelect }: PlaceSuggestionsProps) {
  const { t } = useTranslation();
  const { routeSearch } = useRuntime();
  const [debouncedQuery] = useDebounce(query, DEBOUNCE_MS);
  const sentQuery = isSubmitted ? query : debouncedQuery;
  // A reply is stored under its own query, so a late one never replaces a newer one.
  const {
    data: places,
    error,
    isFetching,
    refetch,
  } = useQuery({
    queryKey: ['places', sentQuery],
    queryFn: ({ signal }) => routeSearch.searchPlaces(sentQuery, signal),
    placeholderData: keepPreviousData,
  });

  const submittedPlace = isSubmitted && !isFetching ? places?.[0] : undefined;
  useEffect(() => {
    if (submittedPlace) onSelect(submittedPlace.name, submittedPlace);
  }, [submittedPlace, onSelect]);

  if (error) return <SearchProblemState problem={classifySearchError(error)} onRetry={() => void refetch()} />;
  if (!places) return <Skeleton blockHeights={[56, 56, 56]} />;
  if (places.length === 0) {
    return (
      <EmptyState
        problemIcon="search"
        title={t('routeSearch.noPlaces.title')}
        message={t('routeSearch.noPlaces.message')}
      />
    );
  }
  return (
    <>
      <Card variant="compact">
        <InsetList>
          {places.map((place) => (
            <PlaceRow key={place.id} place={place} onPress={() => onSelect(place.name, place)} />
          ))}
        </InsetList>
      </Card>
      <AppText variant="caption" tone="neutral" align="center">
        {t('routeSearch.placeCredit')}
      </AppText>
    </>
  );
}
