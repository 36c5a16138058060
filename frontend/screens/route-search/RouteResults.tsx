import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { SEARCH_RADIUS_M, type RouteResult, type RouteType } from '@tarnway/core/api/search';
import { computeBoundingBox } from '@tarnway/core/geo/bounding-box';
import type { LatLon } from '@tarnway/core/geo/types';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Row } from '../../components/Flex';
import { Skeleton } from '../../components/Skeleton';
import { useRuntime } from '../../contexts/RuntimeContext';
import { classifySearchError } from '../../features/route-search/route-search-controller';
import { useFormatter } from '../../hooks/useFormatter';
import { useStoreValue } from '../../hooks/useStoreValue';
import { useTileLayers } from '../../hooks/useTileLayers';
import { RESULT_CARD_HEIGHT, RouteResultCard } from './RouteResultCard';
import { SearchProblemState } from './SearchProblemState';

const TYPICAL_PREVIEW_ZOOM = 12;

interface RouteResultsProps {
  origin: LatLon;
  type: RouteType | null;
  onShowAllTypes(): void;
}

function ResultList({
  results,
  origin,
  type,
}: { results: RouteResult[] } & Pick<RouteResultsProps, 'origin' | 'type'>) {
  const { t } = useTranslation();
  const { routeSearch, routes } = useRuntime();
  const revision = useStoreValue(routes.store, (state) => state.revision);
  const { data: savedRouteIds } = useQuery({
    queryKey: ['savedRouteIds', revision],
    queryFn: routeSearch.readSavedRouteIds,
    placeholderData: keepPreviousData,
  });
  const bounds = computeBoundingBox(results.flatMap(({ geometry }) => geometry));
  const tileLayers = useTileLayers({ center: origin, zoom: TYPICAL_PREVIEW_ZOOM, bounds });
  const attribution = [...new Set(tileLayers.map((layer) => layer.attribution))].join(' ').trim();
  return (
    <>
      <Row justify="space-between" isWrapping>
        <AppText role="heading" variant="label">
          {t(`routeSearch.resultCount.${type ?? 'all'}`, { count: results.length })}
        </AppText>
        {attribution ? (
          <AppText variant="caption" tone="neutral">
            {t('routeSearch.mapCredit', { attribution })}
          </AppText>
        ) : null}
      </Row>
      {results.map((result) => (
        <RouteResultCard key={result.id} result={result} savedRouteId={savedRouteIds?.get(result.id)} />
      ))}
      <AppText variant="caption" tone="neutral" align="center">
        {t('routeSearch.routeCredit')}
      </AppText>
    </>
  );
}

export function RouteResults({ origin, type, onShowAllTypes }: RouteResultsProps) {
  const { t } = useTranslation();
  const { routeSearch } = useRuntime();
  const radius = useFormatter().formatDistance(SEARCH_RADIUS_M, 0).text;
  const {
    data: results,
    error,
    refetch,
  } = useQuery({
    queryKey: ['routeResults', origin, type],
    queryFn: ({ signal }) => routeSearch.searchRoutes(origin, type, signal),
  });

  if (error) return <SearchProblemState problem={classifySearchError(error)} onRetry={() => void refetch()} />;
  if (!results) return <Skeleton blockHeights={[RESULT_CARD_HEIGHT, RESULT_CARD_HEIGHT, RESULT_CARD_HEIGHT]} />;
  if (results.length > 0) return <ResultList results={results} origin={origin} type={type} />;
  return (
    <EmptyState
      problemIcon="search"
      title={t('routeSearch.noRoutes.title')}
      message={t('routeSearch.noRoutes.message', { radius })}
    >
      {type && <Button variant="tinted" label={t('routeSearch.noRoutes.showAll')} onPress={onShowAllTypes} />}
    </EmptyState>
  );
}
