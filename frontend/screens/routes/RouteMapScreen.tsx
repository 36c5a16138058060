import type { MapCamera } from '@tarnway/core/map/camera';
import { buildOutlineIndex } from '@tarnway/core/route/outline';
import { getRoutePosition } from '@tarnway/core/route/segment-index';
import type { RouteOverview } from '@tarnway/core/route/types';
import { interpolateSeries } from '@tarnway/core/track/series-lookup';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../components/AppText';
import { ChartScrubber } from '../../components/chart/ChartScrubber';
import { Column, Row } from '../../components/Flex';
import { createCursorMarker } from '../../components/map/markers';
import { MapPanel } from '../../components/MapPanel';
import { RoundButton } from '../../components/RoundButton';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormatter } from '../../hooks/useFormatter';
import { useWaypoints } from '../../hooks/useWaypoints';
import type { RootScreenProps } from '../../navigation/types';
import { spacing } from '../../styles/tokens';
import { useRouteCoverage } from '../offline-packs/useRouteCoverage';
import { FollowButton } from './FollowButton';
import { RouteFacts } from './RouteFacts';
import { RouteLoader } from './RouteLoader';
import { RouteMap } from './RouteMap';
import { RouteProfileChart } from './RouteProfileChart';
import { useVisibleSegments } from './useVisibleSegments';

function CursorText({ route, distanceM }: { route: RouteOverview; distanceM: number }) {
  const { t } = useTranslation();
  const { formatDistance, formatShortLength } = useFormatter();
  const elevation = formatShortLength(interpolateSeries(route.outline.profile, distanceM)).text;
  return (
    <AppText variant="small" weight="semibold" tone="action">
      {t('routes.profile.cursor', { distance: formatDistance(distanceM).text, elevation })}
    </AppText>
  );
}

function MapControls({ routeId }: { routeId: string }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const marginTop = useSafeAreaInsets().top + spacing.sm;
  return (
    <Row justify="space-between" style={[styles.controls, { marginTop }]}>
      <RoundButton variant="floating" icon="arrow-back" label={t('common.actions.back')} onPress={navigation.goBack} />
      <RoundButton
        variant="floating"
        icon="cube-outline"
        label={t('map.openTerrain')}
        onPress={() => navigation.navigate('Terrain', { routeId })}
      />
    </Row>
  );
}

function FullScreenRoute({ route }: { route: RouteOverview }) {
  const navigation = useAppNavigation();
  const waypoints = useWaypoints(route.id).data;
  const coverage = useRouteCoverage(route.id);
  const [camera, setCamera] = useState<MapCamera | null>(null);
  const [cursorM, setCursorM] = useState<number>();
  const segments = useVisibleSegments(route, camera);
  const outlineIndex = useMemo(() => buildOutlineIndex(route.outline), [route.outline]);
  const cursorMarkers = cursorM === undefined ? [] : [createCursorMarker(getRoutePosition(outlineIndex, cursorM))];
  return (
    <Column isFlexible>
      <RouteMap
        isFullScreen
        hasScaleBar
        hasPosition
        fitBounds={route.outline.bounds}
        segments={segments}
        waypoints={waypoints}
        overlays={[coverage.overlay, { markers: cursorMarkers }]}
        onViewportChange={setCamera}
        onLongPress={(position) => navigation.navigate('WaypointEdit', { position, routeId: route.id })}
      >
        <MapControls routeId={route.id} />
      </RouteMap>
      <MapPanel
        hasBottomInset
        footer={
          <Row>
            <FollowButton routeId={route.id} />
          </Row>
        }
      >
        <View>
          <AppText role="heading" variant="heading" numberOfLines={1}>
            {route.name}
          </AppText>
          {cursorM === undefined ? (
            <RouteFacts {...route} waypointCount={waypoints?.length ?? 0} />
          ) : (
            <CursorText route={route} distanceM={cursorM} />
          )}
        </View>
        {route.elevation && (
          <ChartScrubber xDomain={[0, route.lengthM]} onScrub={(distanceM) => setCursorM(distanceM)}>
            <RouteProfileChart height={96} route={route} cursorX={cursorM} />
          </ChartScrubber>
        )}
      </MapPanel>
    </Column>
  );
}

export function RouteMapScreen({ route: { params } }: RootScreenProps<'RouteMap'>) {
  return <RouteLoader routeId={params.routeId} renderScreen={(route) => <FullScreenRoute route={route} />} />;
}

const styles = StyleSheet.create({
  controls: { marginHorizontal: spacing.lg, pointerEvents: 'box-none' },
});
