import { locateOutlineWaypoints } from '@tarnway/core/route/outline';
import type { RouteOverview, Waypoint } from '@tarnway/core/route/types';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Column } from '../../components/Flex';
import { InsetList } from '../../components/InsetList';
import { ListRow } from '../../components/ListRow';
import { MAP_CARD_SIDE_INSET, MapCardButtons } from '../../components/map/MapCardButtons';
import { Notice } from '../../components/Notice';
import { PagedRows } from '../../components/PagedRows';
import { Screen } from '../../components/Screen';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormatter } from '../../hooks/useFormatter';
import { useWaypoints } from '../../hooks/useWaypoints';
import type { RootScreenProps } from '../../navigation/types';
import { spacing } from '../../styles/tokens';
import { RouteCoverageCard } from '../offline-packs/RouteCoverageCard';
import { useRouteCoverage } from '../offline-packs/useRouteCoverage';
import { WaypointRow } from '../waypoints/WaypointRow';
import { FollowButton } from './FollowButton';
import { RouteActionsButton } from './RouteActionsButton';
import { RouteLoader } from './RouteLoader';
import { RouteMap } from './RouteMap';
import { RouteProfileChart } from './RouteProfileChart';
import { RouteStatistics } from './RouteStatistics';

/** A waypoint farther from the route than this is a detour, and its row says so. */
const MIN_DETOUR_OFFSET_M = 500;
/** More dots than this would hide the profile. */
const MAX_CHART_MARKER_COUNT = 20;

interface DetailCardProps {
  route: RouteOverview;
  waypoints: Waypoint[] | undefined;
}

function SummaryCard({ route, waypoints }: DetailCardProps) {
  const navigation = useAppNavigation();
  const coverage = useRouteCoverage(route.id);
  return (
    <Card variant="flush">
      <RouteMap
        style={styles.map}
        isInteractive={false}
        sideInset={MAP_CARD_SIDE_INSET}
        fitBounds={route.outline.bounds}
        segments={route.outline.segments}
        waypoints={waypoints}
        overlays={[coverage.overlay]}
      >
        <MapCardButtons
          onOpenMap={() => navigation.navigate('RouteMap', { routeId: route.id })}
          onOpenTerrain={() => navigation.navigate('Terrain', { routeId: route.id })}
        />
      </RouteMap>
      <Column gap="sm" style={styles.summary}>
        <AppText role="heading" variant="title" style={styles.name}>
          {route.name}
        </AppText>
        <RouteStatistics {...route} />
      </Column>
    </Card>
  );
}

function ProfileCard({ route, waypoints }: DetailCardProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatDistance } = useFormatter();
  const positions = useMemo(() => locateOutlineWaypoints(route.outline, waypoints ?? []), [route.outline, waypoints]);
  return (
    <Card variant="compact">
      <Column style={styles.chart}>
        <RouteProfileChart
          height={116}
          route={route}
          markerXs={
            positions.length <= MAX_CHART_MARKER_COUNT ? positions.map(({ distanceAlongM }) => distanceAlongM) : []
          }
        />
      </Column>
      <InsetList>
        <PagedRows
          items={positions}
          renderRow={({ waypoint, distanceAlongM, offsetM }) => (
            <WaypointRow
              key={waypoint.id}
              waypoint={waypoint}
              value={formatDistance(distanceAlongM).text}
              subtitle={
                offsetM > MIN_DETOUR_OFFSET_M
                  ? t('routes.waypointOffset', { distance: formatDistance(offsetM).text })
                  : undefined
              }
            />
          )}
        />
        <ListRow
          icon="add"
          tone="neutral"
          title={t('waypoints.add')}
          onPress={() => navigation.navigate('WaypointEdit', { position: null, routeId: route.id })}
        />
      </InsetList>
    </Card>
  );
}

function RouteDetail({ route }: { route: RouteOverview }) {
  const { t } = useTranslation();
  const waypoints = useWaypoints(route.id).data;
  return (
    <Screen
      title={t('routes.detailTitle')}
      footer={
        <>
          <RouteActionsButton route={route} />
          <FollowButton routeId={route.id} />
        </>
      }
    >
      <SummaryCard route={route} waypoints={waypoints} />
      {route.outline.segments.length > 1 && (
        <Notice
          icon="unlink"
          tone="premium"
          title={t('routes.segments.title', { count: route.outline.segments.length })}
          message={t('routes.segments.message')}
        />
      )}
      <RouteCoverageCard routeId={route.id} />
      <ProfileCard route={route} waypoints={waypoints} />
      {route.source === 'search' && (
        <AppText variant="caption" tone="neutral" align="center">
          {t('routes.catalogCredit')}
        </AppText>
      )}
    </Screen>
  );
}

export function RouteDetailScreen({ route: { params } }: RootScreenProps<'RouteDetail'>) {
  return (
    <RouteLoader
      key={params.routeId}
      routeId={params.routeId}
      renderScreen={(route) => <RouteDetail route={route} />}
    />
  );
}

const styles = StyleSheet.create({
  map: { height: 180 },
  summary: { padding: spacing.md - 1, paddingTop: spacing.sm },
  name: { paddingHorizontal: spacing.xs },
  chart: { paddingHorizontal: spacing.xs },
});
