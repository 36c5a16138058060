import { FlashList } from '@shopify/flash-list';
import { formatDecimalPosition } from '@tarnway/core/geo/format-degrees';
import type { RouteListItem, Waypoint } from '@tarnway/core/route/types';
import { filterByName } from '@tarnway/core/text/filter-by-name';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { LoadError } from '../../components/LoadError';
import { PagedRows } from '../../components/PagedRows';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { SectionCard } from '../../components/SectionCard';
import { Skeleton } from '../../components/Skeleton';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useRouteList } from '../../hooks/useRoutes';
import { useWaypoints } from '../../hooks/useWaypoints';
import { spacing } from '../../styles/tokens';
import { WaypointRow } from './WaypointRow';

interface WaypointGroup {
  /** Null for the standalone waypoints. */
  route: RouteListItem | null;
  waypoints: Waypoint[];
}

/** Standalone waypoints come first, the newest on top. */
function groupByRoute(waypoints: Waypoint[], routes: RouteListItem[] = []): WaypointGroup[] {
  const groups = [
    { route: null, waypoints: waypoints.filter(({ routeId }) => routeId === null).reverse() },
    ...routes.map((route) => ({ route, waypoints: waypoints.filter(({ routeId }) => routeId === route.id) })),
  ];
  return groups.filter((group) => group.waypoints.length > 0);
}

function WaypointGroupCard({ route, waypoints }: WaypointGroup) {
  const { t } = useTranslation();
  return (
    <View style={styles.item}>
      <SectionCard
        icon={route ? 'trail-sign' : 'location'}
        tone={route ? 'route' : 'action'}
        title={route?.name ?? t('waypoints.standalone')}
        subtitle={t('waypoints.count', { count: waypoints.length })}
      >
        <PagedRows
          key={route?.id}
          items={waypoints}
          renderRow={(waypoint) => (
            <WaypointRow key={waypoint.id} waypoint={waypoint} subtitle={formatDecimalPosition(waypoint)} />
          )}
        />
      </SectionCard>
    </View>
  );
}

function WaypointList({ waypoints }: { waypoints: Waypoint[] }) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const routes = useRouteList().data;
  const groups = useMemo(() => groupByRoute(filterByName(waypoints, query), routes), [waypoints, query, routes]);
  return (
    <>
      <View style={styles.search}>
        <SearchField placeholder={t('waypoints.searchPlaceholder')} value={query} onChangeText={setQuery} />
      </View>
      <FlashList
        data={groups}
        keyExtractor={({ route }) => route?.id ?? 'standalone'}
        renderItem={({ item }) => <WaypointGroupCard {...item} />}
        ListEmptyComponent={
          query ? (
            <EmptyState
              problemIcon="search"
              title={t('waypoints.noMatch.title')}
              message={t('waypoints.noMatch.message')}
            />
          ) : null
        }
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
      />
    </>
  );
}

export function WaypointsScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { data: waypoints, error, refetch } = useWaypoints();

  function renderContent() {
    if (waypoints?.length) return <WaypointList waypoints={waypoints} />;
    if (error) return <LoadError error={error} onRetry={() => void refetch()} />;
    if (!waypoints) return <Skeleton blockHeights={[52, 240]} />;
    return <EmptyState title={t('waypoints.empty.title')} message={t('waypoints.empty.message')} />;
  }

  return (
    <Screen
      title={t('waypoints.title')}
      layout={waypoints?.length ? 'fill' : 'scroll'}
      footer={
        <Button
          isFlexible
          icon="add"
          label={t('waypoints.add')}
          onPress={() => navigation.navigate('WaypointEdit', { position: null })}
        />
      }
    >
      {renderContent()}
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { padding: spacing.lg, paddingBottom: spacing.md },
  item: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
